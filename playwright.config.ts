import { defineConfig } from '@playwright/test';

import { chromiumPath } from './scripts/chromium-path';

// E2E_EXPORT names a finished web export to test in place of a fresh one.
const { E2E_EXPORT, E2E_PORT = '4173', CI } = process.env;
const serve = (folder: string) => `npx sirv "${folder}" --single --quiet --host 127.0.0.1 --port ${E2E_PORT}`;
const baseURL = `http://127.0.0.1:${E2E_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${E2E_PORT}`,
  fullyParallel: true,
  forbidOnly: !!CI,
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
    command: E2E_EXPORT
      ? serve(E2E_EXPORT)
      : `npx expo export -p web --output-dir dist/web && ${serve('dist/web')}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: baseURL,
    timeout: 600_000,
  },
});
