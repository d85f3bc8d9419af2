import { LABEL_SETS, type LabelSet } from '@/lib/labelSets/labelSets';

export type LabelSetProgress = { collectedCount: number; slotCount: number; isComplete: boolean };

export function calculateLabelSetProgress(
  labelSet: LabelSet,
  collectedLabelIds: ReadonlySet<number>,
): LabelSetProgress {
  const slotCount = labelSet.slots.length;
  const collectedCount = labelSet.slots.filter((slot) => collectedLabelIds.has(slot.labelId)).length;
  return { collectedCount, slotCount, isComplete: collectedCount === slotCount };
}

export function findLabelSetsByLabel(labelId: number): LabelSet[] {
  return LABEL_SETS.filter((labelSet) => labelSet.slots.some((slot) => slot.labelId === labelId));
}
