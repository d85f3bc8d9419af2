import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { useAttemptController } from '@/hooks/useAttempt';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { type PhotoFailure, photographObject } from '@/lib/attempt/photographObject';
import type { CameraHandle } from '@/lib/services/camera';

export type ShutterFailure = { reason: PhotoFailure; consecutiveCount: number };

/** Takes one photo at a time, and opens the capture screen when it is recognised. */
export function useShutter() {
  const services = useServices();
  const { discardAttemptUnlessSaveFailed, startAttempt } = useAttemptController();
  const cameraRef = useRef<CameraHandle>(null);
  const [frozenPhotoUri, setFrozenPhotoUri] = useState<string | null>(null);
  const [failure, setFailure] = useState<ShutterFailure | null>(null);

  const { run: pressShutter, isPending } = useExclusiveAction(async () => {
    if (cameraRef.current === null) return;
    discardAttemptUnlessSaveFailed();
    services.haptics.play('impact');
    const result = await photographObject(services, cameraRef.current, setFrozenPhotoUri);

    if (result.status === 'recognized') {
      startAttempt(result.attempt);
      // The preview unmounts when the player leaves. The attempt then waits to be resumed from the camera.
      if (cameraRef.current !== null) router.navigate('/capture');
      return;
    }
    const consecutiveCount = failure?.reason === result.status ? failure.consecutiveCount + 1 : 1;
    setFailure({ reason: result.status, consecutiveCount });
    setFrozenPhotoUri(null);
    services.haptics.play('warning');
  });

  return { cameraRef, pressShutter, frozenPhotoUri, failure, isBusy: isPending || frozenPhotoUri !== null };
}
