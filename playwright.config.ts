import { defineConfig } from '@playwright/test';

import { findChromium } from './test/preview/findChromium';

const PORT = process.env.PORT ?? '5391';
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The first page load waits for Vite to bundle the dependencies.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 1280, height: 900 },
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: 'npm run dev', env: { PORT }, url: baseURL, cwd: __dirname },
});
