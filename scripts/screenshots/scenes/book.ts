import { MAX_CUSTOM_NAME_LENGTH } from '@/constants/game';
import { formatPercent } from '@/lib/i18n/formatCount';
import type { Scene } from '@/scripts/screenshots/scene';
import { saveTopAndEnd } from '@/scripts/screenshots/scenes/start';

const EDGE_CASES = { pendingCollection: 'edgeCases' } as const;

export const BOOK_SCENES: Scene[] = [
  {
    name: 'collection',
    route: '/collection',
    async run(app, { collection, common }) {
      await app.saveScreenshot();
      await app.press(collection.sort);
      await app.saveScreenshot('sort');
      await app.press(collection.sortNames.rarity, 'radio');
      await app.press(collection.filter);
      await app.saveScreenshot('filter', collection.allRarities);
      await app.press(common.rarityNames[3], 'radio');
      await app.saveScreenshot('filtered');
      await app.page.getByRole('searchbox').fill('zzz');
      await app.saveScreenshot('no-results', collection.noResultsTitle);
      await app.press(collection.segments.labelSets, 'tab');
      await app.saveScreenshot('label-sets');
      await app.press(collection.notCollected);
      await app.saveScreenshot('slot-hint');
    },
  },
  {
    name: 'entry',
    route: '/entry/850',
    async run(app, { common, entry }) {
      await app.saveScreenshot();
      await app.press(entry.rename);
      await app.saveScreenshot('rename');
      await app.page.getByRole('textbox').fill('가'.repeat(MAX_CUSTOM_NAME_LENGTH + 1));
      await app.press(entry.save);
      await app.saveScreenshot('rename-error', entry.renameErrors.invalid);
      await app.press(common.cancel);
      await app.press(formatPercent(0.96));
      await app.saveScreenshot('photo');
      await app.press(common.close);
      await app.press(entry.deleteCapture('').trim());
      await app.saveScreenshot('delete', entry.deleteTitle);
      await app.press(common.cancel);
      await app.press(entry.shareTitle);
      await app.saveScreenshot('share', entry.shareDescription);
    },
  },
  {
    name: 'entry-long-name',
    route: '/entry/850',
    settings: EDGE_CASES,
    async run(app, { common, entry }) {
      await app.saveScreenshot();
      await app.press(entry.deleteCapture('').trim());
      await app.saveScreenshot('delete-last', entry.deleteTitle);
      await app.press(common.cancel);
      await app.press(entry.shareTitle);
      await app.saveScreenshot('share', entry.shareDescription);
    },
  },
  { name: 'entry-missing-image', route: '/entry/954', settings: EDGE_CASES },
  { name: 'entry-uncollected', route: '/entry/388', settings: { pendingCollection: 'empty' } },
  { name: 'entry-invalid', route: '/entry/1000', settings: { pendingCollection: 'empty' } },
  { name: 'history', route: '/history', run: saveTopAndEnd },
  { name: 'stats', route: '/stats', run: saveTopAndEnd },
  {
    name: 'edge-cases',
    route: '/collection',
    settings: EDGE_CASES,
    async run(app, { common }) {
      await app.saveScreenshot('collection');
      await app.press(common.tabs.history, 'tab');
      await app.saveScreenshot('history');
    },
  },
  {
    name: 'large',
    route: '/',
    settings: { pendingCollection: 'large' },
    async run(app, { backup, collection, common }) {
      await app.saveScreenshot('home');
      await app.press(common.tabs.stats, 'tab');
      await app.saveScreenshot('stats');
      await app.press(common.tabs.collection, 'tab');
      await app.saveScreenshot('collection');
      await app.press(collection.segments.labelSets, 'tab');
      await app.saveScreenshot('label-sets');
      await app.press(common.settings);
      await app.saveScreenshot('settings');
      await app.press(backup.backUp);
      await app.saveScreenshot('backup-progress', backup.writingTitle);
    },
  },
];
