/** `requestable`: the system prompt can still be shown. `blocked`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export type Permission = {
  getStatus: () => Promise<PermissionStatus>;
  request: () => Promise<PermissionStatus>;
};
