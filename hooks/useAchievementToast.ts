import { useCallback } from 'react';

import { useShowToast } from '@/hooks/useShowToast';
import { useLanguage } from '@/hooks/useStrings';
import type { Achievement } from '@/lib/achievements/achievements';
import { announcementStrings } from '@/lib/i18n/strings/announcements';

/** Announces the achievements that a city lookup unlocks, on whichever screen is open by then. */
export function useAchievementToast(): (achievements: Achievement[]) => void {
  const language = useLanguage();
  const showToast = useShowToast();

  return useCallback(
    (achievements) => {
      if (achievements.length === 0) return;
      const titles = achievements.map(({ title }) => title[language]).join(', ');
      showToast(announcementStrings[language].achievementsUnlocked(titles));
    },
    [language, showToast],
  );
}
