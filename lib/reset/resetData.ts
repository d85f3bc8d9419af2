import { trackEvent } from '@/lib/analytics/trackEvent';
import { deleteAllCaptures } from '@/lib/captures/captureRows';
import { type Database, runInTransaction } from '@/lib/database/database';
import { achievementStates, translations } from '@/lib/database/schema';
import type { AppServices } from '@/lib/services/services';
import { DEFAULT_SETTINGS, getSettings, writeSettings } from '@/lib/settings/settings';
import { deleteAllFiles } from '@/lib/storage/deleteFiles';
import { toWriteFailure, type WriteFailure } from '@/lib/storage/writeFailure';

/** The user types exactly this word to confirm, in both languages. */
export const RESET_WORD = 'RESET';

export type ResetResult = { status: 'reset' } | WriteFailure;

/** Commits one transaction, then deletes the files. Start-up recovery deletes any that a crash leaves. */
export function resetData(
  services: Pick<AppServices, 'database' | 'imageStore' | 'temporaryStore' | 'analytics'>,
): Promise<ResetResult> {
  const { database, imageStore, temporaryStore } = services;

  return database.writeLock.runExclusive(async () => {
    try {
      runInTransaction(database, () => resetRows(database));
    } catch (error) {
      return toWriteFailure(error, imageStore);
    }
    await deleteAllFiles(imageStore);
    await deleteAllFiles(temporaryStore);
    trackEvent(services, { name: 'data_reset' });
    return { status: 'reset' };
  });
}

function resetRows(database: Database): void {
  deleteAllCaptures(database);
  database.sql.delete(achievementStates).run();
  database.sql.delete(translations).run();
  // Only the user's own toggle turns analytics back on.
  writeSettings(database, { ...DEFAULT_SETTINGS, analyticsEnabled: getSettings(database).analyticsEnabled });
}
