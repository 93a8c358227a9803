import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/journeys/support/browser';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
/** A preview that is already running, in place of one built for this run. */
const running = process.env.PREVIEW_URL;
const baseURL = running ?? `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    launchOptions,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
  webServer: running
    ? undefined
    : {
        command: `npx vite build --logLevel error && npx vite preview --port ${port} --strictPort`,
        url: baseURL,
        timeout: 300_000,
      },
});
