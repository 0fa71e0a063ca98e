import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium';

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.spec.ts',
  globalSetup: './test/journeys/support/prepare.ts',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    {
      name: 'tablet',
      use: { viewport: { width: 1180, height: 820 } },
      grep: /Acceptance|@tablet/,
    },
  ],
});
