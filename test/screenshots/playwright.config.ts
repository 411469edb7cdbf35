import { defineConfig } from '@playwright/test';

import e2eConfig from '../../playwright.config';

const WIDE_PHONE = { width: 390, height: 844 };
const NARROW_PHONE = { width: 320, height: 640 };

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  outputDir: '../../test-results',
  reporter: 'dot',
  use: { ...e2eConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'light-390-en', use: { colorScheme: 'light', viewport: WIDE_PHONE } },
    { name: 'dark-390-en', use: { colorScheme: 'dark', viewport: WIDE_PHONE } },
    { name: 'dark-320-en', use: { colorScheme: 'dark', viewport: NARROW_PHONE } },
    {
      name: 'light-320-de',
      use: { colorScheme: 'light', viewport: NARROW_PHONE, locale: 'de-DE' },
    },
  ],
});
