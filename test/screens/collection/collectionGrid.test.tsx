import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { LABELS } from '@/lib/labels/labels';
import { getButtonLabels, pressButton, pressButtonFiveTimes } from '@/test/support/interactions';
import { MUG_LABEL_ID, PANDA_LABEL_ID, TEDDY_BEAR_LABEL_ID } from '@/test/support/labelIds';
import { renderWithCaptures } from '@/test/support/renderWithCaptures';

const SEEDS = [
  { labelId: MUG_LABEL_ID, capturedAt: '2027-01-10T09:00:00.000+09:00' },
  { labelId: PANDA_LABEL_ID, capturedAt: '2027-01-09T09:00:00.000+09:00' },
  { labelId: TEDDY_BEAR_LABEL_ID, capturedAt: '2027-01-08T09:00:00.000+09:00' },
];

function getCardNames() {
  return getButtonLabels(/\d captures?/).map((label) => label.split(',')[0]);
}

async function typeSearchText(text: string) {
  await userEvent.type(screen.getByRole('searchbox'), text);
}

async function selectChoice(sheetButtonName: RegExp, choiceName: RegExp) {
  await pressButton(sheetButtonName);
  await userEvent.press(screen.getByRole('radio', { name: choiceName }));
}

describe('an empty book', () => {
  it('suggests three objects and offers no search', async () => {
    await renderWithCaptures('/collection', []);

    expect(screen.getByText('Nothing collected yet')).toBeOnTheScreen();
    expect(screen.getAllByText(/^(머그잔|키보드|운동화)$/)).toHaveLength(3);
    expect(screen.queryByRole('searchbox')).not.toBeOnTheScreen();
  });

  it('opens the camera from Explore', async () => {
    const { app } = await renderWithCaptures('/collection', []);

    await pressButton('Explore');

    expect(app.getPathname()).toBe('/camera');
  });
});

describe('cards', () => {
  it('have one label each, with NEW only on the day of the first capture', async () => {
    await renderWithCaptures('/collection', [...SEEDS, { labelId: PANDA_LABEL_ID }]);

    expect(getButtonLabels(/\d captures?/)).toEqual([
      '판다, giant panda, Legendary, 2 captures',
      '머그잔, coffee mug, Common, 1 capture, NEW',
      '곰 인형, teddy bear, Rare, 1 capture',
    ]);
  });

  it('omit the English name in the Korean interface', async () => {
    await renderWithCaptures('/collection', SEEDS, 'ko');

    expect(screen.getByRole('button', { name: '판다, 전설, 1번 잡았어요' })).toBeOnTheScreen();
    expect(screen.queryByText('giant panda')).not.toBeOnTheScreen();
  });

  it('open one screen after five fast taps', async () => {
    const { app } = await renderWithCaptures('/collection', SEEDS);

    await pressButtonFiveTimes(/^판다/);
    expect(app.getPathname()).toBe(`/entry/${PANDA_LABEL_ID}`);
    act(() => router.back());

    expect(app.getPathname()).toBe('/collection');
  });

  it('are mounted only near the viewport', async () => {
    await renderWithCaptures(
      '/collection',
      LABELS.map(({ labelId }) => ({ labelId })),
    );

    expect(screen.getByText('1,000 entries')).toBeOnTheScreen();
    expect(getCardNames().length).toBeLessThan(100);
  });
});

describe('search', () => {
  it.each(['ㅁㄱㅈ', '머그', 'MUG'])('finds the mug by "%s"', async (searchText) => {
    await renderWithCaptures('/collection', SEEDS);

    await typeSearchText(searchText);

    expect(getCardNames()).toEqual(['머그잔']);
  });

  it('shows every card again after Clear search', async () => {
    await renderWithCaptures('/collection', SEEDS);
    await typeSearchText('mug');

    await pressButton('Clear search');

    expect(getCardNames()).toHaveLength(3);
  });

  it('distinguishes an empty result from an empty book', async () => {
    await renderWithCaptures('/collection', SEEDS);

    await typeSearchText('zebra');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing collected yet')).not.toBeOnTheScreen();
  });

  it('clears both the text and the rarity filter on Show all', async () => {
    await renderWithCaptures('/collection', SEEDS);
    await selectChoice(/^Filter/, /^Rare/);
    await typeSearchText('mug');

    await pressButton('Show all');

    expect(getCardNames()).toHaveLength(3);
  });
});

describe('filter and sort', () => {
  it('shows only the selected rarity', async () => {
    await renderWithCaptures('/collection', SEEDS);

    await selectChoice(/^Filter/, /^Legendary/);

    expect(getCardNames()).toEqual(['판다']);
  });

  it('shows every card after the rarity filter is cleared', async () => {
    await renderWithCaptures('/collection', SEEDS);
    await selectChoice(/^Filter/, /^Legendary/);

    await pressButton('Clear Legendary filter');

    expect(getCardNames()).toHaveLength(3);
  });

  it.each([
    [/Newest/, ['머그잔', '판다', '곰 인형']],
    [/Rarity/, ['판다', '곰 인형', '머그잔']],
    [/Name/, ['곰 인형', '머그잔', '판다']],
  ])('orders the cards by %s', async (sortName, expectedNames) => {
    await renderWithCaptures('/collection', SEEDS);

    await selectChoice(/^Sort/, sortName);

    expect(getCardNames()).toEqual(expectedNames);
  });

  it.each([/^Filter/, /^Sort/])('closes the %s sheet on the back button', async (sheetButtonName) => {
    const { app, services } = await renderWithCaptures('/collection', SEEDS);
    await pressButton(sheetButtonName);
    expect(screen.getByRole('radio', { checked: true })).toBeOnTheScreen();

    act(() => void services.system.pressBackButton());

    expect(screen.queryAllByRole('radio')).toHaveLength(0);
    expect(app.getPathname()).toBe('/collection');
  });
});
