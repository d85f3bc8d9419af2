import { Directory, File, Paths } from 'expo-file-system';

import { deletePackageCaches } from '@/lib/platform/directories';

function createCacheFile(relativePath: string): File {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

afterEach(() => jest.restoreAllMocks());

it.each(['ImageManipulator/photo.jpg', 'DocumentPicker/backup.json'])(
  'deletes the leftover %s',
  (relativePath) => {
    const file = createCacheFile(relativePath);

    deletePackageCaches();

    expect(file.exists).toBe(false);
  },
);

it('keeps the model that expo-asset extracted', () => {
  const file = createCacheFile('ExponentAsset-1234.tflite');

  deletePackageCaches();

  expect(file.exists).toBe(true);
});

it('does not throw when a directory cannot be deleted', () => {
  createCacheFile('DocumentPicker/backup.json');
  jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
    throw new Error('EACCES');
  });

  expect(deletePackageCaches).not.toThrow();
});
