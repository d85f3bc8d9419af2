import type { AttemptContext } from '@/lib/attempt/attemptContext';
import { type AdStatus, canRetry, isAdPending } from '@/lib/attempt/captureAttempt';
import { throwCapsule } from '@/lib/attempt/throwCapsule';
import { AD_REQUEST, type AdService } from '@/lib/services/ads';
import { logError } from '@/lib/utilities/logError';
import { rejectAfterTimeout } from '@/lib/utilities/timers';

const AD_LOAD_TIMEOUT_MS = 10_000;

/** Calls throwCapsule when the ad grants its reward. Without a reward the retry stays available. */
export async function retryWithAd(context: AttemptContext): Promise<void> {
  const { services, store } = context;
  const attempt = store.getAttempt();
  if (!attempt || !canRetry(attempt) || isAdPending(attempt)) return;

  const setAdStatus = (adStatus: AdStatus) =>
    store.dispatchEvent(attempt.id, { type: 'adStatusChanged', adStatus });
  const grantRetry = () => {
    if (store.dispatchEvent(attempt.id, { type: 'retryGranted' })) throwCapsule(context).catch(logError);
  };

  try {
    setAdStatus('loading');
    const loadingAttempt = store.getAttempt();
    const isLoaded = await rejectAfterTimeout(services.ads.loadRewarded(AD_REQUEST), AD_LOAD_TIMEOUT_MS);
    // Leaving the screen changes the attempt's phase, and no ad may then open over another screen.
    if (store.getAttempt()?.phase !== loadingAttempt?.phase) return;

    setAdStatus(isLoaded ? 'showing' : 'unavailable');
    if (isLoaded && !(await showRewardedAd(services.ads, grantRetry))) setAdStatus('closedEarly');
  } catch (error) {
    logError(error);
    setAdStatus('unavailable');
  }
}

/** Holds `onReward` until the ad has closed. Resolves to whether the reward had arrived by then. */
async function showRewardedAd(ads: AdService, onReward: () => void): Promise<boolean> {
  let isRewarded = false;
  let isClosed = false;
  await ads.showRewarded(() => {
    isRewarded = true;
    if (isClosed) onReward();
  });
  isClosed = true;
  if (isRewarded) onReward();
  return isRewarded;
}
