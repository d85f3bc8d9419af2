import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { recognizePhoto } from '@/lib/recognition/recognizePhoto';
import type { Recognizer } from '@/lib/services/recognizer';
import { createNodeRecognizer } from '@/scripts/support/nodeRecognizer';
import { readPhoto } from '@/scripts/support/readPhoto';

import { COLORS, getSamplePath, inspectImage, PROJECT_DIRECTORY } from './fixtures';

const MODEL_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/models');
const COFFEE_LABEL_IDS = [504, 967, 968];
const CAT_LABEL_IDS = [281, 285];

let recognizer: Recognizer;
beforeAll(async () => {
  recognizer = await createNodeRecognizer();
});

it.each(['classifier.tflite', 'segmenter.tflite'])('records the SHA-256 of %s', (fileName) => {
  const sha256 = createHash('sha256')
    .update(readFileSync(path.join(MODEL_DIRECTORY, fileName)))
    .digest('hex');
  expect(readFileSync(path.join(MODEL_DIRECTORY, 'README.md'), 'utf8')).toContain(sha256);
});

it.each([
  ['coffee', COFFEE_LABEL_IDS],
  ['cat', CAT_LABEL_IDS],
] as const)('names the %s photo', async (name, expectedLabelIds) => {
  const recognition = await recognizePhoto(recognizer, await readPhoto(getSamplePath(name)));
  expect(expectedLabelIds).toContain(recognition?.candidate.labelId);
});

it('cuts the cup and its saucer out of the table', async () => {
  const cutOut = await recognizer.cutOut(await readPhoto(getSamplePath('coffee')));
  const image = await inspectImage(cutOut?.cutOutImage ?? new Uint8Array());

  expect(cutOut?.subjectBounds).toMatchObject({ x: expect.closeTo(75, -2), width: expect.closeTo(405, -2) });
  expect([image.getColor(0.05, 0.05), image.getColor(0.15, 0.6)]).toEqual([COLORS.transparent, COLORS.red]);
});

it('refuses the dark photo', async () => {
  expect(await recognizePhoto(recognizer, await readPhoto(getSamplePath('dark')))).toBeNull();
});
