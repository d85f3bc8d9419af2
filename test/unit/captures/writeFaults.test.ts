import type { DiskFault } from '@/dev/fakes/disk';
import { MUG_LABEL_ID } from '@/dev/fakes/recognizer';
import { deleteCapture } from '@/lib/captures/deleteCapture';
import { renameEntry } from '@/lib/captures/renameEntry';
import { saveCapture } from '@/lib/captures/saveCapture';
import { getLatestCapture } from '@/lib/history/historyQueries';
import { getStats } from '@/lib/stats/statsQueries';
import { createCaptureInput, saveOrThrow } from '@/test/support/captureInput';
import { repeatSeed, seedCaptures } from '@/test/support/captures';
import { expectConsistentStorage, readStorageSnapshot } from '@/test/support/expectConsistentStorage';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

type Write = (services: TestAppServices) => Promise<{ status: string }>;

const SEEDED_CAPTURE_COUNT = 9;

const FAULTS: { fault: DiskFault; expectedStatus: string }[] = [
  { fault: 'crash', expectedStatus: 'failed' },
  { fault: 'ioError', expectedStatus: 'failed' },
  { fault: 'diskFull', expectedStatus: 'storageFull' },
];

// The save adds a day and an unlock, and the delete removes a day and a city, so both write every table.
async function createSeededServices(): Promise<TestAppServices> {
  const services = await createTestAppServices();
  await seedCaptures(services, [
    ...repeatSeed(SEEDED_CAPTURE_COUNT - 1, { capturedAt: '2027-01-08T09:00:00.000+09:00' }),
    { capturedAt: '2027-01-09T09:00:00.000+09:00', city: '서울' },
  ]);
  return services;
}

const save: Write = (services) => saveCapture(services, createCaptureInput(services));
const deleteLatest: Write = (services) =>
  deleteCapture(services, getLatestCapture(services.database)?.id ?? '');
const rename: Write = async (services) => renameEntry(services, MUG_LABEL_ID, '아침 컵');

/** Runs `write` once for each file or SQL operation of a clean run, with `fault` injected at that operation. */
async function runWithEachFault(write: Write, fault: DiskFault) {
  const cleanServices = await createSeededServices();
  const initialOperationCount = cleanServices.disk.operationCount;
  await write(cleanServices);

  const runs = [];
  for (let index = 0; index < cleanServices.disk.operationCount - initialOperationCount; index += 1) {
    const services = await createSeededServices();
    const initialSnapshot = readStorageSnapshot(services);
    services.disk.injectFault(fault, index);
    runs.push({ services, initialSnapshot, status: (await write(services)).status });
  }
  expect(runs.length).toBeGreaterThan(3);
  return runs;
}

describe.each(FAULTS)('$fault at each write', ({ fault, expectedStatus }) => {
  it.each([
    { name: 'save', write: save },
    { name: 'rename', write: rename },
  ])(`fails a $name as ${expectedStatus} and leaves the storage as it was`, async ({ write }) => {
    for (const { services, initialSnapshot, status } of await runWithEachFault(write, fault)) {
      expect(status).toBe(expectedStatus);
      expect(services.analytics.events).toEqual([]);
      expect(services.database.writeLock.isLocked()).toBe(false);
      expect(readStorageSnapshot(await expectConsistentStorage(services))).toEqual(initialSnapshot);
    }
  });

  it('deletes a capture completely or not at all', async () => {
    const runs = await runWithEachFault(deleteLatest, fault);

    expect(new Set(runs.map((run) => run.status))).toEqual(new Set([expectedStatus, 'deleted']));
    for (const { services, status } of runs) {
      const { database } = await expectConsistentStorage(services);
      expect(getStats(database).captureCount).toBe(SEEDED_CAPTURE_COUNT - (status === 'deleted' ? 1 : 0));
    }
  });
});

it('removes the files of a save that met a full disk without waiting for a restart', async () => {
  for (const { services, initialSnapshot } of await runWithEachFault(save, 'diskFull')) {
    expect(readStorageSnapshot(services)).toEqual(initialSnapshot);
  }
});

it('fails a save whose photo cannot be decoded and writes nothing', async () => {
  const services = await createTestAppServices();

  const result = await saveCapture(
    services,
    createCaptureInput(services, { cutOut: null, photo: Uint8Array.of(1) }),
  );

  expect(result).toEqual({ status: 'failed' });
  expect(services.imageStore.files.size).toBe(0);
});

describe('when SQLite itself reports SQLITE_FULL', () => {
  async function saveUntilFull(services: TestAppServices) {
    // SQLite raises a limit below the current size to that size.
    services.sqlConnection.run('pragma max_page_count = 1');
    for (let savedCount = 0; savedCount < 100; savedCount += 1) {
      const { status } = await save(services);
      if (status !== 'saved') return { status, savedCount };
    }
    throw new Error('100 saves did not exceed max_page_count');
  }

  it('reports storageFull and keeps only the earlier captures', async () => {
    const services = await createTestAppServices();

    const { status, savedCount } = await saveUntilFull(services);

    expect(status).toBe('storageFull');
    expect(services.imageStore.files.size).toBe(savedCount * 3);
    expect(getStats((await expectConsistentStorage(services)).database).captureCount).toBe(savedCount);
  });

  it('saves again once there is space', async () => {
    const services = await createTestAppServices();
    const { savedCount } = await saveUntilFull(services);
    services.sqlConnection.run('pragma max_page_count = 100000');

    await saveOrThrow(services);

    expect(getStats(services.database).captureCount).toBe(savedCount + 1);
  });
});
