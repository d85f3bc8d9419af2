import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getButtonLabels, pressButton } from '@/test/support/interactions';
import { renderWithCaptures } from '@/test/support/renderWithCaptures';

it('shows one card with count 3 after three captures of one label', async () => {
  await renderWithCaptures('/camera', []);
  for (let captureIndex = 0; captureIndex < 3; captureIndex += 1) {
    await pressButton('Take photo');
    await pressButton('Throw');
    await pressButton('Explore again');
  }

  act(() => router.dismissTo('/collection'));

  expect(getButtonLabels(/\d captures?/)).toEqual(['머그잔, coffee mug, Common, 3 captures, NEW']);
  expect(screen.getByText('×3')).toBeOnTheScreen();
});
