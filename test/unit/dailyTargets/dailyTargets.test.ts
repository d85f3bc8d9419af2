import { DAILY_TARGET_POOLS, getDailyTargets, STARTER_TARGETS } from '@/lib/dailyTargets/dailyTargets';
import { getLabel } from '@/lib/labels/labels';
import { getCanonicalLabelId } from '@/lib/labels/synonyms';
import { EXCLUDED_LABEL_IDS } from '@/test/support/excludedLabels';

const homeLabelIds = DAILY_TARGET_POOLS.home.map((target) => target.labelId);
const outOfHomeLabelIds = DAILY_TARGET_POOLS.outOfHome.map((target) => target.labelId);
const poolLabelIds = [...homeLabelIds, ...outOfHomeLabelIds];

function getTargetLabelIds(localDate: string): number[] {
  return getDailyTargets(localDate).map((target) => target.labelId);
}

describe('getDailyTargets', () => {
  // The range includes a year boundary and 2028-02-29.
  const labelIdsByDay = Array.from({ length: 366 }, (_, dayOffset) =>
    getTargetLabelIds(new Date(Date.UTC(2027, 6, 1 + dayOffset)).toISOString().slice(0, 10)),
  );

  it('returns three distinct labels on every day of a year', () => {
    expect(labelIdsByDay.filter((labelIds) => labelIds.length !== 3 || new Set(labelIds).size !== 3)).toEqual(
      [],
    );
  });

  it('returns two home labels and then an out-of-home label on every day of a year', () => {
    for (const labelIds of labelIdsByDay) {
      expect(homeLabelIds).toEqual(expect.arrayContaining(labelIds.slice(0, 2)));
      expect(outOfHomeLabelIds).toContain(labelIds[2]);
    }
  });

  it('never returns a label on two consecutive days', () => {
    const repeatedLabelIds = labelIdsByDay.flatMap((labelIds, dayIndex) =>
      labelIds.filter((labelId) => labelIdsByDay[dayIndex - 1]?.includes(labelId)),
    );
    expect(repeatedLabelIds).toEqual([]);
  });

  it('returns every pool label within a year', () => {
    expect(new Set(labelIdsByDay.flat())).toEqual(new Set(poolLabelIds));
  });

  it('returns the same targets for the same date', () => {
    expect(getTargetLabelIds('2027-07-01')).toEqual(labelIdsByDay[0]);
  });

  it('returns three targets for a date before the Unix epoch', () => {
    expect(getDailyTargets('1969-12-31')).toHaveLength(3);
  });

  it.each(['', '2027-1-10', '2027-02-30', '2027-01-10T00:00:00Z'])(
    'throws a RangeError for %p',
    (localDate) => {
      expect(() => getDailyTargets(localDate)).toThrow(RangeError);
    },
  );
});

describe('DAILY_TARGET_POOLS', () => {
  it('contains each label once', () => {
    expect(new Set(poolLabelIds).size).toBe(poolLabelIds.length);
  });

  it('contains only Common and Uncommon labels', () => {
    expect(poolLabelIds.filter((labelId) => getLabel(labelId).rarity > 2)).toEqual([]);
  });

  it('contains only labels that are reachable after synonym merging', () => {
    expect(poolLabelIds.filter((labelId) => getCanonicalLabelId(labelId) !== labelId)).toEqual([]);
  });

  it('contains no weapon, dangerous animal or person', () => {
    expect(poolLabelIds.filter((labelId) => EXCLUDED_LABEL_IDS.has(labelId))).toEqual([]);
  });
});

describe('STARTER_TARGETS', () => {
  it('contains the mug, the keyboard and the running shoe', () => {
    expect(STARTER_TARGETS.map((target) => getLabel(target.labelId).nameEn)).toEqual([
      'coffee mug',
      'computer keyboard',
      'running shoe',
    ]);
  });
});
