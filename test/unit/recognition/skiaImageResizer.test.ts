import { ImageFormat } from '@shopify/react-native-skia/lib/module/skia/types';

import type { JpegOptions } from '@/lib/services/images';
import { createNodeImageResizer } from '@/scripts/support/nodeSkia';

import { COLORS, createPhoto, inspectImage } from './fixtures';

const FORMATS = [ImageFormat.JPEG, ImageFormat.PNG, ImageFormat.WEBP].map((format) => ({
  format,
  name: ImageFormat[format],
}));

/** An APP1 segment whose only EXIF tag is orientation 6: rotate 90 degrees clockwise. */
const ROTATION_SEGMENT = Buffer.from(
  'ffe10022457869660000' + '4d4d002a000000080001' + '011200030000000100060000' + '00000000',
  'hex',
);

/** 400x200 and blue, with a red band on its left quarter. */
function createBandedPhoto(format = ImageFormat.JPEG): Promise<Uint8Array> {
  const rectangles = [{ x: 0, y: 0, width: 100, height: 200, color: 'red' }];
  return createPhoto({ width: 400, height: 200, background: 'blue', rectangles, format });
}

async function resizeImage(image: Uint8Array, options: JpegOptions = { maxEdge: 100 }) {
  return inspectImage(await (await createNodeImageResizer()).createJpeg(image, options));
}

it.each(FORMATS)('reduces a $name to maxEdge', async ({ format }) => {
  expect(await resizeImage(await createBandedPhoto(format))).toMatchObject({ width: 100, height: 50 });
});

it('crops to the centre square', async () => {
  const image = await resizeImage(await createBandedPhoto(), { maxEdge: 1024, cropToCenterSquare: true });
  expect([image.width, image.height, image.getColor(0.05, 0.5)]).toEqual([200, 200, COLORS.blue]);
});

it('applies the EXIF orientation', async () => {
  const photo = await createBandedPhoto();
  const image = await resizeImage(
    Uint8Array.from([...photo.subarray(0, 2), ...ROTATION_SEGMENT, ...photo.subarray(2)]),
  );
  expect([image.width, image.height, image.getColor(0.5, 0.1)]).toEqual([50, 100, COLORS.red]);
});

it('draws transparent pixels as white', async () => {
  const image = await resizeImage(await createPhoto({ width: 20, height: 20, background: 'transparent' }));
  expect(image.getColor(0.5, 0.5)).toEqual(COLORS.white);
});

it.each(FORMATS)('rejects a truncated $name', async ({ format }) => {
  await expect(resizeImage((await createBandedPhoto(format)).slice(0, -20))).rejects.toThrow('truncated');
});

it('rejects bytes that are not an image', async () => {
  await expect(resizeImage(new TextEncoder().encode('plain text'))).rejects.toThrow(
    'not a JPEG, PNG or WebP image',
  );
});
