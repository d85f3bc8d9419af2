import type { DevSettings } from '@/dev/settings';
import type { Scene } from '@/scripts/screenshots/scene';

const COMMON_LABEL_ID = 504;
const LEGENDARY_LABEL_ID = 698;
const LONGEST_NAME_LABEL_ID = 229;
const ESCAPE_RANDOM_VALUE = 0.999;

/** `run` starts on the capture screen, before the throw. */
function createCaptureScene(
  name: string,
  settings: Partial<DevSettings>,
  run: NonNullable<Scene['run']>,
): Scene {
  return {
    name,
    route: '/camera',
    settings,
    async run(app, strings) {
      await app.press(strings.camera.shutter);
      await app.waitForText(strings.capture.chance);
      await run(app, strings);
    },
  };
}

function createCatchScene(name: string, settings: Partial<DevSettings>): Scene {
  return createCaptureScene(name, settings, async (app, { capture }) => {
    await app.saveScreenshot('ready');
    await app.press(capture.throwCapsule);
    await app.saveScreenshot('caught', capture.viewInCollection);
  });
}

function createSequenceScene(name: string, durationMs: number, settings: Partial<DevSettings>): Scene {
  const scene = createCaptureScene(name, { pendingCollection: 'empty', ...settings }, (app, { capture }) =>
    app.recordFrames(capture.throwCapsule, durationMs),
  );
  return { ...scene, isSequence: true };
}

export const CAPTURE_SCENES: Scene[] = [
  createCatchScene('capture-repeat', {}),
  createCatchScene('capture-legendary', { pendingCollection: 'empty', labelId: LEGENDARY_LABEL_ID }),
  createCatchScene('capture-long-name', { labelId: LONGEST_NAME_LABEL_ID }),
  createCatchScene('capture-center-crop', {
    cameraSource: 'cat',
    labelId: 281,
    recognizerBehavior: 'noSubject',
  }),
  createCatchScene('capture-real-models', {
    pendingCollection: 'empty',
    recognizer: 'real',
    cameraSource: 'coffee',
  }),
  createCaptureScene(
    'capture-escape',
    {
      pendingCollection: 'empty',
      confidence: 'ambiguous',
      randomValue: ESCAPE_RANDOM_VALUE,
      rewardedAd: 'failsToLoad',
    },
    async (app, { camera, capture, common }) => {
      await app.press(capture.showCandidates);
      await app.saveScreenshot('candidates', capture.candidatesDescription);
      await app.press(common.cancel);
      await app.press(capture.throwCapsule);
      await app.saveScreenshot('escaped', capture.escaped);
      await app.press(capture.retry);
      await app.saveScreenshot('ad-unavailable', capture.adMessages.unavailable);
      await app.press(common.close);
      await app.saveScreenshot('resumable', camera.resume);
      await app.press(camera.resume);
      await app.changeSettings({ rewardedAd: 'neverLoads' });
      await app.press(capture.retry);
      await app.saveScreenshot('ad-loading');
    },
  ),
  createCaptureScene('capture-storage-full', { pendingCollection: 'empty' }, async (app, { capture }) => {
    await app.changeSettings({ disk: 'full' });
    await app.press(capture.throwCapsule);
    await app.saveScreenshot(undefined, capture.failures.storageFull);
  }),
  createCaptureScene(
    'capture-translation',
    { pendingCollection: 'empty', languageModel: 'missing', network: 'cellular' },
    async (app, { translation }) => {
      await app.saveScreenshot('missing', translation.showConsent);
      await app.press(translation.showConsent);
      await app.saveScreenshot('consent', translation.consentTitle);
    },
  ),
  createSequenceScene('sequence-common', 4800, { labelId: COMMON_LABEL_ID }),
  createSequenceScene('sequence-legendary', 6450, { labelId: LEGENDARY_LABEL_ID }),
  createSequenceScene('sequence-escape', 3150, { randomValue: ESCAPE_RANDOM_VALUE }),
];
