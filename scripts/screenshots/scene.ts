import type { DevSettings } from '@/dev/settings';
import { Driver, type DriverOptions } from '@/scripts/screenshots/driver';
import { getStrings, type Strings } from '@/scripts/screenshots/strings';

/** One launch of the app. Without `run`, its first screen is saved. */
export type Scene = {
  name: string;
  route: string;
  settings?: Partial<DevSettings>;
  /** Its screenshots are consecutive frames, which get a contact sheet of their own. */
  isSequence?: boolean;
  run?: (app: Driver, strings: Strings) => Promise<void>;
};

const BASE_SETTINGS: Partial<DevSettings> = {
  pendingCollection: 'demo',
  recognizer: 'fake',
  cameraSource: 'illustration',
  labelId: 850,
  cameraPermission: 'granted',
  randomValue: 0,
  isPanelButtonVisible: false,
};

export async function runScene(scene: Scene, options: DriverOptions): Promise<void> {
  const { language, textScale } = options.variant;
  const app = new Driver(scene.name, options);
  await app.launch(scene.route, { ...BASE_SETTINGS, language, textScale, ...scene.settings });
  await (scene.run ? scene.run(app, getStrings(language)) : app.saveScreenshot());
}
