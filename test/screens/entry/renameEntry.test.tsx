import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { getEntry } from '@/lib/collection/entryQueries';
import { pressButton } from '@/test/support/interactions';
import { MUG_LABEL_ID } from '@/test/support/labelIds';
import { renderWithCaptures } from '@/test/support/renderWithCaptures';

async function openRenameDialog(customName: string | null = null) {
  const { services } = await renderWithCaptures('/collection', [{ customName }]);
  await pressButton(/1 capture/);
  await pressButton(/Rename$/);
  return { services, getCustomName: () => getEntry(services.database, MUG_LABEL_ID)?.customName };
}

async function submitName(name: string) {
  await userEvent.paste(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

it('shows the new name in the book after going back', async () => {
  await openRenameDialog();

  await submitName(' 아침 커피 ');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^아침 커피, coffee mug/ })).toBeOnTheScreen();
});

it('accepts a name of 30 characters', async () => {
  const { getCustomName } = await openRenameDialog();

  await submitName('가'.repeat(30));

  expect(getCustomName()).toBe('가'.repeat(30));
});

it.each(['', '   ', '가'.repeat(31)])('rejects "%s" with an inline error', async (name) => {
  const { getCustomName } = await openRenameDialog();

  await submitName(name);

  expect(screen.getByRole('alert')).toHaveTextContent('Use 1 to 30 characters');
  expect(getCustomName()).toBeNull();
});

it('stores no custom name when the original name is saved unchanged', async () => {
  const { getCustomName } = await openRenameDialog();

  await pressButton('Save');

  expect(getCustomName()).toBeNull();
  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
});

it('restores the original name', async () => {
  const { getCustomName } = await openRenameDialog('아침 커피');

  await pressButton('Restore original name (머그잔)');

  expect(getCustomName()).toBeNull();
});

it('keeps the typed name after a failed save, so that a second Save stores it', async () => {
  const { services, getCustomName } = await openRenameDialog();
  services.disk.fault = 'diskFull';
  await submitName('아침 커피');
  expect(screen.getByRole('alert')).toHaveTextContent('Not enough space, name not saved');
  services.disk.clearFaults();

  await pressButton('Save');

  expect(getCustomName()).toBe('아침 커피');
});

it('closes without saving on the back button', async () => {
  const { getCustomName } = await openRenameDialog();
  await userEvent.paste(screen.getByLabelText('Name'), '아침 커피');

  fireEvent(screen.getByLabelText('Name'), 'requestClose');

  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  expect(getCustomName()).toBeNull();
});
