import { MAX_ALTERNATIVE_COUNT } from '@/constants/game';
import { LABEL_COUNT } from '@/lib/labels/labels';
import { getCanonicalLabelId } from '@/lib/labels/synonyms';
import type { Candidate } from '@/lib/services/recognizer';

/** The quantisation of the classifier's uint8 output. */
const LOGIT_SCALE = 0.07597499;
const LOGIT_ZERO_POINT = 53;

/** Output 0 is a background class, so labelId is the output index minus one. */
const BACKGROUND_CLASS_COUNT = 1;

/** Label smoothing in training left the model under-confident: at 1, it refuses many correct answers. */
const SOFTMAX_TEMPERATURE = 0.7;

/** Returns logits indexed by labelId. */
export function parseClassifierOutput(output: ArrayBuffer): number[] {
  const expectedByteLength = BACKGROUND_CLASS_COUNT + LABEL_COUNT;
  if (output.byteLength !== expectedByteLength) {
    throw new Error(`classifier output.byteLength is ${output.byteLength}, expected ${expectedByteLength}`);
  }
  return Array.from(
    new Uint8Array(output, BACKGROUND_CLASS_COUNT),
    (value) => (value - LOGIT_ZERO_POINT) * LOGIT_SCALE,
  );
}

export function calculateSoftmax(logits: number[], temperature: number): number[] {
  const maxLogit = Math.max(...logits);
  const weights = logits.map((logit) => Math.exp((logit - maxLogit) / temperature));
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => weight / totalWeight);
}

/** Returns the top candidates in descending confidence, with synonyms merged. */
export function rankCandidates(logits: number[]): Candidate[] {
  const confidences = new Map<number, number>();
  calculateSoftmax(logits, SOFTMAX_TEMPERATURE).forEach((probability, labelId) => {
    const canonicalLabelId = getCanonicalLabelId(labelId);
    confidences.set(canonicalLabelId, (confidences.get(canonicalLabelId) ?? 0) + probability);
  });
  return Array.from(confidences, ([labelId, confidence]) => ({
    labelId,
    confidence: Math.min(confidence, 1),
  }))
    .sort((left, right) => right.confidence - left.confidence)
    .slice(0, 1 + MAX_ALTERNATIVE_COUNT);
}
