import { defineConfig } from '@playwright/test';
import path from 'node:path';
import { findChromium } from './test/support/find-chromium';

export default defineConfig({
  testDir: 'test',
  testMatch: ['e2e/*.spec.ts', 'screenshots/*.scenes.ts'],
  globalSetup: path.join(__dirname, 'test/support/serve-preview.ts'),
  outputDir: path.join(__dirname, 'test-results'),
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() },
  },
});
