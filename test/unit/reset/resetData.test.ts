import { resetData } from '@/lib/reset/resetData';
import { DEFAULT_SETTINGS, getSettings, updateSettings } from '@/lib/settings/settings';
import { createBackupFile } from '@/test/support/backups';
import { saveOrThrow } from '@/test/support/captureInput';
import { seedCapture } from '@/test/support/captures';
import { readStorageSnapshot } from '@/test/support/expectConsistentStorage';
import { createTestAppServices } from '@/test/support/services';

function listTablesWithRows(snapshot: ReturnType<typeof readStorageSnapshot>): string[] {
  return Object.keys(snapshot.tables).filter((name) => snapshot.tables[name].length > 0);
}

it('empties every table except the settings', async () => {
  const services = await createTestAppServices();
  await saveOrThrow(services);
  await seedCapture(services, { city: '서울' });
  expect(listTablesWithRows(readStorageSnapshot(services))).toContain('translations');

  await resetData(services);

  expect(listTablesWithRows(readStorageSnapshot(services))).toEqual(['settings']);
});

it('deletes the images and the leftover backup files', async () => {
  const services = await createTestAppServices();
  await seedCapture(services);
  await createBackupFile(services);

  await resetData(services);

  expect([...services.imageStore.files, ...services.temporaryStore.files]).toEqual([]);
});

it('returns the settings to their defaults', async () => {
  const services = await createTestAppServices();
  updateSettings(services, {
    locationEnabled: true,
    cityLookupEnabled: false,
    lastBackupAt: '2027-01-01T00:00:00.000+09:00',
  });

  await resetData(services);

  expect(getSettings(services.database)).toEqual(DEFAULT_SETTINGS);
});

it('keeps an analytics opt-out', async () => {
  const services = await createTestAppServices();
  updateSettings(services, { analyticsEnabled: false });

  await resetData(services);

  expect(getSettings(services.database).analyticsEnabled).toBe(false);
  expect(services.analytics).toMatchObject({ isEnabled: false, events: [] });
});

it('keeps onboarding done', async () => {
  const services = await createTestAppServices();

  await resetData(services);

  expect(await services.flagStore.getFlag('onboardingDone')).toBe(true);
});
