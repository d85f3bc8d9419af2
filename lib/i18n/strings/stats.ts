import { formatCount, formatEnglishCount } from '@/lib/i18n/formatCount';
import { defineStrings } from '@/lib/i18n/language';

export const statsStrings = defineStrings({
  ko: {
    title: '통계와 업적',
    totals: { captureCount: '잡은 횟수', entryCount: '도감 종류', cityCount: '다녀온 도시' },
    chartTitle: '등급별 수집',
    capturesLegend: '횟수',
    entriesLegend: '종류',
    chartValues: (captureCount: number, entryCount: number) =>
      `${formatCount(captureCount)}번, ${formatCount(entryCount)}종`,
    emptyTitle: '무엇부터 잡아 볼까요?',
    emptyDescription: '하나만 잡아도 그래프가 자라요',
    achievements: '업적',
    locked: '잠김',
    unlockedOn: (localDate: string) => `${localDate} 달성`,
  },
  en: {
    title: 'Stats',
    totals: { captureCount: 'Captures', entryCount: 'Entries', cityCount: 'Cities' },
    chartTitle: 'By rarity',
    capturesLegend: 'Captures',
    entriesLegend: 'Entries',
    chartValues: (captureCount, entryCount) =>
      `${formatEnglishCount(captureCount, 'capture')}, ${formatEnglishCount(entryCount, 'entry', 'entries')}`,
    emptyTitle: 'What will you catch?',
    emptyDescription: 'One capture starts your chart',
    achievements: 'Achievements',
    locked: 'Locked',
    unlockedOn: (localDate) => `Unlocked ${localDate}`,
  },
});
