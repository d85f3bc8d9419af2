import { SMALL_JPEG } from '@/dev/fakes/images';
import { generateSequentialUuid } from '@/dev/fakes/services';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_CAPTURE_COUNT,
  MAX_IMAGE_EDGE,
  MAX_NESTING_DEPTH,
  MAX_VALUE_LENGTH,
} from '@/lib/backup/backupFormat';

const TIMESTAMP = '2026-12-28T10:00:00.000+09:00';
const JPEG_FRAME_MARKER = Buffer.from([0xff, 0xc0]);
const JPEG_FRAME_HEIGHT_OFFSET = 5;

function createCapture() {
  const label = { labelId: 504, nameEn: 'coffee mug', nameKo: '머그잔', rarity: 1 };
  return { ...label, id: generateSequentialUuid(), confidence: 0.9, capturedAt: TIMESTAMP, retryUsed: false };
}

function createBackup(overrides: object = {}, image = Buffer.from(SMALL_JPEG).toString('base64')): string {
  const capture = createCapture();
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: TIMESTAMP,
    captures: [capture],
    achievements: [],
    settings: { locationEnabled: false, cityLookupEnabled: true, analyticsEnabled: true },
    images: { [capture.id]: image },
    ...overrides,
  });
}

function createOversizedJpeg(): string {
  const jpeg = Buffer.from(SMALL_JPEG);
  jpeg.writeUInt16BE(MAX_IMAGE_EDGE + 1, jpeg.indexOf(JPEG_FRAME_MARKER) + JPEG_FRAME_HEIGHT_OFFSET);
  return jpeg.toString('base64');
}

export const VALID_BACKUP = createBackup();

/** It takes seconds to read, which leaves time to show the progress dialog. */
export const TOO_MANY_CAPTURES_BACKUP = createBackup({
  captures: Array.from({ length: MAX_CAPTURE_COUNT + 1 }, createCapture),
});

export const INVALID_BACKUPS = [
  { reason: 'notABackup', content: createBackup({ format: 'other' }) },
  { reason: 'newerVersion', content: createBackup({ version: BACKUP_VERSION + 1 }) },
  { reason: 'incomplete', content: VALID_BACKUP.slice(0, -20) },
  { reason: 'damagedRecord', content: createBackup({ captures: [{}] }) },
  { reason: 'damagedImage', content: createBackup({}, 'AAAA') },
  { reason: 'valueTooLarge', content: createBackup({}, 'A'.repeat(2 * MAX_VALUE_LENGTH)) },
  { reason: 'imageTooLarge', content: createBackup({}, createOversizedJpeg()) },
  {
    reason: 'nestingTooDeep',
    content: VALID_BACKUP.replace('"achievements":', `"extra":${'['.repeat(MAX_NESTING_DEPTH + 1)}`),
  },
] as const;
