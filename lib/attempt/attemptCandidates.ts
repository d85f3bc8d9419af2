import { getLabel, type LabelInfo } from '@/lib/labels/labels';
import type { Candidate } from '@/lib/services/recognizer';
import { translateName } from '@/lib/translation/translateName';

export type AttemptCandidate = Candidate & LabelInfo & { nameKo: string };

export async function createAttemptCandidate(
  services: Parameters<typeof translateName>[0],
  { labelId, confidence }: Candidate,
): Promise<AttemptCandidate> {
  const label = getLabel(labelId);
  return { ...label, confidence, nameKo: await translateName(services, label.nameEn) };
}
