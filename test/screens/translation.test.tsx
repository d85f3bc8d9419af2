import { act, screen } from '@testing-library/react-native';

import { photographFromCamera } from '@/test/support/captureFlow';
import { readCaptureRows } from '@/test/support/captures';
import { pressButton } from '@/test/support/interactions';
import { createTestAppServices } from '@/test/support/services';

async function photographWithoutLanguageModel() {
  const services = await createTestAppServices();
  services.recognizer.isLanguageModelDownloaded = false;
  services.network.type = 'cellular';
  await photographFromCamera(services);
  return services;
}

it('downloads nothing on mobile data without consent', async () => {
  const services = await photographWithoutLanguageModel();
  await pressButton('Get Korean names');

  await pressButton('Wait for Wi-Fi');

  expect(services.recognizer.downloadCount).toBe(0);
});

it('saves the English name while the language model is missing', async () => {
  const services = await photographWithoutLanguageModel();

  await pressButton('Throw');

  await screen.findByText('Pop! Caught it');
  expect(readCaptureRows(services.database)).toMatchObject([{ nameKo: 'coffee mug' }]);
});

it('shows the Korean name after consent', async () => {
  await photographWithoutLanguageModel();
  await pressButton('Get Korean names');

  await pressButton('Download now');

  expect(await screen.findByRole('heading', { name: '머그잔' })).toBeOnTheScreen();
});

it('downloads without asking once the phone is on Wi-Fi', async () => {
  const services = await photographWithoutLanguageModel();
  await pressButton('Not this?');
  await pressButton('Retake');
  services.network.type = 'wifi';

  await pressButton('Take photo');

  expect(await screen.findByRole('heading', { name: '머그잔' })).toBeOnTheScreen();
});

it('translates a saved capture when the app returns to the foreground on Wi-Fi', async () => {
  const services = await photographWithoutLanguageModel();
  await pressButton('Throw');
  await screen.findByText('Pop! Caught it');
  services.network.type = 'wifi';

  await act(async () => services.system.emitForeground());

  expect(readCaptureRows(services.database)).toMatchObject([{ nameKo: '머그잔' }]);
});

it('shows an error when the download fails', async () => {
  const services = await photographWithoutLanguageModel();
  await pressButton('Get Korean names');
  services.network.type = 'offline';

  await pressButton('Download now');

  expect(await screen.findByText(/Couldn't download Korean names/)).toBeOnTheScreen();
});
