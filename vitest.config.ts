import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/test/**/*.test.ts'],
    // The checks on publishers' real files define no tests where those files are absent.
    passWithNoTests: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
