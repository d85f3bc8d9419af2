import { useSyncExternalStore } from 'react';

import { useBaseServices } from '@/hooks/useServices';
import { type Language, type Localized, resolveLanguage } from '@/lib/i18n/language';

/** Android changes the language without restarting the app, so it is read again in the foreground. */
export function useLanguage(): Language {
  const { system } = useBaseServices();
  return resolveLanguage(useSyncExternalStore(system.subscribeToForeground, system.getLanguageCode));
}

export function useStrings<Table>(tables: Localized<Table>): Table {
  return tables[useLanguage()];
}
