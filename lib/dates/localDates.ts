import { createTimestamp, getLocalDate } from '@/lib/dates/timestamps';
import type { Clock } from '@/lib/services/device';

const MS_PER_DAY = 86_400_000;

export function getToday(clock: Clock): string {
  return getLocalDate(createTimestamp(clock));
}

/** Days since 1970-01-01. Date.parse reads YYYY-MM-DD as UTC, so daylight saving has no effect. */
export function toDayNumber(localDate: string): number {
  return Date.parse(localDate) / MS_PER_DAY;
}

export function addDays(localDate: string, dayCount: number): string {
  return getLocalDate(new Date((toDayNumber(localDate) + dayCount) * MS_PER_DAY).toISOString());
}
