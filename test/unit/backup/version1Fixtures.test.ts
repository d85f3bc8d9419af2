import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

import { createSqlJsDatabase } from '@/dev/fakes/sqlDatabase';
import { getAchievementStates } from '@/lib/achievements/achievementStates';
import { openDatabase } from '@/lib/database/database';
import { getSettings } from '@/lib/settings/settings';
import { getCachedTranslation } from '@/lib/translation/translationCache';
import { readCollection, restoreFile } from '@/test/support/backups';
import { readCaptureRows } from '@/test/support/captures';
import { expectConsistentReadModels } from '@/test/support/expectConsistentReadModels';
import { createTestAppServices } from '@/test/support/services';

// Version 1 of the app wrote both files from one collection. Users have such files, so never regenerate them.
const BACKUP_FILE = Uint8Array.from(readFileSync('test/fixtures/version1/backup.json'));
const DATABASE_FILE = Uint8Array.from(readFileSync('test/fixtures/version1/database.sqlite'));

const DOCUMENT = JSON.parse(Buffer.from(BACKUP_FILE).toString());
const { onboardingDone, ...EXPECTED_SETTINGS } = DOCUMENT.settings;

const SCHEMA_QUERY = 'select type, name, sql from sqlite_master order by name';

function decodeImage(base64: string | undefined): Uint8Array | null {
  return base64 === undefined ? null : Uint8Array.from(Buffer.from(base64, 'base64'));
}

async function openFixtureDatabase() {
  const sqlJs = await initSqlJs();
  return openDatabase(createSqlJsDatabase(new sqlJs.Database(DATABASE_FILE.slice())));
}

it('restores every record, image, unlock and setting of a version 1 backup', async () => {
  const services = await createTestAppServices();

  await restoreFile(services, BACKUP_FILE);

  const { captures, achievements } = readCollection(services);
  expect(captures).toHaveLength(3);
  for (const { imagePath, thumbPath, ...fields } of DOCUMENT.captures) {
    const images = {
      image: decodeImage(DOCUMENT.images[fields.id]),
      cutOutImage: decodeImage(DOCUMENT.cutOuts[fields.id]),
    };
    expect(captures).toContainEqual(expect.objectContaining({ ...fields, ...images }));
  }
  expect(achievements).toEqual(expect.arrayContaining(DOCUMENT.achievements));
  expect(getSettings(services.database)).toMatchObject(EXPECTED_SETTINGS);
});

it('opens every row of a version 1 database', async () => {
  const database = await openFixtureDatabase();

  const rows = readCaptureRows(database).sort((first, second) => first.id.localeCompare(second.id));
  expect(rows).toMatchObject(DOCUMENT.captures);
  expect(getAchievementStates(database)).toEqual(DOCUMENT.achievements);
  expect(getSettings(database)).toMatchObject({ ...EXPECTED_SETTINGS, lastBackupAt: DOCUMENT.exportedAt });
  expect(getCachedTranslation(database, 'coffee mug')).toBe('머그잔');
  expectConsistentReadModels(database);
});

it('migrates a version 1 database to the schema of a new one', async () => {
  const { database: newDatabase } = await createTestAppServices();

  const database = await openFixtureDatabase();

  expect(database.sql.all(SCHEMA_QUERY)).toEqual(newDatabase.sql.all(SCHEMA_QUERY));
});
