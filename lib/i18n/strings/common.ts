import { defineStrings } from '@/lib/i18n/language';

export const commonStrings = defineStrings({
  ko: {
    appName: '쏙도감',
    back: '뒤로',
    close: '닫기',
    cancel: '취소',
    tryAgain: '다시 시도',
    explore: '탐험하기',
    settings: '설정',
    openSettings: '설정 열기',
    newBadge: 'NEW',
    missingImage: '사진 없음',
    rarityNames: { 1: '일반', 2: '고급', 3: '희귀', 4: '영웅', 5: '전설' },
    tabs: { index: '홈', collection: '도감', history: '기록', stats: '업적' },
    camera: '카메라',
  },
  en: {
    appName: 'Ssokdex',
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    tryAgain: 'Try again',
    explore: 'Explore',
    settings: 'Settings',
    openSettings: 'Open settings',
    newBadge: 'NEW',
    missingImage: 'No photo',
    rarityNames: { 1: 'Common', 2: 'Uncommon', 3: 'Rare', 4: 'Epic', 5: 'Legendary' },
    tabs: { index: 'Home', collection: 'Book', history: 'History', stats: 'Stats' },
    camera: 'Camera',
  },
});
