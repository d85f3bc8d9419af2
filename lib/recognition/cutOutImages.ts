import {
  ClipOp,
  FillType,
  ImageFormat,
  PaintStyle,
  type SkCanvas,
  type SkImage,
  type SkPath,
  StrokeJoin,
} from '@shopify/react-native-skia/lib/module/skia/types';

import { CUT_OUT_OUTLINE_COLOR, IMAGE_BACKGROUND_COLOR } from '@/constants/imageColors';
import { CUT_OUT_MAX_EDGE, IMAGE_MAX_EDGE } from '@/constants/images';
import { clampValue, expandBounds, getLongEdge, scaleSize } from '@/lib/recognition/bounds';
import { type DecodedPhoto, drawPhoto, transformToRegion } from '@/lib/recognition/decodedPhoto';
import { renderImage, type Size, type SkiaApi, withDisposal } from '@/lib/recognition/skiaResources';
import type { SubjectShape } from '@/lib/recognition/subjectShape';
import type { Bounds } from '@/lib/services/recognizer';
import { yieldToEventLoop } from '@/lib/utilities/timers';

// Lengths are fractions of the subject's long edge, so every cut-out has the same outline on screen.
const OUTLINE_WIDTH = 0.026;
/** The outline also covers this much inside the contour, where the mask's edge includes some background. */
const OUTLINE_INSET = 0.004;
/** Leaves transparent pixels around the outline for its anti-aliasing. */
const CUT_OUT_MARGIN = OUTLINE_WIDTH + 0.005;
const SUBJECT_IMAGE_MARGIN = 0.08;

/** A small subject is upscaled to this edge, so that its outline is still sharp on the capture screen. */
const MIN_IMAGE_EDGE = 512;

const CUT_OUT_WEBP_QUALITY = 85;
/** High, because ImageResizer encodes the stored image and the thumbnail from this one. */
const SUBJECT_JPEG_QUALITY = 95;

/** Resolves to a WebP of the subject with its outline, on a transparent background. */
export function encodeCutOutImage(
  Skia: SkiaApi,
  photo: DecodedPhoto,
  shape: SubjectShape,
): Promise<Uint8Array> {
  const subjectEdge = getLongEdge(shape.bounds);
  const region = expandBounds(shape.bounds, CUT_OUT_MARGIN * subjectEdge);
  const image = renderShape(Skia, shape, region, CUT_OUT_MAX_EDGE, (canvas, path) => {
    strokeOutline(Skia, canvas, path, OUTLINE_WIDTH * subjectEdge);
    drawClippedPhoto(canvas, photo, path);
    strokeOutline(Skia, canvas, path, OUTLINE_INSET * subjectEdge);
  });
  return encodeAndDispose(image, ImageFormat.WEBP, CUT_OUT_WEBP_QUALITY);
}

/** Resolves to a JPEG of the subject on white, with a margin. */
export function encodeSubjectImage(
  Skia: SkiaApi,
  photo: DecodedPhoto,
  shape: SubjectShape,
): Promise<Uint8Array> {
  const region = expandBounds(shape.bounds, SUBJECT_IMAGE_MARGIN * getLongEdge(shape.bounds));
  const image = renderShape(Skia, shape, region, IMAGE_MAX_EDGE, (canvas, path) => {
    canvas.clear(Skia.Color(IMAGE_BACKGROUND_COLOR));
    drawClippedPhoto(canvas, photo, path);
  });
  return encodeAndDispose(image, ImageFormat.JPEG, SUBJECT_JPEG_QUALITY);
}

/** The caller disposes the result. */
export function createShapePath(Skia: SkiaApi, { rings }: SubjectShape): SkPath {
  return withDisposal(Skia.PathBuilder.Make(), (builder) => {
    builder.setFillType(FillType.EvenOdd);
    for (const ring of rings) {
      ring.forEach(([x, y], index) => (index === 0 ? builder.moveTo(x, y) : builder.lineTo(x, y)));
      builder.close();
    }
    return builder.build();
  });
}

/** `draw` takes photo coordinates. */
function renderShape(
  Skia: SkiaApi,
  shape: SubjectShape,
  region: Bounds,
  maxEdge: number,
  draw: (canvas: SkCanvas, path: SkPath) => void,
): SkImage {
  const size = getImageSize(region, maxEdge);
  return renderImage(Skia, size, (canvas) => {
    transformToRegion(canvas, region, size);
    withDisposal(createShapePath(Skia, shape), (path) => draw(canvas, path));
  });
}

function getImageSize(region: Bounds, maxEdge: number): Size {
  const regionEdge = getLongEdge(region);
  return scaleSize(region, clampValue(regionEdge, MIN_IMAGE_EDGE, maxEdge) / regionEdge);
}

/** Covers `radius` on both sides of `path`. */
function strokeOutline(Skia: SkiaApi, canvas: SkCanvas, path: SkPath, radius: number): void {
  withDisposal(Skia.Paint(), (paint) => {
    paint.setAntiAlias(true);
    paint.setColor(Skia.Color(CUT_OUT_OUTLINE_COLOR));
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeJoin(StrokeJoin.Round);
    paint.setStrokeWidth(2 * radius);
    canvas.drawPath(path, paint);
  });
}

function drawClippedPhoto(canvas: SkCanvas, photo: DecodedPhoto, path: SkPath): void {
  canvas.save();
  canvas.clipPath(path, ClipOp.Intersect, true);
  drawPhoto(canvas, photo);
  canvas.restore();
}

/** Yields first, because drawing and encoding each block the JavaScript thread. */
async function encodeAndDispose(image: SkImage, format: ImageFormat, quality: number): Promise<Uint8Array> {
  await yieldToEventLoop();
  return withDisposal(image, () => image.encodeToBytes(format, quality));
}
