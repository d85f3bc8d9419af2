import { isStorageFullError } from '@/lib/storage/isStorageFullError';

const ONE_GIGABYTE = 1024 ** 3;

it.each(['write failed: ENOSPC', 'No space left on device', 'database or disk is full'])(
  'recognises "%s" along the cause chain',
  (message) => {
    const error = new Error('query failed', {
      cause: new Error('call rejected', { cause: new Error(message) }),
    });

    expect(isStorageFullError(error, ONE_GIGABYTE)).toBe(true);
  },
);

it('recognises a localised message by the low free space', () => {
  expect(isStorageFullError(new Error('공간이 부족하여 파일을 저장할 수 없습니다.'), 4096)).toBe(true);
});

it.each([new Error('disk I/O error'), null, 'failed'])('returns false for %p', (error) => {
  expect(isStorageFullError(error, ONE_GIGABYTE)).toBe(false);
});
