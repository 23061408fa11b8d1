import { defineConfig } from '@playwright/test';
import which from 'which';

const STATIC_PORT = 4173;
/** Set it to test a running `npm run dev` without exporting the preview first. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  use: {
    baseURL: previewUrl ?? `http://localhost:${STATIC_PORT}`,
    viewport: { width: 360, height: 740 },
    deviceScaleFactor: 2,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run build:preview && sirv dev/dist-web --single --quiet --port ${STATIC_PORT}`,
        port: STATIC_PORT,
        timeout: 900_000,
      },
});
