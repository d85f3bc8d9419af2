import { SEOUL_COORDINATES } from '@/dev/fakes/location';
import { deleteCapture } from '@/lib/captures/deleteCapture';
import {
  CITY_LOOKUP_TIMEOUT_MS,
  lookUpCaptureCity,
  lookUpEntryCities,
  MAX_CITY_LOOKUP_COUNT,
} from '@/lib/location/cityLookup';
import { resetData } from '@/lib/reset/resetData';
import { updateSettings } from '@/lib/settings/settings';
import { yieldToEventLoop } from '@/lib/utilities/timers';
import { readCaptureRows, repeatSeed, seedCapture, seedCaptures } from '@/test/support/captures';
import { readStorageSnapshot } from '@/test/support/expectConsistentStorage';
import { MUG_LABEL_ID } from '@/test/support/labelIds';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

let services: TestAppServices;
let captureId: string;

beforeEach(async () => {
  services = await createTestAppServices();
  services.location.permission.status = 'granted';
  captureId = (await seedCapture(services, SEOUL_COORDINATES)).id;
});

afterEach(() => {
  jest.useRealTimers();
});

function getCities(): (string | null)[] {
  return readCaptureRows(services.database).map((row) => row.city);
}

it('stores the city and returns the achievement that it unlocks', async () => {
  const achievements = await lookUpCaptureCity(services, captureId);

  expect(getCities()).toEqual(['서울']);
  expect(achievements.map(({ id }) => id)).toEqual(['cities-1']);
});

it('sends no coordinates while the toggle is off', async () => {
  updateSettings(services, { cityLookupEnabled: false });

  await lookUpCaptureCity(services, captureId);
  await lookUpEntryCities(services, MUG_LABEL_ID);

  expect(services.location.geocodeRequests).toEqual([]);
});

it('never prompts for the permission', async () => {
  services.location.permission.status = 'requestable';

  await lookUpEntryCities(services, MUG_LABEL_ID);

  expect(services.location.permission.promptCount).toBe(0);
});

it('fills in a city that failed offline when its entry is looked up online', async () => {
  await seedCaptures(services, [{}, { ...SEOUL_COORDINATES, labelId: 1 }]);
  services.network.type = 'offline';
  await lookUpCaptureCity(services, captureId);
  services.network.type = 'wifi';

  await lookUpEntryCities(services, MUG_LABEL_ID);

  expect(getCities()).toEqual([null, null, '서울']);
});

it('stops at the first failure', async () => {
  await seedCaptures(services, repeatSeed(3, SEOUL_COORDINATES));
  services.network.type = 'offline';

  await lookUpEntryCities(services, MUG_LABEL_ID);

  expect(services.location.geocodeRequests).toHaveLength(1);
});

it('limits the requests for one opening of an entry', async () => {
  await seedCaptures(services, repeatSeed(100, SEOUL_COORDINATES));

  await lookUpEntryCities(services, MUG_LABEL_ID);

  expect(services.location.geocodeRequests).toHaveLength(MAX_CITY_LOOKUP_COUNT);
});

it('reaches an older capture past newer ones that have no address', async () => {
  services.clock.time += 1000;
  await seedCaptures(services, repeatSeed(MAX_CITY_LOOKUP_COUNT, { lat: 0, lng: 0 }));
  services.location.reverseGeocode = async ({ lat }) => (lat === 0 ? null : services.location.address);
  await lookUpEntryCities(services, MUG_LABEL_ID);

  await lookUpEntryCities(services, MUG_LABEL_ID);

  expect(getCities().at(-1)).toBe('서울');
});

it('runs one request at a time and none twice', async () => {
  await seedCapture(services, SEOUL_COORDINATES);
  const requestEvents: string[] = [];
  services.location.reverseGeocode = async () => {
    requestEvents.push('start');
    await yieldToEventLoop();
    requestEvents.push('end');
    return services.location.address;
  };

  await Promise.all([lookUpCaptureCity(services, captureId), lookUpEntryCities(services, MUG_LABEL_ID)]);

  expect(requestEvents).toEqual(['start', 'end', 'start', 'end']);
});

it('continues after a request that never settles', async () => {
  jest.useFakeTimers();
  jest.spyOn(services.location, 'reverseGeocode').mockReturnValueOnce(new Promise(() => {}));

  const lookups = [lookUpCaptureCity(services, captureId), lookUpEntryCities(services, MUG_LABEL_ID)];
  await jest.advanceTimersByTimeAsync(CITY_LOOKUP_TIMEOUT_MS);
  await Promise.all(lookups);

  expect(getCities()).toEqual(['서울']);
});

async function replaceCapture(): Promise<void> {
  await deleteCapture(services, captureId);
  await seedCapture(services, { id: captureId, lat: 35.18, lng: 129.07 });
}

it.each<{ event: string; interrupt: () => Promise<unknown> }>([
  { event: 'a delete', interrupt: () => deleteCapture(services, captureId) },
  { event: 'a reset', interrupt: () => resetData(services) },
  { event: 'a replacement with the same id', interrupt: replaceCapture },
  {
    event: 'the toggle turning off',
    interrupt: async () => updateSettings(services, { cityLookupEnabled: false }),
  },
])('writes nothing when the address arrives after $event', async ({ interrupt }) => {
  let expectedSnapshot;
  services.location.reverseGeocode = async () => {
    await interrupt();
    expectedSnapshot = readStorageSnapshot(services);
    return services.location.address;
  };

  await lookUpCaptureCity(services, captureId);

  expect(readStorageSnapshot(services)).toEqual(expectedSnapshot);
});
