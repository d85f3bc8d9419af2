import type { Announcement } from '@/lib/attempt/announcements';
import type { AttemptCandidate } from '@/lib/attempt/attemptCandidates';
import {
  type AdStatus,
  type AttemptPhase,
  canRetry,
  type CaptureAttempt,
} from '@/lib/attempt/captureAttempt';
import type { WriteFailure } from '@/lib/storage/writeFailure';

export type AttemptEvent =
  | { type: 'candidateSelected'; candidate: AttemptCandidate }
  | { type: 'candidatesTranslated'; candidates: AttemptCandidate[] }
  | { type: 'thrown'; wobbleCount: number }
  | { type: 'wobbleStarted' }
  | { type: 'escaped' }
  | { type: 'saveFailed'; failure: WriteFailure }
  | { type: 'saveRetried' }
  | { type: 'saved' }
  | { type: 'revealed'; isNewEntry: boolean; announcements: Announcement[] }
  | { type: 'adStatusChanged'; adStatus: AdStatus }
  | { type: 'retryGranted' };

/** Returns `attempt` itself when its phase does not allow `event`, which is how repeated and late events are ignored. */
export function reduceAttempt(attempt: CaptureAttempt, event: AttemptEvent): CaptureAttempt {
  switch (event.type) {
    case 'candidateSelected':
      return attempt.phase.name === 'ready' ? { ...attempt, selectedCandidate: event.candidate } : attempt;
    case 'candidatesTranslated': {
      const translated = event.candidates.find(
        ({ labelId }) => labelId === attempt.selectedCandidate.labelId,
      );
      return translated
        ? { ...attempt, candidates: event.candidates, selectedCandidate: translated }
        : attempt;
    }
    case 'retryGranted':
      return canRetry(attempt) ? { ...attempt, retryUsed: true, phase: { name: 'ready' } } : attempt;
    default: {
      const phase = getNextPhase(attempt.phase, event);
      return phase ? { ...attempt, phase } : attempt;
    }
  }
}

function getNextPhase(phase: AttemptPhase, event: AttemptEvent): AttemptPhase | null {
  switch (phase.name) {
    case 'ready':
      if (event.type !== 'thrown') return null;
      return { name: 'throwing', wobbleCount: event.wobbleCount, startedWobbleCount: 0 };
    case 'throwing':
      if (event.type === 'wobbleStarted')
        return { ...phase, startedWobbleCount: phase.startedWobbleCount + 1 };
      if (event.type === 'escaped')
        return { name: 'escaped', wobbleCount: phase.wobbleCount, adStatus: 'idle' };
      return getPhaseAfterSave(event);
    case 'saveFailed':
      if (phase.isRetrying) return getPhaseAfterSave(event);
      return event.type === 'saveRetried' ? { ...phase, isRetrying: true } : null;
    case 'locking':
      if (event.type !== 'revealed') return null;
      return { name: 'caught', isNewEntry: event.isNewEntry, announcements: event.announcements };
    case 'escaped':
      return event.type === 'adStatusChanged' ? { ...phase, adStatus: event.adStatus } : null;
    case 'caught':
      return null;
  }
}

function getPhaseAfterSave(event: AttemptEvent): AttemptPhase | null {
  if (event.type === 'saved') return { name: 'locking' };
  if (event.type === 'saveFailed') return { name: 'saveFailed', failure: event.failure, isRetrying: false };
  return null;
}
