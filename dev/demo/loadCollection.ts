import AsyncStorage from '@react-native-async-storage/async-storage';

import { THUMBNAIL_MAX_EDGE } from '@/constants/images';
import { createCollectionSeeds, type DemoSeed } from '@/dev/demo/collections';
import { getDemoIllustration } from '@/dev/demo/demoIllustration';
import { seedCaptures } from '@/dev/demo/seedCaptures';
import { readAsset } from '@/dev/readAsset';
import { devSettings, updateDevSettings } from '@/dev/settingsStore';
import { type CaptureImages, deleteCaptureImages } from '@/lib/captures/captureImages';
import { openDatabase } from '@/lib/database/database';
import { resetData } from '@/lib/reset/resetData';
import type { FlagName } from '@/lib/services/device';
import type { ImageResizer } from '@/lib/services/images';
import type { AppServices, Services } from '@/lib/services/services';

const FLAG_NAMES: FlagName[] = ['onboardingDone', 'cameraPromptShown', 'locationPromptShown'];

async function loadImages(imageResizer: ImageResizer, assetId: number): Promise<CaptureImages> {
  const cutOutImage = await readAsset(assetId);
  return { cutOutImage, image: await imageResizer.createJpeg(cutOutImage, { maxEdge: THUMBNAIL_MAX_EDGE }) };
}

async function storeSeeds(services: AppServices, demoSeeds: DemoSeed[]): Promise<void> {
  const assetIds = new Set(demoSeeds.map(({ labelId }) => getDemoIllustration(labelId)));
  const imagesByAssetId = new Map<number, CaptureImages>();
  await Promise.all(
    [...assetIds].map(async (assetId) =>
      imagesByAssetId.set(assetId, await loadImages(services.imageResizer, assetId)),
    ),
  );

  const seeds = demoSeeds.map(({ hasCutOut = true, hasFiles, ...seed }) => ({
    ...seed,
    ...imagesByAssetId.get(getDemoIllustration(seed.labelId)),
    ...(!hasCutOut && { cutOutImage: null }),
  }));
  const captures = await seedCaptures(services, seeds);

  for (const capture of captures.filter((_, index) => demoSeeds[index]?.hasFiles === false)) {
    await deleteCaptureImages(services.imageStore, capture);
  }
}

/** Replaces all stored data with the dev settings' pendingCollection, if there is one. */
export async function loadPendingCollection(baseServices: Services): Promise<void> {
  const { pendingCollection } = devSettings.getValue();
  if (pendingCollection === null) return;

  const services = { ...baseServices, database: await openDatabase(baseServices.openSqlDatabase()) };
  await resetData(services);
  await storeSeeds(services, createCollectionSeeds(pendingCollection, services.clock));

  await AsyncStorage.multiRemove(FLAG_NAMES);
  if (pendingCollection !== 'firstLaunch') await services.flagStore.setFlag('onboardingDone');
  await updateDevSettings({ pendingCollection: null });
}
