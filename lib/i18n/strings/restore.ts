import { formatCount, formatEnglishCount } from '@/lib/i18n/formatCount';
import { defineStrings } from '@/lib/i18n/language';

const formatCaptures = (count: number) => formatEnglishCount(count, 'capture');

export const restoreStrings = defineStrings({
  ko: {
    haveBackupFile: '백업 파일이 있어요',
    readingTitle: '백업 파일을 확인하고 있어요',
    readingDescription: '확인이 끝날 때까지 아무것도 바뀌지 않아요.',

    choiceTitle: '어떻게 복원할까요?',
    backupSummary: (date: string, count: number) => `${date} 백업 · 기록 ${formatCount(count)}개`,
    missingImages: (count: number) => `사진 없는 기록 ${formatCount(count)}개`,
    merge: '합치기',
    mergeDescription: (addedCount: number, skippedCount: number) =>
      skippedCount === 0
        ? `새 기록 ${formatCount(addedCount)}개를 더해요`
        : `새 기록 ${formatCount(addedCount)}개를 더하고, 이미 있는 ${formatCount(skippedCount)}개는 건너뛰어요`,
    replace: '바꾸기',
    replaceDescription: (localCount: number): string =>
      localCount === 0
        ? '기록과 설정을 모두 백업대로 바꿔요'
        : `지금 기록 ${formatCount(localCount)}개를 지우고 백업으로 바꿔요`,

    confirmTitle: (count: number) => `기록 ${formatCount(count)}개가 사라져요`,
    confirmDescription: '이 백업에는 없는 기록이에요.\n바꾸고 나면 되돌릴 수 없어요.',
    confirmReplace: '지우고 바꾸기',
    mergeInstead: '대신 합치기',

    applyingTitle: '복원하고 있어요',
    restoredTitle: '복원을 마쳤어요',
    restoredDescription: (count: number): string =>
      count === 0 ? '새로 더한 기록은 없어요.' : `기록 ${formatCount(count)}개가 도감에 돌아왔어요.`,
    done: '확인',
    dataUnchanged: '지금 기록은 그대로예요.',
    chooseFile: '파일 다시 고르기',
  },
  en: {
    haveBackupFile: 'I have a backup file',
    readingTitle: 'Checking the backup',
    readingDescription: 'Nothing changes until the check is done.',

    choiceTitle: 'How should it be restored?',
    backupSummary: (date, count) => `Backup of ${date} · ${formatCaptures(count)}`,
    missingImages: (count) => `${formatCount(count)} without a photo`,
    merge: 'Merge',
    mergeDescription: (addedCount, skippedCount) =>
      skippedCount === 0
        ? `Adds ${formatEnglishCount(addedCount, 'new capture')}`
        : `Adds ${formatEnglishCount(addedCount, 'new capture')} and skips ${formatCount(skippedCount)} you already have`,
    replace: 'Replace',
    replaceDescription: (localCount) =>
      localCount === 0
        ? "Takes the backup's captures and its settings"
        : `Deletes your ${formatCaptures(localCount)} and takes the backup's`,

    confirmTitle: (count) => `${formatCaptures(count)} will be lost`,
    confirmDescription: "Replacing deletes what isn't in this backup, and can't be undone. Merging keeps it.",
    confirmReplace: 'Delete and replace',
    mergeInstead: 'Merge instead',

    applyingTitle: 'Restoring',
    restoredTitle: 'Restore complete',
    restoredDescription: (count) =>
      count === 0 ? 'There was nothing new to add.' : `Restored ${formatCaptures(count)} to your book.`,
    done: 'Done',
    dataUnchanged: 'Your captures are unchanged.',
    chooseFile: 'Choose a file',
  },
});
