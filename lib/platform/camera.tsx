import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { encodeJpeg } from '@/lib/platform/encodeJpeg';
import { createPermission } from '@/lib/platform/permission';
import type { CameraPreviewProps, CameraService } from '@/lib/services/camera';

/** Larger than the stored image, so that a small subject stays sharp when it is cropped. */
const PHOTO_MAX_EDGE = 1600;
const PHOTO_QUALITY = 0.92;

/** Android defaults to the full sensor. iOS accepts only its own presets, whose default is 4:3. */
const PICTURE_SIZE = Platform.select({ android: '1600x1200' });

// iOS returns the full sensor image with an EXIF orientation, so it is rotated and downscaled natively.
// With pictureRef the camera writes no file of its own.
async function takePhoto(cameraView: CameraView | null): Promise<Uint8Array> {
  if (!cameraView) throw new Error('takePhoto was called after CameraView unmounted');
  const picture = await cameraView.takePictureAsync({ pictureRef: true });
  try {
    return await encodeJpeg(picture, { maxEdge: PHOTO_MAX_EDGE }, PHOTO_QUALITY);
  } finally {
    picture.release();
  }
}

function CameraPreview({ ref, isFlashEnabled, onReady, onError }: CameraPreviewProps) {
  const cameraViewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(cameraViewRef.current) }), []);

  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      flash={isFlashEnabled ? 'on' : 'off'}
      pictureSize={PICTURE_SIZE}
      animateShutter={false}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: CameraService = {
  permission: createPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  Preview: CameraPreview,
};
