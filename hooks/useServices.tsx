import { createContext, type ReactNode, useSyncExternalStore } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { type Language, resolveLanguage } from '@/lib/i18n/language';
import type { AppServices, Services } from '@/lib/services/services';

const ServicesContext = createContext<Services | null>(null);

export const AppServicesContext = createContext<AppServices | null>(null);

export const LanguageContext = createContext<Language | null>(null);

type Props = { services: Services; children: ReactNode };

export function ServicesProvider({ services, children }: Props) {
  // Read once for the whole tree, because getLanguageCode is a synchronous native call. It is read again in
  // the foreground, because Android changes the language without restarting the app.
  const { subscribeToForeground, getLanguageCode } = services.system;
  const language = resolveLanguage(useSyncExternalStore(subscribeToForeground, getLanguageCode));

  return (
    <ServicesContext value={services}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </ServicesContext>
  );
}

/** The entry point's services, without the database. Usable before start-up and on its error screens. */
export function useBaseServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}

export function useServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}
