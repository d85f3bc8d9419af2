import type { ComponentType, Ref } from 'react';

import type { Permission } from '@/lib/services/permissions';

export type CameraHandle = {
  /** Resolves to an upright JPEG and leaves no file. May never settle, so callers apply a timeout. */
  takePhoto: () => Promise<Uint8Array>;
};

export type CameraPreviewProps = {
  ref: Ref<CameraHandle>;
  isFlashEnabled: boolean;
  /** Called when takePhoto becomes usable: once per mount on iOS, and after every return to the foreground on Android. */
  onReady: () => void;
  onError: () => void;
};

export type CameraService = {
  permission: Permission;
  /** Fills its parent. Only one may be mounted at a time. */
  Preview: ComponentType<CameraPreviewProps>;
};
