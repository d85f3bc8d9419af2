import { useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '@/lib/backup/task';

export type TaskControls = { progress: number; isCancelling: boolean; cancel: () => void };

/** Progress and cancellation for one long operation at a time. Unmounting cancels it. */
export function useTask() {
  const controllerRef = useRef<AbortController | null>(null);
  const [percent, setPercent] = useState(0);
  const [isCancelling, setIsCancelling] = useState(false);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startTask(): TaskOptions {
    controllerRef.current = new AbortController();
    setPercent(0);
    setIsCancelling(false);
    // Whole percents, so that a file of any size causes at most 100 renders.
    return {
      signal: controllerRef.current.signal,
      onProgress: (progress) => setPercent(Math.floor(progress * 100)),
    };
  }

  function cancel(): void {
    controllerRef.current?.abort();
    setIsCancelling(true);
  }

  const task: TaskControls = { progress: percent / 100, isCancelling, cancel };
  return { task, startTask };
}
