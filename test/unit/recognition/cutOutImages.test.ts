import { CUT_OUT_MAX_EDGE, IMAGE_MAX_EDGE } from '@/constants/images';
import { encodeCutOutImage, encodeSubjectImage } from '@/lib/recognition/cutOutImages';
import { decodePhoto } from '@/lib/recognition/decodedPhoto';
import type { Ring } from '@/lib/recognition/subjectShape';
import { loadSkia } from '@/scripts/support/nodeSkia';

import { COLORS, createPhoto, inspectImage } from './fixtures';

function createSquareRing(min: number, max: number): Ring {
  return [
    [min, min],
    [max, min],
    [max, max],
    [min, max],
  ];
}

/** The subject is a square frame that fills a red photo, so it touches all four edges. */
async function renderFrame(encodeImage: typeof encodeCutOutImage, photoEdge: number) {
  const Skia = await loadSkia();
  const size = { width: photoEdge, height: photoEdge };
  const photo = decodePhoto(Skia, await createPhoto({ ...size, background: 'red' }));
  const rings = [createSquareRing(0, photoEdge), createSquareRing(0.4 * photoEdge, 0.6 * photoEdge)];
  return inspectImage(
    await encodeImage(Skia, photo, { rings, bounds: { x: 0, y: 0, ...size } }).finally(photo.dispose),
  );
}

describe('encodeCutOutImage', () => {
  let image: Awaited<ReturnType<typeof renderFrame>>;
  beforeAll(async () => {
    image = await renderFrame(encodeCutOutImage, 1200);
  });

  it('shows the photo inside the contour', () => {
    expect(image.getColor(0.2, 0.5)).toEqual(COLORS.red);
  });

  it("draws a white outline beyond the photo's edge", () => {
    expect(image.getColor(0.015, 0.5)).toEqual(COLORS.white);
  });

  it('is transparent outside the outline', () => {
    expect(image.getColor(0, 0.5)).toEqual(COLORS.transparent);
  });

  it('is transparent inside a hole', () => {
    expect(image.getColor(0.5, 0.5)).toEqual(COLORS.transparent);
  });

  it('limits a large subject to CUT_OUT_MAX_EDGE', () => {
    expect(image.width).toBeLessThanOrEqual(CUT_OUT_MAX_EDGE);
  });

  it('upscales a small subject', async () => {
    expect((await renderFrame(encodeCutOutImage, 100)).width).toBe(512);
  });
});

describe('encodeSubjectImage', () => {
  it('draws the subject on white with a margin', async () => {
    const image = await renderFrame(encodeSubjectImage, 400);
    expect([image.getColor(0.03, 0.5), image.getColor(0.2, 0.5)]).toEqual([COLORS.white, COLORS.red]);
  });

  it('limits a large subject to IMAGE_MAX_EDGE', async () => {
    expect((await renderFrame(encodeSubjectImage, 1200)).width).toBe(IMAGE_MAX_EDGE);
  });
});
