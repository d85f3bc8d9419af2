import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { catchObject, missObject, photographFromCamera } from '@/test/support/captureFlow';
import { readCaptureRows, seedCapture, seedCaptures } from '@/test/support/captures';
import { pressButton, pressButtonFiveTimes } from '@/test/support/interactions';
import { BANANA_LABEL_ID, TEDDY_BEAR_LABEL_ID } from '@/test/support/labelIds';
import { renderApp } from '@/test/support/renderApp';
import { renderWithCaptures } from '@/test/support/renderWithCaptures';
import { createTestAppServices } from '@/test/support/services';

describe('before the throw', () => {
  it('shows both names, the rarity and the true chance', async () => {
    const services = await createTestAppServices();
    services.recognizer.candidates = [{ labelId: TEDDY_BEAR_LABEL_ID, confidence: 0.9 }];

    await photographFromCamera(services);

    for (const text of ['곰 인형', 'teddy bear', 'Rare', '53%'])
      expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('deletes the image when the player closes the screen', async () => {
    const services = await createTestAppServices();
    await photographFromCamera(services);
    await screen.findByRole('button', { name: 'Throw' });

    await pressButton('Close');

    expect(await services.temporaryStore.listFileNames()).toEqual([]);
  });
});

describe('the throw', () => {
  it('saves one capture for five fast taps', async () => {
    const services = await createTestAppServices();
    await photographFromCamera(services);

    await pressButtonFiveTimes('Throw');

    await screen.findByText('Pop! Caught it');
    expect(readCaptureRows(services.database)).toHaveLength(1);
  });

  it('shows the result after the back button is pressed during the wobbles', async () => {
    const services = await createTestAppServices();
    await photographFromCamera(services);
    await pressButton('Throw');

    act(() => void services.system.pressBackButton());

    expect(await screen.findByText('Pop! Caught it')).toBeOnTheScreen();
  });

  it('shows the result on resuming, after the screen was closed during the wobbles', async () => {
    await photographFromCamera(await createTestAppServices());
    await pressButton('Throw');
    act(() => router.back());

    await pressButton('Resume');

    expect(await screen.findByText('Pop! Caught it')).toBeOnTheScreen();
  });
});

describe('the reveal', () => {
  it("shows the entry's number", async () => {
    await catchObject(await createTestAppServices());

    expect(screen.getByText('Entry No.505')).toBeOnTheScreen();
  });

  it('is announced to screen readers', async () => {
    await catchObject(await createTestAppServices());

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('You caught coffee mug'),
    );
  });

  it('shows several announcements one after another', async () => {
    const services = await createTestAppServices();
    await seedCaptures(services, [{ labelId: 1 }, { labelId: 2 }]);

    await catchObject(services);

    expect(screen.getByText('Lv.2 Armchair Explorer')).toBeOnTheScreen();
    expect(await screen.findByText('Theme progress')).toBeOnTheScreen();
  });

  it('returns to the one camera screen on "Explore again"', async () => {
    await catchObject(await createTestAppServices());
    await pressButtonFiveTimes('Explore again');

    await pressButton('Close');

    expect(screen).toHavePathname('/');
  });

  it('opens the book on "View in collection"', async () => {
    await catchObject(await createTestAppServices());

    await pressButton('View in collection');

    expect(screen).toHavePathname('/collection');
  });

  it('shows the catch in a book whose search would have hidden it', async () => {
    await renderWithCaptures('/collection', [{ labelId: BANANA_LABEL_ID }]);
    fireEvent.changeText(await screen.findByLabelText('Search by name'), 'banana');
    for (const name of ['Camera', 'Take photo', 'Throw']) await pressButton(name);

    await pressButton('View in collection');

    expect(await screen.findByRole('button', { name: /coffee mug/ })).toBeOnTheScreen();
  });
});

describe('a failure', () => {
  it('says that the ad is unavailable and keeps the retry', async () => {
    const services = await createTestAppServices();
    services.ads.rewardedBehavior = 'failsToLoad';
    await missObject(services);

    await pressButton('Retry (watch ad)');

    expect(await screen.findByText('Ad unavailable, try again later')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry (watch ad)' })).toBeEnabled();
  });

  it('cannot be given up by a tap that was meant for Throw', async () => {
    await missObject(await createTestAppServices());

    expect(screen.getByRole('button', { name: 'Give up' })).toBeDisabled();
  });

  it('stays reachable from the camera', async () => {
    await missObject(await createTestAppServices());
    await pressButton('Close');

    await pressButton('Resume');

    expect(await screen.findByRole('button', { name: 'Retry (watch ad)' })).toBeOnTheScreen();
  });

  it('returns to the camera with nothing to resume on "Give up"', async () => {
    await missObject(await createTestAppServices());

    await pressButtonFiveTimes('Give up');

    await screen.findByRole('button', { name: 'Take photo' });
    expect(screen.queryByRole('button', { name: 'Resume' })).not.toBeOnTheScreen();
  });
});

describe('a full disk', () => {
  async function throwWithFullDisk() {
    const services = await createTestAppServices();
    await photographFromCamera(services);
    await screen.findByRole('button', { name: 'Throw' });
    services.disk.fault = 'diskFull';
    await pressButton('Throw');
    return services;
  }

  it('shows the storage message instead of the reveal', async () => {
    await throwWithFullDisk();

    expect(await screen.findByText('Not enough space, capture not saved')).toBeOnTheScreen();
  });

  it('reveals the catch once it is saved again', async () => {
    const services = await throwWithFullDisk();
    await screen.findByRole('button', { name: 'Save again' });
    services.disk.clearFaults();

    await pressButton('Save again');

    expect(await screen.findByText('Pop! Caught it')).toBeOnTheScreen();
  });
});

it('says how often a known label was caught before', async () => {
  const services = await createTestAppServices();
  await seedCapture(services);

  await photographFromCamera(services);

  expect(await screen.findByText('Caught 1 time before')).toBeOnTheScreen();
});

it('leads to Home when it is opened without an attempt', async () => {
  await renderApp({ services: await createTestAppServices(), initialUrl: '/capture' });

  expect(await screen.findByRole('button', { name: 'Explore' })).toBeOnTheScreen();
});
