import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';
import { getToday } from '@/lib/dates/localDates';

const DATE_POLL_INTERVAL_MS = 60_000;

/** The local date as YYYY-MM-DD. It follows midnight and time zone changes while the screen is open. */
export function useToday(): string {
  const { clock, system } = useServices();

  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, DATE_POLL_INTERVAL_MS);
      const unsubscribe = system.subscribeToForeground(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [system],
  );

  return useSyncExternalStore(subscribe, () => getToday(clock));
}
