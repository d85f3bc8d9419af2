import { parseArgs } from 'node:util';

import { restoreBackup } from '@/lib/backup/restoreBackup';
import { iterateCapturePages } from '@/lib/captures/captureQueries';
import { restoreFailureStrings } from '@/lib/i18n/strings/restoreFailures';
import type { AppServices } from '@/lib/services/services';
import { getStats } from '@/lib/stats/statsQueries';
import { runCommand } from '@/scripts/support/commandLine';
import { openPickedFile } from '@/scripts/support/directoryFileStore';
import { withTemporaryServices } from '@/scripts/support/temporaryServices';

const USAGE = 'Usage: npm run --silent backup:check -- FILE';

async function checkBackup(services: AppServices, filePath: string): Promise<void> {
  const result = await restoreBackup(services, await openPickedFile(filePath), {
    signal: new AbortController().signal,
    onProgress() {},
    chooseMode: async () => 'replace',
  });
  if (result.status === 'refused') {
    const { title, description } = restoreFailureStrings.en[result.reason];
    throw new Error(`${filePath}: ${title}. ${description}\n${result.reason}: ${result.detail}`);
  }
  if (result.status !== 'restored') throw new Error(`${filePath}: restore status is ${result.status}`);

  const { captureCount, entryCount } = getStats(services.database);
  const captures = [...iterateCapturePages(services.database)].flat();
  const imageCount = captures.filter(({ imagePath }) => imagePath !== null).length;
  console.log(JSON.stringify({ captureCount, entryCount, imageCount }));
}

runCommand(async () => {
  const [filePath, ...otherPaths] = parseArgs({ allowPositionals: true }).positionals;
  if (filePath === undefined || otherPaths.length > 0) throw new Error(USAGE);
  await withTemporaryServices((services) => checkBackup(services, filePath));
});
