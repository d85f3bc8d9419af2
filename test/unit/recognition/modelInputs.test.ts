import { createClassifierInput, createSegmenterInput } from '@/lib/recognition/modelInputs';

const PIXELS = new Int32Array(Uint8Array.of(255, 0, 51, 255, 10, 20, 30, 255).buffer);

it('gives the classifier RGB bytes without alpha', () => {
  expect([...new Uint8Array(createClassifierInput(PIXELS))]).toEqual([255, 0, 51, 10, 20, 30]);
});

it("normalises the segmenter's input with each channel's mean and deviation", () => {
  expect([...new Float32Array(createSegmenterInput(PIXELS.slice(0, 1)))]).toEqual([
    expect.closeTo(2.249),
    expect.closeTo(-2.036),
    expect.closeTo(-0.916),
  ]);
});
