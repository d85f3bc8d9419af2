import type { Database, SqlDatabase } from '@/lib/database/database';

/**
 * Returns a getter that calls `createValue` once per database. Its main use is prepared statements:
 * drizzle never finalises one on expo-sqlite, and building a query costs more than running it.
 */
export function memoizeByDatabase<Value extends object>(
  createValue: (connection: SqlDatabase) => Value,
): (database: Database) => Value {
  const values = new WeakMap<Database, Value>();

  return (database) => {
    const value = values.get(database) ?? createValue(database.sql);
    values.set(database, value);
    return value;
  };
}
