import {
  findResizeReferenceName,
  getInputName,
  getSpatialAttribute,
  type OnnxConstant,
  type OnnxGraph,
  type OnnxNode,
} from '@/scripts/convertSegmenter/onnxGraph';
import {
  addConstant,
  type FeatureMap,
  type Operation,
  type TfliteGraph,
} from '@/scripts/convertSegmenter/tfliteGraph';
import {
  ActivationFunctionType,
  BUILTIN_OPERATORS,
  ConcatenationOptionsField,
  Conv2DOptionsField,
  Padding,
  Pool2DOptionsField,
  ResizeBilinearOptionsField,
} from '@/scripts/convertSegmenter/tfliteSchema';

export type Conversion = {
  source: OnnxGraph;
  target: TfliteGraph;
  /** Converts the nodes that the tensor depends on, unless that has been done. */
  convertTensor: (tensorName: string) => FeatureMap;
};

const NHWC_CHANNEL_AXIS = 3;

export function convertNode(conversion: Conversion, node: OnnxNode): Operation {
  switch (node.opType) {
    case 'Conv':
      return convertConvolution(conversion, node, ActivationFunctionType.NONE);
    case 'Relu': {
      const convolutionNode = conversion.source.getProducer(getInputName(node, 0));
      return convertConvolution(conversion, convolutionNode, ActivationFunctionType.RELU);
    }
    case 'MaxPool':
      return convertMaxPool(conversion, node);
    case 'Concat':
      return convertConcatenation(conversion, node);
    case 'Resize':
      return convertResize(conversion, node);
    case 'Add':
      return { ...connectInputs(conversion, node), operator: BUILTIN_OPERATORS.ADD, options: {} };
    case 'Sigmoid':
      return { ...connectInputs(conversion, node), operator: BUILTIN_OPERATORS.LOGISTIC };
    default:
      throw new Error(`opType ${node.opType} is not supported`);
  }
}

/** For a node whose inputs are all feature maps. The output shape is that of the first. */
function connectInputs({ convertTensor }: Conversion, node: OnnxNode) {
  const inputs = (node.input ?? []).map(convertTensor);
  const outputShape = convertTensor(getInputName(node, 0));
  return { inputs, inputIndices: inputs.map(({ tensorIndex }) => tensorIndex), outputShape };
}

function convertConvolution(
  { source, target, convertTensor }: Conversion,
  node: OnnxNode,
  activation: number,
): Operation {
  const input = convertTensor(getInputName(node, 0));
  const weights = transposeToChannelsLast(source.getConstant(getInputName(node, 1)));
  const biases = source.getConstant(getInputName(node, 2));
  const constantIndices = [weights, biases].map(({ dimensions, values }) =>
    addConstant(target, dimensions, values),
  );
  const dilation = getSpatialAttribute(node, 'dilations');
  return {
    operator: BUILTIN_OPERATORS.CONV_2D,
    inputIndices: [input.tensorIndex, ...constantIndices],
    outputShape: { edge: input.edge, channelCount: biases.values.length },
    options: {
      [Conv2DOptionsField.padding]: { int8: Padding.SAME },
      [Conv2DOptionsField.strideW]: { int32: 1 },
      [Conv2DOptionsField.strideH]: { int32: 1 },
      [Conv2DOptionsField.fusedActivationFunction]: { int8: activation },
      [Conv2DOptionsField.dilationWFactor]: { int32: dilation },
      [Conv2DOptionsField.dilationHFactor]: { int32: dilation },
    },
  };
}

/** Reorders convolution weights from ONNX's OIHW to TFLite's OHWI. */
function transposeToChannelsLast({ dimensions, values }: OnnxConstant): OnnxConstant {
  const [outputCount = 1, inputCount = 1, height = 1, width = 1] = dimensions;
  const tapCount = height * width;
  const transposedValues = new Float32Array(values.length);
  values.forEach((value, index) => {
    const outputIndex = Math.floor(index / (inputCount * tapCount));
    const inputIndex = Math.floor(index / tapCount) % inputCount;
    transposedValues[(outputIndex * tapCount + (index % tapCount)) * inputCount + inputIndex] = value;
  });
  return { dimensions: [outputCount, height, width, inputCount], values: transposedValues };
}

function convertMaxPool(conversion: Conversion, node: OnnxNode): Operation {
  const { inputIndices, outputShape } = connectInputs(conversion, node);
  const stride = getSpatialAttribute(node, 'strides');
  const filterEdge = getSpatialAttribute(node, 'kernel_shape');
  return {
    operator: BUILTIN_OPERATORS.MAX_POOL_2D,
    inputIndices,
    outputShape: { ...outputShape, edge: Math.ceil(outputShape.edge / stride) },
    options: {
      [Pool2DOptionsField.padding]: { int8: Padding.SAME },
      [Pool2DOptionsField.strideW]: { int32: stride },
      [Pool2DOptionsField.strideH]: { int32: stride },
      [Pool2DOptionsField.filterWidth]: { int32: filterEdge },
      [Pool2DOptionsField.filterHeight]: { int32: filterEdge },
    },
  };
}

function convertConcatenation(conversion: Conversion, node: OnnxNode): Operation {
  const { inputs, inputIndices, outputShape } = connectInputs(conversion, node);
  return {
    operator: BUILTIN_OPERATORS.CONCATENATION,
    inputIndices,
    outputShape: { ...outputShape, channelCount: inputs.reduce((sum, input) => sum + input.channelCount, 0) },
    options: { [ConcatenationOptionsField.axis]: { int32: NHWC_CHANNEL_AXIS } },
  };
}

function convertResize({ source, target, convertTensor }: Conversion, node: OnnxNode): Operation {
  const input = convertTensor(getInputName(node, 0));
  const { edge } = convertTensor(findResizeReferenceName(source, node));
  const outputSize = Int32Array.of(edge, edge);
  return {
    operator: BUILTIN_OPERATORS.RESIZE_BILINEAR,
    inputIndices: [input.tensorIndex, addConstant(target, [outputSize.length], outputSize)],
    outputShape: { ...input, edge },
    options: { [ResizeBilinearOptionsField.halfPixelCenters]: { int8: Number(true) } },
  };
}
