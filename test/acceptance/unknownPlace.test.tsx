import { screen } from '@testing-library/react-native';

import { getLatestCapture } from '@/lib/history/historyQueries';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { createTestAppServices } from '@/test/support/services';

it('saves a mug without coordinates and shows "Unknown place" when location is denied', async () => {
  const services = await createTestAppServices();
  services.location.permission.status = 'blocked';
  await renderApp({ services, initialUrl: '/camera' });

  await pressButton('Take photo');
  await pressButton('Throw');
  await pressButton('View in collection');
  await pressButton(/^머그잔.*1 capture/);

  expect(await screen.findByText(/^Unknown place/)).toBeOnTheScreen();
  expect(getLatestCapture(services.database)).toMatchObject({ nameEn: 'coffee mug', lat: null, city: null });
});
