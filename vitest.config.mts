import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    include: ['{rules,app,server,dev}/**/*.test.ts'],
    // app/test/phone runs under jest-expo.
    exclude: ['**/node_modules/**', 'app/test/phone/**'],
    env: { TZ: 'UTC' },
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
