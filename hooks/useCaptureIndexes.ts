import { useMemo } from 'react';

/** List data for an entry's captures. Each visible cell reads its own row with getEntryCapture. */
export function useCaptureIndexes(captureCount: number): number[] {
  return useMemo(() => Array.from({ length: captureCount }, (_, index) => index), [captureCount]);
}
