import { clock } from '@/lib/platform/clock';

it.each([
  [-540, 540],
  [480, -480],
  [0, 0],
])('converts the timezone offset %i to the UTC offset %i', (timezoneOffset, expectedOffset) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(timezoneOffset);

  expect(clock.getUtcOffsetMinutes(0)).toBe(expectedOffset);
});
