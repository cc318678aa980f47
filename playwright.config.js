import {defineConfig} from '@playwright/test';
import {findBrowser} from './testing/programs.js';

export default defineConfig({
  testDir: 'e2e',
  timeout: 150_000,
  expect: {timeout: 30_000},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // With no browser on this machine, Playwright uses the one that it downloaded.
    launchOptions: {executablePath: findBrowser()},
  },
});
