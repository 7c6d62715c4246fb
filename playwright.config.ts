import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL as string | undefined,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    launchOptions: getChromiumOptions(),
  },
});
