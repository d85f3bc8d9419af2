import { createFakeNetwork } from '@/dev/fakes/network';
import type { AdRequest, AdService, BannerAd } from '@/lib/services/ads';

export const REWARDED_AD_BEHAVIORS = [
  'rewards',
  'failsToLoad',
  'neverLoads',
  'closesEarly',
  'rewardsTwice',
  'rewardsLate',
] as const;

/** How long after the ad closes the `rewardsLate` behavior calls onReward. */
export const LATE_REWARD_DELAY_MS = 3000;

export type FakeAdService = AdService & {
  bannerAd: BannerAd | null;
  rewardedBehavior: (typeof REWARDED_AD_BEHAVIORS)[number];
  requests: AdRequest[];
  shownAdCount: number;
};

export function createFakeAdService(network = createFakeNetwork()): FakeAdService {
  let isRewardedAdLoaded = false;

  const ads: FakeAdService = {
    bannerAd: null,
    rewardedBehavior: 'rewards',
    requests: [],
    shownAdCount: 0,
    async banner(request) {
      ads.requests.push(request);
      return network.type === 'offline' ? null : ads.bannerAd;
    },
    async loadRewarded(request) {
      ads.requests.push(request);
      if (ads.rewardedBehavior === 'neverLoads') return new Promise(() => {});
      isRewardedAdLoaded = network.type !== 'offline' && ads.rewardedBehavior !== 'failsToLoad';
      return isRewardedAdLoaded;
    },
    async showRewarded(onReward) {
      if (!isRewardedAdLoaded) throw new Error('showRewarded was called with no ad loaded');
      isRewardedAdLoaded = false;
      ads.shownAdCount += 1;

      if (ads.rewardedBehavior === 'rewardsLate') setTimeout(onReward, LATE_REWARD_DELAY_MS);
      else if (ads.rewardedBehavior !== 'closesEarly') onReward();
      if (ads.rewardedBehavior === 'rewardsTwice') onReward();
    },
  };
  return ads;
}
