import { IMAGE_BACKGROUND_COLOR } from '@/constants/imageColors';
import { JPEG_QUALITY } from '@/constants/images';
import { getCenterSquare, getFullBounds, limitSize } from '@/lib/recognition/bounds';
import type { ImageResizer } from '@/lib/services/images';

/** Uses the browser's own codecs, so that loading a demo collection does not wait for CanvasKit. */
export const imageResizer: ImageResizer = {
  async createJpeg(image, { maxEdge, cropToCenterSquare }) {
    const bitmap = await createImageBitmap(new Blob([new Uint8Array(image)]));
    const region = cropToCenterSquare ? getCenterSquare(bitmap) : getFullBounds(bitmap);
    const { width, height } = limitSize(region, maxEdge);
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error(`cannot allocate a ${width}x${height} canvas`);

    context.fillStyle = IMAGE_BACKGROUND_COLOR;
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, region.x, region.y, region.width, region.height, 0, 0, width, height);
    bitmap.close();

    // toBlob waits for idle time, which a running animation can withhold for a second per image.
    const response = await fetch(canvas.toDataURL('image/jpeg', JPEG_QUALITY));
    return new Uint8Array(await response.arrayBuffer());
  },
};
