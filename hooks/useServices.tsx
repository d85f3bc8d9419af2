import { createContext, type ReactNode } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { AppServices, Services } from '@/lib/services/services';

const ServicesContext = createContext<Services | null>(null);

export const AppServicesContext = createContext<AppServices | null>(null);

type Props = { services: Services; children: ReactNode };

export function ServicesProvider({ services, children }: Props) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** The entry point's services, without the database. Usable before start-up and on its error screens. */
export function useBaseServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}

export function useServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}
