import { calculateLabelSetProgress, findLabelSetsByLabel } from '@/lib/labelSets/labelSetProgress';
import type { LabelSet } from '@/lib/labelSets/labelSets';

const labelSet: LabelSet = {
  id: 'test-set',
  title: { ko: '테스트', en: 'Test' },
  illustration: 'mug',
  slots: [504, 508, 770].map((labelId) => ({ labelId, hint: { ko: '힌트예요', en: 'Hint' } })),
};

describe('calculateLabelSetProgress', () => {
  it('returns a collectedCount of 0 for an empty collection', () => {
    expect(calculateLabelSetProgress(labelSet, new Set())).toEqual({
      collectedCount: 0,
      slotCount: 3,
      isComplete: false,
    });
  });

  it('ignores collected labels outside the set', () => {
    expect(calculateLabelSetProgress(labelSet, new Set([504, 508, 954]))).toEqual({
      collectedCount: 2,
      slotCount: 3,
      isComplete: false,
    });
  });

  it('reports completion when every slot is collected', () => {
    expect(calculateLabelSetProgress(labelSet, new Set([504, 508, 770]))).toEqual({
      collectedCount: 3,
      slotCount: 3,
      isComplete: true,
    });
  });
});

describe('findLabelSetsByLabel', () => {
  it('returns the set that contains the label', () => {
    expect(findLabelSetsByLabel(504).map(({ id }) => id)).toEqual(['kitchen']);
  });

  it('returns an empty array for a label in no set', () => {
    expect(findLabelSetsByLabel(0)).toEqual([]);
  });
});
