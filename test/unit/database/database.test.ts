import { readMigrationFiles } from 'drizzle-orm/migrator';

import { runInTransaction } from '@/lib/database/database';
import bundledMigrations from '@/lib/database/migrations/statements.json';
import { translations } from '@/lib/database/schema';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

let services: TestAppServices;

beforeEach(async () => {
  services = await createTestAppServices();
});

function insertTranslation(nameKo: string): void {
  services.database.sql.insert(translations).values({ nameEn: 'mug', nameKo, cachedAt: '' }).run();
}

it('bundles the statements of every generated migration', () => {
  const migrations = readMigrationFiles({ migrationsFolder: 'lib/database/migrations' });

  expect(bundledMigrations).toEqual(migrations.map(({ sql }) => sql.map((statement) => statement.trim())));
});

it('overwrites deleted content', () => {
  expect(services.database.sql.values('pragma secure_delete')).toEqual([[1]]);
});

it('notifies subscribers once after a commit', () => {
  const listener = jest.fn();
  services.database.revision.subscribe(listener);

  runInTransaction(services.database, () => insertTranslation('머그잔'));

  expect(listener).toHaveBeenCalledTimes(1);
});

it('rolls back without a new revision when the callback throws', () => {
  const { database } = services;
  const initialRevision = database.revision.getValue();
  const insertTwice = () => ['머그잔', '컵'].forEach(insertTranslation);

  expect(() => runInTransaction(database, insertTwice)).toThrow('UNIQUE constraint failed');
  expect(database.sql.select().from(translations).all()).toEqual([]);
  expect(database.revision.getValue()).toBe(initialRevision);
});

it('rethrows SQLITE_FULL, not the error of the rollback that follows it', () => {
  services.sqlConnection.run('pragma max_page_count = 1');

  expect(() => runInTransaction(services.database, () => insertTranslation('잔'.repeat(100_000)))).toThrow(
    'database or disk is full',
  );
});
