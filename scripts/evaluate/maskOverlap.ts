import { getFullBounds } from '@/lib/recognition/bounds';
import { createShapePath } from '@/lib/recognition/cutOutImages';
import { decodePhoto, transformToRegion } from '@/lib/recognition/decodedPhoto';
import {
  type Pixels,
  readPixels,
  renderImage,
  type Size,
  type SkiaApi,
  withDisposal,
} from '@/lib/recognition/skiaResources';
import type { SubjectShape } from '@/lib/recognition/subjectShape';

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
    expectedPixels.forEach((expectedPixel, index) => {
      const expectedRed = expectedPixel & 0xff;
      const actualAlpha = (actualPixels[index] ?? 0) >>> 24;
      if (Math.min(expectedRed, actualAlpha) >= MIN_SUBJECT_VALUE) intersectionCount += 1;
      if (Math.max(expectedRed, actualAlpha) >= MIN_SUBJECT_VALUE) unionCount += 1;
    });
    return intersectionCount / unionCount;
  });
}

function rasterizeShape(Skia: SkiaApi, shape: SubjectShape, photoSize: Size, size: Size): Pixels {
  const image = renderImage(Skia, size, (canvas) => {
    transformToRegion(canvas, getFullBounds(photoSize), size);
    withDisposal(createShapePath(Skia, shape), (path) =>
      withDisposal(Skia.Paint(), (paint) => canvas.drawPath(path, paint)),
    );
  });
  return withDisposal(image, readPixels);
}
