import { lookUpCaptureCity } from '@/lib/location/cityLookup';
import { resetData } from '@/lib/reset/resetData';
import { updateTranslations } from '@/lib/translation/updateTranslations';
import { createBackupDocument, getCaptureId, restoreFile } from '@/test/support/backups';
import { createSeededServices } from '@/test/support/captures';
import { readStorageSnapshot } from '@/test/support/expectConsistentStorage';
import type { TestAppServices } from '@/test/support/services';

const DOCUMENT = createBackupDocument({
  settings: { locationEnabled: true, cityLookupEnabled: true, analyticsEnabled: true },
});

describe.each<[string, (services: TestAppServices) => Promise<unknown>]>([
  ['reset', resetData],
  ['replace', (services) => restoreFile(services, DOCUMENT)],
])('after %s', (_name, removeData) => {
  /** Returns a request that resolves to `result` only after the data is removed. */
  function createLateRequest<Result>(services: TestAppServices, result: Result) {
    const lateRequest = {
      snapshotBeforeResult: {},
      async send() {
        await removeData(services);
        lateRequest.snapshotBeforeResult = readStorageSnapshot(services);
        return result;
      },
    };
    return lateRequest;
  }

  it('stores nothing when a city arrives', async () => {
    const services = await createSeededServices([{ id: getCaptureId(0), lat: 35.1, lng: 129 }]);
    const request = createLateRequest(services, { city: '부산', subregion: null, region: null });
    services.location.reverseGeocode = request.send;

    await lookUpCaptureCity(services, getCaptureId(0));

    expect(readStorageSnapshot(services)).toEqual(request.snapshotBeforeResult);
  });

  it('stores nothing when a translation arrives', async () => {
    const services = await createSeededServices([{ id: getCaptureId(0), nameKo: 'coffee mug' }]);
    const request = createLateRequest(services, '늦은 이름');
    services.recognizer.translate = request.send;

    await updateTranslations(services, { hasConsent: false });

    expect(readStorageSnapshot(services)).toEqual(request.snapshotBeforeResult);
  });
});
