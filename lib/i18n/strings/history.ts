import { formatCount, formatEnglishCount } from '@/lib/i18n/formatCount';
import { defineStrings } from '@/lib/i18n/language';

export const historyStrings = defineStrings({
  ko: {
    title: '기록',
    today: '오늘',
    yesterday: '어제',
    captureCount: (count: number) => `${formatCount(count)}개`,
    emptyTitle: '아직 기록이 없어요',
    emptyDescription: '잡은 물건이 날짜별로 차곡차곡 쌓여요',
  },
  en: {
    title: 'History',
    today: 'Today',
    yesterday: 'Yesterday',
    captureCount: (count) => formatEnglishCount(count, 'capture'),
    emptyTitle: 'No captures yet',
    emptyDescription: 'Everything you capture shows up here, with when and where you found it',
  },
});
