import { screen } from '@testing-library/react-native';

import { getStats } from '@/lib/stats/statsQueries';
import { expectConsistentStorage } from '@/test/support/expectConsistentStorage';
import { pressButton, pressButtonFiveTimes } from '@/test/support/interactions';
import { renderWithCaptures } from '@/test/support/renderWithCaptures';

async function openDeleteDialog(captureCount: number) {
  const seeds = Array.from({ length: captureCount }, (_, index) => ({
    capturedAt: `2027-01-10T0${index}:00:00.000+09:00`,
  }));
  const { app, services } = await renderWithCaptures('/collection', seeds);
  await pressButton(/^머그잔/);
  await pressButton('Delete capture from 2027-01-10 00:00');
  return { app, services, getCaptureCount: () => getStats(services.database).captureCount };
}

it('deletes nothing on Cancel', async () => {
  const { getCaptureCount } = await openDeleteDialog(2);

  await pressButton('Cancel');

  expect(screen.queryByText('Delete this capture?')).not.toBeOnTheScreen();
  expect(getCaptureCount()).toBe(2);
});

it('deletes one capture after five fast taps', async () => {
  const { services, getCaptureCount } = await openDeleteDialog(3);

  await pressButtonFiveTimes('Delete');

  expect(await screen.findByText('Capture deleted')).toBeOnTheScreen();
  expect(getCaptureCount()).toBe(2);
  await expectConsistentStorage(services);
});

it.each([
  { captureCount: 1, expectedWarningCount: 1 },
  { captureCount: 2, expectedWarningCount: 0 },
])(
  'shows $expectedWarningCount last-capture warnings for an entry of $captureCount',
  async ({ captureCount, expectedWarningCount }) => {
    await openDeleteDialog(captureCount);

    expect(screen.queryAllByText(/your last capture of 머그잔/)).toHaveLength(expectedWarningCount);
  },
);

it('returns to the previous screen after the last capture is deleted', async () => {
  const { app } = await openDeleteDialog(1);

  await pressButtonFiveTimes('Delete');

  expect(await screen.findByText('Nothing collected yet')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/collection');
});

it('shows a failure in the dialog and keeps the capture', async () => {
  const { services, getCaptureCount } = await openDeleteDialog(2);
  services.disk.injectFault('ioError', 0);

  await pressButton('Delete');

  expect(await screen.findByRole('alert')).toHaveTextContent("Couldn't delete the capture. Try again");
  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
  expect(getCaptureCount()).toBe(2);
});
