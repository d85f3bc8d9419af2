import { act, screen, waitFor } from '@testing-library/react-native';

import { getStats } from '@/lib/stats/statsQueries';
import { pauseImageDecoding, pickBackupFile } from '@/test/support/backupActions';
import { createBackupDocument, encodeFile, getCaptureId } from '@/test/support/backups';
import { readStorageSnapshot } from '@/test/support/expectConsistentStorage';
import { pressButton, pressButtonFiveTimes } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { renderWithCaptures } from '@/test/support/renderWithCaptures';
import { createFirstLaunchServices } from '@/test/support/services';

const DOCUMENT = createBackupDocument();

/** Capture 0 is also in DOCUMENT. The other two are only on the phone. */
const LOCAL_SEEDS = [{ id: getCaptureId(0) }, {}, {}];

const waitUntilIdle = () =>
  waitFor(() => expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled());

it('shows what merge and replace would each do', async () => {
  const { services } = await renderWithCaptures('/settings', LOCAL_SEEDS);

  await pickBackupFile(services, DOCUMENT);

  expect(await screen.findByText('Backup of 2026-12-28 · 2 captures')).toBeOnTheScreen();
  expect(screen.getByText('Adds 1 new capture and skips 1 you already have')).toBeOnTheScreen();
  expect(screen.getByText("Deletes your 3 captures and takes the backup's")).toBeOnTheScreen();
});

it('opens one picker after five fast taps', async () => {
  const { services } = await renderWithCaptures('/settings', LOCAL_SEEDS);
  services.filePicker.file = encodeFile(DOCUMENT);

  await pressButtonFiveTimes('Restore');

  await screen.findByText('How should it be restored?');
  expect(services.filePicker.pickCount).toBe(1);
});

it('merges once after five fast taps', async () => {
  const { services } = await renderWithCaptures('/settings', LOCAL_SEEDS);
  await pickBackupFile(services, DOCUMENT);

  await pressButtonFiveTimes(/Merge/);

  expect(await screen.findByText('Restored 1 capture to your book.')).toBeOnTheScreen();
  expect(services.analytics.events).toEqual([{ name: 'backup_restored', mode: 'merge' }]);
});

describe('a replace that would delete captures', () => {
  async function selectReplace() {
    const { services } = await renderWithCaptures('/settings', LOCAL_SEEDS);
    await pickBackupFile(services, DOCUMENT);
    await pressButtonFiveTimes(/Replace/);
    return services;
  }

  it('asks for confirmation with their count', async () => {
    await selectReplace();

    expect(screen.getByRole('heading', { name: '2 captures will be lost' })).toBeOnTheScreen();
  });

  it.each([
    { buttonName: 'Delete and replace', expectedCaptureCount: 2 },
    { buttonName: 'Merge instead', expectedCaptureCount: 4 },
  ])(
    'leaves $expectedCaptureCount captures on "$buttonName"',
    async ({ buttonName, expectedCaptureCount }) => {
      const services = await selectReplace();

      await pressButton(buttonName);

      await screen.findByText('Restore complete');
      expect(getStats(services.database).captureCount).toBe(expectedCaptureCount);
    },
  );
});

it("changes nothing when Android's back button closes the choice", async () => {
  const { services } = await renderWithCaptures('/settings', LOCAL_SEEDS);
  const initialSnapshot = readStorageSnapshot(services);
  await pickBackupFile(services, DOCUMENT);
  await screen.findByText('How should it be restored?');

  await act(async () => services.system.pressBackButton());

  await waitUntilIdle();
  expect(readStorageSnapshot(services)).toEqual(initialSnapshot);
});

it('changes nothing when cancelled from the progress dialog', async () => {
  const { services } = await renderWithCaptures('/settings', LOCAL_SEEDS);
  const initialSnapshot = readStorageSnapshot(services);
  const resumeDecoding = pauseImageDecoding(services);
  await pickBackupFile(services, DOCUMENT);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await screen.findByRole('progressbar', { name: 'Checking the backup' });

  await pressButton('Cancel');
  await act(async () => resumeDecoding());

  await waitUntilIdle();
  expect(readStorageSnapshot(services)).toEqual(initialSnapshot);
});

it('deletes the staged images when the screen closes during the choice', async () => {
  const { app, services } = await renderWithCaptures('/settings', LOCAL_SEEDS);
  const initialSnapshot = readStorageSnapshot(services);
  await pickBackupFile(services, DOCUMENT);
  await screen.findByText('How should it be restored?');

  await pressButton('Back');

  await waitFor(() => expect(readStorageSnapshot(services)).toEqual(initialSnapshot));
  expect(app.getPathname()).toBe('/');
});

it('shows nothing when the picker is cancelled', async () => {
  await renderWithCaptures('/settings', []);

  await pressButton('Restore');

  await waitUntilIdle();
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});

it('shows the storage error when the picker cannot copy the file', async () => {
  const { services } = await renderWithCaptures('/settings', []);
  services.filePicker.pickFile = () => Promise.reject(new Error('ENOSPC'));

  await pressButton('Restore');

  expect(await screen.findByRole('heading', { name: 'Not enough space' })).toBeOnTheScreen();
});

it('restarts with another file after a refusal', async () => {
  const { services } = await renderWithCaptures('/settings', []);
  await pickBackupFile(services, JSON.stringify(DOCUMENT).slice(0, -10));
  await screen.findByRole('heading', { name: 'This file is incomplete' });

  services.filePicker.file = encodeFile(DOCUMENT);
  await pressButton('Choose a file');

  expect(await screen.findByText('How should it be restored?')).toBeOnTheScreen();
});

it('restores from first launch and continues to Home', async () => {
  const services = await createFirstLaunchServices();
  services.filePicker.file = encodeFile(DOCUMENT);
  const app = await renderApp({ services });

  await pressButton('I have a backup file');
  await pressButton(/Replace/);
  await pressButton('Done');
  await pressButton('Allow camera and start');
  await pressButton('Skip');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
  expect(getStats(services.database).captureCount).toBe(2);
});
