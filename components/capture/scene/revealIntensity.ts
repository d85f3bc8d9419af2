import type { Rarity } from '@/constants/game';

type RevealIntensity = { rayCount: number; rayOpacity: number; particleCount: number; ringCount: number };

export const REVEAL_INTENSITY: Record<Rarity, RevealIntensity> = {
  1: { rayCount: 10, rayOpacity: 0.22, particleCount: 8, ringCount: 1 },
  2: { rayCount: 12, rayOpacity: 0.3, particleCount: 12, ringCount: 1 },
  3: { rayCount: 14, rayOpacity: 0.36, particleCount: 16, ringCount: 1 },
  4: { rayCount: 16, rayOpacity: 0.44, particleCount: 22, ringCount: 2 },
  5: { rayCount: 18, rayOpacity: 0.55, particleCount: 32, ringCount: 4 },
};
