import { count, sum } from 'drizzle-orm';

import type { Rarity } from '@/constants/game';
import type { Database } from '@/lib/database/database';
import { memoizeByDatabase } from '@/lib/database/memoizeByDatabase';
import { cities, entries } from '@/lib/database/schema';

type Totals = { captureCount: number; entryCount: number };

export type Stats = Totals & { cityCount: number; byRarity: Record<Rarity, Totals> };

const ZERO_TOTALS: Totals = { captureCount: 0, entryCount: 0 };

const prepareQueries = memoizeByDatabase((connection) => ({
  totalsByRarity: connection
    .select({
      rarity: entries.rarity,
      captureCount: sum(entries.captureCount).mapWith(Number),
      entryCount: count(),
    })
    .from(entries)
    .groupBy(entries.rarity)
    .prepare(),
  cityCount: connection.select({ cityCount: count() }).from(cities).prepare(),
}));

export function getStats(database: Database): Stats {
  const queries = prepareQueries(database);
  const stats: Stats = {
    ...ZERO_TOTALS,
    cityCount: queries.cityCount.get()?.cityCount ?? 0,
    byRarity: { 1: ZERO_TOTALS, 2: ZERO_TOTALS, 3: ZERO_TOTALS, 4: ZERO_TOTALS, 5: ZERO_TOTALS },
  };

  for (const { rarity, captureCount, entryCount } of queries.totalsByRarity.all()) {
    stats.byRarity[rarity] = { captureCount, entryCount };
    stats.captureCount += captureCount;
    stats.entryCount += entryCount;
  }
  return stats;
}
