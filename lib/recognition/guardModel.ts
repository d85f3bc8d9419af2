import { Mutex } from 'async-mutex';

import type { InferenceModel } from '@/lib/recognition/inferenceModel';

/** Adds what react-native-fast-tflite lacks: an input size check, a lock and an output that the caller owns. */
export function guardModel(model: InferenceModel): InferenceModel {
  const { inputByteLength } = model;
  const runLock = new Mutex();

  return {
    inputByteLength,
    async run(input) {
      if (input.byteLength !== inputByteLength) {
        throw new Error(`input.byteLength is ${input.byteLength}, expected ${inputByteLength}`);
      }
      return runLock.runExclusive(async () => (await model.run(input)).slice(0));
    },
  };
}
