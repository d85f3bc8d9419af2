import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';

import { createLiteRtModel } from '@/dev/wasm/liteRtModel';
import type { InferenceModel, ModelName } from '@/lib/recognition/inferenceModel';

const MODEL_DIRECTORY = path.resolve(__dirname, '../../assets/models');
const INFORMATIONAL_LOG_PATTERN = /^(INFO|WARNING): /;

export function loadBundledModel(name: ModelName): Promise<InferenceModel> {
  return loadModelFile(path.join(MODEL_DIRECTORY, `${name}.tflite`));
}

export async function loadModelFile(modelPath: string): Promise<InferenceModel> {
  await (getGlobalLiteRtPromise() ?? loadLiteRtAsWorker());
  return createLiteRtModel(new Uint8Array(await readFile(modelPath)));
}

/** LiteRT.js loads only in a page or a web worker, so Node is given the globals that a worker has. */
async function loadLiteRtAsWorker(): Promise<void> {
  const requireModule = createRequire(__filename);
  const importModuleFactory: (scriptPath: string) => unknown = requireModule;
  const wasmDirectory = path.resolve(requireModule.resolve('@litertjs/core'), '../../wasm');
  Object.assign(globalThis, {
    self: globalThis,
    Module: { printErr: printRuntimeError },
    importScripts: (scriptPath: string) =>
      Object.assign(globalThis, { ModuleFactory: importModuleFactory(scriptPath) }),
  });

  // loadLiteRt always warns that Node has no WebGPU, and has no option to skip that probe.
  const { warn } = console;
  console.warn = () => {};
  await loadLiteRt(wasmDirectory).finally(() => (console.warn = warn));
}

function printRuntimeError(line: string): void {
  if (!INFORMATIONAL_LOG_PATTERN.test(line)) console.error(line);
}
