import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,web,mobile,dev,test}/**/*.test.ts'],
    // Tests that import react-native run under jest-expo.
    exclude: ['**/node_modules/**', '**/*.native.test.ts'],
    setupFiles: ['test/support/configureFastCheck.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
