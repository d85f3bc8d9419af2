import { fromByteArray } from 'base64-js';

import { SMALL_JPEG, SMALL_PNG, SMALL_WEBP } from '@/dev/fakes/images';
import type { RefusalReason } from '@/lib/backup/invalidBackupError';
import {
  createBackupCapture,
  createBackupDocument,
  getCaptureId,
  JPEG_BASE64,
  restoreFile,
} from '@/test/support/backups';
import { createSeededServices } from '@/test/support/captures';
import { readStorageSnapshot } from '@/test/support/expectConsistentStorage';

const DOCUMENT = createBackupDocument();
const JSON_TEXT = JSON.stringify(DOCUMENT);
const { format, version, ...DOCUMENT_BODY } = DOCUMENT;

function replaceCaptureFields(overrides: object) {
  return createBackupDocument({ captures: [createBackupCapture(0), createBackupCapture(1, overrides)] });
}

function replaceImage(image: unknown) {
  return createBackupDocument({ images: { ...DOCUMENT.images, [getCaptureId(1)]: image } });
}

const INVALID_FILES: [RefusalReason, Record<string, Uint8Array | string | object>][] = [
  [
    'notABackup',
    {
      'another format': createBackupDocument({ format: 'other-backup' }),
      'another format, named after its records': { captures: [{ title: 'x' }], version: 3, format: 'other' },
      'no format': { name: 'package', version: 3, images: { [getCaptureId(0)]: 'logo.png' } },
      'an array at the top level': [DOCUMENT],
      'a photo for content': SMALL_JPEG,
      'UTF-16 text': Uint8Array.from(Buffer.from(`\uFEFF${JSON_TEXT}`, 'utf16le')),
    },
  ],
  [
    'newerVersion',
    {
      'version 2': createBackupDocument({ version: 2 }),
      'version 2, named after records of a new shape': {
        ...DOCUMENT_BODY,
        captures: [{}],
        format,
        version: 2,
      },
    },
  ],
  [
    'incomplete',
    {
      'no content': '',
      'its end inside an image': JSON_TEXT.slice(0, -100),
      'no closing brace': JSON_TEXT.slice(0, -1),
      'its end before a late format': JSON.stringify({ ...DOCUMENT_BODY, format, version }).slice(0, -100),
    },
  ],
  [
    'damagedRecord',
    {
      'version 0': createBackupDocument({ version: 0 }),
      'no captures member': createBackupDocument({ captures: undefined }),
      'no images member': createBackupDocument({ images: undefined }),
      'an array of images': createBackupDocument({ images: [JPEG_BASE64] }),
      'a setting that is text': createBackupDocument({
        settings: { ...DOCUMENT.settings, locationEnabled: 'yes' },
      }),
      'an unlock date that is no date': createBackupDocument({
        achievements: [{ achievementId: 'a', unlockedAt: 'x' }],
      }),
      'an id that is a path': replaceCaptureFields({ id: '../SQLite/app.db' }),
      'one id twice': replaceCaptureFields({ id: getCaptureId(0) }),
      'labelId 1000': replaceCaptureFields({ labelId: 1000 }),
      'a confidence above 1': replaceCaptureFields({ confidence: 1.01 }),
      'a name of 31 characters': replaceCaptureFields({ customName: '가'.repeat(31) }),
      'the date February 30': replaceCaptureFields({ capturedAt: '2026-02-30T10:00:00.000+09:00' }),
      'a time without an offset': replaceCaptureFields({ capturedAt: '2026-12-24T10:00:00' }),
      'a year that overflows with an offset': replaceCaptureFields({ capturedAt: '9999-12-31T23:59:59Z' }),
      'lat without lng': replaceCaptureFields({ lng: null }),
      'the captures member twice': JSON_TEXT.replace(/}$/, ',"captures":[]}'),
      'one image twice': JSON_TEXT.replace('"images":{', `"images":{"${getCaptureId(0)}":"${JPEG_BASE64}",`),
      'a missing comma': JSON_TEXT.replace(',"achievements"', '"achievements"'),
      'a second document': JSON_TEXT + JSON_TEXT,
    },
  ],
  [
    'damagedImage',
    {
      'text for an image': replaceImage(btoa('plain text')),
      'a number for an image': replaceImage(1),
      'a PNG for an image': replaceImage(fromByteArray(SMALL_PNG)),
      'a truncated JPEG': replaceImage(fromByteArray(SMALL_JPEG.slice(0, -4))),
      'a character outside base64': replaceImage(`${JPEG_BASE64.slice(0, 60)}!${JPEG_BASE64.slice(61)}`),
      'base64 of the wrong length': replaceImage(JPEG_BASE64.slice(1)),
      'a truncated cut-out': createBackupDocument({
        cutOuts: { [getCaptureId(0)]: fromByteArray(SMALL_WEBP.slice(0, -4)) },
      }),
    },
  ],
];

describe.each(INVALID_FILES)('%s', (reason, files) => {
  it.each(Object.entries(files))('refuses a file with %s and changes nothing', async (_name, content) => {
    const services = await createSeededServices([{ id: getCaptureId(0) }]);
    const initialSnapshot = readStorageSnapshot(services);

    const result = await restoreFile(services, content);

    expect(result).toMatchObject({ status: 'refused', reason });
    expect(readStorageSnapshot(services)).toEqual(initialSnapshot);
    expect(services.filePicker.openFileCount).toBe(0);
  });
});
