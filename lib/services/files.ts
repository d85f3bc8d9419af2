export type FileWriter = {
  write: (bytes: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
};

/** One flat directory. Callers store names, never URIs, because iOS moves the directory on update. */
export type FileStore = {
  /** The URI for display and sharing, valid until the app exits. Does not check that the file exists. */
  getUri: (fileName: string) => string;
  /** Resolves to null when the file is missing. */
  read: (fileName: string) => Promise<Uint8Array | null>;
  write: (fileName: string, bytes: Uint8Array) => Promise<void>;
  createWriter: (fileName: string) => Promise<FileWriter>;
  /** Does nothing when the file is missing. */
  delete: (fileName: string) => Promise<void>;
  listFileNames: () => Promise<string[]>;
  getAvailableBytes: () => number;
};

export type PickedFile = {
  byteLength: number;
  /** Resolves to at most `length` bytes starting at `offset`; empty at the end of the file. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
  /** Closes the file and deletes the picker's copy. */
  dispose: () => Promise<void>;
};

export type FilePicker = {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
};

export type ShareService = {
  /** Resolves the same way on success and on cancel. The receiver may read `uri` afterwards. */
  shareFile: (uri: string, mimeType: 'application/json' | 'image/png') => Promise<void>;
};
