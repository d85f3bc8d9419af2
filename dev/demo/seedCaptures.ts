import { SMALL_JPEG, SMALL_WEBP } from '@/dev/fakes/images';
import { MUG_LABEL_ID } from '@/dev/fakes/recognizer';
import { updateAchievements } from '@/lib/achievements/achievementStates';
import type { Capture, NewCapture } from '@/lib/captures/capture';
import { type CaptureImages, createImagePaths, writeCaptureImages } from '@/lib/captures/captureImages';
import { insertCaptures, toCapture } from '@/lib/captures/captureRows';
import { runInTransaction } from '@/lib/database/database';
import { createTimestamp } from '@/lib/dates/timestamps';
import { findKoreanName } from '@/lib/labels/koreanNames';
import { getLabel } from '@/lib/labels/labels';
import type { ImageResizer } from '@/lib/services/images';
import type { AppServices } from '@/lib/services/services';

/** Omitted fields describe a coffee mug, captured now, with no location. */
export type CaptureSeed = Partial<
  Omit<NewCapture, 'nameEn' | 'rarity' | 'imagePath' | 'thumbPath' | 'cutOutPath'> & CaptureImages
>;

export type SeedServices = Pick<AppServices, 'database' | 'imageStore' | 'clock' | 'generateUuid'>;

/** Seeded images are small, so each is its own thumbnail. */
const IDENTITY_RESIZER: ImageResizer = { createJpeg: async (image) => image };

async function createCapture(services: SeedServices, seed: CaptureSeed): Promise<NewCapture> {
  const { image = SMALL_JPEG, cutOutImage = SMALL_WEBP, labelId = MUG_LABEL_ID, ...fields } = seed;
  const { nameEn, rarity } = getLabel(labelId);
  const id = services.generateUuid();
  const paths = createImagePaths(id, cutOutImage !== null);
  await writeCaptureImages({ ...services, imageResizer: IDENTITY_RESIZER }, paths, { image, cutOutImage });

  return {
    ...paths,
    id,
    labelId,
    nameEn,
    nameKo: findKoreanName(nameEn) ?? nameEn,
    customName: null,
    rarity,
    confidence: 0.9,
    capturedAt: createTimestamp(services.clock),
    lat: null,
    lng: null,
    city: null,
    retryUsed: false,
    ...fields,
  };
}

/** Stores the files and rows of `seeds` in one transaction, with their summaries and achievements. */
export async function seedCaptures(services: SeedServices, seeds: CaptureSeed[]): Promise<Capture[]> {
  const { database, clock } = services;
  const newCaptures: NewCapture[] = [];
  for (const seed of seeds) newCaptures.push(await createCapture(services, seed));

  runInTransaction(database, () => {
    insertCaptures(database, newCaptures);
    updateAchievements(database, clock);
  });
  return newCaptures.map(toCapture);
}
