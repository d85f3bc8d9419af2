import { fromByteArray } from 'base64-js';
import { reloadAppAsync } from 'expo';

import type { DevSettings } from '@/dev/settings';
import { devSettings, updateDevSettings } from '@/dev/settingsStore';
import type { Services } from '@/lib/services/services';

export type PanelServices = Pick<Services, 'filePicker' | 'imageResizer'>;

const CHOSEN_PHOTO_MAX_EDGE = 1600;

/** The settings that are read once per launch. */
const LAUNCH_SETTINGS: (keyof DevSettings)[] = [
  'pendingCollection',
  'language',
  'textScale',
  'cameraSource',
  'recognizer',
  'languageModel',
  'locationSource',
  'banner',
  'database',
];

/** Changing one of these also selects the fake recognizer, without which it has no effect. */
const FAKE_RECOGNIZER_SETTINGS: (keyof DevSettings)[] = [
  'labelId',
  'confidence',
  'recognizerBehavior',
  'languageModel',
];

/** Resolves to null when the user cancels. */
async function pickPhotoBase64({ filePicker, imageResizer }: PanelServices): Promise<string | null> {
  const file = await filePicker.pickFile();
  if (!file) return null;

  const image = await file.read(0, file.byteLength).finally(file.dispose);
  return fromByteArray(await imageResizer.createJpeg(image, { maxEdge: CHOSEN_PHOTO_MAX_EDGE }));
}

export async function changeSettings(services: PanelServices, changes: Partial<DevSettings>): Promise<void> {
  const previousSettings = devSettings.getValue();
  const chosenPhotoBase64 =
    changes.cameraSource === 'file' ? await pickPhotoBase64(services) : previousSettings.chosenPhotoBase64;
  if (chosenPhotoBase64 === null) return;

  const needsFakeRecognizer = FAKE_RECOGNIZER_SETTINGS.some((name) => name in changes);
  const recognizer = needsFakeRecognizer ? 'fake' : previousSettings.recognizer;
  await updateDevSettings({ chosenPhotoBase64, recognizer, ...changes });
  const settings = devSettings.getValue();
  if (LAUNCH_SETTINGS.some((name) => settings[name] !== previousSettings[name])) await reloadAppAsync();
}
