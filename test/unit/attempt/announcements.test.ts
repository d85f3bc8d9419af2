import { getDailyTargets } from '@/lib/dailyTargets/dailyTargets';
import { LABEL_SETS } from '@/lib/labelSets/labelSets';
import { seedCaptures } from '@/test/support/captures';
import { getItem } from '@/test/support/getItem';
import { createReadyAttempt } from '@/test/unit/attempt/attemptSetup';

const LABEL_SET = getItem(LABEL_SETS, 0);
const SET_LABEL_IDS = LABEL_SET.slots.map(({ labelId }) => labelId);
const SET_LABEL_ID = getItem(SET_LABEL_IDS, 0);
const TARGET_LABEL_IDS = getDailyTargets('2027-01-10').map(({ labelId }) => labelId);
const TARGET_LABEL_ID = getItem(TARGET_LABEL_IDS, 0);
const YESTERDAY = '2027-01-09T12:00:00.000+09:00';

afterEach(() => jest.useRealTimers());

async function catchLabel(labelId: number, earlierLabelIds: number[], capturedAt?: string) {
  const { controller, getPhase } = await createReadyAttempt(async (services) => {
    await seedCaptures(
      services,
      earlierLabelIds.map((labelId) => ({ labelId, ...(capturedAt && { capturedAt }) })),
    );
    services.recognizer.candidates = [{ labelId, confidence: 0.9 }];
  });
  controller.throwCapsule();
  await jest.runAllTimersAsync();
  const phase = getPhase();
  if (phase?.name !== 'caught') throw new Error(`phase is ${phase?.name}, expected caught`);
  return phase.announcements;
}

function filterByType<Item extends { type: string }>(announcements: Item[], type: string) {
  return announcements.filter((announcement) => announcement.type === type);
}

it('announces level 2 at the third entry', async () => {
  const announcements = await catchLabel(3, [1, 2]);

  expect(filterByType(announcements, 'collectorLevel')).toMatchObject([{ collectorLevel: { level: 2 } }]);
});

it('does not announce the level again for a repeated label', async () => {
  const announcements = await catchLabel(3, [1, 2, 3]);

  expect(filterByType(announcements, 'collectorLevel')).toEqual([]);
});

it('announces progress in the label set of a new entry', async () => {
  const announcements = await catchLabel(SET_LABEL_ID, SET_LABEL_IDS.slice(1, 2));

  expect(announcements).toContainEqual({
    type: 'labelSet',
    labelSet: LABEL_SET,
    progress: { collectedCount: 2, slotCount: SET_LABEL_IDS.length, isComplete: false },
  });
});

it('announces a completed label set first', async () => {
  const [firstAnnouncement] = await catchLabel(SET_LABEL_ID, SET_LABEL_IDS.slice(1));

  expect(firstAnnouncement).toMatchObject({ type: 'labelSet', progress: { isComplete: true } });
});

it('does not announce label set progress for a repeated label', async () => {
  const announcements = await catchLabel(SET_LABEL_ID, [SET_LABEL_ID]);

  expect(filterByType(announcements, 'labelSet')).toEqual([]);
});

it('counts a daily target whose label was already in the book', async () => {
  const announcements = await catchLabel(TARGET_LABEL_ID, TARGET_LABEL_IDS, YESTERDAY);

  expect(filterByType(announcements, 'dailyTarget')).toMatchObject([{ foundCount: 1, targetCount: 3 }]);
});

it('announces a daily target once a day', async () => {
  const announcements = await catchLabel(TARGET_LABEL_ID, [TARGET_LABEL_ID]);

  expect(filterByType(announcements, 'dailyTarget')).toEqual([]);
});

it('orders the level before achievements, and achievements before the daily target', async () => {
  const announcements = await catchLabel(TARGET_LABEL_ID, [1, 1, 1, 1, 1, 1, 1, 1, 2]);

  const types = [...new Set(announcements.map(({ type }) => type))];
  expect(types.slice(0, 3)).toEqual(['collectorLevel', 'achievement', 'dailyTarget']);
});
