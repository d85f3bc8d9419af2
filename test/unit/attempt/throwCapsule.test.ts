import { LOCATION_TIMEOUT_MS } from '@/constants/game';
import { getFileNames } from '@/lib/captures/captureImages';
import { enableLocation } from '@/lib/settings/enableLocation';
import { readCaptureRows } from '@/test/support/captures';
import { MUG_LABEL_ID } from '@/test/support/labelIds';
import { createReadyAttempt, photographAttempt, takeTestPhoto } from '@/test/unit/attempt/attemptSetup';

afterEach(() => jest.useRealTimers());

describe('a throw', () => {
  it('draws once and saves one row for five calls', async () => {
    const { services, controller, getRandomValue } = await createReadyAttempt();

    for (let callIndex = 0; callIndex < 5; callIndex++) controller.throwCapsule();
    await jest.runAllTimersAsync();

    expect(getRandomValue).toHaveBeenCalledTimes(1);
    expect(readCaptureRows(services.database)).toHaveLength(1);
  });

  it('saves a catch before the wobbles start', async () => {
    const { services, controller, getPhase } = await createReadyAttempt();

    controller.throwCapsule();
    await jest.advanceTimersByTimeAsync(100);

    expect(getPhase()).toMatchObject({ name: 'throwing', startedWobbleCount: 0 });
    expect(readCaptureRows(services.database)).toHaveLength(1);
  });

  it('holds the reveal until the save has committed', async () => {
    const { services, controller, getPhase } = await createReadyAttempt();
    await services.database.writeLock.acquire();

    controller.throwCapsule();
    await jest.runAllTimersAsync();

    expect(getPhase()?.name).toBe('throwing');
  });

  it.each([
    { randomValue: 0, expectedFeedback: ['impact', 'tick', 'tick', 'tick', 'success', 'impact'] },
    { randomValue: 0.9, expectedFeedback: ['impact', 'tick', 'tick', 'warning'] },
    { randomValue: 0.99, expectedFeedback: ['impact', 'tick', 'warning'] },
  ])('plays one tick per wobble for randomValue $randomValue', async ({ randomValue, expectedFeedback }) => {
    const { services, controller } = await createReadyAttempt();
    services.random.value = randomValue;

    controller.throwCapsule();
    await jest.runAllTimersAsync();

    expect(services.haptics.playedFeedback).toEqual(expectedFeedback);
  });

  it('saves nothing when the object escapes', async () => {
    const { services, controller } = await createReadyAttempt();
    services.random.value = 0.99;

    controller.throwCapsule();
    await jest.runAllTimersAsync();

    expect(readCaptureRows(services.database)).toEqual([]);
  });

  it('keeps the result for the player who leaves during the animation', async () => {
    const { controller, getPhase } = await createReadyAttempt();

    controller.throwCapsule();
    controller.leaveAttempt();
    await jest.runAllTimersAsync();

    expect(getPhase()?.name).toBe('caught');
  });

  it('saves a catch whose attempt is replaced during the animation', async () => {
    const { services, controller, getPhase } = await createReadyAttempt();

    controller.throwCapsule();
    controller.startAttempt(await photographAttempt(services));
    await jest.runAllTimersAsync();

    expect(readCaptureRows(services.database)).toHaveLength(1);
    expect(getPhase()).toEqual({ name: 'ready' });
  });
});

describe('location', () => {
  it('stores the coordinates, and the city after the save', async () => {
    const { services, controller } = await createReadyAttempt(enableLocation);

    controller.throwCapsule();
    await jest.runAllTimersAsync();

    expect(readCaptureRows(services.database)).toMatchObject([
      { lat: 37.5665, lng: 126.978, city: expect.stringContaining('서울') },
    ]);
  });

  it('saves null coordinates when the location request times out', async () => {
    const { services, controller } = await createReadyAttempt((services) => {
      services.location.behavior = 'neverArrives';
      return enableLocation(services);
    });

    controller.throwCapsule();
    await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS + 100);

    expect(readCaptureRows(services.database)).toMatchObject([{ lat: null, lng: null, city: null }]);
  });

  it('reports the achievement that the city unlocks', async () => {
    const { controller, onCityAchievements } = await createReadyAttempt(enableLocation);

    controller.throwCapsule();
    await jest.runAllTimersAsync();

    expect(onCityAchievements).toHaveBeenCalledWith([expect.objectContaining({ metric: 'cities' })]);
  });
});

it("leaves only the saved captures' files after 50 refused, abandoned and caught photos", async () => {
  const { services, controller } = await createReadyAttempt();

  for (let photoIndex = 0; photoIndex < 50; photoIndex++) {
    services.recognizer.candidates = [
      { labelId: MUG_LABEL_ID, confidence: photoIndex % 3 === 0 ? 0.1 : 0.9 },
    ];
    services.random.value = photoIndex % 3 === 1 ? 0.99 : 0;
    const result = await takeTestPhoto(services);
    if (result.status === 'recognized') controller.startAttempt(result.attempt);
    else controller.discardAttempt();
    controller.throwCapsule();
    await jest.runAllTimersAsync();
    controller.discardAttempt();
  }
  await jest.runAllTimersAsync();

  const captures = readCaptureRows(services.database);
  expect(captures).toHaveLength(16);
  expect((await services.imageStore.listFileNames()).sort()).toEqual(captures.flatMap(getFileNames).sort());
  expect(await services.temporaryStore.listFileNames()).toEqual([]);
});
