import { z } from 'zod';

import poolRows from '@/assets/data/daily-targets.json';
import { ILLUSTRATION_NAMES } from '@/constants/illustrationNames';

const dailyTargetSchema = z.object({ labelId: z.int(), illustration: z.enum(ILLUSTRATION_NAMES) });
const localDateSchema = z.iso.date();

export type DailyTarget = z.infer<typeof dailyTargetSchema>;

export const DAILY_TARGET_POOLS = z
  .object({ home: z.array(dailyTargetSchema), outOfHome: z.array(dailyTargetSchema) })
  .parse(poolRows);

export const STARTER_TARGETS: readonly DailyTarget[] = [
  { labelId: 504, illustration: 'mug' },
  { labelId: 508, illustration: 'keyboard' },
  { labelId: 770, illustration: 'sneaker' },
];

const HOME_TARGET_COUNT = 2;
const OUT_OF_HOME_TARGET_COUNT = 1;
const MS_PER_DAY = 24 * 60 * 60 * 1000;

// Days rotate through disjoint partitions of each pool, so a target cannot recur within PARTITION_COUNT
// days and the selection needs no stored history.
const PARTITION_COUNT = 3;

/** Returns two home targets, then one out-of-home target. localDate is YYYY-MM-DD. */
export function getDailyTargets(localDate: string): DailyTarget[] {
  const dayIndex = parseDayIndex(localDate);
  return [
    ...selectTargets(DAILY_TARGET_POOLS.home, dayIndex, HOME_TARGET_COUNT),
    ...selectTargets(DAILY_TARGET_POOLS.outOfHome, dayIndex, OUT_OF_HOME_TARGET_COUNT),
  ];
}

function parseDayIndex(localDate: string): number {
  if (!localDateSchema.safeParse(localDate).success) {
    throw new RangeError(`localDate is "${localDate}", expected a calendar date in YYYY-MM-DD format`);
  }
  return Date.parse(`${localDate}T00:00:00Z`) / MS_PER_DAY;
}

function selectTargets(pool: readonly DailyTarget[], dayIndex: number, targetCount: number): DailyTarget[] {
  return pool
    .filter((_, poolIndex) => (dayIndex - poolIndex) % PARTITION_COUNT === 0)
    .map((target) => ({ target, sortKey: hashInteger(hashInteger(dayIndex) + target.labelId) }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .slice(0, targetCount)
    .map(({ target }) => target);
}

/** MurmurHash3's 32-bit finalizer. It is a bijection, so distinct labels never share a sortKey. */
function hashInteger(value: number): number {
  let hash = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}
