import { fireEvent, screen } from '@testing-library/react-native';

import { catchObject, missObject, photographFromCamera } from '@/test/support/captureFlow';
import { readCaptureRows, repeatSeed, seedCaptures } from '@/test/support/captures';
import { pressButton } from '@/test/support/interactions';
import { MUG_LABEL_ID } from '@/test/support/labelIds';
import { renderApp } from '@/test/support/renderApp';
import { createFirstLaunchServices, createTestAppServices } from '@/test/support/services';

describe('a fresh install that denies the camera', () => {
  it('shows the blocking panel with "Open settings"', async () => {
    const services = await createFirstLaunchServices();
    services.camera.permission.promptResult = 'blocked';
    await renderApp({ services });

    await pressButton('Allow camera and start');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('cannot open the camera', async () => {
    const services = await createFirstLaunchServices();
    services.camera.permission.promptResult = 'blocked';
    await renderApp({ services });
    await pressButton('Allow camera and start');
    await pressButton('Look around without the camera');
    await pressButton('Skip');

    await pressButton('Explore');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take photo' })).not.toBeOnTheScreen();
  });
});

it('saves a mug without coordinates on a fresh install that denies location', async () => {
  const services = await createFirstLaunchServices();
  services.location.permission.promptResult = 'blocked';
  await renderApp({ services });
  await pressButton('Allow camera and start');
  await pressButton('Allow location');
  await pressButton('Explore');
  await pressButton('Take photo');

  await pressButton('Throw');

  await screen.findByText('Pop! Caught it');
  expect(readCaptureRows(services.database)).toMatchObject([
    {
      labelId: MUG_LABEL_ID,
      nameEn: 'coffee mug',
      nameKo: '머그잔',
      rarity: 1,
      confidence: 0.9,
      lat: null,
      lng: null,
      city: null,
    },
  ]);
});

it('shows the recognition error and creates no record below confidence 0.30', async () => {
  const services = await createTestAppServices();
  services.recognizer.candidates = [{ labelId: MUG_LABEL_ID, confidence: 0.29 }];

  await photographFromCamera(services);

  expect(
    await screen.findByText("Couldn't recognise this — try better light or move closer"),
  ).toBeOnTheScreen();
  expect(readCaptureRows(services.database)).toEqual([]);
});

describe('a failed capture with an ad loaded', () => {
  it('plays the ad and runs a new attempt on the reward', async () => {
    const services = await createTestAppServices();
    await missObject(services);
    services.random.value = 0;

    await pressButton('Retry (watch ad)');

    expect(await screen.findByText('Pop! Caught it')).toBeOnTheScreen();
    expect(services.ads.shownAdCount).toBe(1);
  });

  it('offers no retry after a second failure', async () => {
    await missObject(await createTestAppServices());

    await pressButton('Retry (watch ad)');

    await screen.findByText('Hold on…');
    await screen.findByRole('button', { name: 'Give up' });
    expect(screen.queryByRole('button', { name: 'Retry (watch ad)' })).not.toBeOnTheScreen();
  });
});

describe('the tenth capture', () => {
  it('announces "10 captures" on the reveal', async () => {
    const services = await createTestAppServices();
    await seedCaptures(services, repeatSeed(9));

    await catchObject(services);

    expect(await screen.findByText('10 captures')).toBeOnTheScreen();
  });

  it('unlocks "10 captures" with today\'s date', async () => {
    const services = await createTestAppServices();
    await seedCaptures(services, repeatSeed(9));
    services.clock.time = Date.parse('2027-01-15T09:00:00+09:00');
    await catchObject(services);

    await pressButton('View in collection');
    fireEvent.press(await screen.findByRole('tab', { name: 'Stats' }));

    expect(await screen.findByLabelText(/^10 captures.*2027-01-15/)).toBeOnTheScreen();
  });
});
