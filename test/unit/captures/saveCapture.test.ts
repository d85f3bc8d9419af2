import { SMALL_JPEG, SMALL_WEBP } from '@/dev/fakes/images';
import { SEOUL_COORDINATES } from '@/dev/fakes/location';
import { getCapture } from '@/lib/captures/captureQueries';
import { deleteOrphanedFiles } from '@/lib/captures/orphanedFiles';
import { renameEntry } from '@/lib/captures/renameEntry';
import { getLabel } from '@/lib/labels/labels';
import { saveOrThrow } from '@/test/support/captureInput';
import { repeatSeed, seedCapture, seedCaptures } from '@/test/support/captures';
import { expectConsistentStorage } from '@/test/support/expectConsistentStorage';
import { MUG_LABEL_ID } from '@/test/support/labelIds';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

let services: TestAppServices;

beforeEach(async () => {
  services = await createTestAppServices();
});

it('stores the names, rarity, time and coordinates of the capture', async () => {
  const capturedAt = '2027-01-10T00:30:00.000+09:00';

  const { capture } = await saveOrThrow(services, {
    capturedAt,
    coordinates: SEOUL_COORDINATES,
    retryUsed: true,
  });

  expect(getCapture(services.database, capture.id)).toEqual(capture);
  expect(capture).toMatchObject({
    ...getLabel(MUG_LABEL_ID),
    ...SEOUL_COORDINATES,
    nameKo: '머그잔',
    customName: null,
    confidence: 0.9,
    capturedAt,
    localDate: '2027-01-10',
    city: null,
    retryUsed: true,
  });
});

it('writes a 1024 px JPEG, a 256 px JPEG and the cut-out under relative names', async () => {
  const { capture } = await saveOrThrow(services);

  expect(services.imageResizer.requests).toEqual([
    { maxEdge: 1024, cropToCenterSquare: false },
    { maxEdge: 256 },
  ]);
  expect(Object.fromEntries(services.imageStore.files)).toEqual({
    [`${capture.id}.jpg`]: SMALL_JPEG,
    [`${capture.id}-thumb.jpg`]: SMALL_JPEG,
    [`${capture.id}.webp`]: SMALL_WEBP,
  });
});

it('keeps the centre square when the photo has no subject', async () => {
  const { capture } = await saveOrThrow(services, { cutOut: null });

  expect(services.imageResizer.requests[0]).toEqual({ maxEdge: 1024, cropToCenterSquare: true });
  expect(capture.cutOutPath).toBeNull();
  expect(services.imageStore.files.size).toBe(2);
});

it('reports a new entry for the first capture of a label only', async () => {
  await seedCapture(services, { labelId: 1 });

  const results = [await saveOrThrow(services), await saveOrThrow(services)];

  expect(results).toMatchObject([
    { isNewEntry: true, entryCount: 2 },
    { isNewEntry: false, entryCount: 2 },
  ]);
});

it('reports the first capture of a label on its local date', async () => {
  await seedCaptures(services, [{ capturedAt: '2027-01-09T23:59:00.000+09:00' }, { labelId: 1 }]);

  const results = [await saveOrThrow(services), await saveOrThrow(services)];

  expect(results.map((result) => result.isFirstOfDay)).toEqual([true, false]);
});

it("inherits the entry's custom name", async () => {
  await seedCapture(services);
  renameEntry(services, MUG_LABEL_ID, '아침 컵');

  const { capture } = await saveOrThrow(services);

  expect(capture.customName).toBe('아침 컵');
  expect(getCapture(services.database, capture.id)).toEqual(capture);
});

it('returns and tracks the achievement that the tenth capture unlocks', async () => {
  await seedCaptures(services, repeatSeed(9));

  const { unlockedAchievements } = await saveOrThrow(services);

  expect(unlockedAchievements.map(({ id }) => id)).toEqual(['captures-10']);
  expect(services.analytics.events).toEqual([{ name: 'achievement_unlocked', achievementId: 'captures-10' }]);
});

it('commits once', async () => {
  const initialRevision = services.database.revision.getValue();

  await saveOrThrow(services);

  expect(services.database.revision.getValue()).toBe(initialRevision + 1);
});

it('keeps its files when orphan deletion starts between two writes', async () => {
  const { write } = services.imageStore;
  const deletions: Promise<void>[] = [];
  services.imageStore.write = async (fileName, bytes) => {
    await write(fileName, bytes);
    deletions.push(deleteOrphanedFiles(services));
  };

  await saveOrThrow(services);
  await Promise.all(deletions);

  expect(services.imageStore.files.size).toBe(3);
  await expectConsistentStorage(services);
});
