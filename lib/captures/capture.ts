import type { captures } from '@/lib/database/schema';

export type Capture = typeof captures.$inferSelect;

/** A capture without the columns that derive from capturedAt. */
export type NewCapture = Omit<Capture, 'localDate' | 'capturedTime'>;

export type ImagePaths = Pick<Capture, 'imagePath' | 'thumbPath' | 'cutOutPath'>;

export type EntryNames = Pick<Capture, 'nameEn' | 'nameKo' | 'customName'>;

export function getDisplayName({ customName, nameKo }: Pick<Capture, 'customName' | 'nameKo'>): string {
  return customName ?? nameKo;
}
