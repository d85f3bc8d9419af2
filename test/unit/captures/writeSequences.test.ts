import fc from 'fast-check';

import { RARITIES } from '@/constants/game';
import { SEOUL_COORDINATES } from '@/dev/fakes/location';
import { getAchievements } from '@/lib/achievements/achievementStates';
import { deleteCapture } from '@/lib/captures/deleteCapture';
import { renameEntry } from '@/lib/captures/renameEntry';
import { formatTimestamp } from '@/lib/dates/timestamps';
import { LABELS } from '@/lib/labels/labels';
import { lookUpCaptureCity } from '@/lib/location/cityLookup';
import { saveOrThrow } from '@/test/support/captureInput';
import { readCaptureRows, seedCaptures } from '@/test/support/captures';
import { expectConsistentReadModels } from '@/test/support/expectConsistentReadModels';
import { expectConsistentStorage } from '@/test/support/expectConsistentStorage';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

const PARAMETERS = { seed: 20270110, numRuns: 40 };
const MS_PER_HOUR = 3_600_000;

// Few distinct values, so that entries, days, cities and instants collide and streaks merge and split.
const labelIdArbitrary = fc.constantFrom(
  ...RARITIES.map((rarity) => LABELS.findIndex((label) => label.rarity === rarity)),
);

const captureArbitrary = fc.record({
  labelId: labelIdArbitrary,
  confidence: fc.constantFrom(0.3, 0.6, 0.9),
  city: fc.constantFrom(null, 'Seoul', '서울특별시', '수원시', 'Tokyo'),
  capturedAt: fc
    .tuple(fc.nat(16), fc.constantFrom(540, -480))
    .map(([halfDays, offset]) =>
      formatTimestamp(Date.UTC(2026, 11, 27) + halfDays * 12 * MS_PER_HOUR, offset),
    ),
});

const writeArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('save'), capture: captureArbitrary, hasCutOut: fc.boolean() }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('delete'), index: fc.nat() }) },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('insert'),
      captures: fc.array(captureArbitrary, { maxLength: 4 }),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('rename'),
      labelId: labelIdArbitrary,
      text: fc.option(fc.string()),
    }),
  },
);

const writesArbitrary = fc.array(writeArbitrary, { maxLength: 30, size: 'max' });

type Write = typeof writeArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyWrite(services: TestAppServices, write: Write): Promise<unknown> {
  services.clock.time += MS_PER_HOUR;
  switch (write.type) {
    case 'save': {
      const input = {
        ...write.capture,
        coordinates: SEOUL_COORDINATES,
        ...(write.hasCutOut ? {} : { cutOut: null }),
      };
      const { capture } = await saveOrThrow(services, input);
      services.location.permission.status = 'granted';
      services.location.address = { city: write.capture.city, subregion: null, region: null };
      return lookUpCaptureCity(services, capture.id);
    }
    case 'delete': {
      const rows = readCaptureRows(services.database);
      return deleteCapture(services, rows[write.index % rows.length]?.id ?? 'unknown');
    }
    case 'insert':
      return seedCaptures(services, write.captures);
    case 'rename':
      return renameEntry(services, write.labelId, write.text);
  }
}

function getUnlockDates({ database }: TestAppServices): Record<string, string | null> {
  const unlockedAchievements = getAchievements(database).filter(({ unlockedAt }) => unlockedAt !== null);
  return Object.fromEntries(unlockedAchievements.map(({ id, unlockedAt }) => [id, unlockedAt]));
}

it('keeps the book, history, stats, achievements and files in agreement with the rows', async () => {
  const property = fc.asyncProperty(writesArbitrary, async (writes) => {
    const services = await createTestAppServices();
    for (const write of writes) {
      await applyWrite(services, write);
      expectConsistentReadModels(services.database);
    }
    await expectConsistentStorage(services);
  });

  await fc.assert(property, PARAMETERS);
});

it('never loses or moves an unlock date', async () => {
  const property = fc.asyncProperty(writesArbitrary, async (writes) => {
    const services = await createTestAppServices();
    for (const write of writes) {
      const previousUnlockDates = getUnlockDates(services);
      await applyWrite(services, write);
      expect(getUnlockDates(services)).toMatchObject(previousUnlockDates);
    }
  });

  await fc.assert(property, PARAMETERS);
});
