import { defineStrings } from '@/lib/i18n/language';

export const startupStrings = defineStrings({
  ko: {
    databaseErrorTitle: '도감을 열지 못했어요',
    databaseErrorDescription:
      '아무것도 지우지 않았어요. 앱을 삭제하지 말고, 저장 공간을 확인한 뒤 다시 시도해 주세요.',
    unexpectedErrorTitle: '문제가 생겼어요',
    unexpectedErrorDescription: '모은 물건은 그대로 있어요. 다시 시도해 주세요.',
    notFoundTitle: '길을 잃었어요',
    notFoundDescription: '찾는 화면이 없어요. 홈에서 다시 시작해 보세요.',
    openHome: '홈으로',
  },
  en: {
    databaseErrorTitle: 'Your book did not open',
    databaseErrorDescription:
      "Nothing was deleted. Don't uninstall the app. Check your storage space, then try again.",
    unexpectedErrorTitle: 'Something went wrong',
    unexpectedErrorDescription: 'Your collection is still here. Please try again.',
    notFoundTitle: 'Nothing here',
    notFoundDescription: "That screen doesn't exist. Start again from Home.",
    openHome: 'Go to Home',
  },
});
