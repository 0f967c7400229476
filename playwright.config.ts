import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/findChromium';

const PREVIEW_PORT = 8090;
const SCREENSHOT_VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
];

/** The URL of a server that is already running, such as that of `npm run dev`. */
const externalBaseUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: externalBaseUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Toronto',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '**/*.spec.ts' },
    ...SCREENSHOT_VIEWPORTS.map((viewport) => ({
      name: `screenshots-${viewport.width}x${viewport.height}`,
      testDir: 'e2e/screenshots',
      testMatch: '**/*.shots.ts',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
  webServer: externalBaseUrl
    ? undefined
    : {
        command: `npm run export:preview && sirv dev/dist --single --quiet --port ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
});
