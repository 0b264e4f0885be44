import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) },
  },
  test: {
    // Screens and native modules run under Jest; see mobile/jest.config.js.
    include: [
      'domain/**/*.test.ts',
      'packages/**/*.test.ts',
      'mobile/test/sync/**/*.test.ts',
    ],
    // The default leaves a core idle, which on two cores doubles the time.
    maxWorkers: availableParallelism(),
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
