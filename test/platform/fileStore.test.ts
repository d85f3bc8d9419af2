import { Directory, Paths } from 'expo-file-system';

import { createFileStore } from '@/lib/platform/fileStore';

jest.mock('expo-file-system/legacy', () => ({
  async readDirectoryAsync(uri: string) {
    const fileSystem = jest.requireActual<typeof import('expo-file-system')>('expo-file-system');
    return new fileSystem.Directory(uri).list().map(({ name }) => name);
  },
}));

const directory = new Directory(Paths.document, 'images');
const store = createFileStore(directory);

afterEach(() => {
  if (directory.exists) directory.delete();
});

it('creates the directory on the first write', async () => {
  await store.write('a.jpg', Uint8Array.of(1, 2, 3));

  expect(await store.listFileNames()).toEqual(['a.jpg']);
});

it('lists no files before the directory exists', async () => {
  expect(await store.listFileNames()).toEqual([]);
});

it('replaces the whole of a longer file', async () => {
  await store.write('a.jpg', Uint8Array.of(1, 2, 3));

  await store.write('a.jpg', Uint8Array.of(9));

  expect(await store.read('a.jpg')).toEqual(Uint8Array.of(9));
});

it("concatenates a writer's chunks", async () => {
  const writer = await store.createWriter('backup.json');

  await writer.write(Uint8Array.of(1, 2));
  await writer.write(Uint8Array.of(3));
  await writer.close();

  expect(await store.read('backup.json')).toEqual(Uint8Array.of(1, 2, 3));
});

it('reads a deleted file as null', async () => {
  await store.write('a.jpg', Uint8Array.of(1));

  await store.delete('a.jpg');

  expect(await store.read('a.jpg')).toBeNull();
});

it('resolves when deleting a missing file', async () => {
  await expect(store.delete('missing.jpg')).resolves.toBeUndefined();
});

it.each(['../SQLite/ssokdex.db', '..\\SQLite', '/a.jpg', '..', '.', ''])(
  'rejects the file name "%s"',
  async (name) => {
    await expect(store.delete(name)).rejects.toThrow('is a path');
  },
);

it('does not decode percent escapes in a file name', () => {
  expect(store.getUri('%2e%2e%2fa')).toBe('file:///mock/document/images/%252e%252e%252fa');
});
