import type { Clock } from '@/lib/services/device';

export const clock: Clock = {
  getTime: () => Date.now(),
  // getTimezoneOffset is positive west of Greenwich. Unary minus would return -0 for UTC.
  getUtcOffsetMinutes: (time) => 0 - new Date(time).getTimezoneOffset(),
};
