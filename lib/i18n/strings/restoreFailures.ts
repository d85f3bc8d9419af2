import {
  MAX_CAPTURE_COUNT,
  MAX_IMAGE_EDGE,
  MAX_NESTING_DEPTH,
  MAX_VALUE_MEGABYTES,
} from '@/lib/backup/backupFormat';
import type { RefusalReason } from '@/lib/backup/invalidBackupError';
import { formatCount } from '@/lib/i18n/formatCount';
import { defineStrings } from '@/lib/i18n/language';
import type { WriteFailure } from '@/lib/storage/writeFailure';

export type RestoreFailureReason = RefusalReason | WriteFailure['status'];

type Messages = Record<RestoreFailureReason, { title: string; description: string }>;

export const restoreFailureStrings = defineStrings<Messages>({
  ko: {
    notABackup: {
      title: '쏙도감 백업 파일이 아니에요',
      description: 'ssokdex-backup 파일을 골라 주세요.\n고친 파일은 UTF-8이어야 해요.',
    },
    newerVersion: {
      title: '더 새로운 버전에서 만든 파일이에요',
      description: '쏙도감을 업데이트한 뒤에 다시 복원해 주세요.',
    },
    incomplete: {
      title: '파일이 중간에 끊겼어요',
      description: '끝까지 받지 못한 것 같아요.\n파일을 다시 받아 주세요.',
    },
    damagedRecord: {
      title: '파일 속 기록이 손상됐어요',
      description: '원본 파일을 다시 받거나 다른 백업을 골라 주세요.',
    },
    damagedImage: {
      title: '파일 속 사진이 손상됐어요',
      description: '원본 파일을 다시 받거나 다른 백업을 골라 주세요.',
    },
    tooManyCaptures: {
      title: '기록이 너무 많아요',
      description: `파일 하나에서 ${formatCount(MAX_CAPTURE_COUNT)}개까지 복원할 수 있어요.`,
    },
    valueTooLarge: {
      title: '파일 속 항목이 너무 커요',
      description: `사진이나 기록 하나는 ${MAX_VALUE_MEGABYTES}MB까지 복원할 수 있어요.`,
    },
    imageTooLarge: {
      title: '파일 속 사진이 너무 커요',
      description: `긴 쪽이 ${formatCount(MAX_IMAGE_EDGE)}픽셀 이하인 사진만 복원할 수 있어요.`,
    },
    nestingTooDeep: {
      title: '파일 구조가 너무 복잡해요',
      description: `내용이 ${MAX_NESTING_DEPTH}단계보다 깊게 겹쳐 있어요.\n원본 파일을 골라 주세요.`,
    },
    storageFull: { title: '저장 공간이 부족해요', description: '공간을 비운 뒤에 다시 복원해 주세요.' },
    failed: {
      title: '복원하지 못했어요',
      description: '파일을 읽거나 저장하지 못했어요.\n다시 시도해 주세요.',
    },
  },
  en: {
    notABackup: {
      title: "This isn't a Ssokdex backup",
      description: 'Choose a ssokdex-backup file. If you edited it, save it as UTF-8.',
    },
    newerVersion: {
      title: 'This file is from a newer version',
      description: 'Update Ssokdex, then restore it again.',
    },
    incomplete: {
      title: 'This file is incomplete',
      description: 'It may not have finished downloading. Get the file again.',
    },
    damagedRecord: {
      title: 'A record in this file is damaged',
      description: 'Get the original file again, or choose another backup.',
    },
    damagedImage: {
      title: 'A photo in this file is damaged',
      description: 'Get the original file again, or choose another backup.',
    },
    tooManyCaptures: {
      title: 'This file has too many captures',
      description: `One file can restore up to ${formatCount(MAX_CAPTURE_COUNT)}.`,
    },
    valueTooLarge: {
      title: 'An item in this file is too large',
      description: `One photo or record can take up to ${MAX_VALUE_MEGABYTES} MB.`,
    },
    imageTooLarge: {
      title: 'A photo in this file is too large',
      description: `A photo can be up to ${formatCount(MAX_IMAGE_EDGE)} pixels on its long side.`,
    },
    nestingTooDeep: {
      title: 'This file is too complex',
      description: `Its contents are nested more than ${MAX_NESTING_DEPTH} levels deep. Choose the original file that Ssokdex made.`,
    },
    storageFull: { title: 'Not enough space', description: 'Free up space, then restore again.' },
    failed: { title: "Couldn't restore", description: "The file couldn't be read or saved. Try again." },
  },
});
