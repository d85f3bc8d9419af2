import { DEMO_LABEL_ILLUSTRATIONS } from '@/dev/demo/demoLabels';
import { getDailyTargets } from '@/lib/dailyTargets/dailyTargets';
import { LABEL_SETS } from '@/lib/labelSets/labelSets';
import { type Driver, START_DATE } from '@/scripts/screenshots/driver';
import type { Scene } from '@/scripts/screenshots/scene';
import type { Strings } from '@/scripts/screenshots/strings';

const DAILY_TARGET_LABEL_IDS = getDailyTargets(START_DATE).map(({ labelId }) => labelId);

/** The missing labels of the set that the demo collection is closest to completing. */
const MISSING_LABEL_IDS = LABEL_SETS.map(({ slots }) =>
  slots.map(({ labelId }) => labelId).filter((labelId) => !DEMO_LABEL_ILLUSTRATIONS.has(labelId)),
).reduce((shortest, labelIds) => (labelIds.length < shortest.length ? labelIds : shortest));

/** Starts on the camera and ends with the last throw. */
async function catchLabels(app: Driver, { camera, capture }: Strings, labelIds: number[]): Promise<void> {
  for (const [index, labelId] of labelIds.entries()) {
    if (index > 0) await app.press(capture.exploreAgain);
    await app.changeSettings({ labelId });
    await app.press(camera.shutter);
    await app.press(capture.throwCapsule);
  }
}

export const REWARD_SCENES: Scene[] = [
  {
    name: 'reward-level',
    route: '/camera',
    settings: { pendingCollection: 'empty' },
    async run(app, strings) {
      const { announcements, camera, capture, common } = strings;
      await catchLabels(app, strings, DAILY_TARGET_LABEL_IDS);
      await app.saveScreenshot(undefined, announcements.levelReached);
      await app.saveScreenshot('daily-targets', announcements.dailyTargetsCompleted);
      await app.press(capture.exploreAgain);
      await app.saveScreenshot('camera', camera.dailyTargetsComplete);
      await app.press(common.close);
      await app.scrollToEnd();
      await app.saveScreenshot('home');
    },
  },
  {
    name: 'reward-label-set',
    route: '/camera',
    async run(app, strings) {
      await catchLabels(app, strings, MISSING_LABEL_IDS);
      await app.saveScreenshot(undefined, strings.announcements.labelSetCompleted);
    },
  },
];
