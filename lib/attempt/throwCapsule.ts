import { LOCK_DURATION_MS, THROW_DURATION_MS, WOBBLE_DURATION_MS } from '@/constants/motion';
import { trackEvent } from '@/lib/analytics/trackEvent';
import { listAnnouncements } from '@/lib/attempt/announcements';
import type { AttemptContext } from '@/lib/attempt/attemptContext';
import type { CaptureAttempt } from '@/lib/attempt/captureAttempt';
import { calculateCaptureChance, determineCaptureOutcome } from '@/lib/attempt/captureOutcome';
import { saveCapture, type SaveResult } from '@/lib/captures/saveCapture';
import { lookUpCaptureCity } from '@/lib/location/cityLookup';
import { waitForDuration } from '@/lib/utilities/timers';

/** Draws once and plays the sequence. A catch is saved during the wobbles, and revealed after the commit. */
export async function throwCapsule(context: AttemptContext): Promise<void> {
  const { services, store } = context;
  const attempt = store.getAttempt();
  if (attempt?.phase.name !== 'ready') return;

  const { rarity, confidence } = attempt.selectedCandidate;
  const chance = calculateCaptureChance(rarity, confidence);
  const { isCaught, wobbleCount } = determineCaptureOutcome(chance, services.getRandomValue());
  store.dispatchEvent(attempt.id, { type: 'thrown', wobbleCount });
  trackEvent(services, { name: 'capsule_thrown', rarity, isCaught, retryUsed: attempt.retryUsed });

  const [saveResult] = await Promise.all([
    isCaught ? saveAttempt(context, attempt) : null,
    playWobbles(context, attempt.id, wobbleCount),
  ]);
  if (saveResult) await showSaveResult(context, attempt.id, saveResult);
  else if (store.dispatchEvent(attempt.id, { type: 'escaped' })) services.haptics.play('warning');
}

/** Saves a catch whose first save failed, without another draw. */
export async function retrySave(context: AttemptContext): Promise<void> {
  const attempt = context.store.getAttempt();
  if (!attempt || !context.store.dispatchEvent(attempt.id, { type: 'saveRetried' })) return;
  await showSaveResult(context, attempt.id, await saveAttempt(context, attempt));
}

async function playWobbles({ services, store }: AttemptContext, attemptId: string, wobbleCount: number) {
  services.haptics.play('impact');
  await waitForDuration(THROW_DURATION_MS);
  for (let wobbleIndex = 0; wobbleIndex < wobbleCount; wobbleIndex++) {
    if (store.dispatchEvent(attemptId, { type: 'wobbleStarted' })) services.haptics.play('tick');
    await waitForDuration(WOBBLE_DURATION_MS);
  }
}

async function saveAttempt({ services }: AttemptContext, attempt: CaptureAttempt): Promise<SaveResult> {
  const { photo, cutOut, capturedAt, retryUsed } = attempt;
  const { labelId, confidence } = attempt.selectedCandidate;
  const coordinates = await attempt.coordinates;
  return saveCapture(services, { labelId, confidence, photo, cutOut, capturedAt, coordinates, retryUsed });
}

async function showSaveResult(context: AttemptContext, attemptId: string, result: SaveResult): Promise<void> {
  const { services, store } = context;
  if (result.status !== 'saved') {
    store.dispatchEvent(attemptId, { type: 'saveFailed', failure: result });
    return;
  }

  if (store.dispatchEvent(attemptId, { type: 'saved' })) services.haptics.play('success');
  await waitForDuration(LOCK_DURATION_MS[result.capture.rarity]);
  const announcements = listAnnouncements(services.database, result);
  if (store.dispatchEvent(attemptId, { type: 'revealed', isNewEntry: result.isNewEntry, announcements })) {
    services.haptics.play('impact');
  }
  // After the reveal, because a city achievement announced during the wobbles would disclose the outcome.
  context.onCityAchievements(await lookUpCaptureCity(services, result.capture.id));
}
