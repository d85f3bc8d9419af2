import { recognizePhoto } from '@/lib/recognition/recognizePhoto';

const PHOTO = Uint8Array.of(1);

/** The labelId of each candidate is its index in `confidences`. */
function recognizeWithConfidences(confidences: number[]) {
  const candidates = confidences.map((confidence, labelId) => ({ labelId, confidence }));
  return recognizePhoto({ cutOut: async () => null, classify: async () => candidates }, PHOTO);
}

it('accepts a confidence of exactly 0.30', async () => {
  expect((await recognizeWithConfidences([0.3]))?.candidate).toEqual({ labelId: 0, confidence: 0.3 });
});

it('refuses a confidence below 0.30', async () => {
  expect(await recognizeWithConfidences([0.299, 0.29])).toBeNull();
});

it('refuses a photo without candidates', async () => {
  expect(await recognizeWithConfidences([])).toBeNull();
});

it('offers only alternatives with a confidence of at least 0.10', async () => {
  expect((await recognizeWithConfidences([0.7, 0.1, 0.099]))?.alternatives).toEqual([
    { labelId: 1, confidence: 0.1 },
  ]);
});

it('offers at most two alternatives', async () => {
  expect((await recognizeWithConfidences([0.4, 0.2, 0.2, 0.2]))?.alternatives).toHaveLength(2);
});

it('rejects when a confidence is NaN', async () => {
  await expect(recognizeWithConfidences([NaN])).rejects.toThrow('confidence of labelId 0 is NaN');
});

it("passes the subject's bounds to classify", async () => {
  const subjectBounds = { x: 1, y: 2, width: 3, height: 4 };
  const classify = jest.fn(async () => []);
  const cutOut = async () => ({ cutOutImage: PHOTO, subjectBounds, renderSubjectImage: async () => PHOTO });

  await recognizePhoto({ cutOut, classify }, PHOTO);

  expect(classify).toHaveBeenCalledWith(PHOTO, subjectBounds);
});
