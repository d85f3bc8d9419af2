import { IMAGE_MAX_EDGE } from '@/constants/images';
import type { BackupAchievement, BackupCapture, BackupSettings } from '@/lib/backup/backupFormat';
import { type BackupImage, readBackup } from '@/lib/backup/readBackup';
import type { Task } from '@/lib/backup/task';
import { validateImage } from '@/lib/backup/validateImage';
import type { ImagePaths, NewCapture } from '@/lib/captures/capture';
import { createImagePaths, NO_IMAGE_PATHS } from '@/lib/captures/captureImages';
import { normalizeTimestamp } from '@/lib/dates/timestamps';
import { getLabel } from '@/lib/labels/labels';
import type { Clock } from '@/lib/services/device';
import type { PickedFile } from '@/lib/services/files';
import type { Services } from '@/lib/services/services';

export type StagingServices = Pick<Services, 'imageStore' | 'imageResizer' | 'clock' | 'generateUuid'>;

/** A valid backup whose images are in the image store, under new names that no row refers to yet. */
export type StagedBackup = {
  exportedAt: string;
  captures: NewCapture[];
  achievements: BackupAchievement[];
  settings: BackupSettings;
};

/** The caller holds the write lock, and afterwards deletes the files that no row refers to. */
export async function stageBackup(
  services: StagingServices,
  file: PickedFile,
  task: Task,
): Promise<StagedBackup> {
  const { clock } = services;
  const pathsById = new Map<string, ImagePaths>();
  const getPaths = (captureId: string) => pathsById.get(captureId) ?? NO_IMAGE_PATHS;

  const records = await readBackup(file, task, async (image) => {
    pathsById.set(image.captureId, { ...getPaths(image.captureId), ...(await stageImage(services, image)) });
  });

  const captures: NewCapture[] = [];
  for (const capture of records.captures) {
    captures.push(toNewCapture(capture, getPaths(capture.id), clock));
    await task.yieldIfDue();
  }

  return {
    exportedAt: normalizeTimestamp(records.exportedAt, clock),
    captures,
    achievements: records.achievements.map(({ achievementId, unlockedAt }) => ({
      achievementId,
      unlockedAt: unlockedAt && normalizeTimestamp(unlockedAt, clock),
    })),
    settings: records.settings,
  };
}

async function stageImage(
  services: StagingServices,
  { section, bytes }: BackupImage,
): Promise<Partial<ImagePaths>> {
  const { imageStore, imageResizer } = services;
  const { longEdge, thumbnail } = await validateImage(services, section, bytes);
  const { imagePath, thumbPath, cutOutPath } = createImagePaths(
    services.generateUuid(),
    section === 'cutOuts',
  );

  if (cutOutPath !== null) {
    await imageStore.write(cutOutPath, bytes);
    return { cutOutPath };
  }
  const isOversized = longEdge > IMAGE_MAX_EDGE;
  const image = isOversized ? await imageResizer.createJpeg(bytes, { maxEdge: IMAGE_MAX_EDGE }) : bytes;
  await imageStore.write(imagePath, image);
  await imageStore.write(thumbPath, thumbnail);
  return { imagePath, thumbPath };
}

function toNewCapture(capture: BackupCapture, paths: ImagePaths, clock: Clock): NewCapture {
  const { nameEn, rarity } = getLabel(capture.labelId);
  // updateTranslations finds an untranslated capture by nameKo being equal to the bundled nameEn.
  const isTranslated = capture.nameKo !== capture.nameEn && capture.nameKo.trim() !== '';

  return {
    ...capture,
    ...paths,
    nameEn,
    nameKo: isTranslated ? capture.nameKo : nameEn,
    rarity,
    capturedAt: normalizeTimestamp(capture.capturedAt, clock),
  };
}
