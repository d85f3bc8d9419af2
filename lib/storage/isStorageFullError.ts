const STORAGE_FULL_PATTERN = /ENOSPC|No space left|disk is full/i;

// iOS localises the message, so low free space also counts. A capture's files and rows take about 1 MB.
const LOW_STORAGE_BYTES = 5 * 1024 * 1024;

/** Read `availableBytes` before any clean-up, which would free space again. */
export function isStorageFullError(error: unknown, availableBytes: number): boolean {
  return availableBytes < LOW_STORAGE_BYTES || hasStorageFullMessage(error);
}

function hasStorageFullMessage(error: unknown): boolean {
  if (STORAGE_FULL_PATTERN.test(String(error))) return true;
  return (
    typeof error === 'object' && error !== null && 'cause' in error && hasStorageFullMessage(error.cause)
  );
}
