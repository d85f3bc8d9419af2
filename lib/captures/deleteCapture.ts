import { updateAchievements } from '@/lib/achievements/achievementStates';
import { trackEvent } from '@/lib/analytics/trackEvent';
import { deleteCaptureImages } from '@/lib/captures/captureImages';
import { deleteCaptureRow } from '@/lib/captures/captureRows';
import { runInTransaction } from '@/lib/database/database';
import type { AppServices } from '@/lib/services/services';
import { toWriteFailure, type WriteFailure } from '@/lib/storage/writeFailure';

type DeleteResult = { status: 'deleted' } | WriteFailure;

/** Commits first and deletes the files afterwards, so that no row outlives its files. Idempotent. */
export function deleteCapture(
  services: Pick<AppServices, 'database' | 'imageStore' | 'analytics' | 'clock'>,
  captureId: string,
): Promise<DeleteResult> {
  const { database, imageStore, clock } = services;

  return database.writeLock.runExclusive(async () => {
    try {
      const capture = runInTransaction(database, () => {
        const deletedCapture = deleteCaptureRow(database, captureId);
        updateAchievements(database, clock);
        return deletedCapture;
      });
      if (capture) {
        await deleteCaptureImages(imageStore, capture);
        trackEvent(services, { name: 'capture_deleted' });
      }
      return { status: 'deleted' };
    } catch (error) {
      return toWriteFailure(error, imageStore);
    }
  });
}
