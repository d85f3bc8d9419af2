import { mergeUnlockDates, updateAchievements } from '@/lib/achievements/achievementStates';
import type { StagedBackup } from '@/lib/backup/stageBackup';
import type { Task } from '@/lib/backup/task';
import { iterateCapturePages } from '@/lib/captures/captureQueries';
import { deleteAllCaptures, insertCaptures } from '@/lib/captures/captureRows';
import { type Database, runInTransaction } from '@/lib/database/database';
import { achievementStates } from '@/lib/database/schema';
import { createTimestamp } from '@/lib/dates/timestamps';
import type { Clock } from '@/lib/services/device';
import type { AppServices } from '@/lib/services/services';
import { getSettings, writeSettings } from '@/lib/settings/settings';

export type RestoreMode = 'merge' | 'replace';

export type RestorePreview = {
  exportedAt: string;
  backupCaptureCount: number;
  /** Captures of the backup that have no photo. */
  missingImageCount: number;
  localCaptureCount: number;
  /** Captures both in the backup and on the phone. A merge skips them. */
  commonCaptureCount: number;
};

export async function readLocalCaptureIds(database: Database, task: Task): Promise<ReadonlySet<string>> {
  const localIds = new Set<string>();
  for (const page of iterateCapturePages(database)) {
    for (const { id } of page) localIds.add(id);
    await task.yieldIfDue();
  }
  return localIds;
}

export function createPreview(backup: StagedBackup, localIds: ReadonlySet<string>): RestorePreview {
  const { exportedAt, captures } = backup;
  return {
    exportedAt,
    backupCaptureCount: captures.length,
    missingImageCount: captures.filter(({ imagePath }) => imagePath === null).length,
    localCaptureCount: localIds.size,
    commonCaptureCount: captures.filter(({ id }) => localIds.has(id)).length,
  };
}

/** Commits one transaction and returns the number of inserted captures. */
export function applyBackup(
  { database, clock }: Pick<AppServices, 'database' | 'clock'>,
  backup: StagedBackup,
  mode: RestoreMode,
  localIds: ReadonlySet<string>,
): number {
  const captures = mode === 'merge' ? backup.captures.filter(({ id }) => !localIds.has(id)) : backup.captures;

  runInTransaction(database, () => {
    if (mode === 'replace') {
      deleteAllCaptures(database);
      database.sql.delete(achievementStates).run();
      replaceSettings(database, clock, backup);
    }
    insertCaptures(database, captures);
    mergeUnlockDates(database, backup.achievements);
    updateAchievements(database, clock);
  });
  return captures.length;
}

function replaceSettings(database: Database, clock: Clock, { settings, exportedAt }: StagedBackup): void {
  writeSettings(database, {
    ...settings,
    // Only the user's own toggle turns analytics back on.
    analyticsEnabled: settings.analyticsEnabled && getSettings(database).analyticsEnabled,
    // A date from a clock that ran ahead would hide new captures from the backup reminder.
    lastBackupAt: Date.parse(exportedAt) < clock.getTime() ? exportedAt : createTimestamp(clock),
    backupReminderDismissedAt: null,
  });
}
