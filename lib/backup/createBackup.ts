import { trackEvent } from '@/lib/analytics/trackEvent';
import { CancellationError, createTask, type Task, type TaskOptions } from '@/lib/backup/task';
import { type BackupCounts, writeBackup, type WriterServices } from '@/lib/backup/writeBackup';
import { runInTransaction } from '@/lib/database/database';
import { createTimestamp, getLocalDate } from '@/lib/dates/timestamps';
import type { AppServices } from '@/lib/services/services';
import { writeSettings } from '@/lib/settings/settings';
import { deleteFiles } from '@/lib/storage/deleteFiles';
import { toWriteFailure, type WriteFailure } from '@/lib/storage/writeFailure';

export type CreatedBackup = BackupCounts & { status: 'created'; fileName: string };

export type BackupResult = CreatedBackup | { status: 'cancelled' } | WriteFailure;

type BackupServices = WriterServices & Pick<AppServices, 'temporaryStore' | 'analytics' | 'clock'>;

/** Writes a backup file into the temporary store. Unless the result is `created`, no file remains. */
export function createBackup(services: BackupServices, options: TaskOptions): Promise<BackupResult> {
  const { database, temporaryStore, clock } = services;

  return database.writeLock.runExclusive(async () => {
    const exportedAt = createTimestamp(clock);
    const fileName = getBackupFileName(exportedAt);
    try {
      const counts = await writeFile(services, fileName, exportedAt, createTask(options));
      runInTransaction(database, () => writeSettings(database, { lastBackupAt: exportedAt }));
      trackEvent(services, { name: 'backup_created', captureCount: counts.captureCount });
      return { status: 'created', fileName, ...counts };
    } catch (error) {
      const isCancelled = error instanceof CancellationError;
      const result: BackupResult = isCancelled
        ? { status: 'cancelled' }
        : toWriteFailure(error, temporaryStore);
      await deleteFiles(temporaryStore, [fileName]);
      return result;
    }
  });
}

/** With the time, so that a second backup does not overwrite a file that another app is still reading. */
function getBackupFileName(exportedAt: string): string {
  const time = exportedAt.slice(11, 19).replaceAll(':', '');
  return `ssokdex-backup-${getLocalDate(exportedAt)}-${time}.json`;
}

async function writeFile(
  services: BackupServices,
  fileName: string,
  exportedAt: string,
  task: Task,
): Promise<BackupCounts> {
  const writer = await services.temporaryStore.createWriter(fileName);
  try {
    return await writeBackup(services, writer, exportedAt, task);
  } finally {
    await writer.close();
  }
}
