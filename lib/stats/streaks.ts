import { asc, gte, max, sql } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import { memoizeByDatabase } from '@/lib/database/memoizeByDatabase';
import { streaks } from '@/lib/database/schema';
import { toDayNumber } from '@/lib/dates/localDates';

const prepareQueries = memoizeByDatabase((connection) => ({
  longest: connection
    .select({ dayCount: max(streaks.dayCount) })
    .from(streaks)
    .prepare(),
  firstEndingFrom: connection
    .select()
    .from(streaks)
    .where(gte(streaks.lastDayNumber, sql.placeholder('dayNumber')))
    .orderBy(asc(streaks.lastDayNumber))
    .limit(1)
    .prepare(),
}));

export function getLongestStreak(database: Database): number {
  return prepareQueries(database).longest.get()?.dayCount ?? 0;
}

/** A run that ended yesterday counts until today ends. After travel westward, a run may end tomorrow. */
export function getCurrentStreak(database: Database, today: string): number {
  const todayNumber = toDayNumber(today);
  const streak = prepareQueries(database).firstEndingFrom.get({ dayNumber: todayNumber - 1 });
  const hasStarted = streak !== undefined && streak.lastDayNumber - streak.dayCount <= todayNumber;
  return hasStarted ? streak.dayCount : 0;
}
