import { getAchievements } from '@/lib/achievements/achievementStates';
import { getBackupStatus } from '@/lib/backup/backupStatus';
import { getSettings, updateSettings } from '@/lib/settings/settings';
import {
  createBackupCapture,
  createBackupDocument,
  createBackupFile,
  getCaptureId,
  readCollection,
  restoreFile,
} from '@/test/support/backups';
import { createSeededServices } from '@/test/support/captures';
import { readStorageSnapshot } from '@/test/support/expectConsistentStorage';
import { PANDA_LABEL_ID } from '@/test/support/labelIds';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

const DOCUMENT = createBackupDocument();

/** Capture 0 is also in DOCUMENT, and capture 7 is only on the phone. */
const LOCAL_SEEDS = [
  { id: getCaptureId(0), confidence: 0.4, customName: '내 컵' },
  { id: getCaptureId(7), labelId: PANDA_LABEL_ID },
];

function findAchievement({ database }: TestAppServices, metric: string, rarityParam: number | null = null) {
  return getAchievements(database).find((item) => item.metric === metric && item.rarityParam === rarityParam);
}

describe('before the choice', () => {
  it('previews what each mode would do', async () => {
    const chooseMode = jest.fn(async () => null);
    const document = createBackupDocument({ captures: [0, 1, 2].map((index) => createBackupCapture(index)) });

    await restoreFile(await createSeededServices(LOCAL_SEEDS), document, 'merge', { chooseMode });

    expect(chooseMode).toHaveBeenCalledWith({
      exportedAt: DOCUMENT.exportedAt,
      backupCaptureCount: 3,
      missingImageCount: 1,
      localCaptureCount: 2,
      commonCaptureCount: 1,
    });
  });

  it('changes nothing when no mode is chosen', async () => {
    const services = await createSeededServices(LOCAL_SEEDS);
    const initialSnapshot = readStorageSnapshot(services);

    const result = await restoreFile(services, DOCUMENT, 'merge', { chooseMode: async () => null });

    expect(result).toEqual({ status: 'cancelled' });
    expect(readStorageSnapshot(services)).toEqual(initialSnapshot);
  });

  it('changes nothing when cancelled after some images are staged', async () => {
    const services = await createSeededServices(LOCAL_SEEDS);
    const initialSnapshot = readStorageSnapshot(services);
    const controller = new AbortController();

    const result = await restoreFile(services, { ...DOCUMENT, extra: 'x'.repeat(200_000) }, 'replace', {
      signal: controller.signal,
      onProgress: (progress) => progress > 0.5 && controller.abort(),
    });

    expect(result).toEqual({ status: 'cancelled' });
    expect(readStorageSnapshot(services)).toEqual(initialSnapshot);
  });
});

describe('merge', () => {
  it('skips the ids that exist and adds the others', async () => {
    const services = await createSeededServices(LOCAL_SEEDS);

    await restoreFile(services, DOCUMENT, 'merge');

    expect(readCollection(services).captures).toMatchObject([
      { id: getCaptureId(0), confidence: 0.4 },
      { id: getCaptureId(1) },
      { id: getCaptureId(7) },
    ]);
  });

  it("keeps the phone's entry name", async () => {
    const services = await createSeededServices(LOCAL_SEEDS);

    await restoreFile(
      services,
      { ...DOCUMENT, captures: [createBackupCapture(1, { customName: '옛 컵' })] },
      'merge',
    );

    expect(readCollection(services).captures[1]).toMatchObject({ id: getCaptureId(1), customName: '내 컵' });
  });

  it("keeps the phone's settings", async () => {
    const services = await createTestAppServices();
    const initialSettings = getSettings(services.database);

    await restoreFile(services, DOCUMENT, 'merge');

    expect(getSettings(services.database)).toEqual(initialSettings);
  });

  it.each([
    { backupDate: '2026-12-01T09:00:00.000+09:00', expectedDate: '2026-12-01T09:00:00.000+09:00' },
    { backupDate: '2027-02-01T09:00:00.000+09:00', expectedDate: '2027-01-10T12:00:00.000+09:00' },
  ])(
    'keeps the earlier unlock date when the backup has $backupDate',
    async ({ backupDate, expectedDate }) => {
      const services = await createSeededServices(LOCAL_SEEDS);
      const achievementId = findAchievement(services, 'totalCaptures')?.id;

      await restoreFile(
        services,
        { ...DOCUMENT, achievements: [{ achievementId, progress: 0, unlockedAt: backupDate }] },
        'merge',
      );

      expect(findAchievement(services, 'totalCaptures')).toMatchObject({
        progress: 1,
        unlockedAt: expectedDate,
      });
    },
  );
});

describe('replace', () => {
  it("leaves only the backup's captures and their files", async () => {
    const services = await createSeededServices(LOCAL_SEEDS);

    await restoreFile(services, DOCUMENT);

    expect(readCollection(services).captures).toMatchObject([
      { id: getCaptureId(0), confidence: 0.8, customName: null },
      { id: getCaptureId(1) },
    ]);
    expect(services.imageStore.files.size).toBe(4);
  });

  it('removes the unlocks that the backup does not have', async () => {
    const services = await createSeededServices(LOCAL_SEEDS);

    await restoreFile(services, DOCUMENT);

    expect(findAchievement(services, 'rarityCount', 5)).toMatchObject({ progress: 0, unlockedAt: null });
  });

  it("takes the backup's settings and date", async () => {
    const services = await createTestAppServices();

    await restoreFile(services, DOCUMENT);

    expect(getSettings(services.database)).toMatchObject({
      locationEnabled: true,
      cityLookupEnabled: false,
      lastBackupAt: DOCUMENT.exportedAt,
    });
  });

  it('does not take a backup date from the future', async () => {
    const services = await createTestAppServices();

    await restoreFile(services, { ...DOCUMENT, exportedAt: '2031-01-01T00:00:00.000+09:00' });

    expect(getBackupStatus(services.database).lastBackupAt).toBe('2027-01-10T12:00:00.000+09:00');
  });

  it.each(['phone', 'backup'] as const)("keeps the %s's analytics opt-out", async (origin) => {
    const devices = { phone: await createTestAppServices(), backup: await createTestAppServices() };
    updateSettings(devices[origin], { analyticsEnabled: false });

    await restoreFile(devices.phone, await createBackupFile(devices.backup));

    expect(getSettings(devices.phone.database).analyticsEnabled).toBe(false);
    expect(devices.phone.analytics).toMatchObject({ isEnabled: false, events: [] });
  });

  it('does not complete onboarding', async () => {
    const services = await createTestAppServices();
    services.flagStore.flags.clear();

    await restoreFile(services, DOCUMENT);

    expect(await services.flagStore.getFlag('onboardingDone')).toBe(false);
  });
});
