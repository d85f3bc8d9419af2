import type { CaptureSeed } from '@/dev/demo/seedCaptures';
import { seedCaptures } from '@/test/support/captures';
import { renderApp } from '@/test/support/renderApp';
import { createTestAppServices } from '@/test/support/services';

/** Opens `initialUrl` on a database that holds `seeds`. */
export async function renderWithCaptures(initialUrl: string, seeds: CaptureSeed[], languageCode = 'en') {
  const services = await createTestAppServices();
  services.system.languageCode = languageCode;
  const captures = await seedCaptures(services, seeds);
  const app = await renderApp({ services, initialUrl });
  return { app, services, captures };
}
