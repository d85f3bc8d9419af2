export type ModelName = 'classifier' | 'segmenter';

/** A TFLite model with one input tensor and one output tensor, as a runtime exposes it. */
export type InferenceModel = {
  inputByteLength: number;
  /** Need not validate `input` or be re-entrant, and may overwrite the returned buffer on its next call. */
  run: (input: ArrayBuffer) => Promise<ArrayBuffer>;
};

export type ModelLoader = (name: ModelName) => Promise<InferenceModel>;
