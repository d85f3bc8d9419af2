import { type CaptureSeed, seedCaptures, type SeedServices } from '@/dev/demo/seedCaptures';
import type { Capture } from '@/lib/captures/capture';
import type { Database } from '@/lib/database/database';
import { captures } from '@/lib/database/schema';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

export { seedCaptures };

export async function seedCapture(services: SeedServices, seed: CaptureSeed = {}): Promise<Capture> {
  const [capture] = await seedCaptures(services, [seed]);
  if (!capture) throw new Error('seedCaptures returned no capture');
  return capture;
}

export function repeatSeed(captureCount: number, seed: CaptureSeed = {}): CaptureSeed[] {
  return Array.from({ length: captureCount }, () => seed);
}

export async function createSeededServices(seeds: CaptureSeed[]): Promise<TestAppServices> {
  const services = await createTestAppServices();
  await seedCaptures(services, seeds);
  return services;
}

/** Every capture row, newest first. */
export function readCaptureRows(database: Database): Capture[] {
  const rows = database.sql.select().from(captures).all();
  return rows.sort(
    (first, second) => second.capturedTime - first.capturedTime || (first.id < second.id ? 1 : -1),
  );
}
