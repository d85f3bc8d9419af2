import { trackEvent } from '@/lib/analytics/trackEvent';
import { type AttemptCandidate, createAttemptCandidate } from '@/lib/attempt/attemptCandidates';
import type { AttemptContext } from '@/lib/attempt/attemptContext';
import { createAttemptStore } from '@/lib/attempt/attemptStore';
import { type CaptureAttempt, isResumable } from '@/lib/attempt/captureAttempt';
import { retryWithAd } from '@/lib/attempt/retryWithAd';
import { retrySave, throwCapsule } from '@/lib/attempt/throwCapsule';
import type { AppServices } from '@/lib/services/services';
import { logError } from '@/lib/utilities/logError';

export type AttemptController = ReturnType<typeof createAttemptController>;

/** Everything that a screen can do to the current attempt. Each action is safe to call in any phase. */
export function createAttemptController(
  services: AppServices,
  onCityAchievements: AttemptContext['onCityAchievements'],
) {
  const store = createAttemptStore(services.temporaryStore);
  const context = { services, store, onCityAchievements };

  /** The new attempt's image was written, so there is space again for a catch that could not be saved. */
  function startAttempt(attempt: CaptureAttempt): void {
    retrySave(context).catch(logError);
    store.replaceAttempt(attempt);
  }

  /** Called at the shutter. An unsaved catch stays, because the disk may still be full. */
  function discardAttemptUnlessSaveFailed(): void {
    if (store.getAttempt()?.phase.name !== 'saveFailed') store.replaceAttempt(null);
  }

  function selectCandidate(candidate: AttemptCandidate): void {
    const attempt = store.getAttempt();
    if (attempt && store.dispatchEvent(attempt.id, { type: 'candidateSelected', candidate })) {
      trackEvent(services, { name: 'candidate_selected', labelId: candidate.labelId });
    }
  }

  async function translateCandidates(): Promise<void> {
    const attempt = store.getAttempt();
    if (!attempt) return;
    const candidates = await Promise.all(
      attempt.candidates.map((candidate) => createAttemptCandidate(services, candidate)),
    );
    store.dispatchEvent(attempt.id, { type: 'candidatesTranslated', candidates });
  }

  /** Called when the capture screen closes. Discards the attempt unless isResumable. */
  function leaveAttempt(): void {
    const attempt = store.getAttempt();
    if (attempt && isResumable(attempt))
      store.dispatchEvent(attempt.id, { type: 'adStatusChanged', adStatus: 'idle' });
    else store.replaceAttempt(null);
  }

  return {
    getAttempt: store.getAttempt,
    subscribe: store.subscribe,
    startAttempt,
    discardAttempt: () => store.replaceAttempt(null),
    discardAttemptUnlessSaveFailed,
    leaveAttempt,
    selectCandidate,
    translateCandidates,
    throwCapsule: () => void throwCapsule(context).catch(logError),
    retrySave: () => void retrySave(context).catch(logError),
    retryWithAd: () => void retryWithAd(context),
  };
}
