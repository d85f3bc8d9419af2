import { getAchievementStates } from '@/lib/achievements/achievementStates';
import { BACKUP_FORMAT, BACKUP_VERSION, type ImageSection } from '@/lib/backup/backupFormat';
import { writeBase64 } from '@/lib/backup/base64';
import { InvalidBackupError } from '@/lib/backup/invalidBackupError';
import type { Task } from '@/lib/backup/task';
import { validateImage } from '@/lib/backup/validateImage';
import type { Capture } from '@/lib/captures/capture';
import { iterateCapturePages } from '@/lib/captures/captureQueries';
import type { Database } from '@/lib/database/database';
import type { FileWriter } from '@/lib/services/files';
import type { AppServices } from '@/lib/services/services';
import { getSettings } from '@/lib/settings/settings';
import { getStats } from '@/lib/stats/statsQueries';
import { logError } from '@/lib/utilities/logError';

export type WriterServices = Pick<AppServices, 'database' | 'imageStore' | 'imageResizer' | 'flagStore'>;

export type BackupCounts = {
  captureCount: number;
  /** Captures written without their photo or cut-out, because it is missing or damaged. */
  missingImageCount: number;
};

type WriteText = (text: string) => Promise<void>;

const IMAGE_SECTIONS = [
  { section: 'images', pathKey: 'imagePath' },
  { section: 'cutOuts', pathKey: 'cutOutPath' },
] as const;

/** Writes the JSON one image at a time. The caller holds the write lock, so no capture comes or goes. */
export async function writeBackup(
  services: WriterServices,
  writer: FileWriter,
  exportedAt: string,
  task: Task,
): Promise<BackupCounts> {
  const encoder = new TextEncoder();
  const write: WriteText = async (text) => {
    await writer.write(encoder.encode(text));
    await task.yieldIfDue();
  };

  await write(await serializeHeader(services, exportedAt));
  await writeCaptures(services.database, write);
  const counts = await writeImages(services, write, task);
  await write('}\n');
  return counts;
}

/** The small members, in an object that is left open. format and version come first for a quick refusal. */
async function serializeHeader({ database, flagStore }: WriterServices, exportedAt: string): Promise<string> {
  const onboardingDone = await flagStore.getFlag('onboardingDone');
  const { locationEnabled, cityLookupEnabled, analyticsEnabled } = getSettings(database);

  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    settings: { locationEnabled, cityLookupEnabled, analyticsEnabled, onboardingDone },
    achievements: getAchievementStates(database),
  }).slice(0, -1);
}

function serializeCapture({ cutOutPath, localDate, capturedTime, ...capture }: Capture): string {
  return JSON.stringify({
    ...capture,
    imagePath: capture.imagePath ?? '',
    thumbPath: capture.thumbPath ?? '',
  });
}

async function writeCaptures(database: Database, write: WriteText): Promise<void> {
  let separator = '\n';
  await write(',\n"captures":[');
  for (const page of iterateCapturePages(database)) {
    await write(separator + page.map(serializeCapture).join(',\n'));
    separator = ',\n';
  }
  await write(']');
}

function* iterateCaptures(database: Database): Generator<Capture> {
  for (const page of iterateCapturePages(database)) yield* page;
}

async function writeImages(services: WriterServices, write: WriteText, task: Task): Promise<BackupCounts> {
  const { captureCount } = getStats(services.database);
  const incompleteIds = new Set<string>();
  let stepCount = 0;

  for (const { section, pathKey } of IMAGE_SECTIONS) {
    let separator = '\n';
    await write(`,\n"${section}":{`);

    for (const { id, [pathKey]: fileName } of iterateCaptures(services.database)) {
      const image = fileName === null ? null : await readValidImage(services, section, fileName);
      if (image) {
        await write(`${separator}${JSON.stringify(id)}:"`);
        await writeBase64(image, write);
        await write('"');
        separator = ',\n';
      } else if (section === 'images' || fileName !== null) {
        incompleteIds.add(id);
      }
      stepCount += 1;
      task.reportProgress(stepCount / (captureCount * IMAGE_SECTIONS.length));
      await task.yieldIfDue();
    }
    await write('}');
  }
  return { captureCount, missingImageCount: incompleteIds.size };
}

/** Resolves to null for an image that a restore would refuse, since that refusal applies to the whole file. */
async function readValidImage(
  services: WriterServices,
  section: ImageSection,
  fileName: string,
): Promise<Uint8Array | null> {
  const image = await services.imageStore.read(fileName).catch(logError);
  if (!image) return null;

  try {
    await validateImage(services, section, image);
    return image;
  } catch (error) {
    if (!(error instanceof InvalidBackupError)) throw error;
    logError(error);
    return null;
  }
}
