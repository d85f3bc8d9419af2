import { applySettings } from '@/dev/applySettings';
import type { FakeServices } from '@/dev/fakes/services';
import { createSamplePreview } from '@/dev/samplePreview';
import { devSettings, updateDevSettings } from '@/dev/settingsStore';
import type { Permission } from '@/lib/services/permissions';
import type { Services } from '@/lib/services/services';

/** A phone remembers the answer to a permission prompt across launches. */
function persistPermission(
  permission: Permission,
  name: 'cameraPermission' | 'locationPermission',
): Permission {
  return {
    getStatus: permission.getStatus,
    async request() {
      const status = await permission.request();
      await updateDevSettings({ [name]: status });
      return status;
    },
  };
}

function failToOpenDatabase(): never {
  throw new Error("the dev setting database is 'failsToOpen'");
}

function getRandomValue(): number {
  const { randomValue } = devSettings.getValue();
  return randomValue === 'random' ? Math.random() : randomValue;
}

/** Replaces ads, analytics and whatever else the dev settings ask for in `services` with `fakes`. */
export function createDevServices(services: Services, fakes: FakeServices, isBrowser: boolean): Services {
  const settings = devSettings.getValue();
  const usesDeviceCamera =
    settings.cameraSource === 'webcam' || (settings.cameraSource === 'default' && !isBrowser);
  const usesDeviceLocation = settings.locationSource === 'default' && !isBrowser;

  fakes.recognizer.isLanguageModelDownloaded = settings.languageModel === 'downloaded';
  applySettings(fakes, settings);
  devSettings.subscribe(() => applySettings(fakes, devSettings.getValue()));

  return {
    ...services,
    ads: fakes.ads,
    analytics: fakes.analytics,
    getRandomValue,
    openSqlDatabase: settings.database === 'works' ? services.openSqlDatabase : failToOpenDatabase,
    recognizer: settings.recognizer === 'real' ? services.recognizer : fakes.recognizer,
    camera: usesDeviceCamera
      ? services.camera
      : {
          Preview: createSamplePreview(fakes.camera),
          permission: persistPermission(fakes.camera.permission, 'cameraPermission'),
        },
    location: usesDeviceLocation
      ? services.location
      : { ...fakes.location, permission: persistPermission(fakes.location.permission, 'locationPermission') },
    system: {
      ...services.system,
      getLanguageCode:
        settings.language === 'device' ? services.system.getLanguageCode : () => settings.language,
      isOnWifi: async () => (await fakes.system.isOnWifi()) && services.system.isOnWifi(),
    },
  };
}
