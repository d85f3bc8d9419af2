import type { PermissionResponse } from 'expo';

import type { Permission, PermissionStatus } from '@/lib/services/permissions';

type PermissionMethod = () => Promise<PermissionResponse>;

function getPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

export function createPermission(
  getPermission: PermissionMethod,
  requestPermission: PermissionMethod,
): Permission {
  return {
    getStatus: async () => getPermissionStatus(await getPermission()),
    request: async () => getPermissionStatus(await requestPermission()),
  };
}
