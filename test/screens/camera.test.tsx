import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { getDailyTargets } from '@/lib/dailyTargets/dailyTargets';
import { getLabel } from '@/lib/labels/labels';
import { photographFromCamera } from '@/test/support/captureFlow';
import { seedCapture } from '@/test/support/captures';
import { getItem } from '@/test/support/getItem';
import { pressButton, pressButtonFiveTimes } from '@/test/support/interactions';
import { BANANA_LABEL_ID } from '@/test/support/labelIds';
import { renderApp } from '@/test/support/renderApp';
import { createTestAppServices } from '@/test/support/services';

const NOT_IN_BOOK_HINT = /may not be in the book/;

describe('the shutter', () => {
  it('is disabled until the camera is ready', async () => {
    const services = await createTestAppServices();
    services.camera.behavior = 'neverReady';

    await renderApp({ services, initialUrl: '/camera' });

    await screen.findByText('Starting the camera');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it('is disabled until the models are loaded', async () => {
    const services = await createTestAppServices();
    services.recognizer.behavior = 'neverLoads';

    await renderApp({ services, initialUrl: '/camera' });

    await screen.findByText('Waking up the AI');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it('takes one photo for five fast taps', async () => {
    const services = await createTestAppServices();
    await renderApp({ services, initialUrl: '/camera' });

    await pressButtonFiveTimes('Take photo');

    await screen.findByRole('button', { name: 'Throw' });
    expect(services.camera.photoRequests).toHaveLength(1);
  });

  it('shows the photo over the preview during recognition', async () => {
    const services = await createTestAppServices();
    services.recognizer.behavior = 'neverFinishes';

    await photographFromCamera(services);

    const [photoFileName = ''] = await services.temporaryStore.listFileNames();
    // The photo is decorative, so it has no role or label to query by.
    expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source)).toContainEqual({
      uri: services.temporaryStore.getUri(photoFileName),
    });
  });

  it('fires the flash after it is turned on', async () => {
    const services = await createTestAppServices();
    await renderApp({ services, initialUrl: '/camera' });
    await pressButton('Turn flash on');

    await pressButton('Take photo');

    expect(services.camera.photoRequests).toEqual([{ isFlashEnabled: true }]);
  });
});

describe('a refusal', () => {
  it('has no hint the first time', async () => {
    const services = await createTestAppServices();
    services.recognizer.candidates = [];

    await photographFromCamera(services);

    await screen.findByText(/Couldn't recognise this/);
    expect(screen.queryByText(NOT_IN_BOOK_HINT)).not.toBeOnTheScreen();
  });

  it('adds that the object may not be in the book the second time in a row', async () => {
    const services = await createTestAppServices();
    services.recognizer.candidates = [];
    await photographFromCamera(services);

    await pressButton('Take photo');

    expect(await screen.findByText(NOT_IN_BOOK_HINT)).toBeOnTheScreen();
  });
});

describe('errors', () => {
  it('shows a separate message for a model error', async () => {
    const services = await createTestAppServices();
    services.recognizer.behavior = 'inferenceError';

    await photographFromCamera(services);

    expect(await screen.findByText(/The AI couldn't read the photo/)).toBeOnTheScreen();
  });

  it('enables the shutter again when the photo never arrives', async () => {
    const services = await createTestAppServices();
    services.camera.behavior = 'photoNeverArrives';

    await photographFromCamera(services);

    await screen.findByText(/Couldn't take the photo/, {}, { timeout: 15_000, interval: 1000 });
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('reports a camera that never becomes ready', async () => {
    const services = await createTestAppServices();
    services.camera.behavior = 'neverReady';

    await renderApp({ services, initialUrl: '/camera' });

    expect(
      await screen.findByText('The camera did not start', {}, { timeout: 20_000, interval: 1000 }),
    ).toBeOnTheScreen();
  });

  it('loads the models again on request', async () => {
    const services = await createTestAppServices();
    services.recognizer.behavior = 'loadError';
    await renderApp({ services, initialUrl: '/camera' });
    await screen.findByText('The AI did not wake up');
    services.recognizer.behavior = 'works';

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeOnTheScreen();
  });

  it('mounts the camera again on request', async () => {
    const services = await createTestAppServices();
    services.camera.behavior = 'mountError';
    await renderApp({ services, initialUrl: '/camera' });
    await screen.findByText('The camera did not start');
    services.camera.behavior = 'works';

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeOnTheScreen();
  });
});

it('opens the preview when the permission is granted in the system settings', async () => {
  const services = await createTestAppServices();
  services.camera.permission.status = 'blocked';
  await renderApp({ services, initialUrl: '/camera' });
  await pressButton('Open settings');

  services.camera.permission.status = 'granted';
  await act(async () => services.system.emitForeground());

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

it('keeps a recognition that finishes after the player has left, without opening it', async () => {
  const services = await createTestAppServices();
  let finishRecognition = () => {};
  services.recognizer.classify = () =>
    new Promise((resolve) => (finishRecognition = () => resolve(services.recognizer.candidates)));
  await photographFromCamera(services);
  await pressButton('Close');

  await act(async () => finishRecognition());

  expect(screen).toHavePathname('/');
  await pressButton('Explore');
  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it('opens the entry of the latest capture from the corner', async () => {
  const services = await createTestAppServices();
  await seedCapture(services, { labelId: BANANA_LABEL_ID });
  await renderApp({ services, initialUrl: '/camera' });

  await pressButton(/Latest catch, 바나나/);

  expect(screen).toHavePathname(`/entry/${BANANA_LABEL_ID}`);
});

it('names the next daily target that is still to be found', async () => {
  const targets = getDailyTargets('2027-01-10');
  const services = await createTestAppServices();
  await seedCapture(services, { labelId: getItem(targets, 0).labelId });

  await renderApp({ services, initialUrl: '/camera' });

  expect(
    await screen.findByText(`Find today · ${getLabel(getItem(targets, 1).labelId).nameEn}`),
  ).toBeOnTheScreen();
});
