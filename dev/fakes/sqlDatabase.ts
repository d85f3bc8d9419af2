import type { Logger } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as SqlJsDatabase } from 'sql.js';

import { createFakeDisk, type DiskFault, type FakeDisk } from '@/dev/fakes/disk';
import type { SqlDatabase } from '@/lib/database/database';
import * as schema from '@/lib/database/schema';

const FAULT_MESSAGES: Record<DiskFault, string> = {
  diskFull: 'database or disk is full',
  ioError: 'disk I/O error',
  crash: 'the process has crashed',
};

/** drizzle calls its logger before each statement runs, which is where a fault can stop the statement. */
function createFaultInjector(connection: SqlJsDatabase, disk: FakeDisk): Logger {
  let transaction: { hasWrites: boolean } | null = null;

  return {
    logQuery(query) {
      const isWrite = /^\s*(insert|update|delete|replace)/i.test(query);
      const isCommit = /^commit/i.test(query);
      const fault = isWrite || (isCommit && transaction?.hasWrites) ? disk.startOperation('write') : null;

      if (fault) {
        // SQLite rolls back by itself after these errors, so the caller's own ROLLBACK then throws.
        if (transaction) connection.run('ROLLBACK');
        transaction = null;
        throw new Error(FAULT_MESSAGES[fault]);
      }
      if (/^begin/i.test(query)) transaction = { hasWrites: false };
      else if (isCommit || /^rollback$/i.test(query)) transaction = null;
      else if (isWrite && transaction) transaction.hasWrites = true;
    },
  };
}

/** Real SQLite, compiled to WebAssembly, whose writes meet the faults of `disk`. */
export function createSqlJsDatabase(connection: SqlJsDatabase, disk = createFakeDisk()): SqlDatabase {
  return drizzle(connection, { schema, logger: createFaultInjector(connection, disk) });
}
