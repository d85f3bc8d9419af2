// Metro, Jest and tsx all import JSON, but only Babel can import drizzle-kit's .sql files.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'lib/database/migrations';

const statementsByMigration = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(
  (migration) => migration.sql.map((statement) => statement.trim()),
);

writeFileSync(
  path.join(MIGRATIONS_DIRECTORY, 'statements.json'),
  `${JSON.stringify(statementsByMigration, null, 2)}\n`,
);
