export type SynonymMerge = { readonly labelId: number; readonly canonicalLabelId: number };

/**
 * ImageNet classes that are the same object to a player. The classifier splits its probability between
 * them, so the recognizer adds the probability of labelId to canonicalLabelId and never returns labelId.
 */
export const SYNONYM_MERGES: readonly SynonymMerge[] = [
  { labelId: 248, canonicalLabelId: 250 }, // Eskimo dog, Siberian husky
  { labelId: 282, canonicalLabelId: 281 }, // tiger cat, tabby cat
  { labelId: 285, canonicalLabelId: 281 }, // Egyptian cat, whose photos are mostly tabby house cats
  { labelId: 524, canonicalLabelId: 461 }, // cuirass, breastplate
  { labelId: 638, canonicalLabelId: 639 }, // maillot, one-piece swimsuit
  { labelId: 681, canonicalLabelId: 620 }, // notebook computer, laptop
  { labelId: 744, canonicalLabelId: 657 }, // projectile, missile
  { labelId: 782, canonicalLabelId: 664 }, // screen, monitor
  { labelId: 810, canonicalLabelId: 508 }, // space bar, computer keyboard
  { labelId: 836, canonicalLabelId: 837 }, // sunglass, sunglasses
  { labelId: 848, canonicalLabelId: 482 }, // tape player, cassette player
  { labelId: 876, canonicalLabelId: 435 }, // tub, bathtub
  { labelId: 998, canonicalLabelId: 987 }, // ear of grain, corn
];

const CANONICAL_LABEL_IDS = new Map(SYNONYM_MERGES.map((merge) => [merge.labelId, merge.canonicalLabelId]));

export function getCanonicalLabelId(labelId: number): number {
  return CANONICAL_LABEL_IDS.get(labelId) ?? labelId;
}
