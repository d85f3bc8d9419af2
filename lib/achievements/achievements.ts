import { z } from 'zod';

import achievementRows from '@/assets/data/achievements.json';
import { RARITIES } from '@/constants/game';
import { ILLUSTRATION_NAMES } from '@/constants/illustrationNames';

const achievementSchema = z.object({
  id: z.string(),
  title: z.object({ ko: z.string(), en: z.string() }),
  metric: z.enum(['totalCaptures', 'distinctEntries', 'rarityCount', 'cities', 'streakDays']),
  // The rarityCount metric counts captures of exactly this rarity. Null for every other metric.
  rarityParam: z.literal(RARITIES).nullable(),
  target: z.int().positive(),
  illustration: z.enum(ILLUSTRATION_NAMES),
});

export type Achievement = z.infer<typeof achievementSchema>;

export const ACHIEVEMENTS: readonly Achievement[] = z.array(achievementSchema).parse(achievementRows);
