import { screen } from '@testing-library/react-native';

import { ACHIEVEMENTS } from '@/lib/achievements/achievements';
import { deleteCapture } from '@/lib/captures/deleteCapture';
import { repeatSeed, seedCapture } from '@/test/support/captures';
import { PANDA_LABEL_ID, TEDDY_BEAR_LABEL_ID } from '@/test/support/labelIds';
import { renderApp } from '@/test/support/renderApp';
import { renderWithCaptures } from '@/test/support/renderWithCaptures';
import { createTestAppServices } from '@/test/support/services';

const SEEDS = [
  ...repeatSeed(3, { city: '서울특별시' }),
  { labelId: TEDDY_BEAR_LABEL_ID, city: '부산광역시' },
  { labelId: PANDA_LABEL_ID },
];

it('shows the empty state instead of the chart without captures', async () => {
  await renderWithCaptures('/stats', []);

  expect(screen.getByRole('button', { name: 'Explore' })).toBeOnTheScreen();
  expect(screen.queryByText('By rarity')).not.toBeOnTheScreen();
  expect(screen.getAllByLabelText(/, 0\/[\d,]+, Locked$/)).toHaveLength(ACHIEVEMENTS.length);
});

it('shows the totals of captures, entries and cities', async () => {
  await renderWithCaptures('/stats', SEEDS);

  expect(screen.getByLabelText('Captures, 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Entries, 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cities, 2')).toBeOnTheScreen();
});

it('gives the screen reader both values of each rarity in the chart', async () => {
  await renderWithCaptures('/stats', SEEDS);

  expect(screen.getAllByRole('img').map((group) => group.props['aria-label'])).toEqual([
    'Common, 3 captures, 1 entry',
    'Uncommon, 0 captures, 0 entries',
    'Rare, 1 capture, 1 entry',
    'Epic, 0 captures, 0 entries',
    'Legendary, 1 capture, 1 entry',
  ]);
});

it('shows the progress of a locked achievement and the date of an unlocked one', async () => {
  await renderWithCaptures('/stats', SEEDS);

  expect(screen.getByLabelText('10 captures, 5/10, Locked')).toBeOnTheScreen();
  expect(screen.getByLabelText('First capture, 1/1, Unlocked 2027-01-10')).toBeOnTheScreen();
});

it('keeps the unlock date when a deletion lowers the progress', async () => {
  const services = await createTestAppServices();
  const capture = await seedCapture(services);
  await deleteCapture(services, capture.id);

  await renderApp({ services, initialUrl: '/stats' });

  expect(screen.getByLabelText('First capture, 0/1, Unlocked 2027-01-10')).toBeOnTheScreen();
});
