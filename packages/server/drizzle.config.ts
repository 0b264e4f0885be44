import { defineConfig } from 'drizzle-kit';

// Paths are from the repository's root, where `npm run db:generate` runs.
export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './packages/server/src/**/tables.ts',
  out: './packages/server/migrations',
});
