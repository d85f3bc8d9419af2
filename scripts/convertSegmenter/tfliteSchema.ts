// The parts of tensorflow/lite/schema/schema.fbs that the segmenter needs. A field's value is its index in its table.

export const FILE_IDENTIFIER = 'TFL3';
export const SCHEMA_VERSION = 3;
export const BUFFER_ALIGNMENT = 16;
export const EMPTY_BUFFER_INDEX = 0;

export const TensorType = { FLOAT32: 0, INT32: 2 } as const;
export const Padding = { SAME: 0 } as const;
export const ActivationFunctionType = { NONE: 0, RELU: 1 } as const;

export const ModelField = { version: 0, operatorCodes: 1, subgraphs: 2, description: 3, buffers: 4 } as const;
export const SubGraphField = { tensors: 0, inputs: 1, outputs: 2, operators: 3 } as const;
export const TensorField = { shape: 0, type: 1, buffer: 2, name: 3 } as const;
export const BufferField = { data: 0 } as const;
export const OperatorCodeField = { deprecatedBuiltinCode: 0, version: 2, builtinCode: 3 } as const;
export const OperatorField = {
  opcodeIndex: 0,
  inputs: 1,
  outputs: 2,
  builtinOptionsType: 3,
  builtinOptions: 4,
} as const;

export const Conv2DOptionsField = {
  padding: 0,
  strideW: 1,
  strideH: 2,
  fusedActivationFunction: 3,
  dilationWFactor: 4,
  dilationHFactor: 5,
} as const;
export const Pool2DOptionsField = {
  padding: 0,
  strideW: 1,
  strideH: 2,
  filterWidth: 3,
  filterHeight: 4,
} as const;
export const ConcatenationOptionsField = { axis: 0 } as const;
export const ResizeBilinearOptionsField = { halfPixelCenters: 3 } as const;

const BuiltinOptions = {
  NONE: 0,
  Conv2DOptions: 1,
  Pool2DOptions: 5,
  ConcatenationOptions: 10,
  AddOptions: 11,
  ResizeBilinearOptions: 15,
} as const;

export type BuiltinOperator = { builtinCode: number; version: number; optionsType: number };

export const BUILTIN_OPERATORS = {
  ADD: { builtinCode: 0, version: 1, optionsType: BuiltinOptions.AddOptions },
  CONCATENATION: { builtinCode: 2, version: 1, optionsType: BuiltinOptions.ConcatenationOptions },
  CONV_2D: { builtinCode: 3, version: 1, optionsType: BuiltinOptions.Conv2DOptions },
  LOGISTIC: { builtinCode: 14, version: 1, optionsType: BuiltinOptions.NONE },
  MAX_POOL_2D: { builtinCode: 17, version: 1, optionsType: BuiltinOptions.Pool2DOptions },
  // Version 3 added half_pixel_centers.
  RESIZE_BILINEAR: { builtinCode: 23, version: 3, optionsType: BuiltinOptions.ResizeBilinearOptions },
} satisfies Record<string, BuiltinOperator>;
