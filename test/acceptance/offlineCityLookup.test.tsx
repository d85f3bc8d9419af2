import { screen } from '@testing-library/react-native';

import { SEOUL_COORDINATES } from '@/dev/fakes/location';
import { getLatestCapture } from '@/lib/history/historyQueries';
import { enableLocation } from '@/lib/settings/enableLocation';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { createTestAppServices } from '@/test/support/services';

it('stores coordinates without a city offline, and fills in the city when the entry opens online', async () => {
  const services = await createTestAppServices();
  await enableLocation(services);
  services.network.type = 'offline';
  await renderApp({ services, initialUrl: '/camera' });
  await pressButton('Take photo');
  await pressButton('Throw');
  await pressButton('View in collection');
  expect(getLatestCapture(services.database)).toMatchObject({ ...SEOUL_COORDINATES, city: null });

  services.network.type = 'wifi';
  await pressButton(/^머그잔.*1 capture/);

  expect(await screen.findByText(/^Seoul/)).toBeOnTheScreen();
  expect(screen.getByText('Achievement unlocked: Record your first city')).toBeOnTheScreen();
});
