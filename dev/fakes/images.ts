import type { ImageResizer, JpegOptions, ViewRasterizer } from '@/lib/services/images';

function decodeImage(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/** Decodable images of 8 by 8 pixels. */
export const SMALL_JPEG = decodeImage(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAgb/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCYAVA//9k=',
);
export const SMALL_WEBP = decodeImage('UklGRh4AAABXRUJQVlA4TBEAAAAvB8ABEAfQnz7XrH+BiOh/AAA=');
export const SMALL_PNG = decodeImage(
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAICAMAAADz0U65AAAAA1BMVEXPP2bBhgL2AAAADElEQVQI12NgoA4AAABIAAH/myMhAAAAAElFTkSuQmCC',
);

function hasSameSignature(image: Uint8Array, referenceImage: Uint8Array): boolean {
  return referenceImage.subarray(0, 3).every((byte, index) => image[index] === byte);
}

export type FakeImageResizer = ImageResizer & { requests: JpegOptions[] };

/** Decodes nothing: a JPEG is returned unchanged, a PNG or WebP becomes SMALL_JPEG, and other input rejects. */
export function createFakeImageResizer(): FakeImageResizer {
  const requests: JpegOptions[] = [];

  return {
    requests,
    async createJpeg(image, options) {
      requests.push(options);
      if (hasSameSignature(image, SMALL_JPEG)) return image;
      if (hasSameSignature(image, SMALL_PNG) || hasSameSignature(image, SMALL_WEBP)) return SMALL_JPEG;
      throw new Error(`image of ${image.byteLength} bytes is not a JPEG, PNG or WebP`);
    },
  };
}

export function createFakeViewRasterizer(): ViewRasterizer {
  return {
    async rasterizeView(viewRef) {
      if (!viewRef.current) throw new Error('viewRef.current is null');
      return SMALL_PNG;
    },
  };
}
