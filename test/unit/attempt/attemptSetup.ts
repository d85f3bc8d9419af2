import { SMALL_JPEG } from '@/dev/fakes/images';
import { createAttemptController } from '@/lib/attempt/attemptController';
import { photographObject } from '@/lib/attempt/photographObject';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

export function takeTestPhoto(services: TestAppServices) {
  return photographObject(services, { takePhoto: async () => SMALL_JPEG }, () => {});
}

export async function photographAttempt(services: TestAppServices) {
  const result = await takeTestPhoto(services);
  if (result.status !== 'recognized')
    throw new Error(`result.status is ${result.status}, expected recognized`);
  return result.attempt;
}

/** A controller whose attempt is ready to throw, on fake timers. `configure` runs before the shutter. */
export async function createReadyAttempt(configure: (services: TestAppServices) => unknown = () => {}) {
  jest.useRealTimers();
  const services = await createTestAppServices();
  await configure(services);
  jest.useFakeTimers();
  const getRandomValue = jest.spyOn(services, 'getRandomValue');
  const onCityAchievements = jest.fn();
  const controller = createAttemptController(services, onCityAchievements);
  controller.startAttempt(await photographAttempt(services));
  const getPhase = () => controller.getAttempt()?.phase;
  return { services, controller, getPhase, getRandomValue, onCityAchievements };
}
