import { getFullBounds, getLongEdge, getSurroundingRegion } from '@/lib/recognition/bounds';
import { type DecodedPhoto, sampleRegion } from '@/lib/recognition/decodedPhoto';
import type { InferenceModel } from '@/lib/recognition/inferenceModel';
import { createSegmenterInput, RGB_CHANNEL_COUNT } from '@/lib/recognition/modelInputs';
import type { SkiaApi } from '@/lib/recognition/skiaResources';
import { type Mask, type SubjectShape, traceSubjectShape } from '@/lib/recognition/subjectShape';
import type { Bounds } from '@/lib/services/recognizer';
import { yieldToEventLoop } from '@/lib/utilities/timers';

export type SegmentationContext = { Skia: SkiaApi; segmenter: InferenceModel };

/** A subject below this fraction of the photo's long edge spans under 38 mask cells, so its contour is coarse. */
const SMALL_SUBJECT_FRACTION = 1 / 3;

/** The second region's edge relative to a small subject's. It leaves room for parts that the first mask missed. */
const SMALL_SUBJECT_REGION_SCALE = 1.7;

/** Resolves to null when the photo has no subject. */
export async function findSubjectShape(
  context: SegmentationContext,
  photo: DecodedPhoto,
): Promise<SubjectShape | null> {
  const shape = traceSubjectShape(await segmentRegion(context, photo, getFullBounds(photo)));
  if (!shape || getLongEdge(shape.bounds) >= SMALL_SUBJECT_FRACTION * getLongEdge(photo)) return shape;

  await yieldToEventLoop();
  const region = getSurroundingRegion(
    shape.bounds,
    SMALL_SUBJECT_REGION_SCALE * getLongEdge(shape.bounds),
    photo,
  );
  return traceSubjectShape(await segmentRegion(context, photo, region)) ?? shape;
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
