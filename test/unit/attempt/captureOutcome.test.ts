import { calculateCaptureChance, determineCaptureOutcome } from '@/lib/attempt/captureOutcome';

describe('calculateCaptureChance', () => {
  it.each([
    [1, 0.9],
    [2, 0.75],
    [3, 0.55],
    [4, 0.35],
    [5, 0.2],
  ] as const)('returns the base chance of rarity %i at full confidence', (rarity, expectedChance) => {
    expect(calculateCaptureChance(rarity, 1)).toBeCloseTo(expectedChance, 10);
  });

  it.each([
    [0, 0.385],
    [0.5, 0.4675],
  ])('scales the base chance by 0.7 + 0.3 × confidence at confidence %f', (confidence, expectedChance) => {
    expect(calculateCaptureChance(3, confidence)).toBeCloseTo(expectedChance, 10);
  });
});

describe('determineCaptureOutcome', () => {
  it.each([0, 0.499])(
    'catches after three wobbles when randomValue %f is below the chance',
    (randomValue) => {
      expect(determineCaptureOutcome(0.5, randomValue)).toEqual({ isCaught: true, wobbleCount: 3 });
    },
  );

  it.each([0.5, 0.749])(
    'fails after two wobbles when randomValue %f is in the nearer half',
    (randomValue) => {
      expect(determineCaptureOutcome(0.5, randomValue)).toEqual({ isCaught: false, wobbleCount: 2 });
    },
  );

  it.each([0.75, 0.999])(
    'fails after one wobble when randomValue %f is in the farther half',
    (randomValue) => {
      expect(determineCaptureOutcome(0.5, randomValue)).toEqual({ isCaught: false, wobbleCount: 1 });
    },
  );
});
