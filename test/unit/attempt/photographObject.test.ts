import { SMALL_JPEG } from '@/dev/fakes/images';
import { PHOTO_TIMEOUT_MS, photographObject, RECOGNITION_TIMEOUT_MS } from '@/lib/attempt/photographObject';
import { MUG_LABEL_ID } from '@/test/support/labelIds';
import { createTestAppServices } from '@/test/support/services';
import { photographAttempt, takeTestPhoto } from '@/test/unit/attempt/attemptSetup';

afterEach(() => jest.useRealTimers());

it('accepts a confidence of exactly 0.30', async () => {
  const services = await createTestAppServices();
  services.recognizer.candidates = [{ labelId: MUG_LABEL_ID, confidence: 0.3 }];

  expect((await takeTestPhoto(services)).status).toBe('recognized');
});

it('refuses a confidence just below 0.30', async () => {
  const services = await createTestAppServices();
  services.recognizer.candidates = [{ labelId: MUG_LABEL_ID, confidence: 0.299 }];

  expect(await takeTestPhoto(services)).toEqual({ status: 'unrecognized' });
});

it('stamps the attempt with the time of the shutter, not of the recognition', async () => {
  const services = await createTestAppServices();
  services.recognizer.classify = async () => {
    services.clock.time += 60_000;
    return services.recognizer.candidates;
  };

  expect((await photographAttempt(services)).capturedAt).toBe('2027-01-10T12:00:00.000+09:00');
});

it('keeps the centre square when the photo has no subject', async () => {
  const services = await createTestAppServices();
  services.recognizer.behavior = 'noSubject';
  const createJpeg = jest.spyOn(services.imageResizer, 'createJpeg');

  await photographAttempt(services);

  expect(createJpeg).toHaveBeenCalledWith(SMALL_JPEG, expect.objectContaining({ cropToCenterSquare: true }));
});

it('reports a camera error when the photo never arrives', async () => {
  const services = await createTestAppServices();
  jest.useFakeTimers();

  const result = photographObject(services, { takePhoto: () => new Promise(() => {}) }, () => {});
  await jest.advanceTimersByTimeAsync(PHOTO_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'cameraError' });
});

it('reports a model error when the recognition times out', async () => {
  const services = await createTestAppServices();
  services.recognizer.behavior = 'neverFinishes';
  jest.useFakeTimers();

  const result = takeTestPhoto(services);
  await jest.advanceTimersByTimeAsync(RECOGNITION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'modelError' });
});

it('reports a model error when the confidence is NaN', async () => {
  const services = await createTestAppServices();
  services.recognizer.candidates = [{ labelId: MUG_LABEL_ID, confidence: NaN }];

  expect(await takeTestPhoto(services)).toEqual({ status: 'modelError' });
});

it("leaves only the attempt's image in the temporary store", async () => {
  const services = await createTestAppServices();

  const attempt = await photographAttempt(services);

  expect(await services.temporaryStore.listFileNames()).toEqual([attempt.imageFileName]);
});

it('reports a full disk and leaves no file when every write fails', async () => {
  const services = await createTestAppServices();
  services.disk.fault = 'diskFull';

  expect(await takeTestPhoto(services)).toEqual({ status: 'storageFull' });
  expect(await services.temporaryStore.listFileNames()).toEqual([]);
});

it("reports a full disk and leaves no file when only the attempt's image fails", async () => {
  const services = await createTestAppServices();

  const result = await photographObject(services, { takePhoto: async () => SMALL_JPEG }, () => {
    services.disk.fault = 'diskFull';
  });

  expect(result).toEqual({ status: 'storageFull' });
  expect(await services.temporaryStore.listFileNames()).toEqual([]);
});
