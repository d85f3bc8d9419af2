import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

import type { SqlDatabase } from '@/lib/database/database';
import * as schema from '@/lib/database/schema';

const DATABASE_FILE_NAME = 'ssokdex.db';

export function openSqlDatabase(): SqlDatabase {
  return drizzle(openDatabaseSync(DATABASE_FILE_NAME), { schema });
}
