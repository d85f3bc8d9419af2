import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import migrations from '@/lib/database/migrations/statements.json';
import type * as schema from '@/lib/database/schema';
import { createObservable, type Observable } from '@/lib/utilities/observable';

export type SqlDatabase = BaseSQLiteDatabase<'sync', unknown, typeof schema>;

export type Database = {
  sql: SqlDatabase;
  /** Serialises the operations that change both files and rows: save, delete, backup, restore and reset. */
  writeLock: Mutex;
  /** Increments after every commit. */
  revision: Observable<number>;
};

/** Configures and migrates the connection. Rejects, with the file unchanged, when a migration fails. */
export async function openDatabase(sql: SqlDatabase): Promise<Database> {
  // These pragmas return a row. On expo-sqlite, run() would leave them in progress and block the next commit.
  sql.all('pragma journal_mode = wal');
  sql.all('pragma secure_delete = on');

  const database = { sql, writeLock: new Mutex(), revision: createObservable(0) };
  applyMigrations(database);
  return database;
}

/** `callback` must be synchronous and must not start another transaction. */
export function runInTransaction<Result>(database: Database, callback: () => Result): Result {
  let result: Result;
  database.sql.run('begin immediate');
  try {
    result = callback();
    database.sql.run('commit');
  } catch (error) {
    rollBackTransaction(database.sql);
    throw error;
  }
  database.revision.setValue(database.revision.getValue() + 1);
  return result;
}

function rollBackTransaction(sql: SqlDatabase): void {
  try {
    sql.run('rollback');
  } catch {
    // After SQLITE_FULL, SQLite has already rolled back. This second error must not replace the first.
  }
}

/** SQLite's user_version holds the number of applied migrations and commits together with them. */
function applyMigrations(database: Database): void {
  const appliedCount = database.sql.values<[number]>('pragma user_version')[0]?.[0] ?? 0;
  if (appliedCount > migrations.length) {
    throw new Error(`user_version is ${appliedCount}, expected at most ${migrations.length}`);
  }
  if (appliedCount === migrations.length) return;

  runInTransaction(database, () => {
    for (const statement of migrations.slice(appliedCount).flat()) database.sql.run(statement);
    database.sql.run(`pragma user_version = ${migrations.length}`);
  });
}
