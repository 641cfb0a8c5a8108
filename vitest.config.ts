import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,backend,dev,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    silent: 'passed-only',
    // Tests isolate their data by project id, so files can share loaded modules.
    isolate: false,
  },
});
