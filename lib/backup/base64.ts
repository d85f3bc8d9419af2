import { fromByteArray, toByteArray } from 'base64-js';

import { InvalidBackupError } from '@/lib/backup/invalidBackupError';
import type { Task } from '@/lib/backup/task';

// Images are converted in slices, because Hermes has no JIT. Three bytes are four characters.
const SLICE_BYTE_LENGTH = 3 * 8192;
const SLICE_TEXT_LENGTH = 4 * 8192;

// base64-js decodes any other character as zero, which would corrupt the image without an error.
const NON_BASE64_PATTERN = /[^A-Za-z0-9+/]/;

export async function writeBase64(bytes: Uint8Array, write: (text: string) => Promise<void>): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_LENGTH) {
    await write(fromByteArray(bytes.subarray(offset, offset + SLICE_BYTE_LENGTH)));
  }
}

export async function decodeBase64(text: string, task: Task): Promise<Uint8Array> {
  const paddingLength = text.endsWith('==') ? 2 : Number(text.endsWith('='));
  const dataLength = text.length - paddingLength;
  if (text.length % 4 !== 0) {
    throw new InvalidBackupError('damagedImage', `base64 length is ${text.length}, expected a multiple of 4`);
  }

  const bytes = new Uint8Array((text.length / 4) * 3 - paddingLength);
  for (let offset = 0; offset < text.length; offset += SLICE_TEXT_LENGTH) {
    const slice = text.slice(offset, offset + SLICE_TEXT_LENGTH);
    if (NON_BASE64_PATTERN.test(slice.slice(0, dataLength - offset))) {
      throw new InvalidBackupError('damagedImage', `base64 has an invalid character after offset ${offset}`);
    }
    bytes.set(toByteArray(slice), (offset / 4) * 3);
    await task.yieldIfDue();
  }
  return bytes;
}
