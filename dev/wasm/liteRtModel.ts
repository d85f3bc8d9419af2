import { loadAndCompile, Tensor } from '@litertjs/core';

import type { InferenceModel } from '@/lib/recognition/inferenceModel';

/** `source` is a TFLite file's bytes or URL. loadLiteRt must have resolved. */
export async function createLiteRtModel(source: Uint8Array | string): Promise<InferenceModel> {
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  const [inputDetails] = model.getInputDetails();
  if (!inputDetails) throw new Error('the model has no input tensor');

  const InputArray = inputDetails.dtype === 'uint8' ? Uint8Array : Float32Array;
  const elementCount = inputDetails.shape.reduce((product, length) => product * length, 1);

  return {
    inputByteLength: elementCount * InputArray.BYTES_PER_ELEMENT,
    async run(input) {
      const inputTensor = new Tensor(new InputArray(input), inputDetails.shape);
      const [outputTensor] = await model.run([inputTensor]).finally(() => inputTensor.delete());
      if (!outputTensor) throw new Error('the model has no output tensor');

      const output = outputTensor.toTypedArray().slice().buffer;
      outputTensor.delete();
      return output;
    },
  };
}
