import { getLabel } from '@/lib/labels/labels';
import { getCanonicalLabelId, SYNONYM_MERGES } from '@/lib/labels/synonyms';

describe('getCanonicalLabelId', () => {
  it.each([
    [681, 620],
    [836, 837],
    [782, 664],
  ])('maps synonym %i to %i', (labelId, expectedLabelId) => {
    expect(getCanonicalLabelId(labelId)).toBe(expectedLabelId);
  });

  it('returns the same id for a label without a synonym', () => {
    expect(getCanonicalLabelId(504)).toBe(504);
  });
});

describe('SYNONYM_MERGES', () => {
  it('lists each merged label once', () => {
    expect(new Set(SYNONYM_MERGES.map((merge) => merge.labelId)).size).toBe(SYNONYM_MERGES.length);
  });

  it('never merges a canonical label into another label', () => {
    const chainedMerges = SYNONYM_MERGES.filter(
      ({ canonicalLabelId }) => getCanonicalLabelId(canonicalLabelId) !== canonicalLabelId,
    );
    expect(chainedMerges).toEqual([]);
  });

  it('merges only labels of equal rarity', () => {
    const mismatchedMerges = SYNONYM_MERGES.filter(
      (merge) => getLabel(merge.labelId).rarity !== getLabel(merge.canonicalLabelId).rarity,
    );
    expect(mismatchedMerges).toEqual([]);
  });
});
