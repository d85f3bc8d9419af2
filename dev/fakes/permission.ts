import type { Permission, PermissionStatus } from '@/lib/services/permissions';

export type FakePermission = Permission & {
  status: PermissionStatus;
  /** The status after the system prompt: `requestable` is Android's first refusal, `blocked` a final one. */
  promptResult: PermissionStatus;
  promptCount: number;
};

export function createFakePermission(status: PermissionStatus): FakePermission {
  const permission: FakePermission = {
    status,
    promptResult: 'granted',
    promptCount: 0,
    getStatus: async () => permission.status,
    async request() {
      if (permission.status === 'requestable') {
        permission.promptCount += 1;
        permission.status = permission.promptResult;
      }
      return permission.status;
    },
  };
  return permission;
}
