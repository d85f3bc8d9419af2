import { deleteCapture } from '@/lib/captures/deleteCapture';
import { getCollectionLabelIds } from '@/lib/collection/collectionQueries';
import { getLatestCapture } from '@/lib/history/historyQueries';
import { resetData } from '@/lib/reset/resetData';
import { recoverAfterStartup } from '@/lib/startup/recoverAfterStartup';
import { translateName } from '@/lib/translation/translateName';
import { updateTranslations } from '@/lib/translation/updateTranslations';
import { saveOrThrow } from '@/test/support/captureInput';
import { readCaptureRows, seedCapture } from '@/test/support/captures';
import { readStorageSnapshot } from '@/test/support/expectConsistentStorage';
import { MUG_LABEL_ID } from '@/test/support/labelIds';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

let services: TestAppServices;

beforeEach(async () => {
  services = await createTestAppServices();
});

function getKoreanNames(): string[] {
  return readCaptureRows(services.database).map((row) => row.nameKo);
}

it('uses the cache before the model', async () => {
  await saveOrThrow(services);

  expect(await translateName(services, 'coffee mug')).toBe('머그잔');
  expect(services.recognizer.translatedNames).toEqual(['coffee mug']);
});

it('saves the English name when the model fails', async () => {
  services.recognizer.translate = () => Promise.reject(new Error('model is corrupt'));

  await saveOrThrow(services);

  expect(getKoreanNames()).toEqual(['coffee mug']);
});

it('translates a restored English name from the cache without the model', async () => {
  await saveOrThrow(services);
  await seedCapture(services, { nameKo: 'coffee mug' });
  services.recognizer.isLanguageModelDownloaded = false;
  services.network.type = 'offline';

  await updateTranslations(services, { hasConsent: false });

  expect(getKoreanNames()).toEqual(['머그잔', '머그잔']);
});

describe('with a capture saved while the model was missing', () => {
  beforeEach(async () => {
    services.recognizer.isLanguageModelDownloaded = false;
    await saveOrThrow(services);
  });

  it('keeps the English name and downloads nothing on cellular without consent', async () => {
    services.network.type = 'cellular';

    expect(await updateTranslations(services, { hasConsent: false })).toBe('consentRequired');
    expect(services.recognizer.downloadCount).toBe(0);
    expect(getKoreanNames()).toEqual(['coffee mug']);
  });

  it.each([
    { networkType: 'wifi', hasConsent: false },
    { networkType: 'cellular', hasConsent: true },
  ] as const)(
    'updates the capture on $networkType when hasConsent is $hasConsent',
    async ({ networkType, hasConsent }) => {
      services.network.type = networkType;

      expect(await updateTranslations(services, { hasConsent })).toBe('complete');
      expect(getKoreanNames()).toEqual(['머그잔']);
    },
  );

  it('makes the entry searchable by its Korean name', async () => {
    await updateTranslations(services, { hasConsent: false });

    expect(getCollectionLabelIds(services.database, null, 'name', 'ㅁㄱㅈ')).toEqual([MUG_LABEL_ID]);
  });

  it('downloads once for concurrent calls', async () => {
    await Promise.all([true, true, false].map((hasConsent) => updateTranslations(services, { hasConsent })));

    expect(services.recognizer.downloadCount).toBe(1);
  });

  it('reports a failed download', async () => {
    services.network.type = 'offline';

    expect(await updateTranslations(services, { hasConsent: true })).toBe('failed');
  });

  it('updates the capture at the next start-up on Wi-Fi', async () => {
    await recoverAfterStartup(services);

    expect(getKoreanNames()).toEqual(['머그잔']);
  });

  async function deleteLatestCapture(): Promise<void> {
    await deleteCapture(services, getLatestCapture(services.database)?.id ?? '');
  }

  async function replaceLatestCapture(): Promise<void> {
    await deleteLatestCapture();
    await seedCapture(services, { nameKo: '찻잔' });
  }

  it.each<{ event: string; interrupt: () => Promise<unknown> }>([
    { event: 'a delete', interrupt: deleteLatestCapture },
    { event: 'a reset', interrupt: () => resetData(services) },
    { event: 'a replacement', interrupt: replaceLatestCapture },
  ])('writes nothing when the translation arrives after $event', async ({ interrupt }) => {
    let expectedSnapshot;
    services.recognizer.translate = async () => {
      await interrupt();
      expectedSnapshot = readStorageSnapshot(services);
      return '머그잔';
    };

    await updateTranslations(services, { hasConsent: false });

    expect(readStorageSnapshot(services)).toEqual(expectedSnapshot);
  });
});
