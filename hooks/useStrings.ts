import { useRequiredContext } from '@/hooks/useRequiredContext';
import { LanguageContext } from '@/hooks/useServices';
import type { Language, Localized } from '@/lib/i18n/language';

export function useLanguage(): Language {
  return useRequiredContext(LanguageContext, 'ServicesProvider');
}

export function useStrings<Table>(tables: Localized<Table>): Table {
  return tables[useLanguage()];
}
