import { readFileSync } from 'node:fs';

import { ImageFormat } from '@shopify/react-native-skia/lib/module/skia/types';
import { fromByteArray } from 'base64-js';
import { imageDimensionsFromData } from 'image-dimensions';

import { SMALL_JPEG } from '@/dev/fakes/images';
import { renderImage } from '@/lib/recognition/skiaResources';
import { createNodeImageResizer, loadSkia } from '@/scripts/support/nodeSkia';
import { createBackupCapture, createBackupDocument, getCaptureId, restoreFile } from '@/test/support/backups';
import { readCaptureRows } from '@/test/support/captures';
import { createTestAppServices } from '@/test/support/services';

const JPEG_SCAN_MARKER = 0xda;

async function createJpeg(width: number, height: number): Promise<Uint8Array> {
  const Skia = await loadSkia();
  const image = renderImage(Skia, { width, height }, (canvas) => canvas.clear(Skia.Color('teal')));
  return image.encodeToBytes(ImageFormat.JPEG, 80);
}

async function restoreImage(image: Uint8Array) {
  const services = await createTestAppServices();
  services.imageResizer.createJpeg = (await createNodeImageResizer()).createJpeg;
  const images = { [getCaptureId(0)]: fromByteArray(image) };
  const result = await restoreFile(
    services,
    createBackupDocument({ captures: [createBackupCapture(0)], images }),
  );

  const [capture] = readCaptureRows(services.database);
  const readFile = (fileName?: string | null) =>
    services.imageStore.files.get(fileName ?? '') ?? new Uint8Array();
  return { result, storedImage: readFile(capture?.imagePath), thumbnail: readFile(capture?.thumbPath) };
}

it('stores an image of at most 1024 px byte for byte', async () => {
  const image = Uint8Array.from(readFileSync('dev/samples/coffee.jpg'));

  expect((await restoreImage(image)).storedImage).toEqual(image);
});

it('reduces a larger image to 1024 px', async () => {
  const { storedImage } = await restoreImage(await createJpeg(2048, 1024));

  expect(imageDimensionsFromData(storedImage)).toEqual({ type: 'jpeg', width: 1024, height: 512 });
});

it('regenerates the thumbnail at 256 px', async () => {
  const { thumbnail } = await restoreImage(await createJpeg(512, 1024));

  expect(imageDimensionsFromData(thumbnail)).toEqual({ type: 'jpeg', width: 128, height: 256 });
});

it('refuses a JPEG that has a valid size and end marker but cannot be decoded', async () => {
  const image = SMALL_JPEG.slice();
  const scanOffset = image.lastIndexOf(JPEG_SCAN_MARKER);
  image.fill(0, scanOffset + 3, scanOffset + 12);

  expect((await restoreImage(image)).result).toMatchObject({ status: 'refused', reason: 'damagedImage' });
});
