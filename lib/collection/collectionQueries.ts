import { asc, desc, type SQL, sql } from 'drizzle-orm';

import type { Rarity } from '@/constants/game';
import { createSearchPattern } from '@/lib/collection/searchKeys';
import type { Database } from '@/lib/database/database';
import { memoizeByDatabase } from '@/lib/database/memoizeByDatabase';
import { entries } from '@/lib/database/schema';

export const COLLECTION_SORTS = ['newest', 'rarity', 'name'] as const;

export type CollectionSort = (typeof COLLECTION_SORTS)[number];

const prepareQueries = memoizeByDatabase((connection) => {
  const rarity = sql.placeholder('rarity');
  const searchKey = sql`iif(${sql.placeholder('isInitialsOnly')}, ${entries.initialsSearchKey}, ${entries.jamoSearchKey})`;

  // instr, unlike LIKE, has no wildcards, and it finds an empty pattern in every key.
  const prepareSortedQuery = (...order: SQL[]) =>
    connection
      .select({ labelId: entries.labelId })
      .from(entries)
      .where(
        sql`(${rarity} is null or ${entries.rarity} = ${rarity}) and instr(${searchKey}, ${sql.placeholder('text')})`,
      )
      .orderBy(...order, asc(entries.labelId))
      .prepare();

  return {
    newest: prepareSortedQuery(desc(entries.latestTime)),
    rarity: prepareSortedQuery(desc(entries.rarity), desc(entries.latestTime)),
    name: prepareSortedQuery(asc(entries.sortKey)),
    unsorted: connection.select({ labelId: entries.labelId }).from(entries).prepare(),
  };
});

/** Returns only keys. Each visible card reads its own row with getEntry. */
export function getCollectionLabelIds(
  database: Database,
  rarity: Rarity | null,
  sort: CollectionSort,
  searchText: string,
): number[] {
  const { text, isInitialsOnly } = createSearchPattern(searchText);
  const parameters = { rarity, text, isInitialsOnly: Number(isInitialsOnly) };
  // values() skips drizzle's row mapping, which takes longer than the query.
  return prepareQueries(database)
    [sort].values(parameters)
    .map((row) => Number(row[0]));
}

export function getCollectedLabelIds(database: Database): ReadonlySet<number> {
  const rows = prepareQueries(database).unsorted.values();
  return new Set(rows.map((row) => Number(row[0])));
}
