import { getToday } from '@/lib/dates/localDates';
import { getLocalTime } from '@/lib/dates/timestamps';
import {
  getHistoryCapture,
  getHistoryItems,
  getLabelIdsOnDate,
  getLatestCapture,
  getRecentCaptures,
} from '@/lib/history/historyQueries';
import { getCurrentStreak, getLongestStreak } from '@/lib/stats/streaks';
import { saveOrThrow } from '@/test/support/captureInput';
import { seedCaptures } from '@/test/support/captures';
import { MUG_LABEL_ID } from '@/test/support/labelIds';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

let services: TestAppServices;

beforeEach(async () => {
  services = await createTestAppServices();
});

describe('with captures on three days', () => {
  beforeEach(async () => {
    await seedCaptures(services, [
      { labelId: 1, capturedAt: '2027-01-10T08:00:00.000+09:00' },
      { capturedAt: '2027-01-10T09:00:00.000+09:00' },
      { labelId: 2, capturedAt: '2027-01-08T09:00:00.000+09:00' },
      { capturedAt: '2026-12-31T09:00:00.000+09:00' },
    ]);
  });

  it('lays out the newest days up to dayLimit, each with its count', () => {
    expect(getHistoryItems(services.database, 2)).toEqual({
      items: [
        { type: 'day', localDate: '2027-01-10', captureCount: 2 },
        { type: 'capture', localDate: '2027-01-10', index: 0 },
        { type: 'capture', localDate: '2027-01-10', index: 1 },
        { type: 'day', localDate: '2027-01-08', captureCount: 1 },
        { type: 'capture', localDate: '2027-01-08', index: 0 },
      ],
      headerIndexes: [0, 3],
      hasMore: true,
    });
  });

  it('has no more once dayLimit covers every day', () => {
    expect(getHistoryItems(services.database, 3).hasMore).toBe(false);
  });

  it('returns the last three captures with their entries', () => {
    expect(getRecentCaptures(services.database)).toMatchObject([
      { capture: { labelId: MUG_LABEL_ID }, entry: { captureCount: 2 } },
      { capture: { labelId: 1 }, entry: { captureCount: 1 } },
      { capture: { labelId: 2 }, entry: { captureCount: 1 } },
    ]);
  });

  it('returns the label ids of one local date', () => {
    expect(getLabelIdsOnDate(services.database, '2027-01-10')).toEqual(new Set([1, MUG_LABEL_ID]));
  });
});

it('orders captures by instant, not by local time', async () => {
  const [laterCapture] = await seedCaptures(services, [
    { capturedAt: '2027-01-10T10:00:00.000-08:00' },
    { capturedAt: '2027-01-10T20:00:00.000+09:00' },
  ]);

  expect(getLatestCapture(services.database)).toEqual(laterCapture);
  expect(getHistoryCapture(services.database, '2027-01-10', 0)).toEqual(laterCapture);
});

it('keeps the day, time and streak of a capture made at 00:30 in Seoul when viewed in Los Angeles', async () => {
  await saveOrThrow(services, { capturedAt: '2027-01-09T20:00:00.000+09:00' });
  services.clock.time = Date.parse('2027-01-10T00:30:00+09:00');
  await saveOrThrow(services);

  services.clock.utcOffsetMinutes = -480;

  expect(getLocalTime(getHistoryCapture(services.database, '2027-01-10', 0)?.capturedAt ?? '')).toBe('00:30');
  expect(getLongestStreak(services.database)).toBe(2);
  expect(getCurrentStreak(services.database, getToday(services.clock))).toBe(2);
});
