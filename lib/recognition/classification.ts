import { getCenterSquare, getLongEdge, getSurroundingRegion } from '@/lib/recognition/bounds';
import { averageLogits, parseClassifierOutput, rankCandidates } from '@/lib/recognition/candidates';
import { type DecodedPhoto, sampleRegion } from '@/lib/recognition/decodedPhoto';
import type { InferenceModel } from '@/lib/recognition/inferenceModel';
import { createClassifierInput } from '@/lib/recognition/modelInputs';
import type { SkiaApi } from '@/lib/recognition/skiaResources';
import type { Bounds, Candidate } from '@/lib/services/recognizer';
import { yieldToEventLoop } from '@/lib/utilities/timers';

export type ClassificationContext = { Skia: SkiaApi; classifier: InferenceModel };

export const CLASSIFIER_INPUT_EDGE = 299;

/** The crop's edge relative to the subject's long edge. The model was trained on objects with some context. */
const SUBJECT_CROP_SCALE = 1.35;

/** The second crop's edge relative to the photo's short edge. It does not depend on the mask, which may be wrong. */
const CENTER_CROP_FRACTION = 0.85;

/** A second crop costs a second run, and seldom changes a result that is at least this confident. */
const SINGLE_CROP_MIN_CONFIDENCE = 0.8;

/** Classifies the subject, and averages that with the photo's centre when the result is uncertain. */
export async function classifyPhoto(
  context: ClassificationContext,
  photo: DecodedPhoto,
  subjectBounds: Bounds | null,
): Promise<Candidate[]> {
  const region = subjectBounds
    ? getSurroundingRegion(subjectBounds, SUBJECT_CROP_SCALE * getLongEdge(subjectBounds), photo)
    : getCenterSquare(photo);
  const logits = await classifyRegion(context, photo, region);
  const candidates = rankCandidates(logits);
  if (candidates.some(({ confidence }) => confidence >= SINGLE_CROP_MIN_CONFIDENCE)) return candidates;

  const centerLogits = await classifyRegion(context, photo, getCenterSquare(photo, CENTER_CROP_FRACTION));
  return rankCandidates(averageLogits(logits, centerLogits));
}

/** Resolves to logits indexed by labelId. */
export async function classifyRegion(
  { Skia, classifier }: ClassificationContext,
  photo: DecodedPhoto,
  region: Bounds,
): Promise<number[]> {
  const pixels = sampleRegion(Skia, photo, region, CLASSIFIER_INPUT_EDGE);
  await yieldToEventLoop();
  return parseClassifierOutput(await classifier.run(createClassifierInput(pixels)));
}
