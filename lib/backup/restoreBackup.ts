import { syncAnalyticsEnabled, trackEvent } from '@/lib/analytics/trackEvent';
import {
  applyBackup,
  createPreview,
  readLocalCaptureIds,
  type RestoreMode,
  type RestorePreview,
} from '@/lib/backup/applyBackup';
import { InvalidBackupError, type RefusalReason } from '@/lib/backup/invalidBackupError';
import { stageBackup, type StagingServices } from '@/lib/backup/stageBackup';
import { CancellationError, createTask, type TaskOptions } from '@/lib/backup/task';
import { deleteUnreferencedFiles } from '@/lib/captures/orphanedFiles';
import type { PickedFile } from '@/lib/services/files';
import type { AppServices } from '@/lib/services/services';
import { toWriteFailure, type WriteFailure } from '@/lib/storage/writeFailure';
import { logError } from '@/lib/utilities/logError';

export type RestoreOptions = TaskOptions & {
  /** Called once the whole file is valid. Resolves to null to cancel. */
  chooseMode: (preview: RestorePreview) => Promise<RestoreMode | null>;
};

/** `detail` is technical English for logs and scripts. */
export type RestoreRefusal = { status: 'refused'; reason: RefusalReason; detail: string };

export type RestoreResult =
  | { status: 'restored'; mode: RestoreMode; restoredCaptureCount: number }
  | { status: 'cancelled' }
  | RestoreRefusal
  | WriteFailure;

type RestoreServices = StagingServices & Pick<AppServices, 'database' | 'analytics'>;

/**
 * Writes the images under new names, commits one transaction, then deletes the files that no row refers to.
 * Unless the result is `restored`, the stored data is unchanged. Disposes `file`.
 */
export async function restoreBackup(
  services: RestoreServices,
  file: PickedFile,
  options: RestoreOptions,
): Promise<RestoreResult> {
  // The lock is held while the user chooses, so that the preview stays true and no staged file is deleted.
  const result = await services.database.writeLock.runExclusive(async () => {
    try {
      return await stageAndApply(services, file, options);
    } catch (error) {
      if (error instanceof CancellationError) return { status: 'cancelled' } as const;
      if (error instanceof InvalidBackupError) return toRefusal(error);
      return toWriteFailure(error, services.imageStore);
    } finally {
      await file.dispose().catch(logError);
      await deleteUnreferencedFiles(services).catch(logError);
    }
  });

  if (result.status === 'restored') trackEvent(services, { name: 'backup_restored', mode: result.mode });
  return result;
}

function toRefusal({ reason, message }: InvalidBackupError): RestoreRefusal {
  return { status: 'refused', reason, detail: message };
}

async function stageAndApply(
  services: RestoreServices,
  file: PickedFile,
  options: RestoreOptions,
): Promise<RestoreResult> {
  // Decoded images take three quarters of the file's size. Thumbnails and rows take about the rest.
  if (services.imageStore.getAvailableBytes() < file.byteLength) return { status: 'storageFull' };

  const task = createTask(options);
  const backup = await stageBackup(services, file, task);
  const localIds = await readLocalCaptureIds(services.database, task);

  const mode = await options.chooseMode(createPreview(backup, localIds));
  if (mode === null) return { status: 'cancelled' };

  const restoredCaptureCount = applyBackup(services, backup, mode, localIds);
  syncAnalyticsEnabled(services);
  return { status: 'restored', mode, restoredCaptureCount };
}
