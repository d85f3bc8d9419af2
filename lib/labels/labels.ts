import labelRows from '@/assets/data/labels.json';
import { RARITIES, type Rarity } from '@/constants/game';

export type LabelInfo = { readonly labelId: number; readonly nameEn: string; readonly rarity: Rarity };

function parseRarity(value: number): Rarity {
  const rarity = RARITIES[value - 1];
  if (rarity === undefined) {
    throw new RangeError(`rarity is ${value}, expected one of ${RARITIES.join(', ')}`);
  }
  return rarity;
}

/** Indexed by labelId, the ImageNet-1k class index. */
export const LABELS: readonly LabelInfo[] = labelRows.map(({ labelId, nameEn, rarity }) => ({
  labelId,
  nameEn,
  rarity: parseRarity(rarity),
}));

export const LABEL_COUNT = LABELS.length;

export function isLabelId(value: number): boolean {
  return Number.isInteger(value) && value >= 0 && value < LABEL_COUNT;
}

/** Returns null unless `text` is a labelId in decimal digits. Number() alone also accepts "" and "1e2". */
export function parseLabelId(text: string): number | null {
  return /^\d+$/.test(text) && isLabelId(Number(text)) ? Number(text) : null;
}

export function getLabel(labelId: number): LabelInfo {
  const label = LABELS[labelId];
  if (label === undefined) {
    throw new RangeError(`labelId is ${labelId}, expected an integer from 0 to ${LABEL_COUNT - 1}`);
  }
  return label;
}

export function getEntryNumber(labelId: number): number {
  return labelId + 1;
}
