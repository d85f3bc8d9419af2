import { Asset } from 'expo-asset';
import { loadTensorflowModel, type Tensor } from 'react-native-fast-tflite';

import classifierAssetId from '@/assets/models/classifier.tflite';
import segmenterAssetId from '@/assets/models/segmenter.tflite';
import type { InferenceModel, ModelName } from '@/lib/recognition/inferenceModel';

const MODEL_ASSET_IDS: Record<ModelName, number> = {
  classifier: classifierAssetId,
  segmenter: segmenterAssetId,
};

const ELEMENT_BYTE_LENGTHS: Partial<Record<Tensor['dataType'], number>> = { uint8: 1, float32: 4 };

function calculateByteLength(tensor: Tensor | undefined): number {
  const elementByteLength = tensor && ELEMENT_BYTE_LENGTHS[tensor.dataType];
  if (!elementByteLength) throw new Error(`input dataType is ${tensor?.dataType}, expected uint8 or float32`);
  return tensor.shape.reduce((byteLength, dimension) => byteLength * dimension, elementByteLength);
}

export async function loadModel(name: ModelName): Promise<InferenceModel> {
  // In an Android release build an asset id resolves to a resource name, which fast-tflite cannot open.
  const { localUri } = await Asset.fromModule(MODEL_ASSET_IDS[name]).downloadAsync();
  if (!localUri) throw new Error(`asset of model "${name}" has no localUri`);
  // No delegate, so the model runs on the CPU: a GPU delegate's results vary by phone.
  const model = await loadTensorflowModel({ url: localUri }, []);

  return {
    inputByteLength: calculateByteLength(model.inputs[0]),
    async run(input) {
      const [output] = await model.run([input]);
      if (!output) throw new Error(`model "${name}" returned no output tensor`);
      return output;
    },
  };
}
