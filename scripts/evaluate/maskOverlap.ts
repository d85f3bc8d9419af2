import { getFullBounds } from '@/lib/recognition/bounds';
import { createShapePath } from '@/lib/recognition/cutOutImages';
import { decodePhoto, transformToRegion } from '@/lib/recognition/decodedPhoto';
import {
  readPixels,
  renderImage,
  RGBA_CHANNEL_COUNT,
  type Size,
  type SkiaApi,
  withDisposal,
} from '@/lib/recognition/skiaResources';
import type { SubjectShape } from '@/lib/recognition/subjectShape';

const ALPHA_CHANNEL_INDEX = 3;
const MIN_SUBJECT_VALUE = 128;

/** Returns the intersection over union of `shape` and the white pixels of `maskImage`, an encoded image. */
export function calculateIou(
  Skia: SkiaApi,
  shape: SubjectShape,
  photoSize: Size,
  maskImage: Uint8Array,
): number {
  return withDisposal(decodePhoto(Skia, maskImage), ({ image }) => {
    const expectedPixels = readPixels(image);
    const actualPixels = rasterizeShape(Skia, shape, photoSize, {
      width: image.width(),
      height: image.height(),
    });

    let intersectionCount = 0;
    let unionCount = 0;
    for (let offset = 0; offset < expectedPixels.length; offset += RGBA_CHANNEL_COUNT) {
      const isExpected = (expectedPixels[offset] ?? 0) >= MIN_SUBJECT_VALUE;
      const isActual = (actualPixels[offset + ALPHA_CHANNEL_INDEX] ?? 0) >= MIN_SUBJECT_VALUE;
      if (isExpected && isActual) intersectionCount += 1;
      if (isExpected || isActual) unionCount += 1;
    }
    return intersectionCount / unionCount;
  });
}

function rasterizeShape(Skia: SkiaApi, shape: SubjectShape, photoSize: Size, size: Size): Uint8Array {
  const image = renderImage(Skia, size, (canvas) => {
    transformToRegion(canvas, getFullBounds(photoSize), size);
    withDisposal(createShapePath(Skia, shape), (path) =>
      withDisposal(Skia.Paint(), (paint) => canvas.drawPath(path, paint)),
    );
  });
  return withDisposal(image, readPixels);
}
