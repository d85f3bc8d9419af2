import { screen, userEvent } from '@testing-library/react-native';

import { getButtonLabels, pressButton } from '@/test/support/interactions';
import { renderWithCaptures } from '@/test/support/renderWithCaptures';

it('shows count 2 and removes the history row after one of three captures is deleted', async () => {
  const seeds = ['09:00', '10:00', '11:00'].map((time) => ({
    capturedAt: `2027-01-10T${time}:00.000+09:00`,
  }));
  await renderWithCaptures('/history', seeds);

  await pressButton(/10:00/);
  await pressButton('Delete capture from 2027-01-10 10:00');
  await pressButton('Delete');
  await screen.findByText('Capture deleted');
  await pressButton('Back');

  expect(getButtonLabels(/\d\d:\d\d/)).toEqual([
    expect.stringContaining('11:00'),
    expect.stringContaining('09:00'),
  ]);
  await userEvent.press(screen.getByRole('tab', { name: 'Book' }));
  expect(screen.getByText('×2')).toBeOnTheScreen();
});
