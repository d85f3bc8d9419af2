import {
  AlphaType,
  ColorType,
  type SkCanvas,
  type Skia,
  type SkImage,
} from '@shopify/react-native-skia/lib/module/skia/types';

/** The native API on a phone, and CanvasKit wrapped by JsiSkApi elsewhere. */
export type SkiaApi = Pick<Skia, 'Color' | 'Data' | 'Image' | 'Paint' | 'PathBuilder' | 'Surface'>;

export type Size = { width: number; height: number };

/**
 * Row-major pixels, one word each: red in the low byte, then green, blue and alpha. Hermes has no JIT, and reading one
 * word instead of three bytes shortens every pixel loop.
 */
export type Pixels = Int32Array;

/** Skia memory is outside the JavaScript heap, and CanvasKit never collects it. `callback` must be synchronous. */
export function withDisposal<Resource extends { dispose: () => void }, Result>(
  resource: Resource,
  callback: (resource: Resource) => Result,
): Result {
  try {
    return callback(resource);
  } finally {
    resource.dispose();
  }
}

/** Draws on a transparent CPU surface. The caller disposes the result. */
export function renderImage(Skia: SkiaApi, size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`cannot allocate a ${size.width}x${size.height} surface`);

  return withDisposal(surface, () => {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    draw(canvas);
    return surface.makeImageSnapshot();
  });
}

export function readPixels(image: SkImage): Pixels {
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (!(pixels instanceof Uint8Array)) throw new Error(`cannot read the ${size.width}x${size.height} image`);
  return new Int32Array(pixels.buffer, pixels.byteOffset, size.width * size.height);
}
