import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const directories = process.env.PATH.split(delimiter);
  const candidates = BROWSER_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!path) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH');
  return path;
}

export default defineConfig({
  outputDir: '../output/test-results',
  globalSetup: './support/buildPreview.mjs',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: Number(process.env.WORKER_COUNT ?? 2),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    { name: 'screenshots', testDir: 'screenshots', use: { deviceScaleFactor: 1.5 } },
    {
      name: 'screenshots-narrow',
      testDir: 'screenshots',
      use: { viewport: { width: 320, height: 640 }, deviceScaleFactor: 1.5 },
    },
  ],
  webServer: {
    command: `npx expo start dev --offline --port ${PREVIEW_PORT}`,
    cwd: '..',
    port: Number(PREVIEW_PORT),
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    env: { EXPO_NO_TELEMETRY: '1' },
  },
});
