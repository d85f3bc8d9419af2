import { Mutex } from 'async-mutex';

import { getFullBounds } from '@/lib/recognition/bounds';
import { type DecodedPhoto, decodePhoto, sampleRegion } from '@/lib/recognition/decodedPhoto';
import { isQualitySufficient, measureQuality, QUALITY_SAMPLE_EDGE } from '@/lib/recognition/photoQuality';
import type { SkiaApi } from '@/lib/recognition/skiaResources';
import { yieldToEventLoop } from '@/lib/utilities/timers';

/** `isUsable` is false for a dark, blurred or blank photo. */
export type PreparedPhoto = DecodedPhoto & { isUsable: boolean };

type PhotoCallback<Result> = (photo: PreparedPhoto) => Promise<Result>;

/** Holds at most one decoded photo, so that cutOut and the classify call after it share one decode. */
export type PhotoCache = {
  /** Keeps the photo until the next call. */
  runAndRetain: <Result>(bytes: Uint8Array, callback: PhotoCallback<Result>) => Promise<Result>;
  runAndRelease: <Result>(bytes: Uint8Array, callback: PhotoCallback<Result>) => Promise<Result>;
};

export function createPhotoCache(Skia: SkiaApi): PhotoCache {
  // Without the lock, a second photo would dispose the first while a callback still draws it.
  const lock = new Mutex();
  let entry: { bytes: Uint8Array; photo: PreparedPhoto } | null = null;

  function releasePhoto(): void {
    entry?.photo.dispose();
    entry = null;
  }

  async function getPhoto(bytes: Uint8Array): Promise<PreparedPhoto> {
    if (entry?.bytes !== bytes) {
      releasePhoto();
      entry = { bytes, photo: await preparePhoto(Skia, bytes) };
    }
    await yieldToEventLoop();
    return entry.photo;
  }

  return {
    runAndRetain: (bytes, callback) => lock.runExclusive(() => getPhoto(bytes).then(callback)),
    runAndRelease: (bytes, callback) =>
      lock.runExclusive(() => getPhoto(bytes).then(callback).finally(releasePhoto)),
  };
}

async function preparePhoto(Skia: SkiaApi, bytes: Uint8Array): Promise<PreparedPhoto> {
  const photo = decodePhoto(Skia, bytes);
  try {
    await yieldToEventLoop();
    const quality = measureQuality(sampleRegion(Skia, photo, getFullBounds(photo), QUALITY_SAMPLE_EDGE));
    return { ...photo, isUsable: isQualitySufficient(quality) };
  } catch (error) {
    photo.dispose();
    throw error;
  }
}
