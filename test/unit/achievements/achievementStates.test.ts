import { getAchievements, mergeUnlockDates } from '@/lib/achievements/achievementStates';
import { deleteCapture } from '@/lib/captures/deleteCapture';
import { runInTransaction } from '@/lib/database/database';
import { saveOrThrow } from '@/test/support/captureInput';
import { repeatSeed, seedCapture, seedCaptures } from '@/test/support/captures';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

let services: TestAppServices;

beforeEach(async () => {
  services = await createTestAppServices();
});

const NOW = '2027-01-10T12:00:00.000+09:00';

function findAchievement(id: string) {
  return getAchievements(services.database).find((achievement) => achievement.id === id);
}

it('stays locked below the target', async () => {
  await seedCaptures(services, repeatSeed(9));

  expect(findAchievement('captures-10')).toMatchObject({ progress: 9, target: 10, unlockedAt: null });
});

it("unlocks with today's date and caps the progress at the target", async () => {
  await seedCaptures(services, repeatSeed(11, { capturedAt: '2026-01-01T09:00:00.000+09:00' }));

  expect(findAchievement('captures-10')).toMatchObject({ progress: 10, unlockedAt: NOW });
});

it('recomputes the progress after a delete and keeps the unlock date', async () => {
  const { id } = await seedCapture(services);

  await deleteCapture(services, id);

  expect(findAchievement('captures-1')).toMatchObject({ progress: 0, unlockedAt: NOW });
});

it('does not announce an achievement that is reached a second time', async () => {
  const { capture } = await saveOrThrow(services);
  await deleteCapture(services, capture.id);

  const { unlockedAchievements } = await saveOrThrow(services);

  expect(unlockedAchievements).toEqual([]);
});

it.each([
  { unlockedAt: '2027-01-10T13:00:00.000+11:00', expected: '2027-01-10T13:00:00.000+11:00' },
  { unlockedAt: '2027-01-10T01:00:00.000-08:00', expected: NOW },
  { unlockedAt: null, expected: NOW },
])('keeps the earlier instant when merging the unlock date $unlockedAt', async ({ unlockedAt, expected }) => {
  const { database } = services;
  await seedCapture(services);

  runInTransaction(database, () => mergeUnlockDates(database, [{ achievementId: 'captures-1', unlockedAt }]));

  expect(findAchievement('captures-1')).toMatchObject({ progress: 1, unlockedAt: expected });
});
