import fc from 'fast-check';

import { createFakeClock } from '@/dev/fakes/device';
import { addDays, getToday } from '@/lib/dates/localDates';
import { formatTimestamp, normalizeTimestamp } from '@/lib/dates/timestamps';

const TIME = Date.parse('2027-01-09T15:30:00Z');

it.each([
  { offsetMinutes: 540, expected: '2027-01-10T00:30:00.000+09:00' },
  { offsetMinutes: 0, expected: '2027-01-09T15:30:00.000+00:00' },
  { offsetMinutes: -210, expected: '2027-01-09T12:00:00.000-03:30' },
])('formats an instant as $expected', ({ offsetMinutes, expected }) => {
  expect(formatTimestamp(TIME, offsetMinutes)).toBe(expected);
});

it('keeps the instant at every offset', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 4e12 }),
    fc.integer({ min: -720, max: 840 }),
    (time, offsetMinutes) => {
      expect(Date.parse(formatTimestamp(time, offsetMinutes))).toBe(time);
    },
  );

  fc.assert(property, { seed: 20270110 });
});

it("gives a value ending in Z the phone's offset", () => {
  expect(normalizeTimestamp('2027-01-09T15:30:00Z', createFakeClock())).toBe('2027-01-10T00:30:00.000+09:00');
});

it('keeps the offset of a value that has one', () => {
  expect(normalizeTimestamp('2027-01-09T12:00:00-03:30', createFakeClock())).toBe(
    '2027-01-09T12:00:00.000-03:30',
  );
});

it("reads today's date in the phone's time zone", () => {
  const clock = createFakeClock();
  clock.time = TIME;

  expect(getToday(clock)).toBe('2027-01-10');
});

it.each([
  { localDate: '2027-01-01', dayCount: -1, expected: '2026-12-31' },
  { localDate: '2028-02-28', dayCount: 1, expected: '2028-02-29' },
])('adds $dayCount days to $localDate', ({ localDate, dayCount, expected }) => {
  expect(addDays(localDate, dayCount)).toBe(expected);
});
