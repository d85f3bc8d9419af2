import { and, count, eq, sql } from 'drizzle-orm';

import { createCaptureAtIndexQuery } from '@/lib/captures/captureAtIndex';
import { getCapture } from '@/lib/captures/captureQueries';
import type { Database } from '@/lib/database/database';
import { memoizeByDatabase } from '@/lib/database/memoizeByDatabase';
import { captures, entries } from '@/lib/database/schema';

const ENTRY_COLUMNS = {
  labelId: entries.labelId,
  nameEn: entries.nameEn,
  nameKo: entries.nameKo,
  customName: entries.customName,
  rarity: entries.rarity,
  captureCount: entries.captureCount,
  firstLocalDate: entries.firstLocalDate,
  imagePath: entries.imagePath,
  thumbPath: entries.thumbPath,
  cutOutPath: entries.cutOutPath,
};

/** All captures of one label. The paths are those of its best capture. */
export type CollectionEntry = Pick<typeof entries.$inferSelect, keyof typeof ENTRY_COLUMNS>;

const prepareQueries = memoizeByDatabase((connection) => ({
  entry: connection
    .select(ENTRY_COLUMNS)
    .from(entries)
    .where(eq(entries.labelId, sql.placeholder('labelId')))
    .prepare(),
  newerCaptureCount: connection
    .select({ captureCount: count() })
    .from(captures)
    .where(
      and(
        eq(captures.labelId, sql.placeholder('labelId')),
        sql`(${captures.capturedTime}, ${captures.id}) > (${sql.placeholder('capturedTime')}, ${sql.placeholder('id')})`,
      ),
    )
    .prepare(),
}));

export function getEntry(database: Database, labelId: number): CollectionEntry | null {
  return prepareQueries(database).entry.get({ labelId }) ?? null;
}

export function isEntryNew(entry: CollectionEntry, today: string): boolean {
  return entry.firstLocalDate === today;
}

/** `index` runs from 0, the newest capture, to the entry's captureCount - 1. */
export const getEntryCapture = createCaptureAtIndexQuery<number>(captures.labelId);

/** The inverse of getEntryCapture. Null when `captureId` is not a capture of `labelId`. */
export function getEntryCaptureIndex(database: Database, labelId: number, captureId: string): number | null {
  const capture = getCapture(database, captureId);
  if (capture?.labelId !== labelId) return null;
  return prepareQueries(database).newerCaptureCount.get(capture)?.captureCount ?? null;
}
