import { IMAGE_MAX_EDGE } from '@/constants/images';
import type { Achievement } from '@/lib/achievements/achievements';
import { updateAchievements } from '@/lib/achievements/achievementStates';
import { trackUnlocks } from '@/lib/analytics/trackEvent';
import type { Capture, NewCapture } from '@/lib/captures/capture';
import {
  type CaptureImages,
  createImagePaths,
  deleteCaptureImages,
  writeCaptureImages,
} from '@/lib/captures/captureImages';
import { insertCaptures, toCapture } from '@/lib/captures/captureRows';
import { getEntry } from '@/lib/collection/entryQueries';
import { type Database, runInTransaction } from '@/lib/database/database';
import { hasLabelOnDate } from '@/lib/history/historyQueries';
import { getLabel } from '@/lib/labels/labels';
import type { Clock } from '@/lib/services/device';
import type { ImageResizer } from '@/lib/services/images';
import type { Coordinates } from '@/lib/services/location';
import type { CutOut } from '@/lib/services/recognizer';
import type { AppServices } from '@/lib/services/services';
import { getStats } from '@/lib/stats/statsQueries';
import { toWriteFailure, type WriteFailure } from '@/lib/storage/writeFailure';
import { translateName } from '@/lib/translation/translateName';
import { cacheTranslation } from '@/lib/translation/translationCache';

export type CaptureInput = {
  labelId: number;
  confidence: number;
  photo: Uint8Array;
  cutOut: CutOut | null;
  capturedAt: string;
  coordinates: Coordinates | null;
  retryUsed: boolean;
};

export type SavedCapture = {
  status: 'saved';
  capture: Capture;
  isNewEntry: boolean;
  /** The number of distinct entries, this one included. */
  entryCount: number;
  /** Whether this is the label's first capture on its local date. */
  isFirstOfDay: boolean;
  unlockedAchievements: Achievement[];
};

export type SaveResult = SavedCapture | WriteFailure;

type SaveServices = Pick<
  AppServices,
  'database' | 'imageStore' | 'imageResizer' | 'recognizer' | 'analytics' | 'clock' | 'generateUuid'
>;

/** Writes the files, then commits one transaction. After a failure no row, file or unlock remains. */
export async function saveCapture(services: SaveServices, input: CaptureInput): Promise<SaveResult> {
  const { database, imageStore, clock } = services;
  const { labelId, confidence, capturedAt, coordinates, retryUsed } = input;
  const { nameEn, rarity } = getLabel(labelId);
  const id = services.generateUuid();
  const paths = createImagePaths(id, input.cutOut !== null);
  const newCapture: NewCapture = {
    ...paths,
    id,
    labelId,
    nameEn,
    nameKo: await translateName(services, nameEn),
    customName: null,
    rarity,
    confidence,
    capturedAt,
    lat: coordinates?.lat ?? null,
    lng: coordinates?.lng ?? null,
    city: null,
    retryUsed,
  };

  try {
    const result = await database.writeLock.runExclusive(async () => {
      await writeCaptureImages(services, paths, await renderImages(services.imageResizer, input));
      return runInTransaction(database, () => recordCapture(database, clock, newCapture));
    });
    trackUnlocks(services, result.unlockedAchievements);
    return result;
  } catch (error) {
    const failure = toWriteFailure(error, imageStore);
    await deleteCaptureImages(imageStore, paths);
    return failure;
  }
}

async function renderImages(
  imageResizer: ImageResizer,
  { photo, cutOut }: CaptureInput,
): Promise<CaptureImages> {
  const source = cutOut ? await cutOut.renderSubjectImage() : photo;
  return {
    image: await imageResizer.createJpeg(source, { maxEdge: IMAGE_MAX_EDGE, cropToCenterSquare: !cutOut }),
    cutOutImage: cutOut?.cutOutImage ?? null,
  };
}

function recordCapture(database: Database, clock: Clock, newCapture: NewCapture): SavedCapture {
  const entry = getEntry(database, newCapture.labelId);
  const capture = toCapture({ ...newCapture, customName: entry?.customName ?? null });
  const isFirstOfDay = !hasLabelOnDate(database, capture.localDate, capture.labelId);

  insertCaptures(database, [capture]);
  cacheTranslation(database, clock, capture);
  return {
    status: 'saved',
    capture,
    isNewEntry: entry === null,
    entryCount: getStats(database).entryCount,
    isFirstOfDay,
    unlockedAchievements: updateAchievements(database, clock),
  };
}
