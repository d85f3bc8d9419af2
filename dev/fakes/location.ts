import { createFakeNetwork } from '@/dev/fakes/network';
import { createFakePermission, type FakePermission } from '@/dev/fakes/permission';
import type { Address, Coordinates, LocationService } from '@/lib/services/location';

export const SEOUL_COORDINATES: Coordinates = { lat: 37.5665, lng: 126.978 };

export const LOCATION_BEHAVIORS = ['works', 'error', 'neverArrives'] as const;

export type FakeLocation = LocationService & {
  permission: FakePermission;
  behavior: (typeof LOCATION_BEHAVIORS)[number];
  coordinates: Coordinates;
  address: Address | null;
  coordinateRequestCount: number;
  geocodeRequests: Coordinates[];
};

export function createFakeLocation(network = createFakeNetwork()): FakeLocation {
  function assertPermissionGranted(): void {
    const { status } = location.permission;
    if (status !== 'granted') throw new Error(`location permission is '${status}', expected 'granted'`);
  }

  const location: FakeLocation = {
    permission: createFakePermission('requestable'),
    behavior: 'works',
    coordinates: SEOUL_COORDINATES,
    // Android reports a Korean metropolitan city as the region, with a null city.
    address: { city: null, subregion: null, region: '서울특별시' },
    coordinateRequestCount: 0,
    geocodeRequests: [],
    async getCoordinates() {
      location.coordinateRequestCount += 1;
      assertPermissionGranted();
      if (location.behavior === 'error') throw new Error("location.behavior is 'error'");
      return location.behavior === 'works' ? location.coordinates : new Promise(() => {});
    },
    async reverseGeocode(coordinates) {
      location.geocodeRequests.push(coordinates);
      assertPermissionGranted();
      if (network.type === 'offline') throw new Error("network.type is 'offline'");
      return location.address;
    },
  };
  return location;
}
