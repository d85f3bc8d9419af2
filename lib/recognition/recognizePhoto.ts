import { MAX_ALTERNATIVE_COUNT, MIN_ALTERNATIVE_CONFIDENCE, MIN_CONFIDENCE } from '@/constants/game';
import type { Candidate, CutOut, Recognizer } from '@/lib/services/recognizer';

export type Recognition = { candidate: Candidate; alternatives: Candidate[]; cutOut: CutOut | null };

export type PhotoAnalysis = { candidates: Candidate[]; cutOut: CutOut | null };

export type PhotoAnalyzer = Pick<Recognizer, 'cutOut' | 'classify'>;

/** Resolves to null when the photo is refused. Rejects on a model error. */
export async function recognizePhoto(
  recognizer: PhotoAnalyzer,
  photo: Uint8Array,
): Promise<Recognition | null> {
  return selectRecognition(await analyzePhoto(recognizer, photo));
}

/** Segments first, because the classifier is given the subject's bounds. Applies no threshold. */
export async function analyzePhoto(recognizer: PhotoAnalyzer, photo: Uint8Array): Promise<PhotoAnalysis> {
  const cutOut = await recognizer.cutOut(photo);
  const candidates = await recognizer.classify(photo, cutOut?.subjectBounds ?? null);
  const invalidCandidate = candidates.find(({ confidence }) => !Number.isFinite(confidence));
  if (invalidCandidate) {
    throw new Error(`confidence of labelId ${invalidCandidate.labelId} is ${invalidCandidate.confidence}`);
  }
  return { candidates, cutOut };
}

/** Returns null when no candidate reaches MIN_CONFIDENCE. */
export function selectRecognition({ candidates, cutOut }: PhotoAnalysis): Recognition | null {
  const [candidate, ...otherCandidates] = candidates;
  if (!candidate || candidate.confidence < MIN_CONFIDENCE) return null;

  const alternatives = otherCandidates
    .filter(({ confidence }) => confidence >= MIN_ALTERNATIVE_CONFIDENCE)
    .slice(0, MAX_ALTERNATIVE_COUNT);
  return { candidate, alternatives, cutOut };
}
