import type { Announcement } from '@/lib/attempt/announcements';
import type { AttemptCandidate } from '@/lib/attempt/attemptCandidates';
import type { Coordinates } from '@/lib/services/location';
import type { CutOut } from '@/lib/services/recognizer';
import type { WriteFailure } from '@/lib/storage/writeFailure';

export type AdStatus = 'idle' | 'loading' | 'showing' | 'unavailable' | 'closedEarly';

export type AttemptPhase =
  | { name: 'ready' }
  | { name: 'throwing'; wobbleCount: number; startedWobbleCount: number }
  | { name: 'locking' }
  | { name: 'caught'; isNewEntry: boolean; announcements: Announcement[] }
  | { name: 'saveFailed'; failure: WriteFailure; isRetrying: boolean }
  | { name: 'escaped'; wobbleCount: number; adStatus: AdStatus };

export type PhaseNamed<Name extends AttemptPhase['name']> = Extract<AttemptPhase, { name: Name }>;

/** A recognised object, from the shutter until it is saved or given up. */
export type CaptureAttempt = {
  id: string;
  photo: Uint8Array;
  cutOut: CutOut | null;
  /** In temporaryStore: the cut-out, or the centre square when cutOut is null. */
  imageFileName: string;
  capturedAt: string;
  /** Requested at the shutter. Never rejects. */
  coordinates: Promise<Coordinates | null>;
  candidates: AttemptCandidate[];
  selectedCandidate: AttemptCandidate;
  retryUsed: boolean;
  phase: AttemptPhase;
};

export function canRetry({ phase, retryUsed }: CaptureAttempt): boolean {
  return phase.name === 'escaped' && !retryUsed;
}

export function isAdPending({ phase }: CaptureAttempt): boolean {
  return phase.name === 'escaped' && (phase.adStatus === 'loading' || phase.adStatus === 'showing');
}

export function isAnimating({ phase }: CaptureAttempt): boolean {
  return phase.name === 'throwing' || phase.name === 'locking';
}

/** True when leaving the screen would otherwise lose a result, an unsaved catch or the retry. */
export function isResumable(attempt: CaptureAttempt): boolean {
  return isAnimating(attempt) || attempt.phase.name === 'saveFailed' || canRetry(attempt);
}
