import { createBackup } from '@/lib/backup/createBackup';
import { resetData } from '@/lib/reset/resetData';
import {
  createBackupFile,
  createCommentedJpeg,
  getCaptureId,
  readCollection,
  restoreFile,
  TASK_OPTIONS,
} from '@/test/support/backups';
import { createSeededServices } from '@/test/support/captures';
import { DISK_FAULTS, type Operation, runWithEachFault } from '@/test/support/diskFaults';
import { expectConsistentStorage, readStorageSnapshot } from '@/test/support/expectConsistentStorage';
import { PANDA_LABEL_ID } from '@/test/support/labelIds';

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

const createLocalServices = () => createSeededServices(LOCAL_SEEDS);

describe.each<[string, Operation]>([
  ['merge', (services) => restoreFile(services, backupFile, 'merge')],
  ['replace', (services) => restoreFile(services, backupFile, 'replace')],
  ['reset', resetData],
])('%s', (_name, operation) => {
  it.each(DISK_FAULTS)(
    'leaves the old data byte for byte, or all of the new, after $fault at each write',
    async ({ fault, expectedStatus }) => {
      const { runs, cleanStatus, cleanServices } = await runWithEachFault(
        createLocalServices,
        operation,
        fault,
      );

      expect(new Set(runs.map(({ status }) => status))).toEqual(new Set([expectedStatus, cleanStatus]));
      for (const { services, initialSnapshot, status } of runs) {
        expect(services.database.writeLock.isLocked()).toBe(false);
        const relaunchedServices = await expectConsistentStorage(services);
        if (status === cleanStatus)
          expect(readCollection(relaunchedServices)).toEqual(readCollection(cleanServices));
        else expect(readStorageSnapshot(relaunchedServices)).toEqual(initialSnapshot);
      }
    },
  );
});

it('deletes the staged images at once when the disk fills during a restore', async () => {
  const { runs } = await runWithEachFault(
    createLocalServices,
    (services) => restoreFile(services, backupFile),
    'diskFull',
  );

  for (const { services, initialSnapshot } of runs.filter(({ status }) => status === 'storageFull')) {
    expect(readStorageSnapshot(services)).toEqual(initialSnapshot);
  }
});

it('changes nothing when the picked file cannot be read', async () => {
  const services = await createLocalServices();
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

  it.each(DISK_FAULTS)(
    'fails and changes no data after $fault at each write',
    async ({ fault, expectedStatus }) => {
      const { runs } = await runWithEachFault(createLocalServices, backUp, fault);

      for (const { services, initialSnapshot, status } of runs) {
        expect(status).toBe(expectedStatus);
        expect(readStorageSnapshot(await expectConsistentStorage(services))).toEqual(initialSnapshot);
      }
    },
  );

  it('leaves no partial file when the disk fills at each write', async () => {
    const { runs } = await runWithEachFault(createLocalServices, backUp, 'diskFull');

    expect(runs.flatMap(({ services }) => [...services.temporaryStore.files.keys()])).toEqual([]);
  });
});
