import { act, screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '@/lib/settings/settings';
import { pauseImageDecoding } from '@/test/support/backupActions';
import { createSeededServices, repeatSeed } from '@/test/support/captures';
import { pressButton, pressButtonFiveTimes } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { renderWithCaptures } from '@/test/support/renderWithCaptures';

it('shows when the last file was made and how many captures are newer', async () => {
  const services = await createSeededServices([{ capturedAt: '2026-12-27T09:00:00.000+09:00' }, {}, {}]);
  updateSettings(services, { lastBackupAt: '2026-12-28T10:00:00.000+09:00' });

  await renderApp({ services, initialUrl: '/settings' });

  expect(screen.getByText('2 captures not backed up')).toBeOnTheScreen();
  expect(screen.getByText('Last backup file 2026-12-28')).toBeOnTheScreen();
});

it('reports that the file was created and holds locations', async () => {
  await renderWithCaptures('/settings', [{}]);

  await pressButton('Back up');

  expect(await screen.findByRole('heading', { name: 'Backup file created' })).toBeOnTheScreen();
  expect(screen.getByText('It holds your locations')).toBeOnTheScreen();
});

it('opens the share sheet with a JSON file', async () => {
  const { services } = await renderWithCaptures('/settings', [{}]);

  await pressButton('Back up');

  await screen.findByRole('heading', { name: 'Backup file created' });
  expect(services.sharing.sharedFiles).toMatchObject([{ mimeType: 'application/json' }]);
});

it('updates the status card after a backup', async () => {
  await renderWithCaptures('/settings', [{}]);

  await pressButton('Back up');
  await pressButton('Close');

  expect(screen.getByText('Nothing new to back up')).toBeOnTheScreen();
  expect(screen.getByText('Last backup file 2027-01-10')).toBeOnTheScreen();
});

it('shares one file after five fast taps', async () => {
  const { services } = await renderWithCaptures('/settings', [{}]);

  await pressButtonFiveTimes('Back up');
  await pressButton('Close');

  expect(services.analytics.events).toEqual([{ name: 'backup_created', captureCount: 1 }]);
  expect(services.sharing.sharedFiles).toHaveLength(1);
});

it('reports how many captures have no image in the file', async () => {
  const { services, captures } = await renderWithCaptures('/settings', repeatSeed(2));
  services.imageStore.files.delete(captures[0]?.imagePath ?? '');

  await pressButton('Back up');

  expect(await screen.findByText('1 picture missing')).toBeOnTheScreen();
});

it('shares nothing when cancelled from the progress dialog', async () => {
  const { services } = await renderWithCaptures('/settings', repeatSeed(2));
  const resumeDecoding = pauseImageDecoding(services);
  await pressButton('Back up');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await screen.findByRole('progressbar', { name: 'Creating the backup' });

  await pressButton('Cancel');
  await act(async () => resumeDecoding());

  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  expect([...services.temporaryStore.files, ...services.sharing.sharedFiles]).toEqual([]);
});

it('shows an error and no share sheet when the disk is full', async () => {
  const { services } = await renderWithCaptures('/settings', [{}]);
  services.disk.fault = 'diskFull';

  await pressButton('Back up');

  expect(await screen.findByRole('heading', { name: 'Not enough space' })).toBeOnTheScreen();
  expect(services.sharing.sharedFiles).toEqual([]);
});

it('shares the file again after the share sheet fails to open', async () => {
  const { services } = await renderWithCaptures('/settings', [{}]);
  jest.spyOn(services.sharing, 'shareFile').mockRejectedValueOnce(new Error('no activity'));
  await pressButton('Back up');
  await screen.findByText("Couldn't open the share sheet. Try sharing again.");

  await pressButton('Share the file again');

  expect(services.sharing.sharedFiles).toHaveLength(1);
});
