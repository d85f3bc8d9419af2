import { parseClassifierOutput, rankCandidates } from '@/lib/recognition/candidates';

import { createClassifierOutput } from './fixtures';

const MUG = 504;
const CUP = 968;
const TEAPOT = 849;
const LAPTOP = 620;
const LEMON = 951;
const GROCERY_STORE = 582;
const NOTEBOOK = 681;

function rankOutput(values: Record<number, number>) {
  return rankCandidates(parseClassifierOutput(createClassifierOutput(values)));
}

it('returns three candidates in descending confidence', () => {
  expect(rankOutput({ [CUP]: 190, [MUG]: 200, [TEAPOT]: 180 }).map(({ labelId }) => labelId)).toEqual([
    MUG,
    CUP,
    TEAPOT,
  ]);
});

it('adds the confidence of a synonym to its canonical label', () => {
  expect(rankOutput({ [LAPTOP]: 200, [NOTEBOOK]: 200, [MUG]: 200 }).slice(0, 2)).toEqual([
    { labelId: LAPTOP, confidence: expect.closeTo(2 / 3) },
    { labelId: MUG, confidence: expect.closeTo(1 / 3) },
  ]);
});

it('prefers goods to a shop that scores slightly higher', () => {
  expect(rankOutput({ [GROCERY_STORE]: 200, [LEMON]: 190 })[0]?.labelId).toBe(LEMON);
});

it('names a shop that scores much higher than its goods', () => {
  expect(rankOutput({ [GROCERY_STORE]: 200, [LEMON]: 150 })[0]?.labelId).toBe(GROCERY_STORE);
});

it('ignores the background class', () => {
  expect(rankOutput({ [-1]: 255, [MUG]: 200 })[0]).toEqual({ labelId: MUG, confidence: expect.closeTo(1) });
});

it('rejects an output of the wrong byteLength', () => {
  expect(() => parseClassifierOutput(new ArrayBuffer(1000))).toThrow(
    'output.byteLength is 1000, expected 1001',
  );
});
