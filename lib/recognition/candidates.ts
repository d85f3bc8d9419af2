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

/**
 * Bakery, bookshop, butcher shop, candy store, grocery store, restaurant, shoe shop, tobacco shop and toy store. A player
 * who photographs goods on display means the goods, so a shop must lead them by this many logits to be named.
 */
const SHOP_LABEL_IDS = new Set([415, 454, 467, 509, 582, 762, 788, 860, 865]);
const SHOP_LOGIT_PENALTY = 2;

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

export function averageLogits(firstLogits: number[], secondLogits: number[]): number[] {
  return firstLogits.map((logit, labelId) => (logit + (secondLogits[labelId] ?? logit)) / 2);
}

export function calculateSoftmax(logits: number[], temperature: number): number[] {
  const maxLogit = Math.max(...logits);
  const weights = logits.map((logit) => Math.exp((logit - maxLogit) / temperature));
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => weight / totalWeight);
}

/** Returns the top candidates in descending confidence, with synonyms merged. */
export function rankCandidates(logits: number[]): Candidate[] {
  const adjustedLogits = logits.map((logit, labelId) =>
    SHOP_LABEL_IDS.has(labelId) ? logit - SHOP_LOGIT_PENALTY : logit,
  );
  const confidences = new Map<number, number>();
  calculateSoftmax(adjustedLogits, SOFTMAX_TEMPERATURE).forEach((probability, labelId) => {
    const canonicalLabelId = getCanonicalLabelId(labelId);
    confidences.set(canonicalLabelId, (confidences.get(canonicalLabelId) ?? 0) + probability);
  });
  // Rounding can take the sum of two synonyms above 1.
  return Array.from(confidences, ([labelId, confidence]) => ({
    labelId,
    confidence: Math.min(confidence, 1),
  }))
    .sort((left, right) => right.confidence - left.confidence)
    .slice(0, 1 + MAX_ALTERNATIVE_COUNT);
}
