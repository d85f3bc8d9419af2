import { Skia } from '@shopify/react-native-skia';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ads } from '@/lib/platform/ads';
import { analytics } from '@/lib/platform/analytics';
import { camera } from '@/lib/platform/camera';
import { clock } from '@/lib/platform/clock';
import { deletePackageCaches, IMAGE_DIRECTORY, TEMPORARY_DIRECTORY } from '@/lib/platform/directories';
import { filePicker } from '@/lib/platform/filePicker';
import { createFileStore } from '@/lib/platform/fileStore';
import { flagStore } from '@/lib/platform/flagStore';
import { haptics } from '@/lib/platform/haptics';
import { imageResizer } from '@/lib/platform/imageResizer';
import { loadModel } from '@/lib/platform/loadModel';
import { location } from '@/lib/platform/location';
import { sharing } from '@/lib/platform/sharing';
import { openSqlDatabase } from '@/lib/platform/sqlDatabase';
import { system } from '@/lib/platform/system';
import { viewRasterizer } from '@/lib/platform/viewRasterizer';
import { createRecognizer } from '@/lib/recognition/createRecognizer';
import type { Services } from '@/lib/services/services';
import { logError } from '@/lib/utilities/logError';

/** Call once, before the first render. The splash screen stays up until `system.hideSplashScreen`. */
export function createDeviceServices(): Services {
  preventAutoHideAsync().catch(logError);
  deletePackageCaches();

  return {
    openSqlDatabase,
    imageStore: createFileStore(IMAGE_DIRECTORY),
    temporaryStore: createFileStore(TEMPORARY_DIRECTORY),
    flagStore,
    recognizer: createRecognizer({ Skia, loadModel }),
    imageResizer,
    viewRasterizer,
    camera,
    location,
    filePicker,
    sharing,
    ads,
    analytics,
    haptics,
    system,
    clock,
    getRandomValue: Math.random,
    generateUuid: randomUUID,
  };
}
