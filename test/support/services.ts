import initSqlJs from 'sql.js';

import { createFakeServices } from '@/dev/fakes/services';
import { createSqlJsDatabase } from '@/dev/fakes/sqlDatabase';
import { openDatabase, type Database } from '@/lib/database/database';
import type { Services } from '@/lib/services/services';

/** An English phone after onboarding, with the camera granted and an empty database that is not yet migrated. */
export async function createTestServices<Overrides extends Partial<Services> = object>(
  overrides?: Overrides,
) {
  const fakes = createFakeServices();
  const sqlJs = await initSqlJs();
  const sqlConnection = new sqlJs.Database();
  await fakes.flagStore.setFlag('onboardingDone');

  const openSqlDatabase = () => createSqlJsDatabase(sqlConnection, fakes.disk);
  return Object.assign({ ...fakes, sqlConnection, openSqlDatabase }, overrides);
}

export type TestServices = Awaited<ReturnType<typeof createTestServices<object>>>;

export type TestAppServices = TestServices & { database: Database };

export async function createTestAppServices<Overrides extends Partial<Services> = object>(
  overrides?: Overrides,
) {
  const services = await createTestServices(overrides);
  return Object.assign(services, { database: await openDatabase(services.openSqlDatabase()) });
}

/** A fresh install: onboarding is not done and the camera permission has not been requested. */
export async function createFirstLaunchServices(): Promise<TestAppServices> {
  const services = await createTestAppServices();
  services.flagStore.flags.clear();
  services.camera.permission.status = 'requestable';
  return services;
}

/** A relaunch: the disk works again, and the stored files and rows are opened anew. */
export async function reopenServices(services: TestServices): Promise<TestAppServices> {
  services.disk.clearFaults();
  return { ...services, database: await openDatabase(services.openSqlDatabase()) };
}
