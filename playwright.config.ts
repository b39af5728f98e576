import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const NARROW_VIEWPORT = { width: 320, height: 640 };

const SCREENSHOT_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  large: { fontScale: 2 },
  de: { appLocale: 'de', locale: 'de-DE', viewport: NARROW_VIEWPORT },
  ja: { appLocale: 'ja', locale: 'ja-JP', viewport: NARROW_VIEWPORT },
  ar: { appLocale: 'ar', locale: 'ar-AE', viewport: NARROW_VIEWPORT },
};

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  tsconfig: './test/tsconfig.json',
  globalSetup: './test/support/browser/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  // A test that passes on a retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/New_York',
  },
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, options]) => ({
      name,
      testDir: 'test/screenshots',
      testIgnore: name === 'light' ? [] : ['journeys.spec.ts'],
      use: { timezoneId: 'America/Montevideo', deviceScaleFactor: 2, ...options },
    })),
  ],
});
