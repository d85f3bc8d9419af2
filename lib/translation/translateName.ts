import type { AppServices } from '@/lib/services/services';
import { getCachedTranslation } from '@/lib/translation/translationCache';
import { logError } from '@/lib/utilities/logError';

/** Reads the cache, then the language model. Resolves to `nameEn` when the model is missing or fails. */
export async function translateName(
  { database, recognizer }: Pick<AppServices, 'database' | 'recognizer'>,
  nameEn: string,
): Promise<string> {
  try {
    return getCachedTranslation(database, nameEn) ?? (await recognizer.translate(nameEn)) ?? nameEn;
  } catch (error) {
    logError(error);
    return nameEn;
  }
}
