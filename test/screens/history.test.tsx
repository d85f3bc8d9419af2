import { fireEvent, screen } from '@testing-library/react-native';

import { addDays } from '@/lib/dates/localDates';
import { HISTORY_PAGE_DAY_COUNT } from '@/lib/history/historyQueries';
import { repeatSeed, seedCaptures } from '@/test/support/captures';
import { getButtonLabels, pressButton } from '@/test/support/interactions';
import { TEDDY_BEAR_LABEL_ID } from '@/test/support/labelIds';
import { renderApp } from '@/test/support/renderApp';
import { renderWithCaptures } from '@/test/support/renderWithCaptures';
import { createTestAppServices } from '@/test/support/services';

const SEEDS = [
  { capturedAt: '2027-01-07T08:15:00.000+09:00' },
  { capturedAt: '2027-01-09T17:21:00.000+09:00' },
  { capturedAt: '2027-01-10T00:30:00.000+09:00' },
  { capturedAt: '2027-01-10T11:00:00.000+09:00', labelId: TEDDY_BEAR_LABEL_ID, city: '부산광역시' },
];
const ROW_LABEL_PATTERN = /\d\d:\d\d/;

it('shows the empty state when there are no captures', async () => {
  await renderWithCaptures('/history', []);

  expect(screen.getByText('No captures yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Explore' })).toBeOnTheScreen();
});

it('groups captures by day, naming today and yesterday', async () => {
  await renderWithCaptures('/history', SEEDS);

  const headings = screen.getAllByRole('heading', { name: /^2027/ });

  expect(headings.map((heading) => heading.props['aria-label'])).toEqual([
    '2027-01-10, Today, 2 captures',
    '2027-01-09, Yesterday, 1 capture',
    '2027-01-07, 1 capture',
  ]);
});

it('lists captures newest first with name, time, city and rarity', async () => {
  await renderWithCaptures('/history', SEEDS.slice(2));

  expect(getButtonLabels(ROW_LABEL_PATTERN)).toEqual([
    '곰 인형, teddy bear, 11:00, Busan, Rare',
    '머그잔, coffee mug, 00:30, Unknown place, Common',
  ]);
});

it('keeps the day and time of a capture made in Seoul when the phone is in Los Angeles', async () => {
  const services = await createTestAppServices();
  await seedCaptures(services, [{ capturedAt: '2027-01-10T00:30:00.000+09:00' }]);
  services.clock.utcOffsetMinutes = -480;

  await renderApp({ services, initialUrl: '/history' });

  expect(screen.getByRole('heading', { name: /^2027-01-10/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /00:30/ })).toBeOnTheScreen();
});

it('opens the entry with the pressed capture highlighted', async () => {
  await renderWithCaptures('/history', SEEDS);

  await pressButton(/17:21/);

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(/^2027-01-09 17:21/);
});

it('mounts only the rows near the viewport', async () => {
  await renderWithCaptures('/history', repeatSeed(1000));

  expect(screen.getByRole('heading', { name: '2027-01-10, Today, 1,000 captures' })).toBeOnTheScreen();
  expect(getButtonLabels(ROW_LABEL_PATTERN).length).toBeLessThan(50);
});

it('loads older days when the end of the first page is reached', async () => {
  const seeds = Array.from({ length: HISTORY_PAGE_DAY_COUNT + 1 }, (_, index) => ({
    capturedAt: `${addDays('2026-01-01', index)}T09:00:00.000+09:00`,
  }));
  await renderWithCaptures('/history', seeds);
  expect(screen.queryByText('2026-01-01')).not.toBeOnTheScreen();

  fireEvent.scroll(screen.getByRole('heading', { name: /^2026-01-31/ }), {
    nativeEvent: { contentOffset: { y: 5000 } },
  });

  expect(await screen.findByRole('heading', { name: /^2026-01-01/ })).toBeOnTheScreen();
});
