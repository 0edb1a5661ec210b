import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '4173';
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts', timeout: 900_000 },
  ],
  webServer: {
    command: `vite build --logLevel error && vite preview --host 127.0.0.1 --port ${PREVIEW_PORT} --strictPort`,
    reuseExistingServer: !process.env.CI,
    url: PREVIEW_URL,
    timeout: 300_000,
  },
});
