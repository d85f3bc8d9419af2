import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import { memoizeByDatabase } from '@/lib/database/memoizeByDatabase';
import { translations } from '@/lib/database/schema';
import { createTimestamp } from '@/lib/dates/timestamps';
import type { Clock } from '@/lib/services/device';

type Translation = { nameEn: string; nameKo: string };

const prepareQueries = memoizeByDatabase((connection) => ({
  select: connection
    .select({ nameKo: translations.nameKo })
    .from(translations)
    .where(eq(translations.nameEn, sql.placeholder('nameEn')))
    .prepare(),
  insert: connection
    .insert(translations)
    .values({
      nameEn: sql.placeholder('nameEn'),
      nameKo: sql.placeholder('nameKo'),
      cachedAt: sql.placeholder('cachedAt'),
    })
    .onConflictDoNothing()
    .prepare(),
}));

export function getCachedTranslation(database: Database, nameEn: string): string | null {
  return prepareQueries(database).select.get({ nameEn })?.nameKo ?? null;
}

/** Call inside the transaction that stores the name on a capture, so that a reset leaves no late row. */
export function cacheTranslation(database: Database, clock: Clock, { nameEn, nameKo }: Translation): void {
  if (nameKo === nameEn) return;
  prepareQueries(database).insert.run({ nameEn, nameKo, cachedAt: createTimestamp(clock) });
}
