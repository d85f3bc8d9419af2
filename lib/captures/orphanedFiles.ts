import { getFileNames } from '@/lib/captures/captureImages';
import { CAPTURE_PAGE_SIZE, iterateCapturePages } from '@/lib/captures/captureQueries';
import type { AppServices } from '@/lib/services/services';
import { deleteFiles } from '@/lib/storage/deleteFiles';
import { yieldToEventLoop } from '@/lib/utilities/timers';

type ImageServices = Pick<AppServices, 'database' | 'imageStore'>;

/** Deletes the files that an interrupted save, delete, restore or reset left without a row. */
export function deleteOrphanedFiles(services: ImageServices): Promise<void> {
  return services.database.writeLock.runExclusive(() => deleteUnreferencedFiles(services));
}

/** The caller holds the write lock, because a running save has files and no row yet. */
export async function deleteUnreferencedFiles({ database, imageStore }: ImageServices): Promise<void> {
  const unreferencedNames = new Set(await imageStore.listFileNames());

  for (const page of iterateCapturePages(database)) {
    for (const fileName of page.flatMap(getFileNames)) unreferencedNames.delete(fileName);
    if (page.length === CAPTURE_PAGE_SIZE) await yieldToEventLoop();
  }
  await deleteFiles(imageStore, [...unreferencedNames]);
}
