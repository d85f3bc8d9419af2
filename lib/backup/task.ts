import { yieldToEventLoop } from '@/lib/utilities/timers';

/** On a phone a yield can last until the next frame, so the task works for most of one frame in between. */
const TIME_SLICE_MS = 12;

export type TaskOptions = {
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress: (progress: number) => void;
};

/** A long operation that shares the JavaScript thread with the interface. */
export type Task = {
  reportProgress: (progress: number) => void;
  /** Call after each small step. Yields once the time slice is used up, and rejects after cancellation. */
  yieldIfDue: () => Promise<void>;
};

export class CancellationError extends Error {}

export function createTask({ signal, onProgress }: TaskOptions): Task {
  let sliceStartTime = performance.now();

  return {
    reportProgress: onProgress,
    async yieldIfDue() {
      if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
        await yieldToEventLoop();
        sliceStartTime = performance.now();
      }
      if (signal.aborted) throw new CancellationError('signal is aborted');
    },
  };
}
