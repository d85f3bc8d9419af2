import { createFakeDisk, type DiskFault } from '@/dev/fakes/disk';
import type { FileStore, FileWriter } from '@/lib/services/files';

export type MemoryFileStore = FileStore & {
  files: Map<string, Uint8Array>;
  /** Assign another value to move the directory, as an iOS update does. */
  directoryUri: string;
};

// A full disk has no error code on a phone, only this text.
const FAULT_MESSAGES: Record<DiskFault, string> = {
  diskFull: 'ENOSPC (No space left on device)',
  ioError: 'EIO (I/O error)',
  crash: 'the process has crashed',
};

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteLength, chunk) => byteLength + chunk.byteLength, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.byteLength;
  }
  return bytes;
}

/** A write that meets a fault stores the first half of its bytes and rejects. */
export function createMemoryFileStore(disk = createFakeDisk()): MemoryFileStore {
  const files = new Map<string, Uint8Array>();

  function writeBytes(fileName: string, bytes: Uint8Array, storeBytes: (bytes: Uint8Array) => void): void {
    const hasCrashed = disk.fault === 'crash';
    const fault = disk.startOperation('write');
    if (!hasCrashed) storeBytes(fault ? bytes.slice(0, bytes.byteLength / 2) : bytes);
    if (fault) throw new Error(`write to ${fileName} failed: ${FAULT_MESSAGES[fault]}`);
  }

  // Chunks are joined only on close, which keeps a long write linear in time.
  function openWriter(fileName: string): FileWriter {
    const chunks: Uint8Array[] = [];
    return {
      write: async (bytes) => writeBytes(fileName, bytes, (chunk) => chunks.push(chunk.slice())),
      async close() {
        if (files.has(fileName)) files.set(fileName, concatenateBytes(chunks));
      },
    };
  }

  const store: MemoryFileStore = {
    files,
    directoryUri: 'file:///documents',
    getUri: (fileName) => `${store.directoryUri}/${fileName}`,
    read: async (fileName) => files.get(fileName) ?? null,
    write: async (fileName, bytes) => writeBytes(fileName, bytes, (content) => files.set(fileName, content)),
    async createWriter(fileName) {
      await store.write(fileName, new Uint8Array());
      return openWriter(fileName);
    },
    async delete(fileName) {
      const fault = disk.startOperation('delete');
      if (fault) throw new Error(`deletion of ${fileName} failed: ${FAULT_MESSAGES[fault]}`);
      files.delete(fileName);
    },
    listFileNames: async () => [...files.keys()],
    getAvailableBytes: () => (disk.fault === 'diskFull' ? 0 : disk.availableBytes),
  };
  return store;
}
