import { type Table, writeFlatBuffer } from '@/scripts/convertSegmenter/flatBufferWriter';
import {
  BufferField,
  BUILTIN_OPERATORS,
  type BuiltinOperator,
  EMPTY_BUFFER_INDEX,
  ModelField,
  OperatorCodeField,
  OperatorField,
  SCHEMA_VERSION,
  SubGraphField,
  TensorField,
  TensorType,
} from '@/scripts/convertSegmenter/tfliteSchema';

/** The tables written so far. Operators are in execution order. */
export type TfliteGraph = { tensors: Table[]; buffers: Table[]; operators: Table[] };

export type FeatureShape = { edge: number; channelCount: number };

/** A float32 tensor of shape [1, edge, edge, channelCount]. */
export type FeatureMap = FeatureShape & { tensorIndex: number };

export type Operation = {
  operator: BuiltinOperator;
  inputIndices: number[];
  outputShape: FeatureShape;
  options?: Table;
};

const OPERATOR_CODES: BuiltinOperator[] = Object.values(BUILTIN_OPERATORS);

export function createTfliteGraph(): TfliteGraph {
  return { tensors: [], buffers: [{}], operators: [] };
}

export function addFeatureMap(graph: TfliteGraph, { edge, channelCount }: FeatureShape): FeatureMap {
  const tensorIndex = addTensor(graph, [1, edge, edge, channelCount], TensorType.FLOAT32, EMPTY_BUFFER_INDEX);
  return { edge, channelCount, tensorIndex };
}

/** Returns the tensor index. */
export function addConstant(graph: TfliteGraph, shape: number[], values: Float32Array | Int32Array): number {
  const bufferIndex =
    graph.buffers.push({ [BufferField.data]: { bytes: new Uint8Array(values.buffer) } }) - 1;
  return addTensor(
    graph,
    shape,
    values instanceof Int32Array ? TensorType.INT32 : TensorType.FLOAT32,
    bufferIndex,
  );
}

export function addOperation(graph: TfliteGraph, operation: Operation): FeatureMap {
  const { operator, inputIndices, outputShape, options } = operation;
  const output = addFeatureMap(graph, outputShape);
  const table: Table = {
    [OperatorField.opcodeIndex]: { int32: OPERATOR_CODES.indexOf(operator) },
    [OperatorField.inputs]: { int32s: inputIndices },
    [OperatorField.outputs]: { int32s: [output.tensorIndex] },
    [OperatorField.builtinOptionsType]: { int8: operator.optionsType },
  };
  if (options) table[OperatorField.builtinOptions] = { table: options };
  graph.operators.push(table);
  return output;
}

export function serializeGraph(graph: TfliteGraph, input: FeatureMap, output: FeatureMap): Uint8Array {
  const subgraph: Table = {
    [SubGraphField.tensors]: { tables: graph.tensors },
    [SubGraphField.inputs]: { int32s: [input.tensorIndex] },
    [SubGraphField.outputs]: { int32s: [output.tensorIndex] },
    [SubGraphField.operators]: { tables: graph.operators },
  };
  return writeFlatBuffer({
    [ModelField.version]: { int32: SCHEMA_VERSION },
    [ModelField.operatorCodes]: { tables: OPERATOR_CODES.map(createOperatorCodeTable) },
    [ModelField.subgraphs]: { tables: [subgraph] },
    [ModelField.description]: { string: 'U2-Net-p, converted from ONNX' },
    [ModelField.buffers]: { tables: graph.buffers },
  });
}

function addTensor(graph: TfliteGraph, shape: number[], type: number, bufferIndex: number): number {
  const tensorIndex = graph.tensors.length;
  graph.tensors.push({
    [TensorField.shape]: { int32s: shape },
    [TensorField.type]: { int8: type },
    [TensorField.buffer]: { int32: bufferIndex },
    [TensorField.name]: { string: `tensor${tensorIndex}` },
  });
  return tensorIndex;
}

function createOperatorCodeTable({ builtinCode, version }: BuiltinOperator): Table {
  return {
    [OperatorCodeField.deprecatedBuiltinCode]: { int8: builtinCode },
    [OperatorCodeField.version]: { int32: version },
    [OperatorCodeField.builtinCode]: { int32: builtinCode },
  };
}
