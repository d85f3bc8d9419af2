import { existsSync, mkdirSync, statfsSync } from 'node:fs';
import { open, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileStore, PickedFile } from '@/lib/services/files';

export function createDirectoryFileStore(directory: string): FileStore {
  mkdirSync(directory, { recursive: true });
  const getPath = (fileName: string) => path.join(directory, fileName);

  return {
    getUri: (fileName) => pathToFileURL(getPath(fileName)).href,
    read: async (fileName) => (existsSync(getPath(fileName)) ? readFile(getPath(fileName)) : null),
    write: (fileName, bytes) => writeFile(getPath(fileName), bytes),
    async createWriter(fileName) {
      const handle = await open(getPath(fileName), 'w');
      return { write: (bytes) => handle.writeFile(bytes), close: () => handle.close() };
    },
    delete: (fileName) => rm(getPath(fileName), { force: true }),
    listFileNames: () => readdir(directory),
    getAvailableBytes() {
      const { bavail, bsize } = statfsSync(directory);
      return bavail * bsize;
    },
  };
}

/** Unlike the phone's picker, this reads the original file, so disposing it deletes nothing. */
export async function openPickedFile(filePath: string | URL): Promise<PickedFile> {
  const handle = await open(filePath);
  const stats = await handle.stat();
  if (!stats.isFile()) throw new Error(`${String(filePath)} is not a regular file`);

  return {
    byteLength: stats.size,
    async read(offset, length) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    },
    dispose: () => handle.close(),
  };
}
