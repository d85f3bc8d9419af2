import type { DiskFault } from '@/dev/fakes/disk';
import { createBackup } from '@/lib/backup/createBackup';
import { resetData } from '@/lib/reset/resetData';
import {
  createBackupFile,
  createCommentedJpeg,
  createSeededServices,
  getCaptureId,
  readCollection,
  restoreFile,
  TASK_OPTIONS,
} from '@/test/support/backups';
import { expectConsistentStorage, readStorageSnapshot } from '@/test/support/expectConsistentStorage';
import { PANDA_LABEL_ID } from '@/test/support/labelIds';
import type { TestAppServices } from '@/test/support/services';

type Operation = (services: TestAppServices) => Promise<{ status: string }>;

const FAULTS: { fault: DiskFault; expectedStatus: string }[] = [
  { fault: 'crash', expectedStatus: 'failed' },
  { fault: 'ioError', expectedStatus: 'failed' },
  { fault: 'diskFull', expectedStatus: 'storageFull' },
];

// Capture 0 is on both sides with different image bytes, so a replace that reused a file name would show.
const LOCAL_SEEDS = [
  { id: getCaptureId(0), image: createCommentedJpeg(Uint8Array.of(1)), city: '서울' },
  { id: getCaptureId(1), capturedAt: '2027-01-09T09:00:00.000+09:00' },
];
const BACKUP_SEEDS = [
  { id: getCaptureId(0), image: createCommentedJpeg(Uint8Array.of(2)) },
  { id: getCaptureId(2), labelId: PANDA_LABEL_ID, city: '부산' },
];

let backupFile: Uint8Array;

beforeAll(async () => {
  backupFile = await createBackupFile(await createSeededServices(BACKUP_SEEDS));
});

/** Runs `operation` once for each file or SQL write of a clean run, with `fault` injected at that write. */
async function runWithEachFault(operation: Operation, fault: DiskFault) {
  const cleanServices = await createSeededServices(LOCAL_SEEDS);
  const initialOperationCount = cleanServices.disk.operationCount;
  const { status: cleanStatus } = await operation(cleanServices);

  const runs = [];
  for (let index = 0; index < cleanServices.disk.operationCount - initialOperationCount; index += 1) {
    const services = await createSeededServices(LOCAL_SEEDS);
    const initialSnapshot = readStorageSnapshot(services);
    services.disk.injectFault(fault, index);
    runs.push({ services, initialSnapshot, status: (await operation(services)).status });
  }
  expect(runs.length).toBeGreaterThan(10);
  return { runs, cleanStatus, cleanCollection: readCollection(cleanServices) };
}

describe.each<[string, Operation]>([
  ['merge', (services) => restoreFile(services, backupFile, 'merge')],
  ['replace', (services) => restoreFile(services, backupFile, 'replace')],
  ['reset', resetData],
])('%s', (_name, operation) => {
  it.each(FAULTS)(
    'leaves the old data byte for byte, or all of the new, after $fault at each write',
    async ({ fault, expectedStatus }) => {
      const { runs, cleanStatus, cleanCollection } = await runWithEachFault(operation, fault);

      expect(new Set(runs.map(({ status }) => status))).toEqual(new Set([expectedStatus, cleanStatus]));
      for (const { services, initialSnapshot, status } of runs) {
        expect(services.database.writeLock.isLocked()).toBe(false);
        const relaunchedServices = await expectConsistentStorage(services);
        if (status === cleanStatus) expect(readCollection(relaunchedServices)).toEqual(cleanCollection);
        else expect(readStorageSnapshot(relaunchedServices)).toEqual(initialSnapshot);
      }
    },
  );
});

it('deletes the staged images at once when the disk fills during a restore', async () => {
  const { runs } = await runWithEachFault((services) => restoreFile(services, backupFile), 'diskFull');

  for (const { services, initialSnapshot } of runs.filter(({ status }) => status === 'storageFull')) {
    expect(readStorageSnapshot(services)).toEqual(initialSnapshot);
  }
});

it('changes nothing when the picked file cannot be read', async () => {
  const services = await createSeededServices(LOCAL_SEEDS);
  const initialSnapshot = readStorageSnapshot(services);
  services.filePicker.pickFile = async () => ({
    byteLength: 100,
    read: () => Promise.reject(new Error('EIO')),
    dispose: async () => {},
  });

  expect(await restoreFile(services, backupFile)).toEqual({ status: 'failed' });
  expect(readStorageSnapshot(services)).toEqual(initialSnapshot);
});

describe('backup', () => {
  const backUp: Operation = (services) => createBackup(services, TASK_OPTIONS);

  it.each(FAULTS)(
    'fails and changes no data after $fault at each write',
    async ({ fault, expectedStatus }) => {
      const { runs } = await runWithEachFault(backUp, fault);

      for (const { services, initialSnapshot, status } of runs) {
        expect(status).toBe(expectedStatus);
        expect(readStorageSnapshot(await expectConsistentStorage(services))).toEqual(initialSnapshot);
      }
    },
  );

  it('leaves no partial file when the disk fills at each write', async () => {
    const { runs } = await runWithEachFault(backUp, 'diskFull');

    expect(runs.flatMap(({ services }) => [...services.temporaryStore.files.keys()])).toEqual([]);
  });
});
