import { act, screen, userEvent } from '@testing-library/react-native';

import { findLabelSetsByLabel } from '@/lib/labelSets/labelSetProgress';
import { pressButton } from '@/test/support/interactions';
import { TEDDY_BEAR_LABEL_ID } from '@/test/support/labelIds';
import { renderWithCaptures } from '@/test/support/renderWithCaptures';

const MISSING_SLOT_LABEL = '리모컨, remote control, Not found yet';
const MISSING_SLOT_HINT = 'Often hiding between the sofa cushions';

async function openLabelSets(labelIds: number[]) {
  const result = await renderWithCaptures(
    '/collection',
    labelIds.map((labelId) => ({ labelId })),
  );
  await userEvent.press(screen.getByRole('tab', { name: 'Themes' }));
  return result;
}

it('counts a repeated label once in the progress of its set', async () => {
  await openLabelSets([TEDDY_BEAR_LABEL_ID, TEDDY_BEAR_LABEL_ID]);

  expect(screen.getByRole('heading', { name: 'Living room, 1 of 8' })).toBeOnTheScreen();
});

it('marks a set as complete when every slot is collected', async () => {
  const slots = findLabelSetsByLabel(TEDDY_BEAR_LABEL_ID).flatMap((labelSet) => labelSet.slots);

  await openLabelSets(slots.map((slot) => slot.labelId));

  expect(screen.getByRole('heading', { name: 'Living room, Complete' })).toBeOnTheScreen();
});

it('opens the entry from a collected slot', async () => {
  const { app } = await openLabelSets([TEDDY_BEAR_LABEL_ID]);

  await pressButton('곰 인형, teddy bear');

  expect(app.getPathname()).toBe(`/entry/${TEDDY_BEAR_LABEL_ID}`);
});

it('shows the hint of a missing slot', async () => {
  await openLabelSets([]);

  await pressButton(MISSING_SLOT_LABEL);

  expect(screen.getByText(MISSING_SLOT_HINT)).toBeOnTheScreen();
});

it('closes the hint on the back button', async () => {
  const { services } = await openLabelSets([]);
  await pressButton(MISSING_SLOT_LABEL);
  await screen.findByText(MISSING_SLOT_HINT);

  act(() => void services.system.pressBackButton());

  expect(screen.queryByText(MISSING_SLOT_HINT)).not.toBeOnTheScreen();
});

it('closes the hint and opens the camera on Explore', async () => {
  const { app } = await openLabelSets([]);
  await pressButton(MISSING_SLOT_LABEL);

  await pressButton('Explore');

  expect(app.getPathname()).toBe('/camera');
  expect(screen.queryByText(MISSING_SLOT_HINT, { includeHiddenElements: true })).not.toBeOnTheScreen();
});
