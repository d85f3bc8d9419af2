import { RGBA_CHANNEL_COUNT } from '@/lib/recognition/skiaResources';

export const RGB_CHANNEL_COUNT = 3;

const MAX_CHANNEL_VALUE = 255;

/** ImageNet's channel statistics, which U²-Net-p was trained with. */
const NORMALIZED_RED = createNormalizationTable(0.485, 0.229);
const NORMALIZED_GREEN = createNormalizationTable(0.456, 0.224);
const NORMALIZED_BLUE = createNormalizationTable(0.406, 0.225);

function createNormalizationTable(mean: number, deviation: number): Float32Array {
  return Float32Array.from(
    { length: MAX_CHANNEL_VALUE + 1 },
    (_, value) => (value / MAX_CHANNEL_VALUE - mean) / deviation,
  );
}

/** Converts RGBA bytes to normalised float32 RGB. */
export function createSegmenterInput(pixels: Uint8Array): ArrayBuffer {
  const input = new Float32Array((pixels.length / RGBA_CHANNEL_COUNT) * RGB_CHANNEL_COUNT);
  for (let source = 0, target = 0; source < pixels.length; source += RGBA_CHANNEL_COUNT) {
    input[target++] = NORMALIZED_RED[pixels[source] ?? 0] ?? 0;
    input[target++] = NORMALIZED_GREEN[pixels[source + 1] ?? 0] ?? 0;
    input[target++] = NORMALIZED_BLUE[pixels[source + 2] ?? 0] ?? 0;
  }
  return input.buffer;
}

/** Converts RGBA bytes to RGB bytes. */
export function createClassifierInput(pixels: Uint8Array): ArrayBuffer {
  const input = new Uint8Array((pixels.length / RGBA_CHANNEL_COUNT) * RGB_CHANNEL_COUNT);
  for (let source = 0, target = 0; source < pixels.length; source += RGBA_CHANNEL_COUNT) {
    input[target++] = pixels[source] ?? 0;
    input[target++] = pixels[source + 1] ?? 0;
    input[target++] = pixels[source + 2] ?? 0;
  }
  return input.buffer;
}
