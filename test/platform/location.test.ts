import * as Location from 'expo-location';

import { location } from '@/lib/platform/location';

jest.mock('expo-location');

const COORDINATES = { lat: 37.47, lng: 126.64 };

it("reads coordinates without Android's settings dialog", async () => {
  const position = { coords: { latitude: 37.47, longitude: 126.64 } };
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(position as never);

  expect(await location.getCoordinates()).toEqual(COORDINATES);
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

it('returns only the city, subregion and region of an address', async () => {
  const address = { city: null, subregion: null, region: '인천광역시' };
  jest.mocked(Location.reverseGeocodeAsync).mockResolvedValue([{ ...address, street: '금곡로' }] as never);

  expect(await location.reverseGeocode(COORDINATES)).toEqual(address);
});

it('resolves to null when the coordinates have no address', async () => {
  jest.mocked(Location.reverseGeocodeAsync).mockResolvedValue([]);

  expect(await location.reverseGeocode(COORDINATES)).toBeNull();
});
