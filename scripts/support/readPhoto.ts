import { readFile } from 'node:fs/promises';

import { assertImageComplete } from '@/lib/storage/imageTruncation';

/** Rejects when the file is missing or truncated. */
export async function readPhoto(photoPath: string): Promise<Uint8Array> {
  const photo = new Uint8Array(await readFile(photoPath));
  assertImageComplete(photo);
  return photo;
}
