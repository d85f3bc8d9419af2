import { defineStrings } from '@/lib/i18n/language';

export const onboardingStrings = defineStrings({
  ko: {
    tagline: '눈앞의 물건을 찍고,\n캡슐에 쏙 담아 모아요',
    cameraNoticeTitle: '카메라가 필요해요',
    cameraNoticeDescription: '사진은 휴대폰 밖으로 나가지 않아요',
    allowCamera: '카메라 허용하고 시작하기',
    continueWithoutCamera: '카메라 없이 둘러보기',
    locationTitle: '어디서 잡았을까요?',
    locationTagline: '잡은 곳을 함께 남기면\n다녀온 도시도 모을 수 있어요',
    locationNoticeTitle: '위치는 선택이에요',
    locationNoticeDescription:
      '도시 이름을 찾을 때 좌표를 휴대폰의 지도 서비스로 보내요. 설정에서 언제든 끌 수 있어요.',
    allowLocation: '위치 허용하기',
    skipLocation: '건너뛰기',
  },
  en: {
    tagline: 'Photograph what you see\nand pop it into a capsule',
    cameraNoticeTitle: 'The camera is required',
    cameraNoticeDescription: 'Your photos never leave this phone',
    allowCamera: 'Allow camera and start',
    continueWithoutCamera: 'Look around without the camera',
    locationTitle: 'Where was it?',
    locationTagline: 'Save the place with each catch\nand collect cities too',
    locationNoticeTitle: 'Location is optional',
    locationNoticeDescription:
      "City lookup sends coordinates to your phone's map service. You can turn it off in Settings.",
    allowLocation: 'Allow location',
    skipLocation: 'Skip',
  },
});
