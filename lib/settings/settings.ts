import { getTableColumns } from 'drizzle-orm';

import { type Database, runInTransaction } from '@/lib/database/database';
import { memoizeByDatabase } from '@/lib/database/memoizeByDatabase';
import { settings } from '@/lib/database/schema';
import type { AppServices } from '@/lib/services/services';
import { toWriteFailure, type WriteFailure } from '@/lib/storage/writeFailure';

export type Settings = Omit<typeof settings.$inferSelect, 'id'>;

export type SettingsResult = { status: 'updated' } | WriteFailure;

export type SettingsServices = Pick<AppServices, 'database' | 'imageStore' | 'analytics'>;

export const DEFAULT_SETTINGS: Settings = {
  locationEnabled: false,
  cityLookupEnabled: true,
  analyticsEnabled: true,
  lastBackupAt: null,
  backupReminderDismissedAt: null,
};

const SETTINGS_ROW_ID = 1;

const { id: idColumn, ...settingsColumns } = getTableColumns(settings);

const prepareSettingsQuery = memoizeByDatabase((connection) =>
  connection.select(settingsColumns).from(settings).prepare(),
);

export function getSettings(database: Database): Settings {
  return prepareSettingsQuery(database).get() ?? DEFAULT_SETTINGS;
}

/** Call inside a transaction. */
export function writeSettings(database: Database, changes: Partial<Settings>): void {
  const values = { ...getSettings(database), ...changes };
  database.sql
    .insert(settings)
    .values({ ...values, id: SETTINGS_ROW_ID })
    .onConflictDoUpdate({ target: idColumn, set: values })
    .run();
}

export function updateSettings(services: SettingsServices, changes: Partial<Settings>): SettingsResult {
  const { database, imageStore, analytics } = services;
  try {
    runInTransaction(database, () => writeSettings(database, changes));
  } catch (error) {
    return toWriteFailure(error, imageStore);
  }
  if (changes.analyticsEnabled !== undefined) analytics.setEnabled(changes.analyticsEnabled);
  return { status: 'updated' };
}
