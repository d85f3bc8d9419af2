import { act, screen, waitFor, within } from '@testing-library/react-native';

import { ShareCard } from '@/components/entry/ShareCard';
import { SMALL_PNG } from '@/dev/fakes/images';
import { SEOUL_COORDINATES } from '@/dev/fakes/location';
import { pressButton, pressButtonFiveTimes } from '@/test/support/interactions';
import { MUG_LABEL_ID } from '@/test/support/labelIds';
import { renderWithCaptures } from '@/test/support/renderWithCaptures';

async function openShareSheet() {
  const { services } = await renderWithCaptures(`/entry/${MUG_LABEL_ID}`, [
    { ...SEOUL_COORDINATES, city: '서울특별시' },
  ]);
  await pressButton('Share this card');
  return services;
}

function queryShareButton() {
  return screen.queryByRole('button', { name: 'Share' });
}

it('has the app name, number, names and rarity on the card, and no location', async () => {
  await openShareSheet();

  const texts = within(screen.UNSAFE_getByType(ShareCard)).getAllByText(/./);

  expect(texts.map((text) => text.props.children)).toEqual([
    'Ssokdex',
    'No.505',
    '머그잔',
    'coffee mug',
    'Common',
  ]);
});

it('shares one PNG after five fast taps', async () => {
  const { sharing, temporaryStore, analytics } = await openShareSheet();

  await pressButtonFiveTimes('Share');

  await waitFor(() => expect(queryShareButton()).not.toBeOnTheScreen());
  expect(sharing.sharedFiles).toMatchObject([{ mimeType: 'image/png', bytes: SMALL_PNG }]);
  expect(temporaryStore.files.size).toBe(1);
  expect(analytics.events).toEqual([{ name: 'entry_shared' }]);
});

it('keeps the preview open while the system share sheet is open', async () => {
  const { sharing } = await openShareSheet();
  sharing.shareFile = () => new Promise(() => {});

  await pressButton('Share');

  expect(queryShareButton()).toBeBusy();
});

it('shows an error and leaves no partial file when the disk is full', async () => {
  const { disk, sharing, temporaryStore } = await openShareSheet();
  disk.fault = 'diskFull';

  await pressButton('Share');

  expect(await screen.findByRole('alert')).toHaveTextContent('Not enough space to make the card');
  expect(sharing.sharedFiles).toEqual([]);
  expect(temporaryStore.files.size).toBe(0);
});

it('closes the preview on the back button', async () => {
  const { system } = await openShareSheet();

  act(() => void system.pressBackButton());

  expect(queryShareButton()).not.toBeOnTheScreen();
});
