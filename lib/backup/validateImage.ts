import { imageDimensionsFromData, type ImageType } from 'image-dimensions';

import { THUMBNAIL_MAX_EDGE } from '@/constants/images';
import { type ImageSection, MAX_IMAGE_EDGE } from '@/lib/backup/backupFormat';
import { InvalidBackupError } from '@/lib/backup/invalidBackupError';
import type { Services } from '@/lib/services/services';
import { assertImageComplete } from '@/lib/storage/imageTruncation';
import { isStorageFullError } from '@/lib/storage/isStorageFullError';

// The app writes a cut-out as WebP, but the Recognizer interface does not promise one format.
const IMAGE_TYPES: Record<ImageSection, ImageType[]> = { images: ['jpeg'], cutOuts: ['webp', 'png', 'jpeg'] };

export type ValidImage = { longEdge: number; thumbnail: Uint8Array };

/** Checks the header first, so that no oversized image is decoded, then decodes `image` into a thumbnail. */
export async function validateImage(
  { imageResizer, imageStore }: Pick<Services, 'imageResizer' | 'imageStore'>,
  section: ImageSection,
  image: Uint8Array,
): Promise<ValidImage> {
  const longEdge = readLongEdge(image, IMAGE_TYPES[section]);
  try {
    assertImageComplete(image);
    return { longEdge, thumbnail: await imageResizer.createJpeg(image, { maxEdge: THUMBNAIL_MAX_EDGE }) };
  } catch (error) {
    // On a phone the resizer writes temporary files, so a full disk also rejects a valid image.
    if (isStorageFullError(error, imageStore.getAvailableBytes())) throw error;
    throw new InvalidBackupError('damagedImage', `image cannot be decoded: ${String(error)}`);
  }
}

function readLongEdge(image: Uint8Array, expectedTypes: ImageType[]): number {
  const header = imageDimensionsFromData(image);
  if (!header || !expectedTypes.includes(header.type)) {
    const message = `image type is ${header?.type ?? 'unknown'}, expected ${expectedTypes.join(' or ')}`;
    throw new InvalidBackupError('damagedImage', message);
  }

  const longEdge = Math.max(header.width, header.height);
  if (longEdge > MAX_IMAGE_EDGE) {
    const message = `image edge is ${longEdge} px, expected at most ${MAX_IMAGE_EDGE}`;
    throw new InvalidBackupError('imageTooLarge', message);
  }
  return longEdge;
}
