import type { Capture } from '@/lib/captures/capture';
import { deleteCapture } from '@/lib/captures/deleteCapture';
import { getCurrentStreak, getLongestStreak } from '@/lib/stats/streaks';
import { seedCaptures } from '@/test/support/captures';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

let services: TestAppServices;

beforeEach(async () => {
  services = await createTestAppServices();
});

function seedDates(...localDates: string[]): Promise<Capture[]> {
  return seedCaptures(
    services,
    localDates.map((localDate) => ({ capturedAt: `${localDate}T09:00:00.000+09:00` })),
  );
}

it('has no streak without captures', () => {
  expect([getLongestStreak(services.database), getCurrentStreak(services.database, '2027-01-10')]).toEqual([
    0, 0,
  ]);
});

it('counts the longest run of days across the end of a year', async () => {
  await seedDates('2026-12-30', '2026-12-31', '2026-12-31', '2027-01-01', '2027-01-09', '2027-01-10');

  expect(getLongestStreak(services.database)).toBe(3);
});

it.each([
  { today: '2027-01-06', expected: 0 },
  { today: '2027-01-09', expected: 2 },
  { today: '2027-01-10', expected: 2 },
  { today: '2027-01-11', expected: 0 },
])(
  'has a current streak of $expected on $today after captures on the 8th and 9th',
  async ({ today, expected }) => {
    await seedDates('2027-01-08', '2027-01-09');

    expect(getCurrentStreak(services.database, today)).toBe(expected);
  },
);

it('joins two runs when the day between them gets a capture', async () => {
  await seedDates('2027-01-01', '2027-01-02', '2027-01-04');

  await seedDates('2027-01-03');

  expect(getLongestStreak(services.database)).toBe(4);
});

it("splits a run when a day's only capture is deleted", async () => {
  const [middleCapture] = await seedDates('2027-01-03', '2027-01-01', '2027-01-02', '2027-01-04');

  await deleteCapture(services, middleCapture?.id ?? '');

  expect([getLongestStreak(services.database), getCurrentStreak(services.database, '2027-01-04')]).toEqual([
    2, 1,
  ]);
});
