import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { getDailyTargets } from '@/lib/dailyTargets/dailyTargets';
import { repeatSeed } from '@/test/support/captures';
import { getItem } from '@/test/support/getItem';
import { getButtonLabels, pressButton } from '@/test/support/interactions';
import { BANANA_LABEL_ID, MUG_LABEL_ID, SHOE_LABEL_ID, TEDDY_BEAR_LABEL_ID } from '@/test/support/labelIds';
import { renderApp } from '@/test/support/renderApp';
import { renderWithCaptures } from '@/test/support/renderWithCaptures';
import { createTestAppServices } from '@/test/support/services';

const FIRST_TARGET = getItem(getDailyTargets('2027-01-10'), 0);

it('suggests three first objects while the book is empty', async () => {
  await renderWithCaptures('/', []);

  for (const name of ['머그잔', '키보드', '운동화']) expect(screen.getAllByText(name)[0]).toBeOnTheScreen();
});

it('shows the total number of captures', async () => {
  await renderWithCaptures('/', [...repeatSeed(6), { labelId: TEDDY_BEAR_LABEL_ID }]);

  expect(screen.getByText('7')).toBeOnTheScreen();
});

it('counts captures per rarity', async () => {
  await renderWithCaptures('/', [
    { labelId: MUG_LABEL_ID },
    { labelId: MUG_LABEL_ID },
    { labelId: TEDDY_BEAR_LABEL_ID },
  ]);

  expect(screen.getByLabelText('Common, 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rare, 1')).toBeOnTheScreen();
});

it('shows the last three captures, newest first', async () => {
  await renderWithCaptures(
    '/',
    [MUG_LABEL_ID, BANANA_LABEL_ID, TEDDY_BEAR_LABEL_ID, SHOE_LABEL_ID].map((labelId, index) => ({
      labelId,
      capturedAt: `2027-01-0${index + 1}T12:00:00.000+09:00`,
    })),
  );

  expect(getButtonLabels(/1 capture/).map((label) => label.split(',')[0])).toEqual([
    '운동화',
    '곰 인형',
    '바나나',
  ]);
});

it('shows the level and the entries left to the next one', async () => {
  await renderWithCaptures('/', [{ labelId: MUG_LABEL_ID }, { labelId: BANANA_LABEL_ID }]);

  expect(screen.getByText('Lv.1 Budding Collector')).toBeOnTheScreen();
  expect(screen.getByText('2 entries · 1 to next level')).toBeOnTheScreen();
});

describe('daily targets', () => {
  it('marks the target that was captured today', async () => {
    await renderWithCaptures('/', [{ labelId: FIRST_TARGET.labelId }]);

    expect(screen.getAllByLabelText(/, found$/)).toHaveLength(1);
  });

  it('resets when the app returns to the foreground on the next day', async () => {
    const { services } = await renderWithCaptures('/', [{ labelId: FIRST_TARGET.labelId }]);

    services.clock.time = Date.parse('2027-01-11T00:01:00+09:00');
    await act(async () => services.system.emitForeground());

    expect(screen.getAllByLabelText(/not found yet$/)).toHaveLength(3);
  });

  it("keeps yesterday's streak until today ends", async () => {
    await renderWithCaptures('/', [
      { capturedAt: '2027-01-08T12:00:00.000+09:00' },
      { capturedAt: '2027-01-09T12:00:00.000+09:00' },
    ]);

    expect(screen.getByText('2-day streak')).toBeOnTheScreen();
  });
});

describe('the backup reminder', () => {
  it('is absent at 19 captures', async () => {
    await renderWithCaptures('/', repeatSeed(19));

    expect(screen.queryByText(/not backed up/)).not.toBeOnTheScreen();
  });

  it('leads to Settings at 20 captures', async () => {
    await renderWithCaptures('/', repeatSeed(20));

    await pressButton(/20 captures not backed up/);

    expect(screen).toHavePathname('/settings');
  });

  it('disappears when dismissed', async () => {
    await renderWithCaptures('/', repeatSeed(20));

    await pressButton('Dismiss backup reminder');

    expect(screen.queryByText(/not backed up/)).not.toBeOnTheScreen();
  });

  it('shows an error when the dismissal cannot be stored', async () => {
    const { services } = await renderWithCaptures('/', repeatSeed(20));
    services.disk.fault = 'diskFull';

    await pressButton('Dismiss backup reminder');

    expect(screen.getByRole('alert')).toHaveTextContent('Not enough space, setting not changed');
  });
});

describe('the banner', () => {
  it('is requested with a general-audience rating', async () => {
    const { services } = await renderWithCaptures('/', []);

    expect(services.ads.requests).toEqual([{ contentRating: 'general' }]);
  });

  it('shows an available ad', async () => {
    const services = await createTestAppServices();
    services.ads.bannerAd = { height: 50, View: () => <Text>Test banner</Text> };

    await renderApp({ services });

    expect(await screen.findByText('Test banner')).toBeOnTheScreen();
  });
});
