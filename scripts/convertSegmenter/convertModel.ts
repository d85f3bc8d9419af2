import { RGB_CHANNEL_COUNT } from '@/lib/recognition/modelInputs';
import { parseOnnxGraph } from '@/scripts/convertSegmenter/onnxGraph';
import { convertNode } from '@/scripts/convertSegmenter/operations';
import {
  addFeatureMap,
  addOperation,
  createTfliteGraph,
  type FeatureMap,
  serializeGraph,
} from '@/scripts/convertSegmenter/tfliteGraph';

export type ConversionOptions = { inputName: string; inputEdge: number; outputName: string };

/** Converts only the nodes that `outputName` depends on. */
export function convertModel(
  onnxBytes: Uint8Array,
  { inputName, inputEdge, outputName }: ConversionOptions,
): Uint8Array {
  const source = parseOnnxGraph(onnxBytes);
  const target = createTfliteGraph();
  const input = addFeatureMap(target, { edge: inputEdge, channelCount: RGB_CHANNEL_COUNT });
  const featureMaps = new Map([[inputName, input]]);

  function convertTensor(tensorName: string): FeatureMap {
    const featureMap =
      featureMaps.get(tensorName) ??
      addOperation(target, convertNode({ source, target, convertTensor }, source.getProducer(tensorName)));
    featureMaps.set(tensorName, featureMap);
    return featureMap;
  }

  return serializeGraph(target, input, convertTensor(outputName));
}
