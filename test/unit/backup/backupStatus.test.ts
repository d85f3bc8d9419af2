import { dismissBackupReminder, getBackupStatus, shouldShowBackupReminder } from '@/lib/backup/backupStatus';
import { createTimestamp } from '@/lib/dates/timestamps';
import { updateSettings } from '@/lib/settings/settings';
import { repeatSeed, seedCaptures } from '@/test/support/captures';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

let services: TestAppServices;

beforeEach(async () => {
  services = await createTestAppServices();
});

async function addCaptures(captureCount: number): Promise<void> {
  services.clock.time += 1000;
  await seedCaptures(services, repeatSeed(captureCount));
}

it('counts every capture before the first backup', async () => {
  await addCaptures(3);

  expect(getBackupStatus(services.database)).toEqual({ lastBackupAt: null, newerCaptureCount: 3 });
});

it('counts only the captures after the last backup', async () => {
  await addCaptures(3);
  const lastBackupAt = createTimestamp(services.clock);
  updateSettings(services, { lastBackupAt });

  await addCaptures(2);

  expect(getBackupStatus(services.database)).toEqual({ lastBackupAt, newerCaptureCount: 2 });
});

describe.each([
  {
    event: 'a backup',
    restartCount: () => updateSettings(services, { lastBackupAt: createTimestamp(services.clock) }),
  },
  { event: 'a dismissal', restartCount: () => dismissBackupReminder(services) },
])('the reminder after $event', ({ restartCount }) => {
  it.each([
    { captureCount: 19, expected: false },
    { captureCount: 20, expected: true },
  ])('is $expected with $captureCount more captures', async ({ captureCount, expected }) => {
    await addCaptures(25);
    restartCount();

    await addCaptures(captureCount);

    expect(shouldShowBackupReminder(services.database)).toBe(expected);
  });
});

it('shows the reminder at 20 captures without a backup', async () => {
  await addCaptures(20);

  expect(shouldShowBackupReminder(services.database)).toBe(true);
});
