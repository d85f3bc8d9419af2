import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { createRef } from 'react';

import { camera } from '@/lib/platform/camera';
import type { CameraHandle } from '@/lib/services/camera';
import { COMPLETE_JPEG, mockManipulate } from '@/test/platform/imageManipulatorMock';

const mockGetPermissions = jest.fn();
const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: () => mockGetPermissions(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = mockTakePicture;
    render() {
      return null;
    }
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SENSOR_SIZE = { width: 3024, height: 4032 };

function renderPreview(isFlashEnabled = false) {
  const picture = { release: jest.fn() };
  mockTakePicture.mockResolvedValue(picture);
  const ref = createRef<CameraHandle>();
  render(
    <camera.Preview ref={ref} isFlashEnabled={isFlashEnabled} onReady={jest.fn()} onError={jest.fn()} />,
  );
  if (!ref.current) throw new Error('ref.current is null after render');
  return { picture, handle: ref.current };
}

it('returns a full-sensor picture as a JPEG of 1600 pixels', async () => {
  const recording = mockManipulate(ImageManipulator.manipulate, { size: SENSOR_SIZE });

  expect(await renderPreview().handle.takePhoto()).toEqual(COMPLETE_JPEG);
  expect(recording.actions.at(-1)).toEqual({ resize: { width: 1200, height: 1600 } });
});

it('releases the picture when it cannot be encoded', async () => {
  mockManipulate(ImageManipulator.manipulate, {
    size: SENSOR_SIZE,
    decodingError: new Error('out of memory'),
  });
  const { picture, handle } = renderPreview();

  await expect(handle.takePhoto()).rejects.toThrow('out of memory');

  expect(picture.release).toHaveBeenCalledTimes(1);
});

it.each([
  [true, 'on'],
  [false, 'off'],
])('maps isFlashEnabled %p to the flash mode %s', (isFlashEnabled, expectedMode) => {
  renderPreview(isFlashEnabled);

  expect(screen.UNSAFE_getByType(CameraView).props.flash).toBe(expectedMode);
});

it('rejects a photo request after the preview unmounts', async () => {
  const { handle } = renderPreview();
  screen.unmount();

  await expect(handle.takePhoto()).rejects.toThrow('unmounted');
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission response %j to %s', async (response, expectedStatus) => {
  mockGetPermissions.mockResolvedValue(response);

  expect(await camera.permission.getStatus()).toBe(expectedStatus);
});
