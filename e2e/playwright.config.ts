import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  // Emptied at every run, so the pictures that snap() saves are kept beside it.
  outputDir: '../test-results/failures',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Africa/Kampala',
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
});
