import { RESET_WORD } from '@/lib/reset/resetData';
import { INVALID_BACKUPS, TOO_MANY_CAPTURES_BACKUP, VALID_BACKUP } from '@/scripts/screenshots/backupFiles';
import type { Scene } from '@/scripts/screenshots/scene';
import { saveTopAndEnd } from '@/scripts/screenshots/scenes/start';

const LARGE_FILE_TIMEOUT_MS = 300_000;

export const SETTINGS_SCENES: Scene[] = [
  {
    name: 'settings',
    route: '/settings',
    settings: { locationPermission: 'blocked' },
    async run(app, { common, settings }) {
      await saveTopAndEnd(app);
      await app.press(settings.location, 'switch');
      await app.saveScreenshot('location-blocked', settings.locationBlocked);
      await app.press(settings.resetAll);
      await app.saveScreenshot('reset', settings.resetTitle);
      await app.page.getByRole('textbox').fill(RESET_WORD);
      await app.saveScreenshot('reset-typed');
      await app.press(common.cancel);
      await app.press(settings.licenses);
      await app.saveScreenshot('licenses');
    },
  },
  {
    name: 'backup',
    route: '/settings',
    settings: { pendingCollection: 'edgeCases', disk: 'full' },
    async run(app, { backup, common }) {
      await app.press(backup.backUp);
      await app.saveScreenshot('storage-full', backup.failures.storageFull.title);
      await app.changeSettings({ disk: 'works' });
      await app.press(common.tryAgain);
      await app.saveScreenshot('created', backup.createdTitle);
    },
  },
  {
    name: 'restore',
    route: '/settings',
    async run(app, { backup, restore }) {
      await app.pickFile(backup.restore, VALID_BACKUP);
      await app.saveScreenshot('choice', restore.choiceTitle);
      await app.press(restore.replaceDescription(40));
      await app.saveScreenshot('confirmation', restore.confirmDescription);
      await app.press(restore.mergeInstead);
      await app.saveScreenshot('done', restore.restoredTitle);
    },
  },
  {
    name: 'restore-error',
    route: '/settings',
    settings: { pendingCollection: 'empty' },
    async run(app, { backup, restore, restoreFailures }) {
      for (const [index, { reason, content }] of INVALID_BACKUPS.entries()) {
        await app.pickFile(index === 0 ? backup.restore : restore.chooseFile, content);
        await app.saveScreenshot(reason, restoreFailures[reason].title);
      }
      await app.changeSettings({ disk: 'full' });
      await app.pickFile(restore.chooseFile, VALID_BACKUP);
      await app.saveScreenshot('storageFull', restoreFailures.storageFull.title);
      await app.changeSettings({ disk: 'failsToWrite' });
      await app.pickFile(restore.chooseFile, VALID_BACKUP);
      await app.saveScreenshot('failed', restoreFailures.failed.title);
      await app.changeSettings({ disk: 'works' });
      await app.pickFile(restore.chooseFile, TOO_MANY_CAPTURES_BACKUP);
      await app.saveScreenshot('progress', restore.readingTitle);
      await app.waitForText(restoreFailures.tooManyCaptures.title, LARGE_FILE_TIMEOUT_MS);
      await app.saveScreenshot('tooManyCaptures');
    },
  },
];
