import type { Size } from '@/lib/recognition/skiaResources';
import type { Bounds } from '@/lib/services/recognizer';

export function getFullBounds({ width, height }: Size): Bounds {
  return { x: 0, y: 0, width, height };
}

export function getLongEdge({ width, height }: Size): number {
  return Math.max(width, height);
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Never upscales. */
export function limitSize(size: Size, maxEdge: number): Size {
  return scaleSize(size, Math.min(1, maxEdge / getLongEdge(size)));
}

export function expandBounds({ x, y, width, height }: Bounds, margin: number): Bounds {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Returns a square of `edge` centred on `bounds`, then shifted and cut on each axis to lie inside `photoSize`. */
export function getSurroundingRegion(bounds: Bounds, edge: number, photoSize: Size): Bounds {
  const width = Math.min(edge, photoSize.width);
  const height = Math.min(edge, photoSize.height);
  return {
    x: clampValue(bounds.x + (bounds.width - width) / 2, 0, photoSize.width - width),
    y: clampValue(bounds.y + (bounds.height - height) / 2, 0, photoSize.height - height),
    width,
    height,
  };
}

/** `fraction` is the square's edge relative to the short edge of `size`. */
export function getCenterSquare(size: Size, fraction = 1): Bounds {
  return getSurroundingRegion(getFullBounds(size), Math.min(size.width, size.height) * fraction, size);
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
