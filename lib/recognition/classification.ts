import { getCenterSquare, getLongEdge, getSurroundingRegion } from '@/lib/recognition/bounds';
import { parseClassifierOutput, rankCandidates } from '@/lib/recognition/candidates';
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

export async function classifyPhoto(
  context: ClassificationContext,
  photo: DecodedPhoto,
  subjectBounds: Bounds | null,
): Promise<Candidate[]> {
  const region = subjectBounds
    ? getSurroundingRegion(subjectBounds, SUBJECT_CROP_SCALE * getLongEdge(subjectBounds), photo)
    : getCenterSquare(photo);
  return rankCandidates(await classifyRegion(context, photo, region));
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
