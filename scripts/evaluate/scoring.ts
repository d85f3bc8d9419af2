import path from 'node:path';

import { getLabel } from '@/lib/labels/labels';
import { getCanonicalLabelId } from '@/lib/labels/synonyms';
import { encodeCutOutImage } from '@/lib/recognition/cutOutImages';
import { decodePhoto } from '@/lib/recognition/decodedPhoto';
import { analyzePhoto, type PhotoAnalysis, selectRecognition } from '@/lib/recognition/recognizePhoto';
import { findSubjectShape, type SegmentationContext } from '@/lib/recognition/segmentation';
import type { Recognizer } from '@/lib/services/recognizer';
import type { LabeledPhoto, ManifestPhoto, MaskedPhoto } from '@/scripts/evaluate/manifest';
import { calculateIou } from '@/scripts/evaluate/maskOverlap';
import { readPhoto } from '@/scripts/support/readPhoto';

export type EvaluationContext = SegmentationContext & { directory: string; recognizer: Recognizer };

/** A group's figure is the mean `score`. `image` is the cut-out, or the photo when there is none. */
export type PhotoScore = { score: number; caption: string; image: Uint8Array };

/** Scores 1 when the photo is accepted with an expected label. */
export async function scoreClassification(
  context: EvaluationContext,
  entry: LabeledPhoto,
): Promise<PhotoScore> {
  const { analysis, image } = await analyzeEntry(context, entry);
  const labelId = selectRecognition(analysis)?.candidate.labelId;
  const isCorrect = entry.expectedLabelIds.some(
    (expectedLabelId) => getCanonicalLabelId(expectedLabelId) === labelId,
  );
  return {
    score: Number(isCorrect),
    caption: `${isCorrect ? '' : 'MISS '}${formatTopCandidate(analysis)}`,
    image,
  };
}

/** Scores 1 when the photo is accepted. */
export async function scoreAcceptance(context: EvaluationContext, entry: ManifestPhoto): Promise<PhotoScore> {
  const { analysis, image } = await analyzeEntry(context, entry);
  return {
    score: Number(selectRecognition(analysis) !== null),
    caption: formatTopCandidate(analysis),
    image,
  };
}

/** Scores the intersection over union, which is 0 when no subject is found. */
export async function scoreSegmentation(context: EvaluationContext, entry: MaskedPhoto): Promise<PhotoScore> {
  const { Skia, directory } = context;
  const bytes = await readPhoto(path.resolve(directory, entry.path));
  const maskImage = await readPhoto(path.resolve(directory, entry.maskPath));
  const photo = decodePhoto(Skia, bytes);
  try {
    const shape = await findSubjectShape(context, photo);
    if (!shape) return { score: 0, caption: 'no subject', image: bytes };

    const score = calculateIou(Skia, shape, photo, maskImage);
    return { score, caption: `IoU ${score.toFixed(2)}`, image: await encodeCutOutImage(Skia, photo, shape) };
  } finally {
    photo.dispose();
  }
}

async function analyzeEntry({ directory, recognizer }: EvaluationContext, entry: ManifestPhoto) {
  const photo = await readPhoto(path.resolve(directory, entry.path));
  const analysis = await analyzePhoto(recognizer, photo);
  return { analysis, image: analysis.cutOut?.cutOutImage ?? photo };
}

function formatTopCandidate({ candidates: [candidate] }: PhotoAnalysis): string {
  return candidate ? `${getLabel(candidate.labelId).nameEn} ${candidate.confidence.toFixed(2)}` : 'unusable';
}
