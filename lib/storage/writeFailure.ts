import type { FileStore } from '@/lib/services/files';
import { isStorageFullError } from '@/lib/storage/isStorageFullError';
import { logError } from '@/lib/utilities/logError';

export type WriteFailure = { status: 'storageFull' } | { status: 'failed' };

/** Logs and classifies `error`. Call it before deleting any file, because it reads the free space. */
export function toWriteFailure(error: unknown, fileStore: FileStore): WriteFailure {
  logError(error);
  return { status: isStorageFullError(error, fileStore.getAvailableBytes()) ? 'storageFull' : 'failed' };
}
