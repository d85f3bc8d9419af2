import { waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { ServicesProvider } from '@/hooks/useServices';
import type { TestServices } from '@/test/support/services';

type Options = { services: TestServices; initialUrl?: string };

/** Renders the real routes on fake timers, and resolves once start-up has hidden the splash screen. */
export async function renderApp({ services, initialUrl = '/' }: Options) {
  function Wrapper({ children }: PropsWithChildren) {
    return <ServicesProvider services={services}>{children}</ServicesProvider>;
  }

  services.system.isSplashScreenVisible = true;
  const app = renderRouter('app', { initialUrl, wrapper: Wrapper });
  await waitFor(() => expect(services.system.isSplashScreenVisible).toBe(false));
  return app;
}
