import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { logError } from '@/lib/utilities/logError';
import { rejectAfterTimeout } from '@/lib/utilities/timers';

const MODEL_LOAD_TIMEOUT_MS = 30_000;

export type LoadStatus = 'loading' | 'ready' | 'error';

/** Loading blocks the JavaScript thread on a phone, so it waits for the camera and overlaps the preview's start. */
export function useModelStatus(): LoadStatus {
  const { recognizer } = useServices();
  const [status, setStatus] = useState<LoadStatus>('loading');

  useEffect(() => {
    rejectAfterTimeout(recognizer.loadModels(), MODEL_LOAD_TIMEOUT_MS).then(
      () => setStatus('ready'),
      (error: unknown) => {
        logError(error);
        setStatus('error');
      },
    );
  }, [recognizer]);

  return status;
}
