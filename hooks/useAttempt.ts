import { createContext, useSyncExternalStore } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { AttemptController } from '@/lib/attempt/attemptController';
import type { CaptureAttempt } from '@/lib/attempt/captureAttempt';

export const AttemptControllerContext = createContext<AttemptController | null>(null);

export function useAttemptController(): AttemptController {
  return useRequiredContext(AttemptControllerContext, 'AttemptProvider');
}

export function useAttempt(): CaptureAttempt | null {
  const { subscribe, getAttempt } = useAttemptController();
  return useSyncExternalStore(subscribe, getAttempt);
}
