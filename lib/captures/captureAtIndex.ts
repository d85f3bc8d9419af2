import { eq, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Capture } from '@/lib/captures/capture';
import { getCapture, NEWEST_FIRST } from '@/lib/captures/captureQueries';
import type { Database } from '@/lib/database/database';
import { memoizeByDatabase } from '@/lib/database/memoizeByDatabase';
import { captures } from '@/lib/database/schema';

const ID_PAGE_SIZE = 50;

/**
 * Returns a query for the capture at `index`, newest first, among those whose `groupColumn` equals `group`.
 * OFFSET takes time in proportion to `index`, so neighbouring rows share one page of ids until the next
 * commit. For that reason the query must not run inside a transaction.
 */
export function createCaptureAtIndexQuery<Group extends string | number>(groupColumn: SQLiteColumn) {
  const getState = memoizeByDatabase((connection) => ({
    revision: -1,
    idPages: new Map<string, { id: string }[]>(),
    idPageQuery: connection
      .select({ id: captures.id })
      .from(captures)
      .where(eq(groupColumn, sql.placeholder('group')))
      .orderBy(...NEWEST_FIRST)
      .limit(ID_PAGE_SIZE)
      .offset(sql.placeholder('offset'))
      .prepare(),
  }));

  return (database: Database, group: Group, index: number): Capture | null => {
    const state = getState(database);
    if (state.revision !== database.revision.getValue()) state.idPages.clear();
    state.revision = database.revision.getValue();

    const offset = index - (index % ID_PAGE_SIZE);
    const pageKey = `${group}/${offset}`;
    const idPage = state.idPages.get(pageKey) ?? state.idPageQuery.all({ group, offset });
    state.idPages.set(pageKey, idPage);

    const id = idPage[index - offset]?.id;
    return id === undefined ? null : getCapture(database, id);
  };
}
