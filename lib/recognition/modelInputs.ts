import type { Pixels } from '@/lib/recognition/skiaResources';

export const RGB_CHANNEL_COUNT = 3;

const MAX_CHANNEL_VALUE = 255;

/** ImageNet's channel statistics, which U²-Net-p was trained with. */
const RED_STATISTICS = { mean: 0.485, deviation: 0.229 };
const GREEN_STATISTICS = { mean: 0.456, deviation: 0.224 };
const BLUE_STATISTICS = { mean: 0.406, deviation: 0.225 };

/** Returns normalised float32 RGB. */
export function createSegmenterInput(pixels: Pixels): ArrayBuffer {
  const reds = createNormalizationTable(RED_STATISTICS);
  const greens = createNormalizationTable(GREEN_STATISTICS);
  const blues = createNormalizationTable(BLUE_STATISTICS);
  const input = new Float32Array(pixels.length * RGB_CHANNEL_COUNT);
  for (let index = 0, offset = 0, pixelCount = pixels.length; index < pixelCount; index += 1) {
    const pixel = pixels[index] ?? 0;
    input[offset++] = reds[pixel & 0xff] ?? 0;
    input[offset++] = greens[(pixel >> 8) & 0xff] ?? 0;
    input[offset++] = blues[(pixel >> 16) & 0xff] ?? 0;
  }
  return input.buffer;
}

function createNormalizationTable({ mean, deviation }: typeof RED_STATISTICS): number[] {
  return Array.from(
    { length: MAX_CHANNEL_VALUE + 1 },
    (_, value) => (value / MAX_CHANNEL_VALUE - mean) / deviation,
  );
}

/** Returns uint8 RGB. */
export function createClassifierInput(pixels: Pixels): ArrayBuffer {
  const input = new Uint8Array(pixels.length * RGB_CHANNEL_COUNT);
  for (let index = 0, offset = 0, pixelCount = pixels.length; index < pixelCount; index += 1) {
    // A Uint8Array stores the low byte of each value.
    const pixel = pixels[index] ?? 0;
    input[offset++] = pixel;
    input[offset++] = pixel >> 8;
    input[offset++] = pixel >> 16;
  }
  return input.buffer;
}
