import { deleteCapture } from '@/lib/captures/deleteCapture';
import { renameEntry } from '@/lib/captures/renameEntry';
import { saveCapture } from '@/lib/captures/saveCapture';
import { getLatestCapture } from '@/lib/history/historyQueries';
import { getStats } from '@/lib/stats/statsQueries';
import { createCaptureInput, saveOrThrow } from '@/test/support/captureInput';
import { createSeededServices, repeatSeed } from '@/test/support/captures';
import { DISK_FAULTS, type Operation, runWithEachFault } from '@/test/support/diskFaults';
import { expectConsistentStorage, readStorageSnapshot } from '@/test/support/expectConsistentStorage';
import { MUG_LABEL_ID } from '@/test/support/labelIds';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

const SEEDED_CAPTURE_COUNT = 9;

// The save adds a day and an unlock, and the delete removes a day and a city, so both write every table.
function createServices(): Promise<TestAppServices> {
  return createSeededServices([
    ...repeatSeed(SEEDED_CAPTURE_COUNT - 1, { capturedAt: '2027-01-08T09:00:00.000+09:00' }),
    { capturedAt: '2027-01-09T09:00:00.000+09:00', city: '서울' },
  ]);
}

const saveMug: Operation = (services) => saveCapture(services, createCaptureInput(services));
const deleteLatestCapture: Operation = (services) =>
  deleteCapture(services, getLatestCapture(services.database)?.id ?? '');
const renameMug: Operation = async (services) => renameEntry(services, MUG_LABEL_ID, '아침 컵');

describe.each(DISK_FAULTS)('$fault at each write', ({ fault, expectedStatus }) => {
  it.each([
    { name: 'save', operation: saveMug },
    { name: 'rename', operation: renameMug },
  ])(`fails a $name as ${expectedStatus} and leaves the storage as it was`, async ({ operation }) => {
    const { runs } = await runWithEachFault(createServices, operation, fault);

    for (const { services, initialSnapshot, status } of runs) {
      expect(status).toBe(expectedStatus);
      expect(services.analytics.events).toEqual([]);
      expect(services.database.writeLock.isLocked()).toBe(false);
      expect(readStorageSnapshot(await expectConsistentStorage(services))).toEqual(initialSnapshot);
    }
  });

  it('deletes a capture completely or not at all', async () => {
    const { runs } = await runWithEachFault(createServices, deleteLatestCapture, fault);

    expect(new Set(runs.map((run) => run.status))).toEqual(new Set([expectedStatus, 'deleted']));
    for (const { services, status } of runs) {
      const { database } = await expectConsistentStorage(services);
      expect(getStats(database).captureCount).toBe(SEEDED_CAPTURE_COUNT - (status === 'deleted' ? 1 : 0));
    }
  });
});

it('removes the files of a save that met a full disk without waiting for a restart', async () => {
  const { runs } = await runWithEachFault(createServices, saveMug, 'diskFull');

  for (const { services, initialSnapshot } of runs) {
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
      const { status } = await saveMug(services);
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
