import { fireEvent, screen } from '@testing-library/react-native';

import { repeatSeed } from '@/test/support/captures';
import { getButtonLabels, pressButton } from '@/test/support/interactions';
import { MUG_LABEL_ID } from '@/test/support/labelIds';
import { renderWithCaptures } from '@/test/support/renderWithCaptures';

const ENTRY_URL = `/entry/${MUG_LABEL_ID}`;
const SEEDS = [
  { capturedAt: '2027-01-08T19:05:00.000+09:00', confidence: 0.74 },
  { capturedAt: '2027-01-10T09:32:00.000+09:00', confidence: 0.91, lat: 37.5, lng: 127, city: '서울특별시' },
];

describe('captures', () => {
  it('are listed newest first with date, city, confidence and rarity', async () => {
    await renderWithCaptures(ENTRY_URL, SEEDS);

    expect(getButtonLabels(/confidence/)).toEqual([
      '2027-01-10 09:32, Seoul, 91% confidence, Common',
      '2027-01-08 19:05, Unknown place, 74% confidence, Common',
    ]);
  });

  it('are mounted only near the viewport', async () => {
    await renderWithCaptures(ENTRY_URL, repeatSeed(1000));

    expect(screen.getByText('Captures (1,000)')).toBeOnTheScreen();
    expect(getButtonLabels(/confidence/).length).toBeLessThan(50);
  });

  it('are scrolled to captureId when it is far down the list', async () => {
    const oldestSeed = { id: 'oldest', capturedAt: '2026-01-01T09:00:00.000+09:00' };

    await renderWithCaptures(`${ENTRY_URL}?captureId=oldest`, [oldestSeed, ...repeatSeed(200)]);

    expect(await screen.findByRole('button', { selected: true })).toHaveAccessibleName(/^2026-01-01/);
  });

  it('have no highlight when captureId is unknown', async () => {
    await renderWithCaptures(`${ENTRY_URL}?captureId=unknown`, SEEDS);

    expect(getButtonLabels(/confidence/)).toHaveLength(2);
    expect(screen.queryByRole('button', { selected: true })).not.toBeOnTheScreen();
  });
});

describe('the full-screen image', () => {
  it('opens at the pressed capture', async () => {
    await renderWithCaptures(ENTRY_URL, SEEDS);

    await pressButton(/^2027-01-08/);

    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  });

  it('closes on the back button and leaves the entry open', async () => {
    const { app } = await renderWithCaptures(ENTRY_URL, SEEDS);
    await pressButton(/^2027-01-10/);

    fireEvent(screen.getByText('1 / 2'), 'requestClose');

    expect(screen.queryByText('1 / 2')).not.toBeOnTheScreen();
    expect(app.getPathname()).toBe(ENTRY_URL);
  });
});

describe('the route', () => {
  it.each(['1000', '-1', '1.5', '1e2', 'mug'])('rejects the label id "%s"', async (labelId) => {
    await renderWithCaptures(`/entry/${labelId}`, SEEDS);

    expect(screen.getByText('No such entry')).toBeOnTheScreen();
  });

  it('leads from an invalid label id to the book', async () => {
    const { app } = await renderWithCaptures('/entry/1000', SEEDS);

    await pressButton('Open the book');

    expect(app.getPathname()).toBe('/collection');
  });

  it('names the object of an uncollected label id', async () => {
    await renderWithCaptures(ENTRY_URL, []);

    expect(screen.getByText('Not collected yet')).toBeOnTheScreen();
    expect(screen.getByText(/머그잔 \(coffee mug\)/)).toBeOnTheScreen();
  });
});
