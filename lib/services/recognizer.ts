/** A rectangle in pixels of the upright photo. */
export type Bounds = { x: number; y: number; width: number; height: number };

export type Candidate = { labelId: number; confidence: number };

export type CutOut = {
  /** WebP with alpha and a white outline, at most CUT_OUT_MAX_EDGE pixels on the long edge. */
  cutOutImage: Uint8Array;
  subjectBounds: Bounds;
  /** Encodes the subject on white with a margin. Deferred, because only a saved capture needs it. */
  renderSubjectImage: () => Promise<Uint8Array>;
};

/** On-device AI. Every `photo` is an encoded image. */
export type Recognizer = {
  /** Loads the models once. A call after a rejection loads again. */
  loadModels: () => Promise<void>;
  /** Resolves to null when the photo has no subject. */
  cutOut: (photo: Uint8Array) => Promise<CutOut | null>;
  /** Resolves to candidates in descending confidence; none for a dark, blurred or blank photo. */
  classify: (photo: Uint8Array, subjectBounds: Bounds | null) => Promise<Candidate[]>;
  /** Resolves to null while the language model is missing. */
  translate: (nameEn: string) => Promise<string | null>;
  hasLanguageModel: () => Promise<boolean>;
  downloadLanguageModel: () => Promise<void>;
};
