import { ImageFormat } from '@shopify/react-native-skia/lib/module/skia/types';

import { JPEG_QUALITY } from '@/constants/images';
import { getCenterSquare, getFullBounds, limitSize } from '@/lib/recognition/bounds';
import { decodePhoto, renderRegion } from '@/lib/recognition/decodedPhoto';
import { type SkiaApi, withDisposal } from '@/lib/recognition/skiaResources';
import type { ImageResizer } from '@/lib/services/images';
import { assertImageComplete } from '@/lib/storage/imageTruncation';

const SKIA_JPEG_QUALITY = Math.round(JPEG_QUALITY * 100);

export function createSkiaImageResizer(Skia: SkiaApi): ImageResizer {
  return {
    async createJpeg(image, { maxEdge, cropToCenterSquare }) {
      assertImageComplete(image);
      const resizedImage = withDisposal(decodePhoto(Skia, image), (photo) => {
        const region = cropToCenterSquare ? getCenterSquare(photo) : getFullBounds(photo);
        return renderRegion(Skia, photo, region, limitSize(region, maxEdge));
      });
      return withDisposal(resizedImage, () =>
        resizedImage.encodeToBytes(ImageFormat.JPEG, SKIA_JPEG_QUALITY),
      );
    },
  };
}
