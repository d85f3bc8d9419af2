import { eq, sql } from 'drizzle-orm';

import type { Capture, NewCapture } from '@/lib/captures/capture';
import { updateSummaries } from '@/lib/captures/summaries/updateSummaries';
import { getEntry } from '@/lib/collection/entryQueries';
import type { Database } from '@/lib/database/database';
import { memoizeByDatabase } from '@/lib/database/memoizeByDatabase';
import { captures, cities, days, entries, streaks } from '@/lib/database/schema';
import { getLocalDate } from '@/lib/dates/timestamps';
import { normalizeCityName } from '@/lib/location/cities';

// Every function here that writes also updates the summary tables.
// Call it inside a transaction, followed by updateAchievements.

const CAPTURE_PLACEHOLDERS = {
  id: sql.placeholder('id'),
  labelId: sql.placeholder('labelId'),
  nameEn: sql.placeholder('nameEn'),
  nameKo: sql.placeholder('nameKo'),
  customName: sql.placeholder('customName'),
  rarity: sql.placeholder('rarity'),
  confidence: sql.placeholder('confidence'),
  imagePath: sql.placeholder('imagePath'),
  thumbPath: sql.placeholder('thumbPath'),
  cutOutPath: sql.placeholder('cutOutPath'),
  capturedAt: sql.placeholder('capturedAt'),
  localDate: sql.placeholder('localDate'),
  capturedTime: sql.placeholder('capturedTime'),
  lat: sql.placeholder('lat'),
  lng: sql.placeholder('lng'),
  city: sql.placeholder('city'),
  retryUsed: sql.placeholder('retryUsed'),
};

const prepareQueries = memoizeByDatabase((connection) => ({
  insert: connection.insert(captures).values(CAPTURE_PLACEHOLDERS).prepare(),
  delete: connection.delete(captures).where(eq(captures.id, CAPTURE_PLACEHOLDERS.id)).returning().prepare(),
}));

export function toCapture(newCapture: NewCapture): Capture {
  return {
    ...newCapture,
    localDate: getLocalDate(newCapture.capturedAt),
    capturedTime: Date.parse(newCapture.capturedAt),
    city: normalizeCityName(newCapture.city),
  };
}

/** An entry has one custom name. An existing entry keeps its own; a new one takes the newest in `rows`. */
function resolveCustomNames(database: Database, rows: readonly Capture[]): Map<number, string | null> {
  const namedRows = rows.filter((row) => row.customName !== null);
  namedRows.sort((first, second) => first.capturedTime - second.capturedTime);
  const customNames = new Map(namedRows.map((row) => [row.labelId, row.customName]));

  for (const labelId of new Set(rows.map((row) => row.labelId))) {
    const entry = getEntry(database, labelId);
    if (entry) customNames.set(labelId, entry.customName);
  }
  return customNames;
}

export function insertCaptures(database: Database, newCaptures: readonly NewCapture[]): void {
  const rows = newCaptures.map(toCapture);
  const customNames = resolveCustomNames(database, rows);
  const { insert } = prepareQueries(database);

  for (const row of rows) insert.run({ ...row, customName: customNames.get(row.labelId) ?? null });
  updateSummaries(database, rows, 'inserted');
}

/** Returns the deleted row, or null when `id` does not exist. */
export function deleteCaptureRow(database: Database, id: string): Capture | null {
  const deletedRows = prepareQueries(database).delete.all({ id });
  updateSummaries(database, deletedRows, 'deleted');
  return deletedRows[0] ?? null;
}

export function deleteAllCaptures(database: Database): void {
  for (const table of [captures, entries, days, streaks, cities]) database.sql.delete(table).run();
}
