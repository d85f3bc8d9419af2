import { SMALL_JPEG } from '@/dev/fakes/images';
import { MAX_NESTING_DEPTH } from '@/lib/backup/backupFormat';
import { getLabel } from '@/lib/labels/labels';
import { updateTranslations } from '@/lib/translation/updateTranslations';
import {
  createBackupCapture,
  createBackupDocument,
  getCaptureId,
  JPEG_BASE64,
  readCollection,
  restoreFile,
} from '@/test/support/backups';
import { PANDA_LABEL_ID } from '@/test/support/labelIds';
import { createTestAppServices } from '@/test/support/services';

const DOCUMENT = createBackupDocument();
const JSON_TEXT = JSON.stringify(DOCUMENT);
const DEEPEST_ARRAY = '['.repeat(MAX_NESTING_DEPTH - 1) + ']'.repeat(MAX_NESTING_DEPTH - 1);

const escapeCharacter = (character: string) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

const EQUIVALENT_FILES: Record<string, string | object> = {
  'only the required fields': DOCUMENT,
  'its members in reverse order': Object.fromEntries(Object.entries(DOCUMENT).reverse()),
  'a byte order mark and CRLF': `\uFEFF${JSON.stringify(DOCUMENT, null, 2)}\n`.replaceAll('\n', '\r\n'),
  'escaped slashes and Hangul': JSON_TEXT.replace(/[/가-힣]/g, escapeCharacter),
  'unknown keys at every level': createBackupDocument({
    device: { captures: [1], format: 'other' },
    captures: DOCUMENT.captures.map((capture) => ({ ...capture, tags: ['a'] })),
    settings: { ...DOCUMENT.settings, theme: 'dark' },
  }),
  'an unknown achievement': createBackupDocument({
    achievements: [{ achievementId: 'retired', progress: 1, unlockedAt: DOCUMENT.exportedAt }],
  }),
  'an unknown array larger than the value limit': createBackupDocument({
    log: Array(100).fill('x'.repeat(100_000)),
  }),
  'nesting at the limit': JSON_TEXT.replace('{', `{"extra":${DEEPEST_ARRAY},`),
  '__proto__ keys': JSON_TEXT.replaceAll('{', '{"__proto__":{"achievementId":"x","version":2},'),
  'an image without a capture': createBackupDocument({
    images: { ...DOCUMENT.images, [getCaptureId(9)]: JPEG_BASE64, '../SQLite/app.db': JPEG_BASE64 },
  }),
};

it.each(Object.entries(EQUIVALENT_FILES))('restores a file with %s', async (_name, content) => {
  const services = await createTestAppServices();

  const result = await restoreFile(services, content);

  const expectedCaptures = DOCUMENT.captures.map(({ imagePath, thumbPath, ...fields }) => ({
    ...fields,
    image: SMALL_JPEG,
    hasThumbnail: true,
  }));
  expect(result).toEqual({ status: 'restored', mode: 'replace', restoredCaptureCount: 2 });
  expect(readCollection(services).captures).toMatchObject(expectedCaptures);
  expect(services.imageStore.files.size).toBe(4);
});

async function restoreCapture(overrides: object) {
  const services = await createTestAppServices();
  await restoreFile(services, createBackupDocument({ captures: [createBackupCapture(0, overrides)] }));
  return { services, capture: readCollection(services).captures[0] };
}

it('restores a capture that has no image', async () => {
  const { capture } = await restoreCapture({ id: getCaptureId(5) });

  expect(capture).toMatchObject({ id: getCaptureId(5), image: null, hasThumbnail: false });
});

it('takes rarity and nameEn from the bundled table', async () => {
  const { capture } = await restoreCapture({ labelId: PANDA_LABEL_ID, nameEn: 'bear', rarity: 1 });

  expect(capture).toMatchObject({ nameEn: getLabel(PANDA_LABEL_ID).nameEn, rarity: 5 });
});

it("never uses the file's image paths", async () => {
  const { services } = await restoreCapture({ imagePath: '../app.db', thumbPath: '../app.db' });

  expect([...services.imageStore.files.keys()]).toEqual([
    expect.stringMatching(/^[\w-]+\.jpg$/),
    expect.stringMatching(/^[\w-]+\.jpg$/),
  ]);
});

it("gives a time in UTC the phone's offset", async () => {
  const { capture } = await restoreCapture({ capturedAt: '2026-12-25T16:00:00Z' });

  expect(capture).toMatchObject({ capturedAt: '2026-12-26T01:00:00.000+09:00', localDate: '2026-12-26' });
});

it('keeps names and cities as plain text', async () => {
  const text = { customName: '"곰" <b>100%_</b> ☕', city: "'); drop table captures; --" };

  expect((await restoreCapture(text)).capture).toMatchObject(text);
});

it('lets a capture whose nameKo is still English be translated', async () => {
  const { services } = await restoreCapture({ nameEn: 'mug', nameKo: 'mug' });

  await updateTranslations(services, { hasConsent: false });

  expect(readCollection(services).captures[0]?.nameKo).toBe('머그잔');
});
