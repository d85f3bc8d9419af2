import type { MemoryFileStore } from '@/dev/fakes/fileStore';
import type { FilePicker, ShareService } from '@/lib/services/files';

export type FakeFilePicker = FilePicker & {
  /** The content of the file that the user picks, or null to cancel. */
  file: Uint8Array | null;
  readByteCount: number;
  /** Picked files that have not been disposed. */
  openFileCount: number;
  pickCount: number;
};

export function createFakeFilePicker(): FakeFilePicker {
  const picker: FakeFilePicker = {
    file: null,
    readByteCount: 0,
    openFileCount: 0,
    pickCount: 0,
    async pickFile() {
      const { file } = picker;
      picker.pickCount += 1;
      if (!file) return null;

      picker.openFileCount += 1;
      return {
        byteLength: file.byteLength,
        async read(offset, length) {
          const chunk = file.slice(offset, offset + length);
          picker.readByteCount += chunk.byteLength;
          return chunk;
        },
        async dispose() {
          picker.openFileCount -= 1;
        },
      };
    },
  };
  return picker;
}

export type SharedFile = { fileName: string; mimeType: string; bytes: Uint8Array };

export type FakeShareService = ShareService & { sharedFiles: SharedFile[] };

/** Rejects unless the shared URI is a file of `store`. */
export function createFakeShareService(store: MemoryFileStore): FakeShareService {
  const sharedFiles: SharedFile[] = [];

  return {
    sharedFiles,
    async shareFile(uri, mimeType) {
      const file = [...store.files].find(([fileName]) => store.getUri(fileName) === uri);
      if (!file) throw new Error(`uri ${uri} is not a file in ${store.directoryUri}`);
      const [fileName, bytes] = file;
      sharedFiles.push({ fileName, mimeType, bytes });
    },
  };
}
