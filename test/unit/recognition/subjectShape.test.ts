import { traceSubjectShape } from '@/lib/recognition/subjectShape';

import { type CellFunction, createDisc, createGrid, PEAK_LOGIT } from './fixtures';

const MASK_EDGE = 100;
const SUBJECT_DISC = createDisc(50, 50, 30);

function traceMask(getLogit: CellFunction, region = { x: 0, y: 0, width: MASK_EDGE, height: MASK_EDGE }) {
  return traceSubjectShape({ logits: createGrid(MASK_EDGE, getLogit), region });
}

function createBoundsMatcher(x: number, y: number, width: number, height: number) {
  const [matchX, matchY, matchWidth, matchHeight] = [x, y, width, height].map((value) =>
    expect.closeTo(value, 0),
  );
  return { x: matchX, y: matchY, width: matchWidth, height: matchHeight };
}

it("maps the contour into the mask's region of the photo", () => {
  const shape = traceMask(SUBJECT_DISC, { x: 1000, y: 500, width: 200, height: 100 });
  expect(shape?.bounds).toEqual(createBoundsMatcher(1040, 520, 120, 60));
});

it('drops a disconnected second object', () => {
  const shape = traceMask((x, y) => Math.max(SUBJECT_DISC(x, y), createDisc(10, 10, 8)(x, y)));
  expect(shape?.bounds).toEqual(createBoundsMatcher(20, 20, 60, 60));
});

it('fills a small hole', () => {
  expect(traceMask((x, y) => Math.min(SUBJECT_DISC(x, y), -createDisc(50, 50, 2)(x, y)))?.rings).toHaveLength(
    1,
  );
});

it('keeps a hole as large as the gap in a handle', () => {
  expect(traceMask((x, y) => Math.min(SUBJECT_DISC(x, y), -createDisc(65, 50, 8)(x, y)))?.rings).toHaveLength(
    2,
  );
});

it('keeps a part that is one mask cell thick', () => {
  const shape = traceMask((x, y) => (y === 50.5 && x > 50 && x < 95 ? 5 : Math.max(SUBJECT_DISC(x, y), -5)));
  expect(shape?.bounds.width).toBeGreaterThan(73);
});

it("closes the contour along the photo's edge", () => {
  expect(traceMask(createDisc(0, 50, 30))?.bounds).toEqual(createBoundsMatcher(0, 20, 30, 60));
});

describe('a neighbouring area with a logit of -1', () => {
  function traceSubjectWidth(peakLogit: number) {
    return traceMask((x, y) => (y < 40 || y > 60 || x > 80 ? -10 : x < 40 ? peakLogit : -1))?.bounds.width;
  }

  it('is excluded from a confident mask', () => {
    expect(traceSubjectWidth(PEAK_LOGIT)).toBeLessThan(42);
  });

  it('is included in an uncertain mask', () => {
    expect(traceSubjectWidth(4)).toBeGreaterThan(78);
  });
});

it.each<[string, CellFunction]>([
  ['an empty mask', () => -8],
  ['a mask with only a region below the minimum area', createDisc(50, 50, 2)],
  ['a mask that is nowhere confident', (x, y) => Math.min(SUBJECT_DISC(x, y), 1)],
])('finds no subject in %s', (_, getLogit) => {
  expect(traceMask(getLogit)).toBeNull();
});
