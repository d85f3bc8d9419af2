import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import { deleteFileIfExists } from '@/lib/platform/fileStore';
import type { JpegOptions } from '@/lib/services/images';

/** A file URI, or an image in native memory. */
type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];
type Size = { width: number; height: number };

/** Android resizes in one bilinear step, which aliases when it reduces by more than half. */
const MIN_STEP_SCALE = 0.5;

function cropCenterSquare(context: ImageManipulatorContext, { width, height }: Size): Size {
  const edge = Math.min(width, height);
  const square = { width: edge, height: edge };
  context.crop({
    originX: Math.floor((width - edge) / 2),
    originY: Math.floor((height - edge) / 2),
    ...square,
  });
  return square;
}

function downscaleImage(context: ImageManipulatorContext, { width, height }: Size, maxEdge: number): void {
  const targetScale = maxEdge / Math.max(width, height);
  let scale = 1;
  while (scale > targetScale) {
    scale = Math.max(scale * MIN_STEP_SCALE, targetScale);
    context.resize({
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    });
  }
}

async function renderImage(source: ImageSource, options: JpegOptions): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    const uprightImage = await context.renderAsync();
    const size = { width: uprightImage.width, height: uprightImage.height };
    uprightImage.release();

    downscaleImage(
      context,
      options.cropToCenterSquare ? cropCenterSquare(context, size) : size,
      options.maxEdge,
    );
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function readAndDeleteJpeg(file: File): Promise<Uint8Array> {
  try {
    const jpeg = await file.bytes();
    // Android ignores a failed write, so a full disk leaves a truncated file.
    if (jpeg.at(-2) !== 0xff || jpeg.at(-1) !== 0xd9) {
      throw new Error(`JPEG of ${jpeg.byteLength} bytes does not end with the marker FF D9`);
    }
    return jpeg;
  } finally {
    deleteFileIfExists(file);
  }
}

/** Resolves to a JPEG with upright pixels, and leaves no file. `quality` is from 0 to 1. */
export async function encodeJpeg(
  source: ImageSource,
  options: JpegOptions,
  quality: number,
): Promise<Uint8Array> {
  const image = await renderImage(source, options);
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return await readAndDeleteJpeg(new File(uri));
  } finally {
    image.release();
  }
}
