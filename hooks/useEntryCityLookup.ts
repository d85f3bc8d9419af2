import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import type { Achievement } from '@/lib/achievements/achievements';
import { entryStrings } from '@/lib/i18n/strings/entry';
import { lookUpEntryCities } from '@/lib/location/cityLookup';

/** Retries the entry's failed city lookups on mount, and announces the achievements that this unlocks. */
export function useEntryCityLookup(labelId: number): void {
  const services = useServices();
  const language = useLanguage();
  const strings = useStrings(entryStrings);
  const showToast = useShowToast();

  const announceAchievements = useEffectEvent((achievements: Achievement[]) => {
    if (achievements.length === 0) return;
    showToast(strings.achievementsUnlocked(achievements.map(({ title }) => title[language]).join(', ')));
  });

  useEffect(() => {
    void lookUpEntryCities(services, labelId).then((achievements) => announceAchievements(achievements));
  }, [services, labelId]);
}
