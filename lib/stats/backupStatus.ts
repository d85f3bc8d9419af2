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

export type BackupStatus = { lastBackupAt: string | null; newerCaptureCount: number };

const prepareCountQuery = memoizeByDatabase((connection) =>
  connection
    .select({ captureCount: count() })
    .from(captures)
    .where(gt(captures.capturedTime, sql.placeholder('time')))
    .prepare(),
);

/** Counts the captures that are newer than every non-null value of `timestamps`. */
function countCapturesAfter(database: Database, timestamps: (string | null)[]): number {
  const times = timestamps.filter((timestamp) => timestamp !== null).map(Date.parse);
  const time = Math.max(Number.MIN_SAFE_INTEGER, ...times);
  return prepareCountQuery(database).get({ time })?.captureCount ?? 0;
}

export function getBackupStatus(database: Database): BackupStatus {
  const { lastBackupAt } = getSettings(database);
  return { lastBackupAt, newerCaptureCount: countCapturesAfter(database, [lastBackupAt]) };
}

/** A dismissal restarts the count, so the reminder returns after BACKUP_REMINDER_CAPTURE_COUNT more. */
export function shouldShowBackupReminder(database: Database): boolean {
  const { lastBackupAt, backupReminderDismissedAt } = getSettings(database);
  const newerCaptureCount = countCapturesAfter(database, [lastBackupAt, backupReminderDismissedAt]);
  return newerCaptureCount >= BACKUP_REMINDER_CAPTURE_COUNT;
}

export function dismissBackupReminder(
  services: SettingsServices & Pick<AppServices, 'clock'>,
): SettingsResult {
  return updateSettings(services, { backupReminderDismissedAt: createTimestamp(services.clock) });
}
