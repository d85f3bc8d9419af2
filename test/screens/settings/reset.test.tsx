import { screen } from '@testing-library/react-native';

import { getStats } from '@/lib/stats/statsQueries';
import { typeResetWord } from '@/test/support/backupActions';
import { repeatSeed } from '@/test/support/captures';
import { pressButton, pressButtonFiveTimes } from '@/test/support/interactions';
import { renderWithCaptures } from '@/test/support/renderWithCaptures';

async function openResetDialog(text: string) {
  const { services } = await renderWithCaptures('/settings', repeatSeed(3));
  await typeResetWord(text);
  return services;
}

it.each(['RESE', 'RESET ', 'Reset'])('keeps the button disabled for "%s"', async (text) => {
  await openResetDialog(text);

  expect(screen.getByRole('button', { name: 'Reset' })).toBeDisabled();
});

it('resets once after five fast taps', async () => {
  const services = await openResetDialog('RESET');

  await pressButtonFiveTimes('Reset');

  expect(await screen.findByText('All data was deleted')).toBeOnTheScreen();
  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
  expect(services.analytics.events).toEqual([{ name: 'data_reset' }]);
});

it('shares a backup on "Back up first"', async () => {
  const services = await openResetDialog('RESET');

  await pressButton('Back up first');
  await pressButton('Close');

  expect(services.sharing.sharedFiles).toHaveLength(1);
});

it('clears the confirmation word after a backup', async () => {
  await openResetDialog('RESET');

  await pressButton('Back up first');
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Reset' })).toBeDisabled();
});

it('deletes nothing when cancelled', async () => {
  const services = await openResetDialog('RESET');

  await pressButton('Cancel');

  expect(screen.queryByText('Delete all your data?')).not.toBeOnTheScreen();
  expect(getStats(services.database).captureCount).toBe(3);
});

it('stays open with an error when the transaction fails', async () => {
  const services = await openResetDialog('RESET');
  services.disk.injectFault('ioError', 0);

  await pressButton('Reset');

  expect(await screen.findByRole('alert', { name: 'Nothing was deleted. Try again.' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reset' })).toBeEnabled();
});
