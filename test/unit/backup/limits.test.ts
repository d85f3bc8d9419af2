import { fromByteArray } from 'base64-js';

import { SMALL_JPEG } from '@/dev/fakes/images';
import {
  createBackupCapture,
  createBackupDocument,
  encodeFile,
  getCaptureId,
  restoreFile,
} from '@/test/support/backups';
import { createTestAppServices } from '@/test/support/services';

const MEGABYTE = 1024 * 1024;
const JPEG_FRAME_MARKER = 0xc0;
const WIDTH_OFFSET_IN_FRAME = 6;

/** Follows the offending value, and must stay unread. */
const TRAILER = 'x'.repeat(MEGABYTE);

function createCaptures(captureCount: number) {
  return Array.from({ length: captureCount }, (_value, index) => createBackupCapture(index));
}

function createImages(width: number) {
  const jpeg = SMALL_JPEG.slice();
  new DataView(jpeg.buffer).setUint16(jpeg.indexOf(JPEG_FRAME_MARKER) + WIDTH_OFFSET_IN_FRAME, width);
  return { [getCaptureId(0)]: fromByteArray(jpeg) };
}

it.each([
  { name: '50,001 captures', reason: 'tooManyCaptures', members: { captures: createCaptures(50_001) } },
  {
    name: 'an image string one byte over 8 MB',
    reason: 'valueTooLarge',
    members: { images: { [getCaptureId(0)]: 'A'.repeat(8 * MEGABYTE + 1) } },
  },
  {
    name: 'a record over 8 MB',
    reason: 'valueTooLarge',
    members: { captures: [createBackupCapture(0, { notes: Array(9).fill(TRAILER) })] },
  },
  { name: 'an image 4,097 px wide', reason: 'imageTooLarge', members: { images: createImages(4097) } },
  { name: 'nesting of depth 9', reason: 'nestingTooDeep', members: { extra: [[[[[[[[]]]]]]]] } },
])('refuses $name without reading to the end of the file', async ({ reason, members }) => {
  const services = await createTestAppServices();
  const file = encodeFile(createBackupDocument({ ...members, trailer: TRAILER }));

  const result = await restoreFile(services, file);

  expect(result).toMatchObject({ status: 'refused', reason });
  expect(services.filePicker.readByteCount).toBeLessThan(file.length - MEGABYTE / 2);
});

it('refuses an oversized string without reading to the end of the string', async () => {
  const services = await createTestAppServices();

  await restoreFile(services, createBackupDocument({ extra: 'x'.repeat(20 * MEGABYTE) }));

  expect(services.filePicker.readByteCount).toBeLessThan(9 * MEGABYTE);
});

it('does not decode an image whose header is over the limit', async () => {
  const services = await createTestAppServices();

  await restoreFile(services, createBackupDocument({ images: createImages(60_000) }));

  expect(services.imageResizer.requests).toEqual([]);
});

it('accepts 50,000 captures and an image 4,096 px wide', async () => {
  const chooseMode = jest.fn(async () => null);
  const document = createBackupDocument({ captures: createCaptures(50_000), images: createImages(4096) });

  await restoreFile(await createTestAppServices(), document, 'merge', { chooseMode });

  expect(chooseMode).toHaveBeenCalledWith(expect.objectContaining({ backupCaptureCount: 50_000 }));
});

it('refuses a file larger than the free space without reading it', async () => {
  const services = await createTestAppServices();
  const file = encodeFile(createBackupDocument());
  services.disk.availableBytes = file.length - 1;

  expect(await restoreFile(services, file)).toEqual({ status: 'storageFull' });
  expect(services.filePicker.readByteCount).toBe(0);
});
