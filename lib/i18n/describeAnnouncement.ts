import type { IllustrationName } from '@/constants/illustrationNames';
import type { Announcement } from '@/lib/attempt/announcements';
import { formatCollectorLevel } from '@/lib/i18n/formatCollectorLevel';
import type { Language } from '@/lib/i18n/language';
import { announcementStrings } from '@/lib/i18n/strings/announcements';

export type AnnouncementContent = {
  illustration: IllustrationName;
  caption: string;
  title: string;
  /** A level, a completed label set or a completed day. */
  isMilestone: boolean;
};

export function describeAnnouncement(announcement: Announcement, language: Language): AnnouncementContent {
  const strings = announcementStrings[language];

  switch (announcement.type) {
    case 'collectorLevel': {
      const title = formatCollectorLevel(announcement.collectorLevel, language);
      return { illustration: 'medal', caption: strings.levelReached, title, isMilestone: true };
    }
    case 'achievement': {
      const { illustration, title } = announcement.achievement;
      return {
        illustration,
        caption: strings.achievementUnlocked,
        title: title[language],
        isMilestone: false,
      };
    }
    case 'labelSet': {
      const { labelSet, progress } = announcement;
      return {
        illustration: progress.isComplete ? 'partyPopper' : labelSet.illustration,
        caption: progress.isComplete ? strings.labelSetCompleted : strings.labelSetProgressed,
        title: `${labelSet.title[language]} ${progress.collectedCount}/${progress.slotCount}`,
        isMilestone: progress.isComplete,
      };
    }
    case 'dailyTarget': {
      const { target, foundCount, targetCount } = announcement;
      const isComplete = foundCount === targetCount;
      return {
        illustration: target.illustration,
        caption: isComplete ? strings.dailyTargetsCompleted : strings.dailyTargetFound,
        title: strings.foundCount(foundCount, targetCount),
        isMilestone: isComplete,
      };
    }
  }
}
