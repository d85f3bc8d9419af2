import { randomUUID } from 'expo-crypto';

import { JPEG_QUALITY } from '@/constants/images';
import { MANIPULATOR_DIRECTORY } from '@/lib/platform/directories';
import { encodeJpeg } from '@/lib/platform/encodeJpeg';
import { createFileStore } from '@/lib/platform/fileStore';
import type { ImageResizer } from '@/lib/services/images';

// expo-image-manipulator takes a URI, not bytes.
const inputStore = createFileStore(MANIPULATOR_DIRECTORY);

export const imageResizer: ImageResizer = {
  async createJpeg(image, options) {
    const fileName = randomUUID();
    try {
      await inputStore.write(fileName, image);
      return await encodeJpeg(inputStore.getUri(fileName), options, JPEG_QUALITY);
    } finally {
      await inputStore.delete(fileName);
    }
  },
};
