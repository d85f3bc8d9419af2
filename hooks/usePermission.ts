import { useEffect, useState } from 'react';

import { useBaseServices } from '@/hooks/useServices';
import type { Permission, PermissionStatus } from '@/lib/services/permissions';
import { logError } from '@/lib/utilities/logError';

/** `status` is null until first read. It is read again in the foreground, after a visit to the system settings. */
export function usePermission(permission: Permission) {
  const { system } = useBaseServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const readStatus = () => void permission.getStatus().then(setStatus, logError);
    readStatus();
    return system.subscribeToForeground(readStatus);
  }, [permission, system]);

  async function request(): Promise<PermissionStatus> {
    const nextStatus = await permission.request();
    setStatus(nextStatus);
    return nextStatus;
  }

  return { status, request };
}
