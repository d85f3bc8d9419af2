import { isQualitySufficient, measureQuality, QUALITY_SAMPLE_EDGE } from '@/lib/recognition/photoQuality';

import { type CellFunction, createGrayPixels } from './fixtures';

function isUsable(getLuma: CellFunction): boolean {
  return isQualitySufficient(measureQuality(createGrayPixels(QUALITY_SAMPLE_EDGE, getLuma)));
}

/** A small disc on a plain background, with an edge that fades over about `blurRadius` pixels. */
function createScene(objectLuma: number, backgroundLuma: number, blurRadius = 0.5): CellFunction {
  return (x, y) => {
    const coverage = (1 + Math.tanh((20 - Math.hypot(x - 90, y - 100)) / blurRadius)) / 2;
    return backgroundLuma + coverage * (objectLuma - backgroundLuma);
  };
}

it.each([
  ['a small sharp object on a plain background', createScene(60, 200)],
  ['a lit object on a black background', createScene(150, 0)],
  ['a white object on a white table', createScene(250, 230)],
  ['an object in a dim room', createScene(45, 12)],
])('accepts %s', (_, getLuma) => {
  expect(isUsable(getLuma)).toBe(true);
});

it.each<[string, CellFunction]>([
  ['a sharp but dark photo', createScene(20, 2)],
  ['a blurred photo', createScene(60, 200, 6)],
  ['a uniform photo', () => 128],
  ['a wall with sensor noise', (x, y) => 128 + 3 * Math.sin(x * y * 12.9898)],
])('refuses %s', (_, getLuma) => {
  expect(isUsable(getLuma)).toBe(false);
});
