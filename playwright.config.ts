import { defineConfig } from '@playwright/test';
import { installedChromium } from './test/acceptance/harness/chromium';
import { LOCALES, SIZES } from './test/acceptance/harness/devices';

export default defineConfig({
  testDir: 'test/acceptance',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },

  webServer: {
    name: 'server',
    command: 'node --import tsx test/acceptance/harness/server.ts',
    // The group's name becomes a variable in the environment of the workers, which read this file again.
    wait: { stdout: /Listening on (?<acceptance_url>\S+)/ },
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },

  use: {
    baseURL: process.env.ACCEPTANCE_URL,
    ...SIZES.phone,
    locale: LOCALES.tr,
    timezoneId: 'Europe/Istanbul',
    contextOptions: { reducedMotion: 'reduce' },
    // Each new browser would download the whole app. The tests of opening offline allow it again.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: installedChromium(),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
});
