import { useEffect, useEffectEvent } from 'react';

import { useAchievementToast } from '@/hooks/useAchievementToast';
import { useServices } from '@/hooks/useServices';
import { lookUpEntryCities } from '@/lib/location/cityLookup';

/** Retries the entry's failed city lookups on mount, and announces the achievements that this unlocks. */
export function useEntryCityLookup(labelId: number): void {
  const services = useServices();
  const announceAchievements = useEffectEvent(useAchievementToast());

  useEffect(() => {
    void lookUpEntryCities(services, labelId).then((achievements) => announceAchievements(achievements));
  }, [services, labelId]);
}
