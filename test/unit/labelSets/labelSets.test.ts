import { isLabelId } from '@/lib/labels/labels';
import { getCanonicalLabelId } from '@/lib/labels/synonyms';
import { LABEL_SETS } from '@/lib/labelSets/labelSets';
import { EXCLUDED_LABEL_IDS } from '@/test/support/excludedLabels';

const slots = LABEL_SETS.flatMap((labelSet) => labelSet.slots);
const labelIds = slots.map((slot) => slot.labelId);

describe('LABEL_SETS', () => {
  it('has 16 sets with unique ids', () => {
    expect(LABEL_SETS).toHaveLength(16);
    expect(new Set(LABEL_SETS.map((labelSet) => labelSet.id)).size).toBe(16);
  });

  it('has 8 or 12 slots in every set', () => {
    expect(LABEL_SETS.filter((labelSet) => ![8, 12].includes(labelSet.slots.length))).toEqual([]);
  });

  it('contains only labels that exist', () => {
    expect(labelIds.filter((labelId) => !isLabelId(labelId))).toEqual([]);
  });

  it('contains only labels that are reachable after synonym merging', () => {
    expect(labelIds.filter((labelId) => getCanonicalLabelId(labelId) !== labelId)).toEqual([]);
  });

  it('contains each label at most once', () => {
    expect(new Set(labelIds).size).toBe(labelIds.length);
  });

  it('contains no weapon, dangerous animal or person', () => {
    expect(labelIds.filter((labelId) => EXCLUDED_LABEL_IDS.has(labelId))).toEqual([]);
  });

  it.each(['ko', 'en'] as const)('has a unique %s hint for every slot', (language) => {
    expect(new Set(slots.map((slot) => slot.hint[language])).size).toBe(slots.length);
  });

  it('ends every Korean hint with the polite suffix 요', () => {
    expect(slots.filter((slot) => !slot.hint.ko.endsWith('요'))).toEqual([]);
  });
});
