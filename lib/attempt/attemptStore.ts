import type { CaptureAttempt } from '@/lib/attempt/captureAttempt';
import { type AttemptEvent, reduceAttempt } from '@/lib/attempt/reduceAttempt';
import type { FileStore } from '@/lib/services/files';
import { deleteFiles } from '@/lib/storage/deleteFiles';
import { createObservable } from '@/lib/utilities/observable';

export type AttemptStore = ReturnType<typeof createAttemptStore>;

/** Holds the one current attempt outside React, so that leaving a screen neither loses it nor resets its draw. */
export function createAttemptStore(temporaryStore: FileStore) {
  const { getValue, setValue, subscribe } = createObservable<CaptureAttempt | null>(null);

  /** Deletes the image of the attempt that is replaced. */
  function replaceAttempt(nextAttempt: CaptureAttempt | null): void {
    const attempt = getValue();
    setValue(nextAttempt);
    if (attempt) void deleteFiles(temporaryStore, [attempt.imageFileName]);
  }

  /** Returns false when the event was ignored, or when `attemptId` is no longer the current attempt. */
  function dispatchEvent(attemptId: string, event: AttemptEvent): boolean {
    const attempt = getValue();
    if (attempt?.id !== attemptId) return false;
    const nextAttempt = reduceAttempt(attempt, event);
    if (nextAttempt === attempt) return false;
    setValue(nextAttempt);
    return true;
  }

  return { getAttempt: getValue, subscribe, replaceAttempt, dispatchEvent };
}
