import { act, screen, waitFor } from '@testing-library/react-native';

import { SMALL_JPEG } from '@/dev/fakes/images';
import { seedCapture } from '@/test/support/captures';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { createTestAppServices, createTestServices } from '@/test/support/services';

async function createServicesWithOneOpenFailure() {
  const services = await createTestServices();
  jest.spyOn(services, 'openSqlDatabase').mockImplementationOnce(() => {
    throw new Error('file is not a database');
  });
  return services;
}

it('shows the error screen and deletes no file when the database cannot be opened', async () => {
  const services = await createServicesWithOneOpenFailure();
  await services.imageStore.write('capture.jpg', SMALL_JPEG);

  await renderApp({ services });
  await jest.advanceTimersByTimeAsync(1000);

  expect(screen.getByText('Your book did not open')).toBeOnTheScreen();
  expect(await services.imageStore.listFileNames()).toEqual(['capture.jpg']);
});

it('opens Home when the database opens on the second try', async () => {
  await renderApp({ services: await createServicesWithOneOpenFailure() });

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Explore' })).toBeOnTheScreen();
});

it('deletes an orphaned image after start-up', async () => {
  const services = await createTestServices();
  await services.imageStore.write('orphan.jpg', SMALL_JPEG);

  await renderApp({ services });

  await waitFor(() => expect(services.imageStore.files.size).toBe(0));
});

it('shows the first screen without loading a model or reading an image', async () => {
  const services = await createTestAppServices();
  await seedCapture(services);
  const loadModels = jest.spyOn(services.recognizer, 'loadModels');
  const readImage = jest.spyOn(services.imageStore, 'read');

  await renderApp({ services });

  await screen.findByRole('button', { name: 'Explore' });
  expect(loadModels).not.toHaveBeenCalled();
  expect(readImage).not.toHaveBeenCalled();
});

it('leads from an unknown route to Home', async () => {
  await renderApp({ services: await createTestServices(), initialUrl: '/no-such-route' });

  await pressButton('Go to Home');

  expect(await screen.findByRole('button', { name: 'Explore' })).toBeOnTheScreen();
});

it('uses Korean on a Korean phone', async () => {
  const services = await createTestServices();
  services.system.languageCode = 'ko';

  await renderApp({ services });

  expect(await screen.findByRole('button', { name: '탐험하기' })).toBeOnTheScreen();
});

it('follows a language change when the app returns to the foreground', async () => {
  const services = await createTestServices();
  await renderApp({ services });

  services.system.languageCode = 'ko';
  await act(async () => services.system.emitForeground());

  expect(screen.getByRole('button', { name: '탐험하기' })).toBeOnTheScreen();
});
