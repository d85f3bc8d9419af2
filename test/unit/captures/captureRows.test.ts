import { CAPTURE_PAGE_SIZE, iterateCapturePages } from '@/lib/captures/captureQueries';
import { deleteAllCaptures } from '@/lib/captures/captureRows';
import { runInTransaction } from '@/lib/database/database';
import { readCaptureRows, repeatSeed, seedCapture, seedCaptures } from '@/test/support/captures';
import { readStorageSnapshot } from '@/test/support/expectConsistentStorage';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

let services: TestAppServices;

beforeEach(async () => {
  services = await createTestAppServices();
});

function getCustomNames(): (string | null)[] {
  return readCaptureRows(services.database).map((row) => row.customName);
}

it('gives a new entry the newest custom name among its captures', async () => {
  await seedCaptures(services, [
    { capturedAt: '2027-01-02T09:00:00.000+09:00', customName: 'newer' },
    { capturedAt: '2027-01-01T09:00:00.000+09:00', customName: 'older' },
    { capturedAt: '2027-01-03T09:00:00.000+09:00', customName: null },
  ]);

  expect(getCustomNames()).toEqual(['newer', 'newer', 'newer']);
});

it.each(['local', null])('keeps the custom name %p of an existing entry', async (customName) => {
  await seedCapture(services, { customName });

  await seedCapture(services, { customName: 'restored' });

  expect(getCustomNames()).toEqual([customName, customName]);
});

it('empties the captures and every summary table', async () => {
  await seedCapture(services, { city: '서울' });

  runInTransaction(services.database, () => deleteAllCaptures(services.database));

  expect(readStorageSnapshot(services).tables).toMatchObject({
    captures: [],
    entries: [],
    days: [],
    streaks: [],
    cities: [],
  });
});

it('reads every capture once, a page at a time', async () => {
  const captures = await seedCaptures(services, repeatSeed(CAPTURE_PAGE_SIZE + 1));

  const pages = [...iterateCapturePages(services.database)];

  expect(pages.map((page) => page.length)).toEqual([CAPTURE_PAGE_SIZE, 1]);
  expect(pages.flat()).toEqual(captures);
});
