import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './lib/database/schema.ts',
  out: './lib/database/migrations',
});
