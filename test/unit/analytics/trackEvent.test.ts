import { trackEvent } from '@/lib/analytics/trackEvent';
import { updateSettings } from '@/lib/settings/settings';
import { saveOrThrow } from '@/test/support/captureInput';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

let services: TestAppServices;

beforeEach(async () => {
  services = await createTestAppServices();
});

it('sends an event by default', () => {
  trackEvent(services, { name: 'entry_shared' });

  expect(services.analytics.events).toEqual([{ name: 'entry_shared' }]);
});

it('sends nothing after the opt-out, even to an adapter that ignores setEnabled', () => {
  services.analytics.setEnabled = () => {};
  updateSettings(services, { analyticsEnabled: false });

  trackEvent(services, { name: 'entry_shared' });

  expect(services.analytics.events).toEqual([]);
});

it.each([false, true])('passes analyticsEnabled = %p to the adapter', (analyticsEnabled) => {
  services.analytics.isEnabled = !analyticsEnabled;

  updateSettings(services, { analyticsEnabled });

  expect(services.analytics.isEnabled).toBe(analyticsEnabled);
});

it('saves a capture when the adapter throws', async () => {
  services.analytics.track = () => {
    throw new Error('SDK is not initialised');
  };

  await saveOrThrow(services);

  expect(services.imageStore.files.size).toBe(3);
});
