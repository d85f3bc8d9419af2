import { useEffect, useState } from 'react';

import type { LoadStatus } from '@/hooks/useModelStatus';

const PREVIEW_TIMEOUT_MS = 15_000;

/** A camera that another app holds can report neither readiness nor an error, so loading times out. */
export function usePreviewStatus() {
  const [previewStatus, setPreviewStatus] = useState<LoadStatus>('loading');

  useEffect(() => {
    if (previewStatus !== 'loading') return;
    const timer = setTimeout(() => setPreviewStatus('error'), PREVIEW_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [previewStatus]);

  return { previewStatus, setPreviewStatus };
}
