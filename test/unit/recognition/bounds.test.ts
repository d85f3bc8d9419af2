import { getCenterSquare, getSurroundingRegion, limitSize } from '@/lib/recognition/bounds';

const PHOTO_SIZE = { width: 400, height: 300 };

describe('getSurroundingRegion', () => {
  it('centres a square on the bounds', () => {
    const bounds = { x: 180, y: 140, width: 40, height: 20 };
    expect(getSurroundingRegion(bounds, 100, PHOTO_SIZE)).toEqual({
      x: 150,
      y: 100,
      width: 100,
      height: 100,
    });
  });

  it('shifts a square at the corner into the photo', () => {
    const bounds = { x: 380, y: 0, width: 20, height: 20 };
    expect(getSurroundingRegion(bounds, 100, PHOTO_SIZE)).toEqual({ x: 300, y: 0, width: 100, height: 100 });
  });

  it('cuts a square that is taller than the photo', () => {
    const bounds = { x: 50, y: 100, width: 300, height: 100 };
    expect(getSurroundingRegion(bounds, 360, PHOTO_SIZE)).toEqual({ x: 20, y: 0, width: 360, height: 300 });
  });
});

describe('getCenterSquare', () => {
  it('spans the short edge', () => {
    expect(getCenterSquare(PHOTO_SIZE)).toEqual({ x: 50, y: 0, width: 300, height: 300 });
  });
});

describe('limitSize', () => {
  it('keeps the aspect ratio', () => {
    expect(limitSize(PHOTO_SIZE, 200)).toEqual({ width: 200, height: 150 });
  });

  it('does not upscale', () => {
    expect(limitSize(PHOTO_SIZE, 1024)).toEqual(PHOTO_SIZE);
  });

  it('keeps at least one pixel on the short edge', () => {
    expect(limitSize({ width: 4000, height: 1 }, 256)).toEqual({ width: 256, height: 1 });
  });
});
