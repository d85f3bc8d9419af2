import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import type { TestServices } from '@/test/support/services';

/** A random value at the far end of the failing range for every rarity. */
export const FAILING_RANDOM_VALUE = 0.999;

export async function photographFromCamera(services: TestServices) {
  const app = await renderApp({ services, initialUrl: '/camera' });
  await pressButton('Take photo');
  return app;
}

export async function catchObject(services: TestServices) {
  const app = await photographFromCamera(services);
  await pressButton('Throw');
  await screen.findByRole('button', { name: 'Explore again' });
  return app;
}

export async function missObject(services: TestServices) {
  services.random.value = FAILING_RANDOM_VALUE;
  const app = await photographFromCamera(services);
  await pressButton('Throw');
  await screen.findByText('Oh, it got away!');
  return app;
}
