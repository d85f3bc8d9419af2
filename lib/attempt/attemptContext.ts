import type { Achievement } from '@/lib/achievements/achievements';
import type { AttemptStore } from '@/lib/attempt/attemptStore';
import type { AppServices } from '@/lib/services/services';

export type AttemptContext = {
  services: AppServices;
  store: AttemptStore;
  /** Called for achievements that the city lookup unlocks, which can finish after the reveal has closed. */
  onCityAchievements: (achievements: Achievement[]) => void;
};
