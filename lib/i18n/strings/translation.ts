import { defineStrings } from '@/lib/i18n/language';

export const translationStrings = defineStrings({
  ko: {
    showConsent: '한국어 이름 받기',
    consentTitle: '한국어 이름을 받을까요?',
    consentDescription:
      'Wi-Fi에 연결되어 있지 않아 모바일 데이터를 써요. 받기 전까지는 영어 이름으로 보여요.',
    download: '지금 받기',
    waitForWifi: 'Wi-Fi에서 받기',
    downloadFailed: '한국어 이름을 받지 못했어요. 나중에 다시 받을게요',
  },
  en: {
    showConsent: 'Get Korean names',
    consentTitle: 'Download Korean names?',
    consentDescription: "You're not on Wi-Fi, so this uses mobile data. Until then, names stay in English.",
    download: 'Download now',
    waitForWifi: 'Wait for Wi-Fi',
    downloadFailed: "Couldn't download Korean names. The app will try again later",
  },
});
