export const RARITIES = [1, 2, 3, 4, 5] as const;

export type Rarity = (typeof RARITIES)[number];

export const LEGENDARY_RARITY = 5;

export const BASE_CAPTURE_CHANCE: Record<Rarity, number> = { 1: 0.9, 2: 0.75, 3: 0.55, 4: 0.35, 5: 0.2 };
export const MIN_CAPTURE_CHANCE = 0.05;
export const MAX_CAPTURE_CHANCE = 0.95;

/** Inclusive: a top candidate with exactly this confidence is accepted. */
export const MIN_CONFIDENCE = 0.3;
export const MIN_ALTERNATIVE_CONFIDENCE = 0.1;
export const MAX_ALTERNATIVE_COUNT = 2;

export const MAX_CUSTOM_NAME_LENGTH = 30;
export const LOCATION_TIMEOUT_MS = 5000;
export const BACKUP_REMINDER_CAPTURE_COUNT = 20;
