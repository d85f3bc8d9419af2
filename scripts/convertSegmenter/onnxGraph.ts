import { onnx } from 'onnx-proto';

export type OnnxNode = onnx.INodeProto;

export type OnnxConstant = { dimensions: number[]; values: Float32Array };

export type OnnxGraph = {
  getProducer: (tensorName: string) => OnnxNode;
  getConstant: (tensorName: string) => OnnxConstant;
};

export function parseOnnxGraph(bytes: Uint8Array): OnnxGraph {
  const { graph } = onnx.ModelProto.decode(bytes);
  const producers = new Map(graph?.node?.map((node) => [node.output?.[0], node]));
  const initializers = new Map(graph?.initializer?.map((tensor) => [tensor.name, tensor]));

  return {
    getProducer(tensorName) {
      const node = producers.get(tensorName);
      if (!node) throw new Error(`no node produces tensor ${tensorName}`);
      return node;
    },
    getConstant(tensorName) {
      const tensor = initializers.get(tensorName);
      if (!tensor?.dims || !tensor.rawData) throw new Error(`tensor ${tensorName} is not an initializer`);
      return {
        dimensions: tensor.dims.map(Number),
        values: new Float32Array(new Uint8Array(tensor.rawData).buffer),
      };
    },
  };
}

export function getInputName(node: OnnxNode, inputIndex: number): string {
  const inputName = node.input?.[inputIndex];
  if (inputName === undefined) throw new Error(`${node.opType} node ${node.name} has no input ${inputIndex}`);
  return inputName;
}

/** Every kernel, stride and dilation in this network is the same on both axes. */
export function getSpatialAttribute(node: OnnxNode, attributeName: string): number {
  const value = node.attribute?.find(({ name }) => name === attributeName)?.ints?.[0];
  if (value === undefined)
    throw new Error(`${node.opType} node ${node.name} has no attribute ${attributeName}`);
  return Number(value);
}

/**
 * Returns the tensor whose height and width a Resize node copies. Its `sizes` input concatenates the batch and channel
 * counts with a chain of Cast, Concat, Unsqueeze and Gather nodes that starts at that tensor's Shape node.
 */
export function findResizeReferenceName(graph: OnnxGraph, resizeNode: OnnxNode): string {
  const sizesInputIndex = 3;
  const sizesNode = graph.getProducer(getInputName(resizeNode, sizesInputIndex));
  let node = graph.getProducer(getInputName(sizesNode, 1));
  while (node.opType !== 'Shape') node = graph.getProducer(getInputName(node, 0));
  return getInputName(node, 0);
}
