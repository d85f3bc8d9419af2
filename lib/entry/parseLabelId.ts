import { isLabelId } from '@/lib/labels/labels';

/** Returns null unless `text` is a labelId in decimal digits. Number() alone also accepts "" and "1e2". */
export function parseLabelId(text: string): number | null {
  return /^\d+$/.test(text) && isLabelId(Number(text)) ? Number(text) : null;
}
