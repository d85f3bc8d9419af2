import { useRef, useState } from 'react';

import { logError } from '@/lib/utilities/logError';

/**
 * Wraps an async handler so that calls are ignored while one is pending.
 * The guard is a ref because several taps can arrive before the next render.
 */
export function useExclusiveAction<Args extends unknown[]>(action: (...args: Args) => Promise<void>) {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function run(...args: Args): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    action(...args)
      .catch(logError)
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  }

  return { run, isPending };
}
