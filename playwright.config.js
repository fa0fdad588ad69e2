const { availableParallelism } = require('node:os');
const { defineConfig } = require('@playwright/test');
const { BASE_URL, findChromium } = require('./e2e/support/environment');

module.exports = defineConfig({
  globalSetup: './e2e/support/startServer.js',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: Math.min(4, availableParallelism()),
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    // The device zone differs from the project zone in every test.
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Each new context would precache the whole build; browser.spec.js turns the worker on.
    serviceWorkers: 'block',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-software-rasterizer'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screenshots.js',
      timeout: 300_000,
      use: { emulatesFontScale: true },
    },
  ],
});
