import { defineConfig } from '@playwright/test';
import which from 'which';

// Set PREVIEW_PORT to run two suites side by side.
const port = process.env.PREVIEW_PORT ?? '4173';
const outputDirectory = `../../build/preview-${port}`;

const SCREENSHOT_VARIANTS = [
  { name: '390-light', viewport: { width: 390, height: 844 }, colorScheme: 'light' },
  { name: '320-dark', viewport: { width: 320, height: 568 }, colorScheme: 'dark' },
] as const;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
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
    ...SCREENSHOT_VARIANTS.map(({ name, ...use }) => ({
      name: `screenshots/${name}`,
      testMatch: '*.screens.ts',
      use: { ...use, deviceScaleFactor: 1.5 },
    })),
  ],
  webServer: {
    command: `vite build --logLevel error --outDir ${outputDirectory} && vite preview --outDir ${outputDirectory} --host 127.0.0.1 --port ${port} --strictPort`,
    url: `http://127.0.0.1:${port}`,
    timeout: 300_000,
  },
});
