import path from 'node:path';

import { ImageFormat } from '@shopify/react-native-skia/lib/module/skia/types';

import { LABEL_COUNT } from '@/lib/labels/labels';
import type { InferenceModel } from '@/lib/recognition/inferenceModel';
import {
  type Pixels,
  readPixels,
  renderImage,
  type Size,
  withDisposal,
} from '@/lib/recognition/skiaResources';
import type { Bounds } from '@/lib/services/recognizer';
import { loadSkia } from '@/scripts/support/nodeSkia';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

export function getSamplePath(name: 'cat' | 'coffee' | 'dark'): string {
  return path.join(PROJECT_DIRECTORY, 'dev/samples', `${name}.jpg`);
}

export type CellFunction = (x: number, y: number) => number;

export function createGrid(edge: number, getValue: CellFunction): number[] {
  return Array.from({ length: edge * edge }, (_, index) =>
    getValue((index % edge) + 0.5, Math.floor(index / edge) + 0.5),
  );
}

export function createGrayPixels(edge: number, getLuma: CellFunction): Pixels {
  return Int32Array.from(createGrid(edge, getLuma), (luma) => Math.round(luma) * 0x010101 + 0xff000000);
}

export const PEAK_LOGIT = 15;

/** Logits that cross zero at `radius` from the centre. */
export function createDisc(centerX: number, centerY: number, radius: number): CellFunction {
  return (x, y) => Math.min(PEAK_LOGIT, 5 * (radius - Math.hypot(x - centerX, y - centerY)));
}

/** Labels that are not in `values` get the lowest logit. One step of a value is a logit of 0.076. */
export function createClassifierOutput(values: Record<number, number>): ArrayBuffer {
  return Uint8Array.from({ length: LABEL_COUNT + 1 }, (_, index) => values[index - 1] ?? 0).buffer;
}

export type ScriptedModel = InferenceModel & { inputs: ArrayBuffer[] };

/** Returns `outputs` in order, and then repeats the last. */
export function createScriptedModel(inputByteLength: number, outputs: ArrayBuffer[]): ScriptedModel {
  const inputs: ArrayBuffer[] = [];
  return {
    inputByteLength,
    inputs,
    run: async (input) => outputs[Math.min(inputs.push(input), outputs.length) - 1] ?? new ArrayBuffer(0),
  };
}

type PhotoDescription = Size & {
  background: string;
  rectangles?: (Bounds & { color: string })[];
  format?: ImageFormat;
};

export async function createPhoto(description: PhotoDescription): Promise<Uint8Array> {
  const { background, rectangles = [], format = ImageFormat.PNG } = description;
  const Skia = await loadSkia();
  const image = renderImage(Skia, description, (canvas) => {
    canvas.clear(Skia.Color(background));
    for (const { x, y, width, height, color } of rectangles) {
      withDisposal(Skia.Paint(), (paint) => {
        paint.setColor(Skia.Color(color));
        canvas.drawRect(Skia.XYWHRect(x, y, width, height), paint);
      });
    }
  });
  return withDisposal(image, () => image.encodeToBytes(format, 100));
}

export const COLORS = {
  red: [255, 0, 0, 255],
  blue: [0, 0, 255, 255],
  white: [255, 255, 255, 255],
  transparent: [0, 0, 0, 0],
};

export async function inspectImage(bytes: Uint8Array) {
  const Skia = await loadSkia();
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) throw new Error(`the ${bytes.byteLength} bytes are not an image`);
  const [width, height] = [image.width(), image.height()];
  const pixels = withDisposal(image, readPixels);

  return {
    width,
    height,
    /** Takes fractions of the size. Each channel is rounded to 0 or 255, which hides compression error. */
    getColor(xFraction: number, yFraction: number): number[] {
      const index = Math.round(yFraction * (height - 1)) * width + Math.round(xFraction * (width - 1));
      const color = Array.from(new Uint8Array(pixels.slice(index, index + 1).buffer), (value) =>
        value < 128 ? 0 : 255,
      );
      return color[3] === 0 ? COLORS.transparent : color;
    },
  };
}
