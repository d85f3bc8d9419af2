import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { createPermission } from '@/lib/platform/permission';
import type { CameraPreviewProps, CameraService } from '@/lib/services/camera';

async function takePhoto(cameraView: CameraView | null): Promise<Uint8Array> {
  if (!cameraView) throw new Error('takePhoto was called after CameraView unmounted');
  const { uri } = await cameraView.takePictureAsync({ imageType: 'jpg' });
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

function WebcamPreview({ ref, onReady, onError }: CameraPreviewProps) {
  const cameraViewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(cameraViewRef.current) }), []);
  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const webcam: CameraService = {
  permission: createPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  Preview: WebcamPreview,
};
