import fc from 'fast-check';

import { SMALL_WEBP } from '@/dev/fakes/images';
import { validateCustomName } from '@/lib/captures/renameEntry';
import { formatTimestamp } from '@/lib/dates/timestamps';
import {
  createBackupFile,
  createCommentedJpeg,
  getCaptureId,
  readCollection,
  restoreFile,
} from '@/test/support/backups';
import { createSeededServices } from '@/test/support/captures';
import { expectConsistentStorage, readStorageSnapshot } from '@/test/support/expectConsistentStorage';

const PARAMETERS = { seed: 20270110, numRuns: 25 };

// JSON has no negative zero, and adding zero removes it.
const createDoubleArbitrary = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom('"', '\\', '\n', '가'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  ),
});

const seedArbitrary = fc
  .record({
    id: fc.nat(11).map(getCaptureId),
    labelId: fc.oneof(fc.nat(999), fc.nat(2)),
    confidence: fc.nat(997).map((value) => value / 997),
    capturedAt: fc
      .tuple(
        fc.integer({ min: Date.parse('2026-12-25'), max: Date.parse('2027-01-09') }),
        fc.constantFrom(-480, 0, 345, 540),
      )
      .map(([time, offsetMinutes]) => formatTimestamp(time, offsetMinutes)),
    customName: fc.option(textArbitrary.map(validateCustomName)),
    coordinates: fc.option(
      fc.record({ lat: createDoubleArbitrary(-90, 90), lng: createDoubleArbitrary(-180, 180) }),
    ),
    city: fc.option(textArbitrary),
    retryUsed: fc.boolean(),
    image: fc.uint8Array({ maxLength: 200 }).map(createCommentedJpeg),
    cutOutImage: fc.constantFrom(SMALL_WEBP, null),
  })
  .map(({ coordinates, ...fields }) => ({ ...fields, ...coordinates }));

const seedsArbitrary = fc.uniqueArray(seedArbitrary, { selector: ({ id }) => id, maxLength: 8 });

it('makes backup then replace the identity, image bytes included', async () => {
  const property = fc.asyncProperty(seedsArbitrary, seedsArbitrary, async (sourceSeeds, targetSeeds) => {
    const source = await createSeededServices(sourceSeeds);
    const target = await createSeededServices(targetSeeds);
    target.clock.time += 86_400_000;

    await restoreFile(target, await createBackupFile(source), 'replace');

    expect(readCollection(target)).toEqual(readCollection(source));
    await expectConsistentStorage(target);
  });

  await fc.assert(property, PARAMETERS);
});

it('makes merging twice equal to merging once', async () => {
  const property = fc.asyncProperty(seedsArbitrary, seedsArbitrary, async (sourceSeeds, targetSeeds) => {
    const file = await createBackupFile(await createSeededServices(sourceSeeds));
    const target = await createSeededServices(targetSeeds);
    await restoreFile(target, file, 'merge');
    const snapshotAfterFirstMerge = readStorageSnapshot(target);

    const result = await restoreFile(target, file, 'merge');

    expect(result).toMatchObject({ status: 'restored', restoredCaptureCount: 0 });
    expect(readStorageSnapshot(target)).toEqual(snapshotAfterFirstMerge);
  });

  await fc.assert(property, PARAMETERS);
});

describe('a damaged file', () => {
  const LOCAL_SEEDS = [{ id: getCaptureId(0) }, { id: getCaptureId(5), city: '부산' }];
  let file: Uint8Array;

  beforeAll(async () => {
    const backupSeeds = [
      { id: getCaptureId(0), customName: '아침 컵', lat: 37.5, lng: 127, city: '서울' },
      { id: getCaptureId(1) },
    ];
    file = await createBackupFile(await createSeededServices(backupSeeds));
  });

  const createOffsetArbitrary = () => fc.noBias(fc.nat(file.length - 2));

  it('is refused as incomplete and changes nothing when truncated anywhere', async () => {
    const services = await createSeededServices(LOCAL_SEEDS);
    const initialSnapshot = readStorageSnapshot(services);

    const property = fc.asyncProperty(createOffsetArbitrary(), async (length) => {
      expect(await restoreFile(services, file.slice(0, length))).toMatchObject({ reason: 'incomplete' });
      expect(readStorageSnapshot(services)).toEqual(initialSnapshot);
    });

    await fc.assert(property, { ...PARAMETERS, numRuns: 200 });
  });

  it('either restores validly or changes nothing when a byte is replaced or removed', async () => {
    const services = await createSeededServices(LOCAL_SEEDS);
    const statuses = new Set<string>();
    const replacement = fc.oneof(
      fc.uint8Array({ maxLength: 1 }),
      fc.constantFrom(...Buffer.from('09aZ",:{]\\')).map((byte) => Uint8Array.of(byte)),
    );

    const property = fc.asyncProperty(createOffsetArbitrary(), replacement, async (offset, bytes) => {
      const initialSnapshot = readStorageSnapshot(services);

      const { status } = await restoreFile(
        services,
        Uint8Array.of(...file.slice(0, offset), ...bytes, ...file.slice(offset + 1)),
      );

      statuses.add(status);
      if (status === 'restored')
        expect(readCollection(await expectConsistentStorage(services)).captures).toHaveLength(2);
      else expect(readStorageSnapshot(services)).toEqual(initialSnapshot);
    });

    await fc.assert(property, { ...PARAMETERS, numRuns: 200 });
    expect(statuses).toEqual(new Set(['restored', 'refused']));
  });
});
