import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { filePicker } from '@/lib/platform/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const cachedCopy = new File(Paths.cache, 'picked.json');

async function pickBytes(bytes: Uint8Array) {
  cachedCopy.write(bytes);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: cachedCopy.uri, name: 'backup.json', lastModified: 0 }],
  });
  const file = await filePicker.pickFile();
  if (!file) throw new Error('pickFile returned null');
  return file;
}

it('reports the length of the copy when the provider reports none', async () => {
  const file = await pickBytes(Uint8Array.of(1, 2, 3));

  expect(file.byteLength).toBe(3);
});

it('reads from any offset, up to the end of the file', async () => {
  const file = await pickBytes(Uint8Array.of(1, 2, 3));

  expect(await file.read(2, 8)).toEqual(Uint8Array.of(3));
  expect(await file.read(0, 2)).toEqual(Uint8Array.of(1, 2));
  expect(await file.read(3, 8)).toHaveLength(0);
});

it('deletes the copy on dispose', async () => {
  const file = await pickBytes(Uint8Array.of(1));

  await file.dispose();

  expect(cachedCopy.exists).toBe(false);
});

it('resolves to null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
});

it('resolves to null while another picker is open', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockRejectedValue(Object.assign(new Error('in progress'), { code: 'ERR_PICKING_IN_PROGRESS' }));

  expect(await filePicker.pickFile()).toBeNull();
});

it('rejects when the copy fails', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockRejectedValue(Object.assign(new Error('ENOSPC'), { code: 'ERR_UNEXPECTED' }));

  await expect(filePicker.pickFile()).rejects.toThrow('ENOSPC');
});
