import { useCallback, useEffect, useState } from 'react';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useBaseServices } from '@/hooks/useServices';
import type { Permission, PermissionStatus } from '@/lib/services/permissions';
import { logError } from '@/lib/utilities/logError';

/** `status` is null until first read. It is read again in the foreground, after a visit to the system settings. */
export function usePermission(permission: Permission) {
  const { system } = useBaseServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const [hasRequested, setHasRequested] = useState(false);

  const refresh = useCallback(() => permission.getStatus().then(setStatus, logError), [permission]);

  useEffect(() => {
    void refresh();
    return system.subscribeToForeground(() => void refresh());
  }, [refresh, system]);

  const { run: request } = useExclusiveAction(async () => {
    setStatus(await permission.request());
    setHasRequested(true);
  });

  return { status, hasRequested, request, refresh };
}
