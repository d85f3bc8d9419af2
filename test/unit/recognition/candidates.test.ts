import { parseClassifierOutput, rankCandidates } from '@/lib/recognition/candidates';
import { MUG_LABEL_ID } from '@/test/support/labelIds';

import { createClassifierOutput } from './fixtures';

const CUP_LABEL_ID = 968;
const TEAPOT_LABEL_ID = 849;
const LAPTOP_LABEL_ID = 620;
const LEMON_LABEL_ID = 951;
const GROCERY_STORE_LABEL_ID = 582;
const NOTEBOOK_LABEL_ID = 681;

function rankOutput(values: Record<number, number>) {
  return rankCandidates(parseClassifierOutput(createClassifierOutput(values)));
}

it('returns three candidates in descending confidence', () => {
  expect(
    rankOutput({ [CUP_LABEL_ID]: 190, [MUG_LABEL_ID]: 200, [TEAPOT_LABEL_ID]: 180 }).map(
      ({ labelId }) => labelId,
    ),
  ).toEqual([MUG_LABEL_ID, CUP_LABEL_ID, TEAPOT_LABEL_ID]);
});

it('adds the confidence of a synonym to its canonical label', () => {
  expect(
    rankOutput({ [LAPTOP_LABEL_ID]: 200, [NOTEBOOK_LABEL_ID]: 200, [MUG_LABEL_ID]: 200 }).slice(0, 2),
  ).toEqual([
    { labelId: LAPTOP_LABEL_ID, confidence: expect.closeTo(2 / 3) },
    { labelId: MUG_LABEL_ID, confidence: expect.closeTo(1 / 3) },
  ]);
});

it('prefers goods to a shop that scores slightly higher', () => {
  expect(rankOutput({ [GROCERY_STORE_LABEL_ID]: 200, [LEMON_LABEL_ID]: 190 })[0]?.labelId).toBe(
    LEMON_LABEL_ID,
  );
});

it('names a shop that scores much higher than its goods', () => {
  expect(rankOutput({ [GROCERY_STORE_LABEL_ID]: 200, [LEMON_LABEL_ID]: 150 })[0]?.labelId).toBe(
    GROCERY_STORE_LABEL_ID,
  );
});

it('ignores the background class', () => {
  expect(rankOutput({ [-1]: 255, [MUG_LABEL_ID]: 200 })[0]).toEqual({
    labelId: MUG_LABEL_ID,
    confidence: expect.closeTo(1),
  });
});

it('rejects an output of the wrong byteLength', () => {
  expect(() => parseClassifierOutput(new ArrayBuffer(1000))).toThrow(
    'output.byteLength is 1000, expected 1001',
  );
});
