import { act, screen } from '@testing-library/react-native';

import { getSettings } from '@/lib/settings/settings';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { createFirstLaunchServices } from '@/test/support/services';

async function renderFirstLaunch(initialUrl = '/') {
  const services = await createFirstLaunchServices();
  await renderApp({ services, initialUrl });
  return services;
}

it('explains the camera before it prompts', async () => {
  const services = await renderFirstLaunch();

  expect(await screen.findByText('The camera is required')).toBeOnTheScreen();
  expect(services.camera.permission.promptCount).toBe(0);
});

it('starts at onboarding when a link points to another screen', async () => {
  await renderFirstLaunch('/camera');

  expect(await screen.findByText('The camera is required')).toBeOnTheScreen();
});

it('reaches Home without a location prompt when that step is skipped', async () => {
  const services = await renderFirstLaunch();
  await pressButton('Allow camera and start');

  await pressButton('Skip');

  await screen.findByRole('button', { name: 'Explore' });
  expect(services.location.permission.promptCount).toBe(0);
});

it('turns location on when the permission is granted', async () => {
  const services = await renderFirstLaunch();
  await pressButton('Allow camera and start');

  await pressButton('Allow location');

  expect(getSettings(services.database).locationEnabled).toBe(true);
});

it('continues when the camera is granted in the system settings', async () => {
  const services = await renderFirstLaunch();
  services.camera.permission.promptResult = 'blocked';
  await pressButton('Allow camera and start');
  await pressButton('Open settings');

  services.camera.permission.status = 'granted';
  await act(async () => services.system.emitForeground());

  expect(await screen.findByText('Location is optional')).toBeOnTheScreen();
});

it('resumes at the location step when the first launch ended after the camera prompt', async () => {
  const services = await renderFirstLaunch();
  await pressButton('Allow camera and start');
  screen.unmount();

  await renderApp({ services });

  expect(await screen.findByText('Location is optional')).toBeOnTheScreen();
});

it('opens at Home on the launch after onboarding', async () => {
  const services = await renderFirstLaunch();
  await pressButton('Allow camera and start');
  await pressButton('Skip');
  screen.unmount();

  await renderApp({ services });

  expect(await screen.findByRole('button', { name: 'Explore' })).toBeOnTheScreen();
});
