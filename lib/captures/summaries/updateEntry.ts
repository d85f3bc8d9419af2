import { asc, desc, eq, sql } from 'drizzle-orm';

import { NEWEST_FIRST } from '@/lib/captures/captureQueries';
import { getEntry } from '@/lib/collection/entryQueries';
import { createSearchKeys } from '@/lib/collection/searchKeys';
import type { Database } from '@/lib/database/database';
import { memoizeByDatabase } from '@/lib/database/memoizeByDatabase';
import { captures, entries } from '@/lib/database/schema';

// The reverse of the captures_by_image_rank index.
const BEST_IMAGE_FIRST = [
  desc(sql`${captures.cutOutPath} is not null`),
  desc(sql`${captures.imagePath} is not null`),
  desc(captures.confidence),
  ...NEWEST_FIRST,
];

const ENTRY_PLACEHOLDERS = {
  labelId: sql.placeholder('labelId'),
  nameEn: sql.placeholder('nameEn'),
  nameKo: sql.placeholder('nameKo'),
  customName: sql.placeholder('customName'),
  rarity: sql.placeholder('rarity'),
  captureCount: sql.placeholder('captureCount'),
  firstLocalDate: sql.placeholder('firstLocalDate'),
  latestTime: sql.placeholder('latestTime'),
  imagePath: sql.placeholder('imagePath'),
  thumbPath: sql.placeholder('thumbPath'),
  cutOutPath: sql.placeholder('cutOutPath'),
  sortKey: sql.placeholder('sortKey'),
  jamoSearchKey: sql.placeholder('jamoSearchKey'),
  initialsSearchKey: sql.placeholder('initialsSearchKey'),
};

const prepareQueries = memoizeByDatabase((connection) => ({
  latestCapture: connection
    .select()
    .from(captures)
    .where(eq(captures.labelId, ENTRY_PLACEHOLDERS.labelId))
    .orderBy(...NEWEST_FIRST)
    .limit(1)
    .prepare(),
  firstCapture: connection
    .select({ firstLocalDate: captures.localDate })
    .from(captures)
    .where(eq(captures.labelId, ENTRY_PLACEHOLDERS.labelId))
    .orderBy(asc(captures.capturedTime), asc(captures.id))
    .limit(1)
    .prepare(),
  bestImagePaths: connection
    .select({ imagePath: captures.imagePath, thumbPath: captures.thumbPath, cutOutPath: captures.cutOutPath })
    .from(captures)
    .where(eq(captures.labelId, ENTRY_PLACEHOLDERS.labelId))
    .orderBy(...BEST_IMAGE_FIRST)
    .limit(1)
    .prepare(),
  delete: connection.delete(entries).where(eq(entries.labelId, ENTRY_PLACEHOLDERS.labelId)).prepare(),
  insert: connection.insert(entries).values(ENTRY_PLACEHOLDERS).prepare(),
}));

/** Rewrites the entry from its captures by index lookups. Call inside the transaction that changed them. */
export function updateEntry(database: Database, labelId: number, countDelta = 0): void {
  const queries = prepareQueries(database);
  const captureCount = (getEntry(database, labelId)?.captureCount ?? 0) + countDelta;
  queries.delete.run({ labelId });

  const latestCapture = queries.latestCapture.get({ labelId });
  if (!latestCapture) return;

  queries.insert.run({
    ...latestCapture,
    ...createSearchKeys(latestCapture),
    ...queries.firstCapture.get({ labelId }),
    ...queries.bestImagePaths.get({ labelId }),
    captureCount,
    latestTime: latestCapture.capturedTime,
  });
}
