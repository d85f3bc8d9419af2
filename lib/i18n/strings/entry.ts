import { josa } from 'es-hangul';

import { MAX_CUSTOM_NAME_LENGTH } from '@/constants/game';
import type { EntryNames } from '@/lib/captures/capture';
import { formatCount, formatPercent } from '@/lib/i18n/formatCount';
import { defineStrings } from '@/lib/i18n/language';

export const entryStrings = defineStrings({
  ko: {
    entryNumber: (entryNumber: number) => `No.${entryNumber}`,
    captures: (count: number) => `잡은 기록 ${formatCount(count)}`,
    unknownPlace: '알 수 없는 장소',
    confidence: (ratio: number) => `확신도 ${formatPercent(ratio)}`,
    viewImage: '사진 크게 보기',

    rename: '이름 바꾸기',
    nameLabel: '이름',
    save: '저장',
    restoreName: (name: string) => `원래 이름으로 되돌리기 (${name})`,
    renameErrors: {
      invalid: `이름은 1자에서 ${MAX_CUSTOM_NAME_LENGTH}자까지 쓸 수 있어요`,
      storageFull: '저장 공간이 부족해서 이름을 바꾸지 못했어요',
      failed: '이름을 바꾸지 못했어요. 다시 시도해 주세요',
    },

    delete: '지우기',
    deleteCapture: (dateTime: string) => `${dateTime} 기록 지우기`,
    deleteTitle: '이 기록을 지울까요?',
    deleteDescription: (dateTime: string) => `${dateTime} 기록과 사진이 지워져요. 되돌릴 수 없어요.`,
    deleteLastDescription: (name: string) =>
      `마지막 기록이라 도감에서 ${name} 카드도 사라져요. 되돌릴 수 없어요.`,
    deleted: '기록을 지웠어요',
    deleteErrors: {
      storageFull: '저장 공간이 부족해서 지우지 못했어요. 공간을 조금 비우고 다시 시도해 주세요',
      failed: '기록을 지우지 못했어요. 다시 시도해 주세요',
    },

    share: '공유하기',
    shareTitle: '카드로 자랑하기',
    shareDescription: '카드에 위치와 날짜는 담기지 않아요',
    shareErrors: {
      storageFull: '저장 공간이 부족해서 카드를 만들지 못했어요',
      failed: '카드를 공유하지 못했어요. 다시 시도해 주세요',
    },

    uncollectedTitle: '아직 잡지 못했어요',
    uncollectedDescription: ({ nameKo }: EntryNames) =>
      `${josa(nameKo, '을/를')} 찾아서 찍으면 이 자리에 담겨요`,
    invalidTitle: '도감에 없는 번호예요',
    invalidDescription: '도감에서 다시 찾아보세요',
    openCollection: '도감 열기',
  },
  en: {
    entryNumber: (entryNumber) => `No.${entryNumber}`,
    captures: (count) => `Captures (${formatCount(count)})`,
    unknownPlace: 'Unknown place',
    confidence: (ratio) => `${formatPercent(ratio)} confidence`,
    viewImage: 'View photo',

    rename: 'Rename',
    nameLabel: 'Name',
    save: 'Save',
    restoreName: (name) => `Restore original name (${name})`,
    renameErrors: {
      invalid: `Use 1 to ${MAX_CUSTOM_NAME_LENGTH} characters`,
      storageFull: 'Not enough space, name not saved',
      failed: "Couldn't save the name. Try again",
    },

    delete: 'Delete',
    deleteCapture: (dateTime) => `Delete capture from ${dateTime}`,
    deleteTitle: 'Delete this capture?',
    deleteDescription: (dateTime) =>
      `The capture from ${dateTime} and its photo will be gone. This can't be undone.`,
    deleteLastDescription: (name) =>
      `This is your last capture of ${name}, so its card leaves your book too. This can't be undone.`,
    deleted: 'Capture deleted',
    deleteErrors: {
      storageFull: 'Not enough space to delete. Free up a little and try again',
      failed: "Couldn't delete the capture. Try again",
    },

    share: 'Share',
    shareTitle: 'Share this card',
    shareDescription: 'The card has no location or date',
    shareErrors: {
      storageFull: 'Not enough space to make the card',
      failed: "Couldn't share the card. Try again",
    },

    uncollectedTitle: 'Not collected yet',
    uncollectedDescription: ({ nameKo, nameEn }) => `This page is for ${nameKo} (${nameEn})`,
    invalidTitle: 'No such entry',
    invalidDescription: 'This link points to nothing in the book',
    openCollection: 'Open the book',
  },
});
