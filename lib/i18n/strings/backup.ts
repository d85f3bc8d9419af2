import { formatCount, formatEnglishCount } from '@/lib/i18n/formatCount';
import { defineStrings } from '@/lib/i18n/language';

export const backupStrings = defineStrings({
  ko: {
    backUp: '백업하기',
    restore: '복원하기',
    noCaptures: '아직 백업할 기록이 없어요',
    noNewerCaptures: '백업 뒤에 새 기록이 없어요',
    newerCaptures: (count: number) => `백업하지 않은 기록 ${formatCount(count)}개`,
    noBackupFile: '만든 백업 파일이 없어요',
    lastBackupFile: (date: string) => `마지막 백업 파일 ${date}`,

    writingTitle: '백업 파일을 만들고 있어요',
    keepAppOpen: '끝날 때까지 앱을 열어 두세요.',
    createdTitle: '백업 파일을 만들었어요',
    createdDescription: (count: number) =>
      `기록 ${formatCount(count)}개를 담았어요.\n드라이브처럼 앱 밖에 저장해야 남아요.`,
    locationNotice: '파일에 위치가 들어 있어요',
    locationNoticeDescription: '믿을 수 있는 곳에만 보내세요',
    missingImages: (count: number) => `사진이 빠진 기록 ${formatCount(count)}개`,
    missingImagesDescription: '기록은 빠짐없이 담았어요',
    shareAgain: '파일 다시 보내기',
    shareFailed: '공유 화면을 열지 못했어요. 다시 보내 보세요.',
    failures: {
      storageFull: {
        title: '저장 공간이 부족해요',
        description: '백업 파일을 만들지 못했어요.\n공간을 비우고 다시 시도해 주세요.',
      },
      failed: {
        title: '백업 파일을 만들지 못했어요',
        description: '기록은 그대로예요.\n잠시 뒤에 다시 시도해 주세요.',
      },
    },
  },
  en: {
    backUp: 'Back up',
    restore: 'Restore',
    noCaptures: 'Nothing to back up yet',
    noNewerCaptures: 'Nothing new to back up',
    newerCaptures: (count) => `${formatEnglishCount(count, 'capture')} not backed up`,
    noBackupFile: 'No backup file yet',
    lastBackupFile: (date) => `Last backup file ${date}`,

    writingTitle: 'Creating the backup',
    keepAppOpen: 'Keep the app open until it finishes.',
    createdTitle: 'Backup file created',
    createdDescription: (count) =>
      `It has ${formatEnglishCount(count, 'capture')}. Save it outside the app to keep it.`,
    locationNotice: 'It holds your locations',
    locationNoticeDescription: 'Share it with care',
    missingImages: (count) => `${formatEnglishCount(count, 'picture')} missing`,
    missingImagesDescription: 'Every record is still in it',
    shareAgain: 'Share the file again',
    shareFailed: "Couldn't open the share sheet. Try sharing again.",
    failures: {
      storageFull: {
        title: 'Not enough space',
        description: 'No backup file was created. Free up space and try again.',
      },
      failed: {
        title: "Couldn't create the backup file",
        description: 'Your captures are unchanged. Try again in a moment.',
      },
    },
  },
});
