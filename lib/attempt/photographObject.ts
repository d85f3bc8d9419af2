import { CUT_OUT_MAX_EDGE } from '@/constants/images';
import { trackEvent } from '@/lib/analytics/trackEvent';
import { createAttemptCandidate } from '@/lib/attempt/attemptCandidates';
import type { CaptureAttempt } from '@/lib/attempt/captureAttempt';
import { createTimestamp } from '@/lib/dates/timestamps';
import { readCoordinates } from '@/lib/location/readCoordinates';
import { type Recognition, recognizePhoto } from '@/lib/recognition/recognizePhoto';
import type { CameraHandle } from '@/lib/services/camera';
import type { AppServices } from '@/lib/services/services';
import { deleteFiles } from '@/lib/storage/deleteFiles';
import { toWriteFailure } from '@/lib/storage/writeFailure';
import { rejectAfterTimeout } from '@/lib/utilities/timers';

export const PHOTO_TIMEOUT_MS = 10_000;
export const RECOGNITION_TIMEOUT_MS = 30_000;

export type PhotoFailure = 'unrecognized' | 'cameraError' | 'modelError' | 'storageFull';

export type PhotoResult = { status: 'recognized'; attempt: CaptureAttempt } | { status: PhotoFailure };

type PhotoServices = Pick<
  AppServices,
  | 'analytics'
  | 'clock'
  | 'database'
  | 'generateUuid'
  | 'imageResizer'
  | 'location'
  | 'recognizer'
  | 'temporaryStore'
>;

/** Runs from the shutter to a new attempt. Never rejects, and leaves no file except that attempt's image. */
export async function photographObject(
  services: PhotoServices,
  camera: CameraHandle,
  onPhotoTaken: (photoUri: string) => void,
): Promise<PhotoResult> {
  const { temporaryStore } = services;
  const id = services.generateUuid();
  const shutterFields = {
    id,
    capturedAt: createTimestamp(services.clock),
    coordinates: readCoordinates(services),
  };
  const photoFileName = `${id}-photo.jpg`;
  let failure: PhotoFailure = 'cameraError';

  try {
    const photo = await rejectAfterTimeout(camera.takePhoto(), PHOTO_TIMEOUT_MS);
    await temporaryStore.write(photoFileName, photo);
    onPhotoTaken(temporaryStore.getUri(photoFileName));

    failure = 'modelError';
    const recognition = await rejectAfterTimeout(
      recognizePhoto(services.recognizer, photo),
      RECOGNITION_TIMEOUT_MS,
    );
    if (!recognition) {
      trackEvent(services, { name: 'photo_unrecognized' });
      return { status: 'unrecognized' };
    }
    trackEvent(services, { name: 'photo_recognized', labelId: recognition.candidate.labelId });
    return {
      status: 'recognized',
      attempt: await createAttempt(services, { ...shutterFields, photo }, recognition),
    };
  } catch (error) {
    return {
      status: toWriteFailure(error, temporaryStore).status === 'storageFull' ? 'storageFull' : failure,
    };
  } finally {
    await deleteFiles(temporaryStore, [photoFileName]);
  }
}

async function createAttempt(
  services: PhotoServices,
  photoFields: Pick<CaptureAttempt, 'id' | 'capturedAt' | 'coordinates' | 'photo'>,
  { candidate, alternatives, cutOut }: Recognition,
): Promise<CaptureAttempt> {
  const selectedCandidate = await createAttemptCandidate(services, candidate);
  const otherCandidates = await Promise.all(
    alternatives.map((other) => createAttemptCandidate(services, other)),
  );
  const imageFileName = `${photoFields.id}.${cutOut ? 'webp' : 'jpg'}`;
  const image =
    cutOut?.cutOutImage ??
    (await services.imageResizer.createJpeg(photoFields.photo, {
      maxEdge: CUT_OUT_MAX_EDGE,
      cropToCenterSquare: true,
    }));

  try {
    await services.temporaryStore.write(imageFileName, image);
  } catch (error) {
    await deleteFiles(services.temporaryStore, [imageFileName]);
    throw error;
  }
  return {
    ...photoFields,
    cutOut,
    imageFileName,
    candidates: [selectedCandidate, ...otherCandidates],
    selectedCandidate,
    retryUsed: false,
    phase: { name: 'ready' },
  };
}
