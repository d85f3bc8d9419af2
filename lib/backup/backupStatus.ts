import { count, gt, sql } from 'drizzle-orm';

import { BACKUP_REMINDER_CAPTURE_COUNT } from '@/constants/game';
import type { Database } from '@/lib/database/database';
import { memoizeByDatabase } from '@/lib/database/memoizeByDatabase';
import { captures } from '@/lib/database/schema';
import { createTimestamp } from '@/lib/dates/timestamps';
import type { AppServices } from '@/lib/services/services';
import {
  getSettings,
  type SettingsResult,
  type SettingsServices,
  updateSettings,
} from '@/lib/settings/settings';

type BackupStatus = { lastBackupAt: string | null; newerCaptureCount: number };

const prepareQueries = memoizeByDatabase((connection) => {
  const isNewer = gt(captures.capturedTime, sql.placeholder('time'));
  return {
    newerCount: connection.select({ captureCount: count() }).from(captures).where(isNewer).prepare(),
    // Stops at the threshold, where a count would scan every newer capture on each render of Home.
    captureAtThreshold: connection
      .select({ id: captures.id })
      .from(captures)
      .where(isNewer)
      .limit(1)
      .offset(BACKUP_REMINDER_CAPTURE_COUNT - 1)
      .prepare(),
  };
});

function parseTime(timestamp: string | null): number {
  return timestamp === null ? Number.MIN_SAFE_INTEGER : Date.parse(timestamp);
}

export function getBackupStatus(database: Database): BackupStatus {
  const { lastBackupAt } = getSettings(database);
  const row = prepareQueries(database).newerCount.get({ time: parseTime(lastBackupAt) });
  return { lastBackupAt, newerCaptureCount: row?.captureCount ?? 0 };
}

/** A dismissal restarts the count, so the reminder returns after BACKUP_REMINDER_CAPTURE_COUNT more. */
export function shouldShowBackupReminder(database: Database): boolean {
  const { lastBackupAt, backupReminderDismissedAt } = getSettings(database);
  const time = Math.max(parseTime(lastBackupAt), parseTime(backupReminderDismissedAt));
  return prepareQueries(database).captureAtThreshold.get({ time }) !== undefined;
}

export function dismissBackupReminder(
  services: SettingsServices & Pick<AppServices, 'clock'>,
): SettingsResult {
  return updateSettings(services, { backupReminderDismissedAt: createTimestamp(services.clock) });
}
