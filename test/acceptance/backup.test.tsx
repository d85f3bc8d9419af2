import { screen } from '@testing-library/react-native';

import { pickBackupFile, typeResetWord } from '@/test/support/backupActions';
import { createBackupDocument, createCommentedJpeg, readCollection } from '@/test/support/backups';
import { repeatSeed } from '@/test/support/captures';
import { readStorageSnapshot } from '@/test/support/expectConsistentStorage';
import { pressButton } from '@/test/support/interactions';
import { PANDA_LABEL_ID } from '@/test/support/labelIds';
import { renderWithCaptures } from '@/test/support/renderWithCaptures';

const SEEDS = [
  ...repeatSeed(9, { customName: '아침 컵', lat: 37.5, lng: 127, city: '서울' }),
  { labelId: PANDA_LABEL_ID, image: createCommentedJpeg(Uint8Array.of(1)), cutOutImage: null },
];

it('returns all captures, images and achievements after backup, reset and restore with replace', async () => {
  const { services } = await renderWithCaptures('/settings', SEEDS);
  const initialCollection = readCollection(services);
  await pressButton('Back up');
  await pressButton('Close');
  await typeResetWord('RESET');
  await pressButton('Reset');
  await screen.findByText('All data was deleted');
  expect(readCollection(services)).toEqual({ captures: [], achievements: [] });
  services.clock.time += 86_400_000;

  await pickBackupFile(services, services.sharing.sharedFiles[0]?.bytes ?? '');
  await pressButton(/Replace/);

  expect(await screen.findByText('Restored 10 captures to your book.')).toBeOnTheScreen();
  expect(readCollection(services)).toEqual(initialCollection);
});

it('shows an error and leaves the data unchanged when the file has a wrong format field', async () => {
  const { services } = await renderWithCaptures('/settings', SEEDS);
  const initialSnapshot = readStorageSnapshot(services);

  await pickBackupFile(services, createBackupDocument({ format: 'other-backup' }));

  expect(await screen.findByRole('heading', { name: "This isn't a Ssokdex backup" })).toBeOnTheScreen();
  expect(readStorageSnapshot(services)).toEqual(initialSnapshot);
});

it('keeps the Reset button disabled when "reset" is typed in lower case', async () => {
  await renderWithCaptures('/settings', SEEDS);

  await typeResetWord('reset');

  expect(screen.getByRole('button', { name: 'Reset' })).toBeDisabled();
});
