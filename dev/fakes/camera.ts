import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import { SMALL_JPEG } from '@/dev/fakes/images';
import { createFakePermission, type FakePermission } from '@/dev/fakes/permission';
import type { CameraPreviewProps, CameraService } from '@/lib/services/camera';

export const CAMERA_BEHAVIORS = [
  'works',
  'neverReady',
  'mountError',
  'photoError',
  'photoNeverArrives',
] as const;

export type FakeCamera = CameraService & {
  permission: FakePermission;
  behavior: (typeof CAMERA_BEHAVIORS)[number];
  photo: Uint8Array;
  /** One item per takePhoto call. */
  photoRequests: { isFlashEnabled: boolean }[];
};

/** Its Preview draws nothing, so that plain Node can import this module. */
export function createFakeCamera(): FakeCamera {
  async function takePhoto(isFlashEnabled: boolean): Promise<Uint8Array> {
    camera.photoRequests.push({ isFlashEnabled });
    if (camera.behavior === 'photoError') throw new Error("camera.behavior is 'photoError'");
    return camera.behavior === 'works' ? camera.photo : new Promise(() => {});
  }

  function Preview({ ref, isFlashEnabled, onReady, onError }: CameraPreviewProps) {
    const reportMountResult = useEffectEvent(() => {
      if (camera.behavior === 'mountError') onError();
      else if (camera.behavior !== 'neverReady') onReady();
    });
    useEffect(() => reportMountResult(), []);
    useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(isFlashEnabled) }));
    return null;
  }

  const camera: FakeCamera = {
    permission: createFakePermission('granted'),
    behavior: 'works',
    photo: SMALL_JPEG,
    photoRequests: [],
    Preview,
  };
  return camera;
}
