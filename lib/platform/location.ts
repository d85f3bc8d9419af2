import * as Location from 'expo-location';

import { createPermission } from '@/lib/platform/permission';
import type { LocationService } from '@/lib/services/location';

export const location: LocationService = {
  permission: createPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  async getCoordinates() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
  async reverseGeocode({ lat, lng }) {
    const [address] = await Location.reverseGeocodeAsync({ latitude: lat, longitude: lng });
    return address ? { city: address.city, subregion: address.subregion, region: address.region } : null;
  },
};
