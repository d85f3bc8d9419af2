import { trackEvent } from '@/lib/analytics/trackEvent';
import type { ViewRasterizer } from '@/lib/services/images';
import type { AppServices } from '@/lib/services/services';
import { deleteFiles } from '@/lib/storage/deleteFiles';
import { toWriteFailure, type WriteFailure } from '@/lib/storage/writeFailure';

type ShareServices = Pick<
  AppServices,
  'viewRasterizer' | 'temporaryStore' | 'sharing' | 'generateUuid' | 'database' | 'analytics'
>;
type CardRef = Parameters<ViewRasterizer['rasterizeView']>[0];

/** A shared file stays until the next launch, because the receiving app may read it later. */
export async function shareEntryCard(
  services: ShareServices,
  cardRef: CardRef,
): Promise<{ status: 'shared' } | WriteFailure> {
  const { viewRasterizer, temporaryStore, sharing } = services;
  const fileName = `ssokdex-${services.generateUuid()}.png`;

  try {
    await temporaryStore.write(fileName, await viewRasterizer.rasterizeView(cardRef));
    await sharing.shareFile(temporaryStore.getUri(fileName), 'image/png');
  } catch (error) {
    const failure = toWriteFailure(error, temporaryStore);
    await deleteFiles(temporaryStore, [fileName]);
    return failure;
  }

  trackEvent(services, { name: 'entry_shared' });
  return { status: 'shared' };
}
