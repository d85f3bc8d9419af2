import { THUMBNAIL_MAX_EDGE } from '@/constants/images';
import type { ImagePaths } from '@/lib/captures/capture';
import type { FileStore } from '@/lib/services/files';
import type { Services } from '@/lib/services/services';
import { deleteFiles } from '@/lib/storage/deleteFiles';

type NewImagePaths = { imagePath: string; thumbPath: string; cutOutPath: string | null };

export type CaptureImages = { image: Uint8Array; cutOutImage: Uint8Array | null };

export const NO_IMAGE_PATHS: ImagePaths = { imagePath: null, thumbPath: null, cutOutPath: null };

/** `uuid` must be new, so that no write can damage a file that a committed row refers to. */
export function createImagePaths(uuid: string, hasCutOut: boolean): NewImagePaths {
  return {
    imagePath: `${uuid}.jpg`,
    thumbPath: `${uuid}-thumb.jpg`,
    cutOutPath: hasCutOut ? `${uuid}.webp` : null,
  };
}

export function getFileNames({ imagePath, thumbPath, cutOutPath }: ImagePaths): string[] {
  return [imagePath, thumbPath, cutOutPath].filter((fileName) => fileName !== null);
}

/** Writes both images unchanged, and a thumbnail of `image`. After a rejection the caller deletes `paths`. */
export async function writeCaptureImages(
  { imageStore, imageResizer }: Pick<Services, 'imageStore' | 'imageResizer'>,
  paths: NewImagePaths,
  { image, cutOutImage }: CaptureImages,
): Promise<void> {
  const thumbnail = await imageResizer.createJpeg(image, { maxEdge: THUMBNAIL_MAX_EDGE });
  await imageStore.write(paths.imagePath, image);
  await imageStore.write(paths.thumbPath, thumbnail);
  if (paths.cutOutPath && cutOutImage) await imageStore.write(paths.cutOutPath, cutOutImage);
}

export function deleteCaptureImages(imageStore: FileStore, paths: ImagePaths): Promise<void> {
  return deleteFiles(imageStore, getFileNames(paths));
}
