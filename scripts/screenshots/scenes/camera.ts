import type { DevSettings } from '@/dev/settings';
import type { Scene } from '@/scripts/screenshots/scene';

function createStateScene(stateName: string, settings: Partial<DevSettings>): Scene {
  return {
    name: `camera-${stateName}`,
    route: '/camera',
    settings: { pendingCollection: 'empty', ...settings },
  };
}

export const CAMERA_SCENES: Scene[] = [
  createStateScene('denied', { cameraPermission: 'blocked' }),
  createStateScene('starting', { cameraBehavior: 'neverReady' }),
  createStateScene('error', { cameraBehavior: 'mountError' }),
  createStateScene('model-loading', { recognizerBehavior: 'neverLoads' }),
  createStateScene('model-error', { recognizerBehavior: 'loadError' }),
  {
    name: 'camera',
    route: '/camera',
    settings: { cameraSource: 'coffee', confidence: 'low' },
    async run(app, { camera, capture }) {
      await app.saveScreenshot('ready', camera.statuses.ready);
      await app.press(camera.turnFlashOn);
      await app.press(camera.shutter);
      await app.saveScreenshot('not-recognized', capture.failures.unrecognized);
      await app.press(camera.shutter);
      await app.saveScreenshot('not-recognized-twice', camera.notInBookHint);
      await app.changeSettings({ recognizerBehavior: 'inferenceError' });
      await app.press(camera.shutter);
      await app.saveScreenshot('inference-error', capture.failures.modelError);
      await app.changeSettings({ recognizerBehavior: 'neverFinishes' });
      await app.press(camera.shutter);
      await app.saveScreenshot('recognizing', camera.statuses.recognizing);
    },
  },
];
