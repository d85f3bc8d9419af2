import { getFullBounds } from '@/lib/recognition/bounds';
import { type DecodedPhoto, sampleRegion } from '@/lib/recognition/decodedPhoto';
import type { InferenceModel } from '@/lib/recognition/inferenceModel';
import { createSegmenterInput, RGB_CHANNEL_COUNT } from '@/lib/recognition/modelInputs';
import type { SkiaApi } from '@/lib/recognition/skiaResources';
import { type Mask, type SubjectShape, traceSubjectShape } from '@/lib/recognition/subjectShape';
import type { Bounds } from '@/lib/services/recognizer';
import { yieldToEventLoop } from '@/lib/utilities/timers';

export type SegmentationContext = { Skia: SkiaApi; segmenter: InferenceModel };

/** Resolves to null when the photo has no subject. */
export async function findSubjectShape(
  context: SegmentationContext,
  photo: DecodedPhoto,
): Promise<SubjectShape | null> {
  return traceSubjectShape(await segmentRegion(context, photo, getFullBounds(photo)));
}

export async function segmentRegion(
  { Skia, segmenter }: SegmentationContext,
  photo: DecodedPhoto,
  region: Bounds,
): Promise<Mask> {
  const inputEdge = Math.sqrt(
    segmenter.inputByteLength / (RGB_CHANNEL_COUNT * Float32Array.BYTES_PER_ELEMENT),
  );
  const pixels = sampleRegion(Skia, photo, region, inputEdge);
  await yieldToEventLoop();
  const output = await segmenter.run(createSegmenterInput(pixels));
  return { logits: parseSegmenterOutput(output), region };
}

export function parseSegmenterOutput(output: ArrayBuffer): number[] {
  const logits = Array.from(new Float32Array(output));
  const invalidIndex = logits.findIndex((logit) => !Number.isFinite(logit));
  if (invalidIndex >= 0) throw new Error(`segmenter output ${invalidIndex} is ${logits[invalidIndex]}`);
  return logits;
}
