import type { AdService } from '@/lib/services/ads';

/** No ad vendor is integrated, so the banner slot collapses and no rewarded ad ever loads. */
export const ads: AdService = {
  banner: async () => null,
  loadRewarded: async () => false,
  showRewarded: () => Promise.reject(new Error('showRewarded was called with no ad loaded')),
};
