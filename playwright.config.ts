import {defineConfig} from '@playwright/test';
import {findChromium} from './scripts/findChromium';

// Differs from the default port of `npm run dev`, so both can run at once.
const port = process.env.PORT ?? '8091';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: 'output/playwright',
  reporter: 'list',
  // Metro, Chromium and the OCR worker already saturate two cores.
  workers: 1,
  timeout: 120_000,
  expect: {timeout: 30_000},
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking'],
    },
  },
  webServer: {
    command: 'npm run dev',
    env: {PORT: port},
    // The port opens before the first bundle is built.
    wait: {stdout: /Preview ready/},
    timeout: 600_000,
  },
});
