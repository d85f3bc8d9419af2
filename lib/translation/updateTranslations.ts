import { Mutex } from 'async-mutex';
import { and, eq, sql } from 'drizzle-orm';

import { updateEntry } from '@/lib/captures/summaries/updateEntry';
import { runInTransaction } from '@/lib/database/database';
import { memoizeByDatabase } from '@/lib/database/memoizeByDatabase';
import { captures } from '@/lib/database/schema';
import type { AppServices } from '@/lib/services/services';
import { translateName } from '@/lib/translation/translateName';
import { cacheTranslation } from '@/lib/translation/translationCache';
import { logError } from '@/lib/utilities/logError';

export type TranslationStatus = 'complete' | 'consentRequired' | 'failed';

type TranslationServices = Pick<AppServices, 'database' | 'recognizer' | 'system' | 'clock'>;

// The condition of the captures_without_translation index.
const IS_UNTRANSLATED = eq(captures.nameKo, captures.nameEn);

const getTranslationLock = memoizeByDatabase(() => new Mutex());

const prepareQueries = memoizeByDatabase((connection) => ({
  untranslatedLabels: connection
    .select({ labelId: captures.labelId, nameEn: captures.nameEn })
    .from(captures)
    .where(IS_UNTRANSLATED)
    .groupBy(captures.labelId)
    .prepare(),
  setKoreanName: connection
    .update(captures)
    .set({ nameKo: sql`${sql.placeholder('nameKo')}` })
    .where(and(eq(captures.labelId, sql.placeholder('labelId')), IS_UNTRANSLATED))
    .prepare(),
}));

/**
 * Downloads a missing language model on Wi-Fi or with consent, then translates the captures that still have
 * their English name. Calls run one at a time, so the model downloads once.
 */
export function updateTranslations(
  services: TranslationServices,
  { hasConsent }: { hasConsent: boolean },
): Promise<TranslationStatus> {
  return getTranslationLock(services.database).runExclusive(async () => {
    try {
      const hasModel = await ensureLanguageModel(services, hasConsent);
      await translateCaptures(services);
      return hasModel ? 'complete' : 'consentRequired';
    } catch (error) {
      logError(error);
      return 'failed';
    }
  });
}

async function ensureLanguageModel(
  { recognizer, system }: TranslationServices,
  hasConsent: boolean,
): Promise<boolean> {
  if (await recognizer.hasLanguageModel()) return true;
  if (!hasConsent && !(await system.isOnWifi())) return false;

  await recognizer.downloadLanguageModel();
  return true;
}

async function translateCaptures(services: TranslationServices): Promise<void> {
  const { database, clock } = services;
  const queries = prepareQueries(database);

  const koreanNames = new Map<string, string>();
  for (const { nameEn } of queries.untranslatedLabels.all()) {
    const nameKo = await translateName(services, nameEn);
    if (nameKo !== nameEn) koreanNames.set(nameEn, nameKo);
  }
  if (koreanNames.size === 0) return;

  runInTransaction(database, () => {
    // Read again: a delete, reset or restore may have committed while the model was translating.
    for (const { labelId, nameEn } of queries.untranslatedLabels.all()) {
      const nameKo = koreanNames.get(nameEn);
      if (nameKo === undefined) continue;
      queries.setKoreanName.run({ labelId, nameKo });
      updateEntry(database, labelId);
      cacheTranslation(database, clock, { nameEn, nameKo });
    }
  });
}
