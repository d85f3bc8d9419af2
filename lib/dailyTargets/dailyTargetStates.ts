import { type DailyTarget, getDailyTargets } from '@/lib/dailyTargets/dailyTargets';
import type { Database } from '@/lib/database/database';
import { getLabelIdsOnDate } from '@/lib/history/historyQueries';

export type DailyTargetState = DailyTarget & { isFound: boolean };

/** A target is found by any capture of its label on `localDate`, including a label already in the book. */
export function getDailyTargetStates(database: Database, localDate: string): DailyTargetState[] {
  const capturedLabelIds = getLabelIdsOnDate(database, localDate);
  return getDailyTargets(localDate).map((target) => ({
    ...target,
    isFound: capturedLabelIds.has(target.labelId),
  }));
}
