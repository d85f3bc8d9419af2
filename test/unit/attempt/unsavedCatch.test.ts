import { readCaptureRows } from '@/test/support/captures';
import { createReadyAttempt, photographAttempt } from '@/test/unit/attempt/attemptSetup';

afterEach(() => jest.useRealTimers());

async function catchWithFullDisk() {
  const setup = await createReadyAttempt();
  setup.services.disk.fault = 'diskFull';
  setup.controller.throwCapsule();
  await jest.runAllTimersAsync();
  return setup;
}

it('saves one row on request, without another draw', async () => {
  const { services, controller, getRandomValue } = await catchWithFullDisk();
  services.disk.clearFaults();

  controller.retrySave();
  controller.retrySave();
  await jest.runAllTimersAsync();

  expect(getRandomValue).toHaveBeenCalledTimes(1);
  expect(readCaptureRows(services.database)).toHaveLength(1);
});

it.each(['leaveAttempt', 'discardAttemptUnlessSaveFailed'] as const)('is kept by %s', async (actionName) => {
  const { controller, getPhase } = await catchWithFullDisk();

  controller[actionName]();

  expect(getPhase()).toMatchObject({ name: 'saveFailed', failure: { status: 'storageFull' } });
});

it('is saved when the next attempt replaces it', async () => {
  const { services, controller } = await catchWithFullDisk();
  services.disk.clearFaults();

  controller.startAttempt(await photographAttempt(services));
  await jest.runAllTimersAsync();

  expect(readCaptureRows(services.database)).toHaveLength(1);
});
