import { BASE_CAPTURE_CHANCE, MAX_CAPTURE_CHANCE, MIN_CAPTURE_CHANCE, type Rarity } from '@/constants/game';

export const MAX_WOBBLE_COUNT = 3;

export type CaptureOutcome = { isCaught: boolean; wobbleCount: number };

export function calculateCaptureChance(rarity: Rarity, confidence: number): number {
  const chance = BASE_CAPTURE_CHANCE[rarity] * (0.7 + 0.3 * confidence);
  return Math.min(Math.max(chance, MIN_CAPTURE_CHANCE), MAX_CAPTURE_CHANCE);
}

/** One draw decides both fields: a failure wobbles twice in the nearer half of the failing range, else once. */
export function determineCaptureOutcome(chance: number, randomValue: number): CaptureOutcome {
  if (randomValue < chance) return { isCaught: true, wobbleCount: MAX_WOBBLE_COUNT };
  const failingRangeMidpoint = (chance + 1) / 2;
  return { isCaught: false, wobbleCount: randomValue < failingRangeMidpoint ? 2 : 1 };
}
