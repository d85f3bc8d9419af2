import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import initSqlJs from 'sql.js';

import { createFakeServices } from '@/dev/fakes/services';
import { createSqlJsDatabase } from '@/dev/fakes/sqlDatabase';
import { openDatabase } from '@/lib/database/database';
import type { AppServices } from '@/lib/services/services';
import { createDirectoryFileStore } from '@/scripts/support/directoryFileStore';
import { createNodeImageResizer } from '@/scripts/support/nodeSkia';

/** Runs `callback` on an empty app with real SQL, real image decoding and files in a temporary directory. */
export async function withTemporaryServices<Result>(
  callback: (services: AppServices) => Promise<Result>,
): Promise<Result> {
  const connection = new (await initSqlJs()).Database();
  const openSqlDatabase = () => createSqlJsDatabase(connection);
  const directory = await mkdtemp(path.join(tmpdir(), 'ssokdex-'));

  try {
    return await callback({
      ...createFakeServices(),
      openSqlDatabase,
      database: await openDatabase(openSqlDatabase()),
      imageStore: createDirectoryFileStore(path.join(directory, 'images')),
      temporaryStore: createDirectoryFileStore(path.join(directory, 'temporary')),
      imageResizer: await createNodeImageResizer(),
    });
  } finally {
    connection.close();
    await rm(directory, { recursive: true });
  }
}
