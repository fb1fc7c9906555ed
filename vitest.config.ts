import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,web,mobile,dev,test}/**/*.test.ts'],
    // Tests that import react-native run under jest-expo.
    exclude: ['**/node_modules/**', '**/*.native.test.ts'],
    setupFiles: ['test/support/configureFastCheck.ts'],
    // Each worker opens its own connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
