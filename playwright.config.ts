import { defineConfig } from '@playwright/test';

import { chromiumPath } from './scripts/chromium-path';

// E2E_EXPORT names a finished web export to test in place of a fresh one.
const finishedExport = process.env.E2E_EXPORT;
const port = process.env.E2E_PORT ?? '4173';
const serve = (folder: string) => `npx sirv "${folder}" --single --quiet --host 127.0.0.1 --port ${port}`;
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
  webServer: {
    command: finishedExport
      ? serve(finishedExport)
      : `npx expo export -p web --output-dir dist/web && ${serve('dist/web')}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: baseURL,
    timeout: 600_000,
  },
});
