import type { Rarity } from '@/constants/game';

// Timers advance the capture sequence and the animations only follow it, so both read these durations.
export const THROW_DURATION_MS = 1000;
export const WOBBLE_DURATION_MS = 650;
/** The delay between the lock and the reveal, which grows with rarity. */
export const LOCK_DURATION_MS: Record<Rarity, number> = { 1: 450, 2: 450, 3: 550, 4: 800, 5: 1400 };

export const ANNOUNCEMENT_DURATION_MS = 2600;
