import memoizeOne from 'memoize-one';
import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';
import type { Database } from '@/lib/database/database';

/** Runs `query` during render, and again after each commit or when an argument changes identity. */
export function useQuery<Args extends unknown[], Result>(
  query: (database: Database, ...args: Args) => Result,
  ...args: Args
): Result {
  const { database } = useServices();
  const runQuery = useMemo(
    () => memoizeOne((_revision: number, ...queryArgs: Args) => query(database, ...queryArgs)),
    [database, query],
  );
  return useSyncExternalStore(database.revision.subscribe, () =>
    runQuery(database.revision.getValue(), ...args),
  );
}
