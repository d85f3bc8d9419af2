/**
 * - `ioError`: that one operation fails.
 * - `diskFull`: that write and every later one fail, while files can still be deleted.
 * - `crash`: that operation and every later one fail, so the caller's clean-up has no effect.
 */
export type DiskFault = 'ioError' | 'diskFull' | 'crash';

type DiskOperation = 'write' | 'delete';

/** The storage that the file stores and the database share, with fault injection. */
export type FakeDisk = {
  /** The lasting fault, or null while the disk works. */
  fault: Exclude<DiskFault, 'ioError'> | null;
  availableBytes: number;
  /** File writes, file deletions, SQL writes and commits so far. */
  operationCount: number;
  /** Injects `fault` at the operation with `operationIndex`, where 0 is the next one. */
  injectFault: (fault: DiskFault, operationIndex: number) => void;
  /** Removes the lasting and the pending fault, as a relaunch with free space would. */
  clearFaults: () => void;
  /** Counts one operation and returns the fault that it meets. */
  startOperation: (operation: DiskOperation) => DiskFault | null;
};

const DEFAULT_AVAILABLE_BYTES = 64 * 1024 ** 3;

export function createFakeDisk(): FakeDisk {
  let pendingFault: { fault: DiskFault; operationIndex: number } | null = null;

  const disk: FakeDisk = {
    fault: null,
    availableBytes: DEFAULT_AVAILABLE_BYTES,
    operationCount: 0,
    injectFault(fault, operationIndex) {
      pendingFault = { fault, operationIndex: disk.operationCount + operationIndex };
    },
    clearFaults() {
      pendingFault = null;
      disk.fault = null;
    },
    startOperation(operation) {
      const dueFault = pendingFault?.operationIndex === disk.operationCount ? pendingFault.fault : null;
      disk.operationCount += 1;
      if (dueFault === 'ioError') return dueFault;
      disk.fault ??= dueFault;
      return disk.fault === 'diskFull' && operation === 'delete' ? null : disk.fault;
    },
  };
  return disk;
}
