import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';

import type { MemoryFileStore } from '@/dev/fakes/fileStore';
import type { FakeServices } from '@/dev/fakes/services';
import { createSqlJsDatabase } from '@/dev/fakes/sqlDatabase';
import type { FileStore } from '@/lib/services/files';
import type { Services } from '@/lib/services/services';
import { logError } from '@/lib/utilities/logError';

type Snapshot = { database: Uint8Array; images: Map<string, Uint8Array> };

const SNAPSHOT_KEY = 'snapshot';
const SNAPSHOT_DELAY_MS = 50;

const objectUrls = new WeakMap<Uint8Array, string>();

/** The file name is the URL's fragment, where the share service reads it. */
function withObjectUrls(store: MemoryFileStore): FileStore {
  function getUri(fileName: string): string {
    const bytes = store.files.get(fileName) ?? new Uint8Array();
    const url = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
    objectUrls.set(bytes, url);
    return `${url}#${fileName}`;
  }
  return { ...store, getUri };
}

/** The database and the images live in memory, and are saved to IndexedDB together after each burst of writes. */
export async function openBrowserStorage({
  disk,
  imageStore,
  temporaryStore,
}: FakeServices): Promise<Pick<Services, 'openSqlDatabase' | 'imageStore' | 'temporaryStore'>> {
  const [sqlJs, snapshot] = await Promise.all([
    initSqlJs({ locateFile: (fileName) => `/wasm/${fileName}` }),
    get<Snapshot>(SNAPSHOT_KEY),
  ]);
  const connection = new sqlJs.Database(snapshot?.database);
  snapshot?.images.forEach((bytes, fileName) => imageStore.files.set(fileName, bytes));

  function saveSnapshot(): void {
    set(SNAPSHOT_KEY, { database: connection.export(), images: imageStore.files } satisfies Snapshot).catch(
      logError,
    );
  }

  let snapshotTimer: number | undefined;
  const { startOperation } = disk;
  disk.startOperation = (operation) => {
    window.clearTimeout(snapshotTimer);
    snapshotTimer = window.setTimeout(saveSnapshot, SNAPSHOT_DELAY_MS);
    return startOperation(operation);
  };

  return {
    openSqlDatabase: () => createSqlJsDatabase(connection, disk),
    imageStore: withObjectUrls(imageStore),
    temporaryStore: withObjectUrls(temporaryStore),
  };
}
