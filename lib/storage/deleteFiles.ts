import type { FileStore } from '@/lib/services/files';
import { logError } from '@/lib/utilities/logError';
import { yieldToEventLoop } from '@/lib/utilities/timers';

// expo-file-system deletes synchronously, so a long list would block the JavaScript thread.
const FILES_PER_YIELD = 100;

/** Never rejects: a file that stays is deleted by the recovery after the next start-up. */
export async function deleteFiles(fileStore: FileStore, fileNames: readonly string[]): Promise<void> {
  for (const [index, fileName] of fileNames.entries()) {
    await fileStore.delete(fileName).catch(logError);
    if ((index + 1) % FILES_PER_YIELD === 0) await yieldToEventLoop();
  }
}

export function deleteAllFiles(fileStore: FileStore): Promise<void> {
  return fileStore.listFileNames().then((fileNames) => deleteFiles(fileStore, fileNames), logError);
}
