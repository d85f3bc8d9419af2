import { deleteOrphanedFiles } from '@/lib/captures/orphanedFiles';
import type { AppServices } from '@/lib/services/services';
import { deleteAllFiles } from '@/lib/storage/deleteFiles';
import { updateTranslations } from '@/lib/translation/updateTranslations';
import { logError } from '@/lib/utilities/logError';

/**
 * Deletes leftover files and resumes translation. Call it once, after the first paint. It needs the open
 * database, so no file is deleted when the database failed to open.
 */
export async function recoverAfterStartup(
  services: Pick<
    AppServices,
    'database' | 'imageStore' | 'temporaryStore' | 'recognizer' | 'system' | 'clock'
  >,
): Promise<void> {
  await deleteAllFiles(services.temporaryStore);
  await deleteOrphanedFiles(services).catch(logError);
  await updateTranslations(services, { hasConsent: false });
}
