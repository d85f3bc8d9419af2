import { enableLocation } from '@/lib/settings/enableLocation';
import { getSettings, updateSettings } from '@/lib/settings/settings';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

let services: TestAppServices;

beforeEach(async () => {
  services = await createTestAppServices();
});

it('defaults to location off, city lookup on and analytics on', () => {
  expect(getSettings(services.database)).toMatchObject({
    locationEnabled: false,
    cityLookupEnabled: true,
    analyticsEnabled: true,
  });
});

it('changes only the given fields', () => {
  updateSettings(services, { cityLookupEnabled: false });

  updateSettings(services, { analyticsEnabled: false });

  expect(getSettings(services.database)).toMatchObject({
    locationEnabled: false,
    cityLookupEnabled: false,
    analyticsEnabled: false,
  });
});

it('reports a full disk and keeps the stored value', () => {
  services.disk.fault = 'diskFull';

  expect(updateSettings(services, { cityLookupEnabled: false })).toEqual({ status: 'storageFull' });
  expect(getSettings(services.database).cityLookupEnabled).toBe(true);
});

describe('enableLocation', () => {
  it('turns the setting on when the prompt is granted', async () => {
    expect(await enableLocation(services)).toEqual({ status: 'updated' });
    expect(getSettings(services.database).locationEnabled).toBe(true);
  });

  it('records that the prompt was shown', async () => {
    await enableLocation(services);

    expect(await services.flagStore.getFlag('locationPromptShown')).toBe(true);
  });

  it.each(['requestable', 'blocked'] as const)(
    'leaves the setting off when a refusal ends as %s',
    async (permissionStatus) => {
      services.location.permission.promptResult = permissionStatus;

      expect(await enableLocation(services)).toEqual({ status: 'denied', permissionStatus });
      expect(getSettings(services.database).locationEnabled).toBe(false);
    },
  );

  it('reports a failure when the request rejects', async () => {
    services.location.permission.request = () => Promise.reject(new Error('no current activity'));

    expect(await enableLocation(services)).toEqual({ status: 'failed' });
  });
});
