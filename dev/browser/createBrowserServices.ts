import { randomUUID } from 'expo-crypto';

import { filePicker, sharing } from '@/dev/browser/fileTransfer';
import { openBrowserStorage } from '@/dev/browser/storage';
import type { WasmServices } from '@/dev/browser/wasmServices';
import { webcam } from '@/dev/browser/webcam';
import type { FakeServices } from '@/dev/fakes/services';
import { clock } from '@/lib/platform/clock';
import { flagStore } from '@/lib/platform/flagStore';
import { viewRasterizer } from '@/lib/platform/viewRasterizer';
import type { Recognizer } from '@/lib/services/recognizer';
import type { Services } from '@/lib/services/services';
import { version } from '@/package.json';

let wasmServicesPromise: Promise<WasmServices> | undefined;

/** CanvasKit and LiteRT load on first use, so that the first screen does not wait for them. */
function loadWasmServices(): Promise<WasmServices> {
  wasmServicesPromise ??= import('@/dev/browser/wasmServices').then((module) => module.createWasmServices());
  return wasmServicesPromise;
}

const recognizer: Recognizer = {
  loadModels: async () => (await loadWasmServices()).recognizer.loadModels(),
  cutOut: async (photo) => (await loadWasmServices()).recognizer.cutOut(photo),
  classify: async (photo, bounds) => (await loadWasmServices()).recognizer.classify(photo, bounds),
  translate: async (nameEn) => (await loadWasmServices()).recognizer.translate(nameEn),
  hasLanguageModel: async () => (await loadWasmServices()).recognizer.hasLanguageModel(),
  downloadLanguageModel: async () => (await loadWasmServices()).recognizer.downloadLanguageModel(),
};

export async function createBrowserServices(fakes: FakeServices): Promise<Services> {
  return {
    ...fakes,
    ...(await openBrowserStorage(fakes)),
    flagStore,
    recognizer,
    imageResizer: {
      createJpeg: async (image, options) =>
        (await loadWasmServices()).imageResizer.createJpeg(image, options),
    },
    viewRasterizer,
    camera: webcam,
    filePicker,
    sharing,
    system: {
      ...fakes.system,
      appVersion: version,
      getLanguageCode: () => new Intl.Locale(navigator.language).language,
    },
    clock,
    generateUuid: randomUUID,
  };
}
