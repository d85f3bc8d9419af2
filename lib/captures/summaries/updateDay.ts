import { and, eq, gte, lte, sql } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import { memoizeByDatabase } from '@/lib/database/memoizeByDatabase';
import { days, streaks } from '@/lib/database/schema';
import { toDayNumber } from '@/lib/dates/localDates';

const prepareQueries = memoizeByDatabase((connection) => ({
  addToCount: connection
    .insert(days)
    .values({ localDate: sql.placeholder('localDate'), captureCount: sql.placeholder('countDelta') })
    .onConflictDoUpdate({
      target: days.localDate,
      set: { captureCount: sql`capture_count + excluded.capture_count` },
    })
    .returning()
    .prepare(),
  deleteDay: connection
    .delete(days)
    .where(eq(days.localDate, sql.placeholder('localDate')))
    .prepare(),
  deleteAdjacentStreaks: connection
    .delete(streaks)
    .where(
      and(
        gte(streaks.lastDayNumber, sql`${sql.placeholder('dayNumber')} - 1`),
        lte(sql`${streaks.lastDayNumber} - ${streaks.dayCount}`, sql.placeholder('dayNumber')),
      ),
    )
    .returning()
    .prepare(),
  insertStreak: connection
    .insert(streaks)
    .values({ lastDayNumber: sql.placeholder('lastDayNumber'), dayCount: sql.placeholder('dayCount') })
    .prepare(),
}));

/** Adds `countDelta` to the day's count and updates the streaks. Call inside a transaction. */
export function updateDay(database: Database, localDate: string, countDelta: number): void {
  const queries = prepareQueries(database);
  const { captureCount } = queries.addToCount.get({ localDate, countDelta });
  if (captureCount === 0) queries.deleteDay.run({ localDate });

  // The streaks that contain or adjoin the day merge into one, or split around the day when it is empty.
  const dayNumber = toDayNumber(localDate);
  const adjacentStreaks = queries.deleteAdjacentStreaks.all({ dayNumber });
  const start = Math.min(dayNumber, ...adjacentStreaks.map((row) => row.lastDayNumber - row.dayCount + 1));
  const end = Math.max(dayNumber, ...adjacentStreaks.map((row) => row.lastDayNumber));

  if (captureCount > 0) {
    insertStreak(database, start, end);
  } else {
    insertStreak(database, start, dayNumber - 1);
    insertStreak(database, dayNumber + 1, end);
  }
}

function insertStreak(database: Database, firstDayNumber: number, lastDayNumber: number): void {
  const dayCount = lastDayNumber - firstDayNumber + 1;
  if (dayCount > 0) prepareQueries(database).insertStreak.run({ lastDayNumber, dayCount });
}
