import { sql } from 'drizzle-orm';

import { type Achievement, ACHIEVEMENTS } from '@/lib/achievements/achievements';
import type { Database } from '@/lib/database/database';
import { memoizeByDatabase } from '@/lib/database/memoizeByDatabase';
import { achievementStates } from '@/lib/database/schema';
import { createTimestamp } from '@/lib/dates/timestamps';
import type { Clock } from '@/lib/services/device';
import { getStats, type Stats } from '@/lib/stats/statsQueries';
import { getLongestStreak } from '@/lib/stats/streaks';

type AchievementState = typeof achievementStates.$inferSelect;

export type AchievementWithState = Achievement & Omit<AchievementState, 'achievementId'>;

const prepareQueries = memoizeByDatabase((connection) => ({
  all: connection.select().from(achievementStates).orderBy(achievementStates.achievementId).prepare(),
  upsert: connection
    .insert(achievementStates)
    .values({
      achievementId: sql.placeholder('achievementId'),
      progress: sql.placeholder('progress'),
      unlockedAt: sql.placeholder('unlockedAt'),
    })
    .onConflictDoUpdate({
      target: achievementStates.achievementId,
      set: { progress: sql`excluded.progress`, unlockedAt: sql`excluded.unlocked_at` },
    })
    .prepare(),
}));

/** An achievement that never had progress has no row. */
export function getAchievementStates(database: Database): AchievementState[] {
  return prepareQueries(database).all.all();
}

export function getAchievements(database: Database): AchievementWithState[] {
  const states = new Map(getAchievementStates(database).map((state) => [state.achievementId, state]));
  return ACHIEVEMENTS.map((achievement) => {
    const state = states.get(achievement.id);
    return { ...achievement, progress: state?.progress ?? 0, unlockedAt: state?.unlockedAt ?? null };
  });
}

function getMetricValue({ metric, rarityParam }: Achievement, stats: Stats, longestStreak: number): number {
  switch (metric) {
    case 'totalCaptures':
      return stats.captureCount;
    case 'distinctEntries':
      return stats.entryCount;
    case 'rarityCount':
      return rarityParam === null ? 0 : stats.byRarity[rarityParam].captureCount;
    case 'cities':
      return stats.cityCount;
    case 'streakDays':
      return longestStreak;
  }
}

/**
 * Recomputes progress and returns the achievements that this call unlocked. An unlock date is never cleared.
 * Call inside the transaction that changed the captures.
 */
export function updateAchievements(database: Database, clock: Clock): Achievement[] {
  const stats = getStats(database);
  const longestStreak = getLongestStreak(database);
  const unlockedAchievements: Achievement[] = [];

  for (const { progress: storedProgress, unlockedAt, ...achievement } of getAchievements(database)) {
    const progress = Math.min(getMetricValue(achievement, stats, longestStreak), achievement.target);
    const isUnlocking = unlockedAt === null && progress === achievement.target;
    if (progress === storedProgress && !isUnlocking) continue;

    if (isUnlocking) unlockedAchievements.push(achievement);
    prepareQueries(database).upsert.run({
      achievementId: achievement.id,
      progress,
      unlockedAt: isUnlocking ? createTimestamp(clock) : unlockedAt,
    });
  }
  return unlockedAchievements;
}

/** Keeps the earlier of the stored and the given date and ignores unknown ids. Call inside a transaction. */
export function mergeUnlockDates(
  database: Database,
  states: readonly Omit<AchievementState, 'progress'>[],
): void {
  const unlockDates = new Map(states.map((state) => [state.achievementId, state.unlockedAt]));

  for (const { id, progress, unlockedAt: storedDate } of getAchievements(database)) {
    const unlockedAt = unlockDates.get(id);
    if (unlockedAt && (storedDate === null || Date.parse(unlockedAt) < Date.parse(storedDate))) {
      prepareQueries(database).upsert.run({ achievementId: id, progress, unlockedAt });
    }
  }
}
