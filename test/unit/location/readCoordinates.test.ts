import { SEOUL_COORDINATES } from '@/dev/fakes/location';
import { readCoordinates } from '@/lib/location/readCoordinates';
import { enableLocation } from '@/lib/settings/enableLocation';
import { updateSettings } from '@/lib/settings/settings';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

let services: TestAppServices;

beforeEach(async () => {
  services = await createTestAppServices();
  await enableLocation(services);
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it.each([
  { delayMs: 4999, expected: SEOUL_COORDINATES },
  { delayMs: 5001, expected: null },
])('resolves to $expected when the position arrives after $delayMs ms', async ({ delayMs, expected }) => {
  services.location.getCoordinates = () =>
    new Promise((resolve) => setTimeout(resolve, delayMs, SEOUL_COORDINATES));

  const result = readCoordinates(services);
  await jest.runAllTimersAsync();

  expect(await result).toEqual(expected);
});

it('resolves to null when the request rejects after the timeout', async () => {
  services.location.getCoordinates = () =>
    new Promise((_resolve, reject) => setTimeout(reject, 6000, new Error('position is unavailable')));

  const result = readCoordinates(services);
  await jest.runAllTimersAsync();

  expect(await result).toBeNull();
});

it('resolves to null when the request rejects', async () => {
  services.location.behavior = 'error';

  expect(await readCoordinates(services)).toBeNull();
});

it('requests no position while the setting is off', async () => {
  updateSettings(services, { locationEnabled: false });

  expect(await readCoordinates(services)).toBeNull();
  expect(services.location.coordinateRequestCount).toBe(0);
});

it('neither prompts nor requests a position after the permission is revoked', async () => {
  Object.assign(services.location.permission, { status: 'requestable', promptCount: 0 });

  expect(await readCoordinates(services)).toBeNull();
  expect(services.location).toMatchObject({ coordinateRequestCount: 0, permission: { promptCount: 0 } });
});
