import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { logError } from '@/lib/utilities/logError';

export type LoadStatus = 'loading' | 'ready' | 'error';

/** Loading blocks the JavaScript thread on a phone, so it waits for the camera and overlaps the preview's start. */
export function useModelStatus(): LoadStatus {
  const { recognizer } = useServices();
  const [status, setStatus] = useState<LoadStatus>('loading');

  useEffect(() => {
    recognizer.loadModels().then(
      () => setStatus('ready'),
      (error: unknown) => {
        logError(error);
        setStatus('error');
      },
    );
  }, [recognizer]);

  return status;
}
