import { and, desc, eq, sql } from 'drizzle-orm';

import type { Capture } from '@/lib/captures/capture';
import { createCaptureAtIndexQuery } from '@/lib/captures/captureAtIndex';
import { NEWEST_FIRST } from '@/lib/captures/captureQueries';
import { type CollectionEntry, getEntry } from '@/lib/collection/entryQueries';
import type { Database } from '@/lib/database/database';
import { memoizeByDatabase } from '@/lib/database/memoizeByDatabase';
import { captures, days } from '@/lib/database/schema';

export const HISTORY_PAGE_DAY_COUNT = 30;
const RECENT_CAPTURE_COUNT = 3;

export type HistoryItem =
  | { type: 'day'; localDate: string; captureCount: number }
  | { type: 'capture'; localDate: string; index: number };

type HistoryItems = { items: HistoryItem[]; headerIndexes: number[]; hasMore: boolean };

type RecentCapture = { capture: Capture; entry: CollectionEntry };

const prepareQueries = memoizeByDatabase((connection) => {
  const isOnDate = eq(captures.localDate, sql.placeholder('localDate'));
  const newestDays = connection
    .select()
    .from(days)
    .orderBy(desc(days.localDate))
    .limit(sql.placeholder('limit'))
    .as('newest_days');
  return {
    // One row of comma-separated lists, because fetching a row per day takes longer than the query.
    days: connection
      .select({
        localDates: sql<string | null>`group_concat(${newestDays.localDate})`,
        captureCounts: sql<string | null>`group_concat(${newestDays.captureCount})`,
      })
      .from(newestDays)
      .prepare(),
    newestCaptures: connection
      .select()
      .from(captures)
      .orderBy(...NEWEST_FIRST)
      .limit(sql.placeholder('limit'))
      .prepare(),
    labelIdsOnDate: connection
      .selectDistinct({ labelId: captures.labelId })
      .from(captures)
      .where(isOnDate)
      .prepare(),
    labelOnDate: connection
      .select({ labelId: captures.labelId })
      .from(captures)
      .where(and(isOnDate, eq(captures.labelId, sql.placeholder('labelId'))))
      .limit(1)
      .prepare(),
  };
});

/** Lays out the newest `dayLimit` days without reading a capture. Each visible row calls getHistoryCapture. */
export function getHistoryItems(database: Database, dayLimit: number): HistoryItems {
  const row = prepareQueries(database).days.get({ limit: dayLimit + 1 });
  const localDates = row?.localDates?.split(',') ?? [];
  const captureCounts = row?.captureCounts?.split(',') ?? [];
  const items: HistoryItem[] = [];
  const headerIndexes: number[] = [];

  localDates.slice(0, dayLimit).forEach((localDate, dayIndex) => {
    const captureCount = Number(captureCounts[dayIndex]);
    headerIndexes.push(items.length);
    items.push({ type: 'day', localDate, captureCount });
    for (let index = 0; index < captureCount; index += 1) items.push({ type: 'capture', localDate, index });
  });
  return { items, headerIndexes, hasMore: localDates.length > dayLimit };
}

export const getHistoryCapture = createCaptureAtIndexQuery<string>(captures.localDate);

export function getRecentCaptures(database: Database): RecentCapture[] {
  const recentCaptures = prepareQueries(database).newestCaptures.all({ limit: RECENT_CAPTURE_COUNT });
  return recentCaptures.flatMap((capture) => {
    const entry = getEntry(database, capture.labelId);
    return entry ? [{ capture, entry }] : [];
  });
}

export function getLatestCapture(database: Database): Capture | null {
  return prepareQueries(database).newestCaptures.get({ limit: 1 }) ?? null;
}

export function getLabelIdsOnDate(database: Database, localDate: string): ReadonlySet<number> {
  const rows = prepareQueries(database).labelIdsOnDate.all({ localDate });
  return new Set(rows.map((row) => row.labelId));
}

export function hasLabelOnDate(database: Database, localDate: string, labelId: number): boolean {
  return prepareQueries(database).labelOnDate.get({ localDate, labelId }) !== undefined;
}
