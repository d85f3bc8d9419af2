import { asc, desc, eq, gt, sql } from 'drizzle-orm';

import type { Capture } from '@/lib/captures/capture';
import type { Database } from '@/lib/database/database';
import { memoizeByDatabase } from '@/lib/database/memoizeByDatabase';
import { captures } from '@/lib/database/schema';

export const CAPTURE_PAGE_SIZE = 200;

export const NEWEST_FIRST = [desc(captures.capturedTime), desc(captures.id)];

const prepareQueries = memoizeByDatabase((connection) => ({
  byId: connection
    .select()
    .from(captures)
    .where(eq(captures.id, sql.placeholder('id')))
    .prepare(),
  page: connection
    .select()
    .from(captures)
    .where(gt(captures.id, sql.placeholder('afterId')))
    .orderBy(asc(captures.id))
    .limit(CAPTURE_PAGE_SIZE)
    .prepare(),
}));

export function getCapture(database: Database, id: string): Capture | null {
  return prepareQueries(database).byId.get({ id }) ?? null;
}

/** Yields every capture in id order. Each page is a separate query, so the caller may await between pages. */
export function* iterateCapturePages(database: Database): Generator<Capture[]> {
  let afterId = '';
  while (true) {
    const page = prepareQueries(database).page.all({ afterId });
    const lastCapture = page.at(-1);
    if (!lastCapture) return;
    yield page;
    afterId = lastCapture.id;
  }
}
