import type { DiskFault } from '@/dev/fakes/disk';
import { readStorageSnapshot } from '@/test/support/expectConsistentStorage';
import type { TestAppServices } from '@/test/support/services';

export type Operation = (services: TestAppServices) => Promise<{ status: string }>;

export const DISK_FAULTS: { fault: DiskFault; expectedStatus: string }[] = [
  { fault: 'crash', expectedStatus: 'failed' },
  { fault: 'ioError', expectedStatus: 'failed' },
  { fault: 'diskFull', expectedStatus: 'storageFull' },
];

/** Runs `operation` once for each file or SQL write of a clean run, with `fault` injected at that write. */
export async function runWithEachFault(
  createServices: () => Promise<TestAppServices>,
  operation: Operation,
  fault: DiskFault,
) {
  const cleanServices = await createServices();
  const initialOperationCount = cleanServices.disk.operationCount;
  const { status: cleanStatus } = await operation(cleanServices);

  const runs = [];
  for (let index = 0; index < cleanServices.disk.operationCount - initialOperationCount; index += 1) {
    const services = await createServices();
    const initialSnapshot = readStorageSnapshot(services);
    services.disk.injectFault(fault, index);
    runs.push({ services, initialSnapshot, status: (await operation(services)).status });
  }
  expect(runs.length).toBeGreaterThan(3);
  return { runs, cleanStatus, cleanServices };
}
