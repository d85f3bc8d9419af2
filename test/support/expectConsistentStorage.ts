import { getFileNames } from '@/lib/captures/captureImages';
import * as schema from '@/lib/database/schema';
import { recoverAfterStartup } from '@/lib/startup/recoverAfterStartup';
import { readCaptureRows } from '@/test/support/captures';
import { expectConsistentReadModels } from '@/test/support/expectConsistentReadModels';
import { reopenServices, type TestAppServices, type TestServices } from '@/test/support/services';

/** Every row of every table and every image's bytes, for comparison before and after a fault. */
export function readStorageSnapshot({ database, imageStore }: TestAppServices) {
  const tables = Object.entries(schema).map(([name, table]) => [
    name,
    database.sql.select().from(table).all(),
  ]);
  return { tables: Object.fromEntries(tables), files: new Map(imageStore.files) };
}

/**
 * Relaunches, runs the start-up recovery, and asserts that every row has its files, that no other file
 * remains and that every read model agrees with the rows. Resolves to the relaunched services.
 */
export async function expectConsistentStorage(services: TestServices): Promise<TestAppServices> {
  const reopenedServices = await reopenServices(services);
  const { database, imageStore, temporaryStore } = reopenedServices;
  await recoverAfterStartup(reopenedServices);

  const expectedFileNames = readCaptureRows(database).flatMap(getFileNames);
  expect((await imageStore.listFileNames()).sort()).toEqual(expectedFileNames.sort());
  expect(await temporaryStore.listFileNames()).toEqual([]);
  expectConsistentReadModels(database);
  return reopenedServices;
}
