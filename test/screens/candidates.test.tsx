import { screen } from '@testing-library/react-native';

import { FAILING_RANDOM_VALUE, photographFromCamera } from '@/test/support/captureFlow';
import { readCaptureRows } from '@/test/support/captures';
import { pressButton } from '@/test/support/interactions';
import { MUG_LABEL_ID, SHOE_LABEL_ID, TEDDY_BEAR_LABEL_ID } from '@/test/support/labelIds';
import { createTestAppServices } from '@/test/support/services';

async function photographAmbiguousObject() {
  const services = await createTestAppServices();
  services.recognizer.candidates = [
    { labelId: MUG_LABEL_ID, confidence: 0.6 },
    { labelId: TEDDY_BEAR_LABEL_ID, confidence: 0.1 },
    { labelId: SHOE_LABEL_ID, confidence: 0.09 },
  ];
  await photographFromCamera(services);
  return services;
}

it('offers only the other candidates with a confidence of 0.10 or more', async () => {
  await photographAmbiguousObject();

  await pressButton('Not this?');

  expect(screen.getByRole('button', { name: /teddy bear/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /running shoe|coffee mug/ })).not.toBeOnTheScreen();
});

it('changes name, rarity and chance together', async () => {
  await photographAmbiguousObject();
  await pressButton('Not this?');

  await pressButton(/teddy bear/);

  for (const text of ['곰 인형', 'Rare', '40%']) expect(screen.getByText(text)).toBeOnTheScreen();
});

it('saves the chosen candidate with its own confidence', async () => {
  const services = await photographAmbiguousObject();
  await pressButton('Not this?');
  await pressButton(/teddy bear/);

  await pressButton('Throw');

  await screen.findByText('Pop! Caught it');
  expect(readCaptureRows(services.database)).toMatchObject([
    { labelId: TEDDY_BEAR_LABEL_ID, rarity: 3, confidence: 0.1 },
  ]);
});

it('returns to the camera on "Retake"', async () => {
  await photographAmbiguousObject();
  await pressButton('Not this?');

  await pressButton('Retake');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

it('hides "Not this?" after the first throw', async () => {
  const services = await photographAmbiguousObject();
  services.random.value = FAILING_RANDOM_VALUE;

  await pressButton('Throw');

  await screen.findByText('Oh, it got away!');
  expect(screen.queryByRole('button', { name: 'Not this?' })).not.toBeOnTheScreen();
});
