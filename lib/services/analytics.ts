import type { Rarity } from '@/constants/game';

/** No event may carry a photo, a custom name, coordinates or a city. */
export type AnalyticsEvent =
  | { name: 'onboarding_completed' }
  | { name: 'photo_recognized'; labelId: number }
  | { name: 'photo_unrecognized' }
  | { name: 'candidate_selected'; labelId: number }
  | { name: 'capsule_thrown'; rarity: Rarity; isCaught: boolean; retryUsed: boolean }
  | { name: 'achievement_unlocked'; achievementId: string }
  | { name: 'capture_deleted' }
  | { name: 'entry_renamed' }
  | { name: 'entry_shared' }
  | { name: 'backup_created'; captureCount: number }
  | { name: 'backup_restored'; mode: 'merge' | 'replace' }
  | { name: 'data_reset' };

export type Analytics = {
  track: (event: AnalyticsEvent) => void;
  setEnabled: (isEnabled: boolean) => void;
};
