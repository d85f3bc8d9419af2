import * as Location from 'expo-location';

import { location } from '@/lib/platform/location';

jest.mock('expo-location');

const COORDINATES = { lat: 37.47, lng: 126.64 };

it("reads coordinates without Android's settings dialog", async () => {
  const coords = {
    latitude: 37.47,
    longitude: 126.64,
    altitude: null,
    accuracy: null,
    altitudeAccuracy: null,
    heading: null,
    speed: null,
  };
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords, timestamp: 0 });

  expect(await location.getCoordinates()).toEqual(COORDINATES);
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

it('returns only the city, subregion and region of an address', async () => {
  const address = { city: null, subregion: null, region: '인천광역시' };
  jest.mocked(Location.reverseGeocodeAsync).mockResolvedValue([
    {
      ...address,
      street: '금곡로',
      streetNumber: null,
      district: null,
      country: null,
      isoCountryCode: null,
      postalCode: null,
      name: null,
      timezone: null,
      formattedAddress: null,
    },
  ]);

  expect(await location.reverseGeocode(COORDINATES)).toEqual(address);
});

it('resolves to null when the coordinates have no address', async () => {
  jest.mocked(Location.reverseGeocodeAsync).mockResolvedValue([]);

  expect(await location.reverseGeocode(COORDINATES)).toBeNull();
});
