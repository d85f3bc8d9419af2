import { formatCount, formatEnglishCount } from '@/lib/i18n/formatCount';
import { defineStrings } from '@/lib/i18n/language';
import { RESET_WORD } from '@/lib/reset/resetData';

export const settingsStrings = defineStrings({
  ko: {
    privacySection: '위치와 개인정보',
    location: '위치 기록',
    locationDescription: '잡은 곳을 함께 저장해요',
    locationRequestable: '위치 권한을 허용해야 잡은 곳을 저장할 수 있어요.',
    locationBlocked: '위치 권한이 꺼져 있어요.\n휴대폰 설정에서 위치를 허용해 주세요.',
    allowLocation: '위치 허용하기',
    cityLookup: '도시 이름 찾기',
    cityLookupDescription: '좌표를 휴대폰의 지도 서비스로 보내요',
    analytics: '사용 통계 보내기',
    analyticsDescription: '사진과 위치는 보내지 않아요',
    saveFailures: { storageFull: '저장 공간이 부족해서 바꾸지 못했어요', failed: '설정을 바꾸지 못했어요' },

    noticeSection: '알아두세요',
    accuracyNotice: 'AI는 틀릴 수 있어요',
    accuracyNoticeDescription: '빛과 거리, 배경에 따라 결과가 달라져요',
    deviceNotice: '기록은 이 휴대폰에만 있어요',
    deviceNoticeDescription: '앱을 지우기 전에 꼭 백업하세요',

    version: (version: string) => `쏙도감 버전 ${version}`,
    licenses: '라이선스',
    licenseSections: { models: 'AI 모델', artwork: '글꼴과 그림', libraries: '라이브러리' },

    resetAll: '모든 데이터 초기화',
    resetTitle: '모든 데이터를 지울까요?',
    resetDescription: (count: number): string =>
      count === 0
        ? '업적과 설정이 처음으로 돌아가요.\n되돌릴 수 없어요.'
        : `기록 ${formatCount(count)}개와 사진, 업적, 설정이\n모두 지워지고 되돌릴 수 없어요.`,
    backUpFirst: '먼저 백업하기',
    resetFieldLabel: `대문자로 ${RESET_WORD}을 입력하세요`,
    reset: '초기화',
    resetDone: '모든 데이터를 지웠어요',
    resetFailures: {
      storageFull: '저장 공간이 부족해서 아무것도 지우지 못했어요. 공간을 조금 비워 주세요.',
      failed: '아무것도 지우지 못했어요. 다시 시도해 주세요.',
    },
  },
  en: {
    privacySection: 'Location and privacy',
    location: 'Save location',
    locationDescription: 'Keeps where you caught it',
    locationRequestable: 'Ssokdex needs the location permission to save where you caught something.',
    locationBlocked: "Location access is off. Allow it for Ssokdex in your phone's settings.",
    allowLocation: 'Allow location',
    cityLookup: 'Look up city names',
    cityLookupDescription: "Sends coordinates to your phone's map service",
    analytics: 'Usage statistics',
    analyticsDescription: 'Sent without photos or locations',
    saveFailures: {
      storageFull: 'Not enough space, setting not changed',
      failed: "Couldn't change the setting",
    },

    noticeSection: 'Good to know',
    accuracyNotice: 'The AI can be wrong',
    accuracyNoticeDescription: 'Light and background affect the result',
    deviceNotice: 'Your records are only on this phone',
    deviceNoticeDescription: 'Back up before you uninstall the app',

    version: (version) => `Ssokdex version ${version}`,
    licenses: 'Licences',
    licenseSections: { models: 'AI models', artwork: 'Fonts and artwork', libraries: 'Libraries' },

    resetAll: 'Reset all data',
    resetTitle: 'Delete all your data?',
    resetDescription: (count) =>
      count === 0
        ? "This deletes your achievements and resets your settings. It can't be undone."
        : `This deletes your ${formatEnglishCount(count, 'capture')}, photos and achievements, and resets your settings. It can't be undone.`,
    backUpFirst: 'Back up first',
    resetFieldLabel: `Type ${RESET_WORD} in capital letters`,
    reset: 'Reset',
    resetDone: 'All data was deleted',
    resetFailures: {
      storageFull: 'Not enough space, so nothing was deleted. Free up a little space.',
      failed: 'Nothing was deleted. Try again.',
    },
  },
});
