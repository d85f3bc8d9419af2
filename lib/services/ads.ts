import type { ComponentType } from 'react';

export type AdRequest = { contentRating: 'general' };

export const AD_REQUEST: AdRequest = { contentRating: 'general' };

export type BannerAd = { height: number; View: ComponentType };

export type AdService = {
  /** Resolves to null when no ad is available. */
  banner: (request: AdRequest) => Promise<BannerAd | null>;
  /** Resolves to false when no ad could be loaded. */
  loadRewarded: (request: AdRequest) => Promise<boolean>;
  /** Shows the loaded ad and resolves when it closes. `onReward` may be called more than once, or late. */
  showRewarded: (onReward: () => void) => Promise<void>;
};
