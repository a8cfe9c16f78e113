import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['app/test/builds/*.check.ts'],
    fileParallelism: false,
    testTimeout: 1_200_000,
    hookTimeout: 300_000,
  },
});
