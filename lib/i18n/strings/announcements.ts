import { defineStrings } from '@/lib/i18n/language';

export const announcementStrings = defineStrings({
  ko: {
    levelReached: '레벨 업',
    achievementUnlocked: '업적 달성',
    labelSetProgressed: '테마 수집',
    labelSetCompleted: '테마 완성!',
    dailyTargetFound: '오늘의 찾기',
    dailyTargetsCompleted: '오늘의 찾기 완료!',
    foundCount: (foundCount: number, targetCount: number) => `${targetCount}개 중 ${foundCount}개 찾았어요`,
    showNext: '다음 소식을 보여 줘요',
    achievementsUnlocked: (titles: string) => `업적 달성! ${titles}`,
  },
  en: {
    levelReached: 'Level up',
    achievementUnlocked: 'Achievement unlocked',
    labelSetProgressed: 'Theme progress',
    labelSetCompleted: 'Theme complete!',
    dailyTargetFound: "Today's finds",
    dailyTargetsCompleted: "Today's finds complete!",
    foundCount: (foundCount, targetCount) => `${foundCount} of ${targetCount} found`,
    showNext: 'Shows the next reward',
    achievementsUnlocked: (titles) => `Achievement unlocked: ${titles}`,
  },
});
