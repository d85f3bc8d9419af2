import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import { memoizeByDatabase } from '@/lib/database/memoizeByDatabase';
import { cities } from '@/lib/database/schema';

const prepareQueries = memoizeByDatabase((connection) => ({
  addToCount: connection
    .insert(cities)
    .values({ name: sql.placeholder('name'), captureCount: sql.placeholder('countDelta') })
    .onConflictDoUpdate({
      target: cities.name,
      set: { captureCount: sql`capture_count + excluded.capture_count` },
    })
    .returning()
    .prepare(),
  delete: connection
    .delete(cities)
    .where(eq(cities.name, sql.placeholder('name')))
    .prepare(),
}));

/** Adds `countDelta` to the city's count. Call inside a transaction. */
export function updateCity(database: Database, name: string, countDelta: number): void {
  const queries = prepareQueries(database);
  const { captureCount } = queries.addToCount.get({ name, countDelta });
  if (captureCount === 0) queries.delete.run({ name });
}
