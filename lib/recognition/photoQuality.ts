import type { Pixels } from '@/lib/recognition/skiaResources';

export type PhotoQuality = {
  /** The mean luma of the brightest tile, from 0 to 255. */
  brightness: number;
  /** The standard deviation of the luma in the tile where it is highest. */
  contrast: number;
  /** The root mean square of the luma's Laplacian in the most detailed tile. */
  detail: number;
};

/** The edge of the square sample that is measured. Blur that this hides does not affect the models either. */
export const QUALITY_SAMPLE_EDGE = 192;

/** Each tile is measured separately, so that a plain, soft or dark background does not count against its subject. */
const TILE_EDGE = 24;

/** Below a tenth of full scale, sensor noise outweighs the scene. A dim room still has a brighter tile. */
const MIN_BRIGHTNESS = 26;

/** A wall or a covered lens has only noise, which stays below this. A white object on a white table exceeds it. */
const MIN_CONTRAST = 5;

/** Detail relative to contrast, so that exposure does not change it. A blur of 1% of the photo's edge gives 0.1. */
const MIN_SHARPNESS = 0.14;

export function isQualitySufficient({ brightness, contrast, detail }: PhotoQuality): boolean {
  return brightness >= MIN_BRIGHTNESS && contrast >= MIN_CONTRAST && detail / contrast >= MIN_SHARPNESS;
}

/** `pixels` is a square of QUALITY_SAMPLE_EDGE. */
export function measureQuality(pixels: Pixels): PhotoQuality {
  const lumas = calculateLumas(pixels);
  const tiles: PhotoQuality[] = [];
  for (let top = 0; top < QUALITY_SAMPLE_EDGE; top += TILE_EDGE) {
    for (let left = 0; left < QUALITY_SAMPLE_EDGE; left += TILE_EDGE)
      tiles.push(measureTile(lumas, left, top));
  }
  return {
    brightness: Math.max(...tiles.map(({ brightness }) => brightness)),
    contrast: Math.max(...tiles.map(({ contrast }) => contrast)),
    detail: Math.max(...tiles.map(({ detail }) => detail)),
  };
}

function calculateLumas(pixels: Pixels): Uint8Array {
  const lumas = new Uint8Array(pixels.length);
  for (let index = 0, pixelCount = pixels.length; index < pixelCount; index += 1) {
    const pixel = pixels[index] ?? 0;
    // The Rec. 601 weights, in 256ths.
    lumas[index] = (77 * (pixel & 0xff) + 150 * ((pixel >> 8) & 0xff) + 29 * ((pixel >> 16) & 0xff)) >> 8;
  }
  return lumas;
}

/** Skips the tile's border pixels, whose neighbours may be outside the sample. */
function measureTile(lumas: Uint8Array, left: number, top: number): PhotoQuality {
  let lumaSum = 0;
  let squaredLumaSum = 0;
  let squaredLaplacianSum = 0;
  for (let y = top + 1; y < top + TILE_EDGE - 1; y += 1) {
    for (let x = left + 1; x < left + TILE_EDGE - 1; x += 1) {
      const index = y * QUALITY_SAMPLE_EDGE + x;
      const luma = lumas[index] ?? 0;
      const horizontalSum = (lumas[index - 1] ?? 0) + (lumas[index + 1] ?? 0);
      const verticalSum =
        (lumas[index - QUALITY_SAMPLE_EDGE] ?? 0) + (lumas[index + QUALITY_SAMPLE_EDGE] ?? 0);
      const laplacian = horizontalSum + verticalSum - 4 * luma;
      lumaSum += luma;
      squaredLumaSum += luma * luma;
      squaredLaplacianSum += laplacian * laplacian;
    }
  }
  const pixelCount = (TILE_EDGE - 2) ** 2;
  const brightness = lumaSum / pixelCount;
  return {
    brightness,
    contrast: Math.sqrt(Math.max(0, squaredLumaSum / pixelCount - brightness ** 2)),
    detail: Math.sqrt(squaredLaplacianSum / pixelCount),
  };
}
