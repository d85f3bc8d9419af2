import { type Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileStore, FileWriter } from '@/lib/services/files';

const PATH_PATTERN = /[/\\]|^\.*$/;

export function deleteFileIfExists(file: File): void {
  if (file.exists) file.delete();
}

// File.write is not used: on Android it ignores a short write, which a nearly full disk causes.
function createFileWriter(file: File): FileWriter {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

/** Creates `directory` on the first write, and again if the system purges it. */
export function createFileStore(directory: Directory): FileStore {
  function getUri(fileName: string): string {
    // Paths.join resolves "..", which would reach the database.
    if (PATH_PATTERN.test(fileName)) throw new Error(`fileName "${fileName}" is a path, expected a name`);
    return Paths.join(directory, fileName);
  }
  const getFile = (fileName: string) => new File(getUri(fileName));

  return {
    getUri,
    async read(fileName) {
      const file = getFile(fileName);
      return file.exists ? file.bytes() : null;
    },
    async write(fileName, bytes) {
      const writer = createFileWriter(getFile(fileName));
      try {
        await writer.write(bytes);
      } finally {
        await writer.close();
      }
    },
    createWriter: async (fileName) => createFileWriter(getFile(fileName)),
    delete: async (fileName) => deleteFileIfExists(getFile(fileName)),
    // Directory.list blocks the JavaScript thread while it creates a native object for every file.
    listFileNames: async () => (directory.exists ? readDirectoryAsync(directory.uri) : []),
    getAvailableBytes: () => Paths.availableDiskSpace,
  };
}
