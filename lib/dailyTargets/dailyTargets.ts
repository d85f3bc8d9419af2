import { z } from 'zod';

import poolRows from '@/assets/data/daily-targets.json';
import { ILLUSTRATION_NAMES } from '@/constants/illustrationNames';
import { toDayNumber } from '@/lib/dates/localDates';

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

// Days rotate through disjoint partitions of each pool, so a target cannot recur within PARTITION_COUNT
// days and the selection needs no stored history.
const PARTITION_COUNT = 3;

/** Returns two home targets, then one out-of-home target. localDate is YYYY-MM-DD. */
export function getDailyTargets(localDate: string): DailyTarget[] {
  const dayNumber = parseDayNumber(localDate);
  return [
    ...selectTargets(DAILY_TARGET_POOLS.home, dayNumber, HOME_TARGET_COUNT),
    ...selectTargets(DAILY_TARGET_POOLS.outOfHome, dayNumber, OUT_OF_HOME_TARGET_COUNT),
  ];
}

function parseDayNumber(localDate: string): number {
  if (!localDateSchema.safeParse(localDate).success) {
    throw new RangeError(`localDate is "${localDate}", expected a calendar date in YYYY-MM-DD format`);
  }
  return toDayNumber(localDate);
}

function selectTargets(pool: readonly DailyTarget[], dayNumber: number, targetCount: number): DailyTarget[] {
  return pool
    .filter((_, poolIndex) => (dayNumber - poolIndex) % PARTITION_COUNT === 0)
    .map((target) => ({ target, sortKey: hashInteger(hashInteger(dayNumber) + target.labelId) }))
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
