import { fromByteArray } from 'base64-js';

import { SMALL_JPEG, SMALL_WEBP } from '@/dev/fakes/images';
import { getBackupStatus } from '@/lib/backup/backupStatus';
import { createBackup } from '@/lib/backup/createBackup';
import { deleteCapture } from '@/lib/captures/deleteCapture';
import {
  createBackupFile,
  createCommentedJpeg,
  getCaptureId,
  JPEG_BASE64,
  readCollection,
  restoreFile,
  TASK_OPTIONS,
} from '@/test/support/backups';
import { createSeededServices, repeatSeed, seedCapture } from '@/test/support/captures';
import { MUG_LABEL_ID } from '@/test/support/labelIds';
import { createTestAppServices } from '@/test/support/services';

it('writes one JSON document in the version 1 format', async () => {
  const services = await createTestAppServices();
  const { id, imagePath, thumbPath } = await seedCapture(services, { lat: 37.5, lng: 127, city: '서울' });
  const timestamp = '2027-01-10T12:00:00.000+09:00';

  const document = JSON.parse(Buffer.from(await createBackupFile(services)).toString());

  expect(document).toEqual({
    format: 'collect-backup',
    version: 1,
    exportedAt: timestamp,
    settings: {
      locationEnabled: false,
      cityLookupEnabled: true,
      analyticsEnabled: true,
      onboardingDone: true,
    },
    achievements: expect.arrayContaining([
      { achievementId: expect.any(String), progress: 1, unlockedAt: timestamp },
    ]),
    captures: [
      {
        id,
        labelId: MUG_LABEL_ID,
        nameEn: 'coffee mug',
        nameKo: '머그잔',
        customName: null,
        rarity: 1,
        confidence: 0.9,
        imagePath,
        thumbPath,
        capturedAt: timestamp,
        lat: 37.5,
        lng: 127,
        city: '서울',
        retryUsed: false,
      },
    ],
    images: { [id]: JPEG_BASE64 },
    cutOuts: { [id]: fromByteArray(SMALL_WEBP) },
  });
});

it('names the file after the local date and time', async () => {
  const result = await createBackup(await createSeededServices([{}]), TASK_OPTIONS);

  expect(result).toMatchObject({ fileName: 'ssokdex-backup-2027-01-10-120000.json' });
});

it('records when the file was made', async () => {
  const services = await createSeededServices([{}]);

  await createBackup(services, TASK_OPTIONS);

  expect(getBackupStatus(services.database)).toEqual({
    lastBackupAt: '2027-01-10T12:00:00.000+09:00',
    newerCaptureCount: 0,
  });
});

it('writes a restorable file across several pages of captures and slices of an image', async () => {
  const image = createCommentedJpeg(Uint8Array.from({ length: 60_001 }, (_value, index) => index));
  const source = await createSeededServices([...repeatSeed(450), { image }]);
  const target = await createTestAppServices();

  await restoreFile(target, await createBackupFile(source));

  expect(readCollection(target)).toEqual(readCollection(source));
});

it('reports progress up to 1', async () => {
  const onProgress = jest.fn();

  await createBackup(await createSeededServices([{}, {}]), { ...TASK_OPTIONS, onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

it('leaves no file and no backup date when cancelled', async () => {
  const services = await createSeededServices(repeatSeed(3));
  const controller = new AbortController();

  const result = await createBackup(services, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(result).toEqual({ status: 'cancelled' });
  expect(services.temporaryStore.files.size).toBe(0);
  expect(getBackupStatus(services.database).lastBackupAt).toBeNull();
});

it('includes a capture that is deleted while the file is being written', async () => {
  const services = await createSeededServices([{ id: getCaptureId(0) }]);

  const [result] = await Promise.all([
    createBackup(services, TASK_OPTIONS),
    deleteCapture(services, getCaptureId(0)),
  ]);

  expect(result).toMatchObject({ captureCount: 1, missingImageCount: 0 });
});

it('fails instead of leaving an image out when decoding it meets a full disk', async () => {
  const services = await createSeededServices([{}]);
  services.imageResizer.createJpeg = () => Promise.reject(new Error('ENOSPC'));

  expect(await createBackup(services, TASK_OPTIONS)).toEqual({ status: 'storageFull' });
});

describe.each([
  { problem: 'missing', storedImage: null },
  { problem: 'empty', storedImage: new Uint8Array() },
  { problem: 'truncated', storedImage: SMALL_JPEG.slice(0, -4) },
])('when a stored image is $problem', ({ storedImage }) => {
  async function createDamagedServices() {
    const services = await createSeededServices([{}]);
    const fileName = (await seedCapture(services)).imagePath ?? '';
    if (storedImage) services.imageStore.files.set(fileName, storedImage);
    else services.imageStore.files.delete(fileName);
    return services;
  }

  it('counts it in the result', async () => {
    const result = await createBackup(await createDamagedServices(), TASK_OPTIONS);

    expect(result).toMatchObject({ status: 'created', captureCount: 2, missingImageCount: 1 });
  });

  it('writes a file that restores every record and the other images', async () => {
    const target = await createTestAppServices();

    await restoreFile(target, await createBackupFile(await createDamagedServices()));

    expect(readCollection(target).captures).toMatchObject([
      { image: SMALL_JPEG, cutOutImage: SMALL_WEBP },
      { image: null, cutOutImage: SMALL_WEBP },
    ]);
  });
});
