import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';
import { APP_URL, PORTS } from './support/addresses';

const server = (command, port, env = {}) => ({
  command,
  port,
  cwd: '..',
  env: { PORT: String(port), ...env },
  timeout: 400_000,
});
const noOutsideSettings = { FORECAST_URL: '', AIR_QUALITY_URL: '', DATABASE_URL: '' };

export default defineConfig({
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'accessibility', testMatch: '*.tour.ts' },
    { name: 'screenshots', testMatch: '*.tour.ts', timeout: 300_000 },
  ],
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  // With APP_URL the tests run against an `npm run dev` that is already up.
  webServer: process.env.APP_URL
    ? []
    : [
        server('tsx dev/server/index.ts', PORTS.devServer, noOutsideSettings),
        server('tsx server/test/serve-upstream.ts', PORTS.upstream),
        server('npm run build -w server && npm start -w server', PORTS.relay, {
          ...noOutsideSettings,
          FORECAST_URL: `http://127.0.0.1:${PORTS.upstream}`,
        }),
        server('npm run export:web -w dev && tsx e2e/support/host.ts', PORTS.app),
      ],
});
