import { act, screen, userEvent } from '@testing-library/react-native';

import { getSettings, updateSettings } from '@/lib/settings/settings';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { renderWithCaptures } from '@/test/support/renderWithCaptures';
import { createTestAppServices } from '@/test/support/services';

const getSwitch = (name: string) => screen.getByRole('switch', { name });

it('shows the two notices and the version', async () => {
  await renderWithCaptures('/settings', []);

  expect(screen.getByText('The AI can be wrong')).toBeOnTheScreen();
  expect(screen.getByText('Your records are only on this phone')).toBeOnTheScreen();
  expect(screen.getByText('Ssokdex version 1.0.0')).toBeOnTheScreen();
});

it('is in Korean on a Korean phone', async () => {
  await renderWithCaptures('/settings', [{}], 'ko');

  expect(screen.getByText('백업하지 않은 기록 1개')).toBeOnTheScreen();
});

describe('the location switch', () => {
  it('asks for the permission and turns on when it is granted', async () => {
    const { services } = await renderWithCaptures('/settings', []);

    await userEvent.press(getSwitch('Save location'));

    expect(services.location.permission.promptCount).toBe(1);
    expect(getSwitch('Save location')).toBeChecked();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('stores the setting as off on a second press', async () => {
    const { services } = await renderWithCaptures('/settings', []);
    await userEvent.press(getSwitch('Save location'));

    await userEvent.press(screen.getByRole('switch', { name: 'Save location', checked: true }));

    expect(getSettings(services.database).locationEnabled).toBe(false);
  });

  it('stays off and leads to the system settings when the permission is blocked', async () => {
    const { services } = await renderWithCaptures('/settings', []);
    services.location.permission.promptResult = 'blocked';

    await userEvent.press(getSwitch('Save location'));
    await pressButton('Open settings');

    expect(getSwitch('Save location')).not.toBeChecked();
    expect(services.system.openSettingsCount).toBe(1);
  });

  it('hides the permission notice when the user returns with the permission granted', async () => {
    const { services } = await renderWithCaptures('/settings', []);
    services.location.permission.promptResult = 'blocked';
    await userEvent.press(getSwitch('Save location'));

    services.location.permission.status = 'granted';
    await act(async () => services.system.emitForeground());

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('offers the prompt when a restored setting is on without the permission', async () => {
    const services = await createTestAppServices();
    updateSettings(services, { locationEnabled: true });
    await renderApp({ services, initialUrl: '/settings' });

    await pressButton('Allow location');

    expect(services.location.permission.status).toBe('granted');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

it('stores the city lookup switch', async () => {
  const { services } = await renderWithCaptures('/settings', []);

  await userEvent.press(getSwitch('Look up city names'));

  expect(getSettings(services.database).cityLookupEnabled).toBe(false);
});

it('sends no event after the analytics opt-out', async () => {
  const { services } = await renderWithCaptures('/settings', [{}]);

  await userEvent.press(getSwitch('Usage statistics'));
  await pressButton('Back up');

  await screen.findByText('Backup file created');
  expect(services.analytics).toMatchObject({ isEnabled: false, events: [] });
});

it('leaves a switch unchanged and shows an error when the disk is full', async () => {
  const { services } = await renderWithCaptures('/settings', []);
  services.disk.fault = 'diskFull';

  await userEvent.press(getSwitch('Usage statistics'));

  expect(screen.getByText('Not enough space, setting not changed')).toBeOnTheScreen();
  expect(getSwitch('Usage statistics')).toBeChecked();
});

it('opens the licences and shows the text of one', async () => {
  await renderWithCaptures('/settings', []);

  await pressButton('Licences');
  await pressButton(/Pretendard/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeOnTheScreen();
});
