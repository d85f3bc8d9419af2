import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/full';

import classifierAssetId from '@/assets/models/classifier.tflite';
import segmenterAssetId from '@/assets/models/segmenter.tflite';
import { readAsset } from '@/dev/readAsset';
import { createLiteRtModel } from '@/dev/wasm/liteRtModel';
import { createRecognizer } from '@/lib/recognition/createRecognizer';
import type { InferenceModel, ModelName } from '@/lib/recognition/inferenceModel';
import type { Recognizer } from '@/lib/services/recognizer';

const MODEL_ASSET_IDS: Record<ModelName, number> = {
  classifier: classifierAssetId,
  segmenter: segmenterAssetId,
};

function startLiteRt(): Promise<unknown> {
  // LiteRT logs its start-up to stderr, and Expo covers the app with every console.error.
  Object.assign(globalThis, { Module: { printErr: console.debug } });
  return loadLiteRt('/wasm/litert_wasm_internal.js');
}

async function loadModel(name: ModelName): Promise<InferenceModel> {
  await (getGlobalLiteRtPromise() ?? startLiteRt());
  return createLiteRtModel(await readAsset(MODEL_ASSET_IDS[name]));
}

export async function createWasmRecognizer(): Promise<Recognizer> {
  const Skia = JsiSkApi(await CanvasKitInit({ locateFile: (fileName) => `/wasm/${fileName}` }));
  return createRecognizer({ Skia, loadModel });
}
