import { randomUUID } from 'expo-crypto';

import { filePicker, sharing } from '@/dev/browser/fileTransfer';
import { imageResizer } from '@/dev/browser/imageResizer';
import { openBrowserStorage } from '@/dev/browser/storage';
import { viewRasterizer } from '@/dev/browser/viewRasterizer';
import { webcam } from '@/dev/browser/webcam';
import type { FakeServices } from '@/dev/fakes/services';
import { clock } from '@/lib/platform/clock';
import { flagStore } from '@/lib/platform/flagStore';
import type { Recognizer } from '@/lib/services/recognizer';
import type { Services } from '@/lib/services/services';
import { version } from '@/package.json';

let recognizerPromise: Promise<Recognizer> | undefined;

/** CanvasKit and LiteRT load on first use, so that the first screen does not wait for them. */
function loadRecognizer(): Promise<Recognizer> {
  recognizerPromise ??= import('@/dev/browser/wasmRecognizer').then((module) =>
    module.createWasmRecognizer(),
  );
  return recognizerPromise;
}

const recognizer: Recognizer = {
  loadModels: async () => (await loadRecognizer()).loadModels(),
  cutOut: async (photo) => (await loadRecognizer()).cutOut(photo),
  classify: async (photo, bounds) => (await loadRecognizer()).classify(photo, bounds),
  translate: async (nameEn) => (await loadRecognizer()).translate(nameEn),
  hasLanguageModel: async () => (await loadRecognizer()).hasLanguageModel(),
  downloadLanguageModel: async () => (await loadRecognizer()).downloadLanguageModel(),
};

export async function createBrowserServices(fakes: FakeServices): Promise<Services> {
  return {
    ...fakes,
    ...(await openBrowserStorage(fakes)),
    flagStore,
    recognizer,
    imageResizer,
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
