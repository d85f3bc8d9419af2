import { Skia } from '@shopify/react-native-skia';
import type { ComponentType } from 'react';

import { AppRoot } from '@/components/AppRoot';
import { createDevServices } from '@/dev/createDevServices';
import { loadPendingCollection } from '@/dev/demo/loadCollection';
import { createFakeServices, type FakeServices } from '@/dev/fakes/services';
import { DevPanelButton } from '@/dev/panel/DevPanelButton';
import { loadDevSettings } from '@/dev/settingsStore';
import { createSkiaImageResizer } from '@/dev/wasm/skiaImageResizer';
import { createDeviceServices } from '@/lib/platform/createDeviceServices';
import type { FileStore } from '@/lib/services/files';

/** While the fake disk has a fault, writes go to the fake store, which rejects them as a phone would. */
function addDiskFault(store: FileStore, fakes: FakeServices): FileStore {
  const getTargetStore = () => (fakes.disk.fault ? fakes.imageStore : store);
  return {
    ...store,
    write: (fileName, bytes) => getTargetStore().write(fileName, bytes),
    createWriter: (fileName) => getTargetStore().createWriter(fileName),
    getAvailableBytes: () => getTargetStore().getAvailableBytes(),
  };
}

export async function loadApp(): Promise<ComponentType> {
  const deviceServices = createDeviceServices();
  const fakes = createFakeServices();
  await loadDevSettings();
  // Skia draws the transparent demo illustrations on white, which the phone's resizer does not.
  await loadPendingCollection({ ...deviceServices, imageResizer: createSkiaImageResizer(Skia) });

  const services = createDevServices(
    {
      ...deviceServices,
      imageStore: addDiskFault(deviceServices.imageStore, fakes),
      temporaryStore: addDiskFault(deviceServices.temporaryStore, fakes),
    },
    fakes,
    false,
  );

  return function PhoneApp() {
    return (
      <>
        <AppRoot services={services} />
        <DevPanelButton services={services} />
      </>
    );
  };
}
