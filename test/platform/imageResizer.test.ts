import { ImageManipulator } from 'expo-image-manipulator';

import { imageResizer } from '@/lib/platform/imageResizer';
import { COMPLETE_JPEG, mockManipulate, OUTPUT_DIRECTORY } from '@/test/platform/imageManipulatorMock';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'input' }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const { manipulate } = ImageManipulator;
const INPUT = Uint8Array.of(1, 2, 3);
const PORTRAIT_SIZE = { width: 1200, height: 1600 };
const TRUNCATED_JPEG = COMPLETE_JPEG.slice(0, 3);

it('resolves to the bytes of a JPEG saved at quality 0.8', async () => {
  const recording = mockManipulate(manipulate, { size: PORTRAIT_SIZE });

  expect(await imageResizer.createJpeg(INPUT, { maxEdge: 1024 })).toEqual(COMPLETE_JPEG);
  expect(recording.saveOptions).toEqual({ format: 'jpeg', compress: 0.8 });
});

it.each([
  [PORTRAIT_SIZE, { width: 768, height: 1024 }],
  [
    { width: 1600, height: 1200 },
    { width: 1024, height: 768 },
  ],
  [
    { width: 2048, height: 1 },
    { width: 1024, height: 1 },
  ],
])('limits the long edge of %j to maxEdge', async (size, expectedSize) => {
  const recording = mockManipulate(manipulate, { size });

  await imageResizer.createJpeg(INPUT, { maxEdge: 1024 });

  expect(recording.actions).toEqual([{ resize: expectedSize }]);
});

it('does not upscale an image smaller than maxEdge', async () => {
  const recording = mockManipulate(manipulate, { size: { width: 300, height: 200 } });

  await imageResizer.createJpeg(INPUT, { maxEdge: 1024 });

  expect(recording.actions).toEqual([]);
});

it('reduces by at most half in each step', async () => {
  const recording = mockManipulate(manipulate, { size: PORTRAIT_SIZE });

  await imageResizer.createJpeg(INPUT, { maxEdge: 256 });

  expect(recording.actions).toEqual([
    { resize: { width: 600, height: 800 } },
    { resize: { width: 300, height: 400 } },
    { resize: { width: 192, height: 256 } },
  ]);
});

it('crops the centre square before resizing', async () => {
  const recording = mockManipulate(manipulate, { size: PORTRAIT_SIZE });

  await imageResizer.createJpeg(INPUT, { maxEdge: 1024, cropToCenterSquare: true });

  expect(recording.actions).toEqual([
    { crop: { originX: 0, originY: 200, width: 1200, height: 1200 } },
    { resize: { width: 1024, height: 1024 } },
  ]);
});

it('rejects a JPEG that a full disk truncated', async () => {
  mockManipulate(manipulate, { size: PORTRAIT_SIZE, output: TRUNCATED_JPEG });

  await expect(imageResizer.createJpeg(INPUT, { maxEdge: 1024 })).rejects.toThrow('FF D9');
});

it.each([
  ['success', {}],
  ['a truncated write', { output: TRUNCATED_JPEG }],
  ['a decoding error', { decodingError: new Error('Loading bitmap failed') }],
])('leaves no file or native object after %s', async (_outcome, options) => {
  const recording = mockManipulate(manipulate, { size: PORTRAIT_SIZE, ...options });

  await Promise.allSettled([imageResizer.createJpeg(INPUT, { maxEdge: 1024 })]);

  expect(OUTPUT_DIRECTORY.list()).toEqual([]);
  expect(recording.unreleasedCount).toBe(0);
});
