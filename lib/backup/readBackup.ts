import type { ImageSection } from '@/lib/backup/backupFormat';
import { decodeBase64 } from '@/lib/backup/base64';
import { InvalidBackupError } from '@/lib/backup/invalidBackupError';
import { createJsonStream } from '@/lib/backup/jsonStream';
import {
  assertSupportedFormat,
  type BackupRecords,
  createRecordCollector,
  type EncodedImage,
} from '@/lib/backup/recordCollector';
import type { Task } from '@/lib/backup/task';
import type { PickedFile } from '@/lib/services/files';

/** Small enough that Hermes parses and validates a chunk of records within a time slice. */
const CHUNK_BYTE_LENGTH = 8 * 1024;

export type BackupImage = { section: ImageSection; captureId: string; bytes: Uint8Array };

/** Reads `file` as a stream and passes each image to `onImage`. Rejects with InvalidBackupError. */
export async function readBackup(
  file: PickedFile,
  task: Task,
  onImage: (image: BackupImage) => Promise<void>,
): Promise<BackupRecords> {
  try {
    return await readRecords(file, task, onImage);
  } catch (error) {
    const isDamaged = error instanceof InvalidBackupError && error.reason.startsWith('damaged');
    if (isDamaged) await assertSupportedFile(file, task);
    throw error;
  }
}

async function readRecords(
  file: PickedFile,
  task: Task,
  onImage: (image: BackupImage) => Promise<void>,
): Promise<BackupRecords> {
  const pendingImages: EncodedImage[] = [];
  const collector = createRecordCollector((image) => pendingImages.push(image));
  const stream = createJsonStream(collector);

  for (let offset = 0; offset < file.byteLength; offset += CHUNK_BYTE_LENGTH) {
    task.reportProgress(offset / file.byteLength);
    stream.write(await file.read(offset, CHUNK_BYTE_LENGTH));
    await task.yieldIfDue();

    for (const { base64, ...image } of pendingImages.splice(0)) {
      await onImage({ ...image, bytes: await decodeBase64(base64, task) });
    }
  }
  stream.end();
  return collector.getRecords();
}

/**
 * format and version may come last. A record of another format or a newer version would then look damaged,
 * so a damaged file is read again as far as those two members.
 */
async function assertSupportedFile(file: PickedFile, task: Task): Promise<void> {
  const members = new Map<string, unknown>();
  const stream = createJsonStream({
    onMember(name, value) {
      if (name === 'format' || name === 'version') members.set(name, value);
    },
    onItem() {},
  });

  try {
    for (let offset = 0; offset < file.byteLength && members.size < 2; offset += CHUNK_BYTE_LENGTH) {
      stream.write(await file.read(offset, CHUNK_BYTE_LENGTH));
      await task.yieldIfDue();
    }
  } catch (error) {
    if (!(error instanceof InvalidBackupError)) throw error;
    if (!members.has('format')) throw new InvalidBackupError('notABackup', error.message);
  }
  if (!members.has('format')) throw new InvalidBackupError('notABackup', 'format is missing');
  assertSupportedFormat(members);
}
