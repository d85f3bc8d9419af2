import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { colors } from '@/constants/colors';
import type { Driver } from '@/scripts/screenshots/driver';
import type { Scene } from '@/scripts/screenshots/scene';

const SPLASH_IMAGE_PATH = path.resolve(__dirname, '../../../assets/icons/splash.png');

/** The splash screen is native, so this draws its image and background as the app config describes them. */
async function saveSplashScreen(app: Driver): Promise<void> {
  const source = `data:image/png;base64,${await readFile(SPLASH_IMAGE_PATH, 'base64')}`;
  await app.page.goto('about:blank');
  await app.page.setContent(
    `<body style="height: 100vh; margin: 0; background: ${colors.page} url(${source}) center / 160px no-repeat">`,
  );
  await app.saveScreenshot();
}

export async function saveTopAndEnd(app: Driver): Promise<void> {
  await app.saveScreenshot();
  await app.scrollToEnd();
  await app.saveScreenshot('end');
}

export const START_SCENES: Scene[] = [
  { name: 'splash', route: '/', settings: { pendingCollection: 'empty' }, run: saveSplashScreen },
  {
    name: 'onboarding',
    route: '/',
    settings: { pendingCollection: 'firstLaunch', cameraPermission: 'requestable', promptResult: 'blocked' },
    async run(app, { camera, onboarding }) {
      await app.saveScreenshot('camera');
      await app.press(onboarding.allowCamera);
      await app.saveScreenshot('denied', camera.permissionTitle);
      await app.press(onboarding.continueWithoutCamera);
      await app.saveScreenshot('location', onboarding.locationTitle);
    },
  },
  { name: 'home', route: '/', run: saveTopAndEnd },
  {
    name: 'home-banner',
    route: '/',
    settings: { pendingCollection: 'edgeCases', banner: 'filled' },
    run: saveTopAndEnd,
  },
  {
    name: 'empty',
    route: '/',
    settings: { pendingCollection: 'empty' },
    async run(app, { common }) {
      for (const [routeName, label] of Object.entries(common.tabs)) {
        await app.press(label, 'tab');
        await app.saveScreenshot(routeName);
      }
    },
  },
  {
    name: 'error-database',
    route: '/',
    settings: { pendingCollection: 'empty', database: 'failsToOpen' },
    run: (app, { startup }) => app.saveScreenshot(undefined, startup.databaseErrorTitle),
  },
  {
    name: 'error-unexpected',
    route: '/',
    settings: { pendingCollection: 'empty', banner: 'throws' },
    run: (app, { startup }) => app.saveScreenshot(undefined, startup.unexpectedErrorTitle),
  },
  { name: 'error-route', route: '/nowhere', settings: { pendingCollection: 'empty' } },
];
