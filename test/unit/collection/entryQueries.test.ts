import type { CaptureSeed } from '@/dev/demo/seedCaptures';
import { NO_IMAGE_PATHS } from '@/lib/captures/captureImages';
import { insertCaptures } from '@/lib/captures/captureRows';
import { deleteCapture } from '@/lib/captures/deleteCapture';
import { getEntry, getEntryCapture, getEntryCaptureIndex, isEntryNew } from '@/lib/collection/entryQueries';
import { runInTransaction } from '@/lib/database/database';
import { repeatSeed, seedCapture, seedCaptures } from '@/test/support/captures';
import { MUG_LABEL_ID } from '@/test/support/labelIds';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

let services: TestAppServices;

beforeEach(async () => {
  services = await createTestAppServices();
});

const EARLIER_TIMESTAMP = '2027-01-09T09:00:00.000+09:00';

describe('best image', () => {
  it.each<{ rule: string; best: CaptureSeed; other: CaptureSeed }>([
    { rule: 'a cut-out over a higher confidence', best: { confidence: 0.3 }, other: { cutOutImage: null } },
    {
      rule: 'a higher confidence over a later time',
      best: { capturedAt: EARLIER_TIMESTAMP },
      other: { confidence: 0.5 },
    },
    { rule: 'the newer of two equal captures', best: {}, other: { capturedAt: EARLIER_TIMESTAMP } },
  ])('prefers $rule', async ({ best, other }) => {
    const [bestCapture] = await seedCaptures(services, [best, other]);

    expect(getEntry(services.database, MUG_LABEL_ID)?.thumbPath).toBe(bestCapture?.thumbPath);
  });

  it('prefers any image over a capture restored without one', async () => {
    const { database } = services;
    const capture = await seedCapture(services, { cutOutImage: null, confidence: 0.3 });

    runInTransaction(database, () =>
      insertCaptures(database, [{ ...capture, ...NO_IMAGE_PATHS, id: 'restored', confidence: 1 }]),
    );

    expect(getEntry(database, MUG_LABEL_ID)).toMatchObject({ captureCount: 2, thumbPath: capture.thumbPath });
  });
});

it('marks an entry as new only on the day of its first capture', async () => {
  await seedCaptures(services, [{}, { capturedAt: EARLIER_TIMESTAMP }]);

  const entry = getEntry(services.database, MUG_LABEL_ID);

  expect(['2027-01-09', '2027-01-10'].map((today) => entry && isEntryNew(entry, today))).toEqual([
    true,
    false,
  ]);
});

it('reads every capture by index, newest first, and null past the end', async () => {
  const captures = await seedCaptures(services, repeatSeed(120));

  const results = Array.from({ length: 121 }, (_value, index) =>
    getEntryCapture(services.database, MUG_LABEL_ID, index),
  );

  expect(results).toEqual([...captures.reverse(), null]);
});

it('shifts the indexes after a delete', async () => {
  const olderCapture = await seedCapture(services);
  const newerCapture = await seedCapture(services);
  getEntryCapture(services.database, MUG_LABEL_ID, 0);

  await deleteCapture(services, newerCapture.id);

  expect(getEntryCapture(services.database, MUG_LABEL_ID, 0)).toEqual(olderCapture);
});

it('finds the index of a capture among those of its entry', async () => {
  const captures = await seedCaptures(services, [{}, {}, { capturedAt: EARLIER_TIMESTAMP }, { labelId: 1 }]);

  const indexes = captures.map(({ id }) => getEntryCaptureIndex(services.database, MUG_LABEL_ID, id));

  expect(indexes).toEqual([1, 0, 2, null]);
});

it('has no index for an unknown capture id', () => {
  expect(getEntryCaptureIndex(services.database, MUG_LABEL_ID, 'unknown')).toBeNull();
});
