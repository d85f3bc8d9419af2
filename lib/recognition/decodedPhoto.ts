import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia/lib/module/skia/types';

import { IMAGE_BACKGROUND_COLOR } from '@/constants/imageColors';
import { getFullBounds, limitSize } from '@/lib/recognition/bounds';
import {
  type Pixels,
  readPixels,
  renderImage,
  type Size,
  type SkiaApi,
  withDisposal,
} from '@/lib/recognition/skiaResources';
import type { Bounds } from '@/lib/services/recognizer';

/** `width` and `height` are those of the upright photo, in which all bounds are given. `image` may be smaller. */
export type DecodedPhoto = Size & { image: SkImage; dispose: () => void };

/** Android's capture size. It keeps a 12 MP photo at 8 MB instead of 48 MB while the models run. */
const DECODED_MAX_EDGE = 1600;

/** Returns opaque, upright pixels. Throws when `bytes` is not an image. */
export function decodePhoto(Skia: SkiaApi, bytes: Uint8Array): DecodedPhoto {
  // Data.fromBytes ignores byteOffset and byteLength on a phone, so it gets a copy with its own buffer.
  const encodedImage = withDisposal(Skia.Data.fromBytes(new Uint8Array(bytes)), (data) =>
    Skia.Image.MakeImageFromEncoded(data),
  );
  if (!encodedImage) throw new Error(`the ${bytes.byteLength} bytes are not a JPEG, PNG or WebP image`);

  // The encoded image is lazy and would be decoded again whenever Skia evicts it from its cache.
  return withDisposal(wrapImage(encodedImage), (source) => {
    const size = limitSize(source, DECODED_MAX_EDGE);
    return wrapImage(renderRegion(Skia, source, getFullBounds(source), size), source);
  });
}

function wrapImage(
  image: SkImage,
  size: Size = { width: image.width(), height: image.height() },
): DecodedPhoto {
  return { width: size.width, height: size.height, image, dispose: () => image.dispose() };
}

/** Makes the canvas take photo coordinates, with `region` stretched over `size`. */
export function transformToRegion(canvas: SkCanvas, region: Bounds, size: Size): void {
  canvas.scale(size.width / region.width, size.height / region.height);
  canvas.translate(-region.x, -region.y);
}

/** The canvas must take photo coordinates. */
export function drawPhoto(canvas: SkCanvas, photo: DecodedPhoto): void {
  canvas.save();
  canvas.scale(photo.width / photo.image.width(), photo.height / photo.image.height());
  // Large reductions alias without mipmaps, and drawImageRectOptions disables them.
  canvas.drawImageOptions(photo.image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  canvas.restore();
}

/** Stretches `region` over a white image of `size`. The caller disposes the result. */
export function renderRegion(Skia: SkiaApi, photo: DecodedPhoto, region: Bounds, size: Size): SkImage {
  return renderImage(Skia, size, (canvas) => {
    canvas.clear(Skia.Color(IMAGE_BACKGROUND_COLOR));
    transformToRegion(canvas, region, size);
    drawPhoto(canvas, photo);
  });
}

/** Returns the pixels of `region` stretched to a square of `edge` pixels. */
export function sampleRegion(Skia: SkiaApi, photo: DecodedPhoto, region: Bounds, edge: number): Pixels {
  return withDisposal(renderRegion(Skia, photo, region, { width: edge, height: edge }), readPixels);
}
