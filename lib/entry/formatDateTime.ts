import { getLocalDate, getLocalTime } from '@/lib/dates/timestamps';

/** YYYY-MM-DD HH:MM, in the timestamp's own offset. */
export function formatDateTime(timestamp: string): string {
  return `${getLocalDate(timestamp)} ${getLocalTime(timestamp)}`;
}
