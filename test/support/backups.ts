import { fromByteArray } from 'base64-js';

import { SMALL_JPEG } from '@/dev/fakes/images';
import { getAchievementStates } from '@/lib/achievements/achievementStates';
import type { RestoreMode } from '@/lib/backup/applyBackup';
import { createBackup } from '@/lib/backup/createBackup';
import { restoreBackup, type RestoreOptions, type RestoreResult } from '@/lib/backup/restoreBackup';
import type { TaskOptions } from '@/lib/backup/task';
import { readCaptureRows } from '@/test/support/captures';
import { MUG_LABEL_ID } from '@/test/support/labelIds';
import type { TestAppServices } from '@/test/support/services';

export const TASK_OPTIONS: TaskOptions = { signal: new AbortController().signal, onProgress() {} };

export const JPEG_BASE64 = fromByteArray(SMALL_JPEG);

export function getCaptureId(index: number): string {
  return `aaaaaaaa-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** A capture as the backup format defines it, written out here and not by the app. */
export function createBackupCapture(index: number, overrides?: object) {
  return {
    id: getCaptureId(index),
    labelId: MUG_LABEL_ID,
    nameEn: 'coffee mug',
    nameKo: '머그잔',
    customName: null,
    rarity: 1,
    confidence: 0.8,
    imagePath: 'file:///old-phone/image.jpg',
    thumbPath: 'file:///old-phone/thumb.jpg',
    capturedAt: '2026-12-24T00:30:00.000+09:00',
    lat: 37.5665,
    lng: 126.978,
    city: '서울',
    retryUsed: false,
    ...overrides,
  };
}

/** A backup of two captures with only the required fields. */
export function createBackupDocument(overrides?: object) {
  return {
    format: 'collect-backup',
    version: 1,
    exportedAt: '2026-12-28T10:00:00.000+09:00',
    captures: [createBackupCapture(0), createBackupCapture(1)],
    achievements: [],
    settings: {
      locationEnabled: true,
      cityLookupEnabled: false,
      analyticsEnabled: true,
      onboardingDone: true,
    },
    images: { [getCaptureId(0)]: JPEG_BASE64, [getCaptureId(1)]: JPEG_BASE64 },
    ...overrides,
  };
}

/** Bytes as they are, a string as UTF-8, and any other object as JSON. */
export function encodeFile(content: Uint8Array | string | object): Uint8Array {
  if (content instanceof Uint8Array) return content;
  return Uint8Array.from(Buffer.from(typeof content === 'string' ? content : JSON.stringify(content)));
}

/** SMALL_JPEG with a comment segment, which makes its bytes distinct. */
export function createCommentedJpeg(comment: Uint8Array): Uint8Array {
  const segmentLength = comment.length + 2;
  const segmentHeader = [0xff, 0xfe, segmentLength >> 8, segmentLength & 0xff];
  return Uint8Array.from([
    ...SMALL_JPEG.subarray(0, 2),
    ...segmentHeader,
    ...comment,
    ...SMALL_JPEG.subarray(2),
  ]);
}

export async function restoreFile(
  services: TestAppServices,
  content: Uint8Array | string | object,
  mode: RestoreMode = 'replace',
  options?: Partial<RestoreOptions>,
): Promise<RestoreResult> {
  services.filePicker.file = encodeFile(content);
  const file = await services.filePicker.pickFile();
  if (!file) throw new Error('pickFile returned null');
  return restoreBackup(services, file, { ...TASK_OPTIONS, chooseMode: async () => mode, ...options });
}

export async function createBackupFile(services: TestAppServices): Promise<Uint8Array> {
  const result = await createBackup(services, TASK_OPTIONS);
  const file = result.status === 'created' ? await services.temporaryStore.read(result.fileName) : null;
  if (!file) throw new Error(`status is '${result.status}', expected 'created' with a file`);
  return file;
}

/** The captures with their image bytes in place of file names, which a restore changes, and the achievements. */
export function readCollection({ database, imageStore }: TestAppServices) {
  const readImage = (fileName: string | null) => fileName && imageStore.files.get(fileName);
  const captures = readCaptureRows(database).map(({ imagePath, thumbPath, cutOutPath, ...capture }) => ({
    ...capture,
    image: readImage(imagePath),
    hasThumbnail: Boolean(readImage(thumbPath)),
    cutOutImage: readImage(cutOutPath),
  }));
  captures.sort((first, second) => first.id.localeCompare(second.id));
  return { captures, achievements: getAchievementStates(database) };
}
