import type { Clock } from '@/lib/services/device';

// A timestamp is an ISO string with the phone's offset: 2027-01-10T00:30:00.000+09:00. Its date and time
// are read from the text, never through the current time zone, so travel does not move a record.

const MS_PER_MINUTE = 60_000;
const OFFSET_PATTERN = /([+-])(\d{2}):(\d{2})$/;

export function formatTimestamp(time: number, offsetMinutes: number): string {
  const localDateTime = new Date(time + offsetMinutes * MS_PER_MINUTE).toISOString().slice(0, -1);
  const offset = new Date(Math.abs(offsetMinutes) * MS_PER_MINUTE).toISOString().slice(11, 16);
  return `${localDateTime}${offsetMinutes < 0 ? '-' : '+'}${offset}`;
}

export function createTimestamp(clock: Clock): string {
  const time = clock.getTime();
  return formatTimestamp(time, clock.getUtcOffsetMinutes(time));
}

/** Keeps the instant and the offset of `isoString`. A value ending in Z takes the phone's offset. */
export function normalizeTimestamp(isoString: string, clock: Clock): string {
  const time = Date.parse(isoString);
  return formatTimestamp(time, parseOffsetMinutes(isoString) ?? clock.getUtcOffsetMinutes(time));
}

function parseOffsetMinutes(isoString: string): number | null {
  const match = OFFSET_PATTERN.exec(isoString);
  if (!match) return null;

  const [, sign, hours, minutes] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** YYYY-MM-DD. */
export function getLocalDate(timestamp: string): string {
  return timestamp.slice(0, 10);
}

/** HH:MM. */
export function getLocalTime(timestamp: string): string {
  return timestamp.slice(11, 16);
}

/** YYYY-MM-DD HH:MM, in the timestamp's own offset. */
export function formatDateTime(timestamp: string): string {
  return `${getLocalDate(timestamp)} ${getLocalTime(timestamp)}`;
}
