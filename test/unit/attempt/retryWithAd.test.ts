import { LATE_REWARD_DELAY_MS } from '@/dev/fakes/ads';
import { readCaptureRows } from '@/test/support/captures';
import { createReadyAttempt, photographAttempt } from '@/test/unit/attempt/attemptSetup';

afterEach(() => jest.useRealTimers());

async function createEscapedAttempt() {
  const setup = await createReadyAttempt();
  setup.services.random.value = 0.99;
  setup.controller.throwCapsule();
  await jest.runAllTimersAsync();
  setup.getRandomValue.mockClear();
  return setup;
}

it('marks a capture from the second throw as retryUsed', async () => {
  const { services, controller } = await createEscapedAttempt();
  services.random.value = 0;

  controller.retryWithAd();
  await jest.runAllTimersAsync();

  expect(readCaptureRows(services.database)).toMatchObject([{ retryUsed: true }]);
});

it('requests the ad with a general-audience rating', async () => {
  const { services, controller } = await createEscapedAttempt();

  controller.retryWithAd();

  expect(services.ads.requests).toEqual([{ contentRating: 'general' }]);
});

it('shows one ad for five calls', async () => {
  const { services, controller } = await createEscapedAttempt();

  for (let callIndex = 0; callIndex < 5; callIndex++) controller.retryWithAd();
  await jest.runAllTimersAsync();

  expect(services.ads.shownAdCount).toBe(1);
});

it('shows no second ad after the retry has failed', async () => {
  const { services, controller } = await createEscapedAttempt();
  controller.retryWithAd();
  await jest.runAllTimersAsync();

  controller.retryWithAd();
  await jest.runAllTimersAsync();

  expect(services.ads.shownAdCount).toBe(1);
});

it.each(['rewardsTwice', 'rewardsLate'] as const)('draws exactly once when the ad %s', async (behavior) => {
  const { services, controller, getRandomValue } = await createEscapedAttempt();
  services.ads.rewardedBehavior = behavior;

  controller.retryWithAd();
  await jest.runAllTimersAsync();

  expect(getRandomValue).toHaveBeenCalledTimes(1);
});

it.each([
  ['failsToLoad', 'unavailable'],
  ['neverLoads', 'unavailable'],
  ['closesEarly', 'closedEarly'],
] as const)('neither draws nor uses up the retry when the ad %s', async (behavior, expectedAdStatus) => {
  const { services, controller, getRandomValue } = await createEscapedAttempt();
  services.ads.rewardedBehavior = behavior;

  controller.retryWithAd();
  await jest.runAllTimersAsync();

  expect(getRandomValue).not.toHaveBeenCalled();
  expect(controller.getAttempt()).toMatchObject({ retryUsed: false, phase: { adStatus: expectedAdStatus } });
});

it('does not draw while the rewarded ad still covers the screen', async () => {
  const { services, controller, getRandomValue } = await createEscapedAttempt();
  services.ads.showRewarded = (onReward) => new Promise(() => onReward());

  controller.retryWithAd();
  await jest.runAllTimersAsync();

  expect(getRandomValue).not.toHaveBeenCalled();
});

it('shows no ad when the player leaves while it loads', async () => {
  const { services, controller } = await createEscapedAttempt();

  controller.retryWithAd();
  controller.leaveAttempt();
  await jest.runAllTimersAsync();

  expect(services.ads.shownAdCount).toBe(0);
});

it("does not pass a late reward on to the next photo's attempt", async () => {
  const { services, controller, getRandomValue } = await createEscapedAttempt();
  services.ads.rewardedBehavior = 'rewardsLate';
  controller.retryWithAd();
  await jest.advanceTimersByTimeAsync(LATE_REWARD_DELAY_MS / 10);

  controller.startAttempt(await photographAttempt(services));
  controller.throwCapsule();
  await jest.runAllTimersAsync();

  expect(getRandomValue).toHaveBeenCalledTimes(1);
});
