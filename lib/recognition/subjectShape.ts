import { contours } from 'd3-contour';
import { polygonArea } from 'd3-polygon';

import { clampValue } from '@/lib/recognition/bounds';
import type { Bounds } from '@/lib/services/recognizer';

export type Point = [x: number, y: number];

/** A closed polygon whose first point is not repeated. */
export type Ring = Point[];

/** The subject's exterior and its holes, in photo coordinates. */
export type SubjectShape = { rings: Ring[]; bounds: Bounds };

/** A square, row-major grid of segmenter logits that covers `region` of the photo. */
export type Mask = { logits: number[]; region: Bounds };

/** A probability of 0.88. A mask that never reaches it holds fragments of a scene, not a subject. */
const MIN_PEAK_LOGIT = 2;

/**
 * The threshold is this far below the mask's peak, within the two limits that follow. A confident mask
 * gains unrelated objects from a low threshold, and an uncertain mask loses parts of its subject at a high one.
 */
const THRESHOLD_DEPTH = 11;
const MIN_LOGIT_THRESHOLD = -2.5;
const MAX_LOGIT_THRESHOLD = 0;

/** As a fraction of the mask. A smaller region is noise, so the photo has no subject. */
const MIN_SUBJECT_AREA = 0.003;

/** As a fraction of the subject. The gap in a mug's handle is larger; the model's dropouts are mostly smaller. */
const MIN_HOLE_AREA = 0.015;

/** Each pass averages neighbouring points. Six remove the mask's grid pattern and still keep corners. */
const SMOOTHING_PASS_COUNT = 6;

/** Keeps the largest connected region and its large holes. Returns null when the mask has no subject. */
export function traceSubjectShape({ logits, region }: Mask): SubjectShape | null {
  const peakLogit = logits.reduce((max, logit) => (logit > max ? logit : max), -Infinity);
  if (peakLogit < MIN_PEAK_LOGIT) return null;

  const threshold = clampValue(peakLogit - THRESHOLD_DEPTH, MIN_LOGIT_THRESHOLD, MAX_LOGIT_THRESHOLD);
  const maskEdge = Math.sqrt(logits.length);
  const [exterior, ...holes] = findLargestPolygon(logits, maskEdge, threshold);
  if (!exterior || getArea(exterior) < MIN_SUBJECT_AREA * logits.length) return null;

  const minHoleArea = MIN_HOLE_AREA * getArea(exterior);
  const rings = [exterior, ...holes.filter((hole) => getArea(hole) >= minHoleArea)]
    .map((ring) => smoothRing(ring, SMOOTHING_PASS_COUNT))
    .map((ring) => mapRingToRegion(ring, maskEdge, region));
  return { rings, bounds: getPointBounds(rings.flat()) };
}

/** Returns the exterior ring and then its holes, in mask coordinates. Empty when no logit reaches `threshold`. */
function findLargestPolygon(logits: number[], maskEdge: number, threshold: number): Ring[] {
  const { coordinates } = contours().size([maskEdge, maskEdge]).contour(logits, threshold);
  const polygons = coordinates.map((positionLists) => positionLists.map(createRing));
  const areas = polygons.map(([exterior = []]) => getArea(exterior));
  return polygons[areas.indexOf(Math.max(...areas))] ?? [];
}

function createRing(positions: number[][]): Ring {
  return positions.slice(1).map((position) => [position[0] ?? 0, position[1] ?? 0]);
}

function getArea(ring: Ring): number {
  return Math.abs(polygonArea(ring));
}

function smoothRing(ring: Ring, passCount: number): Ring {
  if (passCount === 0) return ring;
  const midpoints = ring.map((point, index): Point => {
    const nextPoint = ring[(index + 1) % ring.length] ?? point;
    return [(point[0] + nextPoint[0]) / 2, (point[1] + nextPoint[1]) / 2];
  });
  return smoothRing(midpoints, passCount - 1);
}

function mapRingToRegion(ring: Ring, maskEdge: number, { x, y, width, height }: Bounds): Ring {
  return ring.map((point) => [x + (point[0] / maskEdge) * width, y + (point[1] / maskEdge) * height]);
}

function getPointBounds(points: Point[]): Bounds {
  const xValues = points.map((point) => point[0]);
  const yValues = points.map((point) => point[1]);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}
