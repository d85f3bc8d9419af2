import { getDisplayName } from '@/lib/captures/capture';
import { renameEntry, validateCustomName } from '@/lib/captures/renameEntry';
import { readCaptureRows, seedCapture, seedCaptures } from '@/test/support/captures';
import { BANANA_LABEL_ID, MUG_LABEL_ID } from '@/test/support/labelIds';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

let services: TestAppServices;

beforeEach(async () => {
  services = await createTestAppServices();
});

function getDisplayNames(): string[] {
  return readCaptureRows(services.database).map(getDisplayName);
}

it.each([
  { name: 'one character', text: '컵', expected: '컵' },
  { name: 'surrounding spaces', text: '  아침 컵 ', expected: '아침 컵' },
  { name: '30 syllables in NFD', text: '컵'.repeat(30).normalize('NFD'), expected: '컵'.repeat(30) },
  { name: '30 surrogate pairs', text: '🐻'.repeat(30), expected: '🐻'.repeat(30) },
])('accepts a name with $name', ({ text, expected }) => {
  expect(validateCustomName(text)).toBe(expected);
});

it.each(['', '   ', '\u200b\u3164', 'a'.repeat(31)])(
  'rejects the name "%s" and changes nothing',
  async (text) => {
    await seedCapture(services);

    expect(renameEntry(services, MUG_LABEL_ID, text)).toEqual({ status: 'invalid' });
    expect(getDisplayNames()).toEqual(['머그잔']);
  },
);

it('renames every capture of the entry and no other', async () => {
  await seedCaptures(services, [{ labelId: BANANA_LABEL_ID }, {}, {}]);

  renameEntry(services, MUG_LABEL_ID, "'; -- %");

  expect(getDisplayNames()).toEqual(["'; -- %", "'; -- %", '바나나']);
});

it('restores the original name', async () => {
  await seedCapture(services, { customName: '아침 컵' });

  renameEntry(services, MUG_LABEL_ID, null);

  expect(getDisplayNames()).toEqual(['머그잔']);
});

it('tracks the rename without the name', async () => {
  await seedCapture(services);

  renameEntry(services, MUG_LABEL_ID, '아침 컵');

  expect(services.analytics.events).toEqual([{ name: 'entry_renamed' }]);
});
