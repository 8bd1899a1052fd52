import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScreenshots.ts',
  outputDir: '../../output/playwright-screenshots',
  fullyParallel: true,
  workers: 2,
  use: {...baseConfig.use, deviceScaleFactor: 2},
  projects: [
    {name: 'light', use: {colorScheme: 'light'}},
    {name: 'dark', use: {colorScheme: 'dark'}},
    {name: 'small', use: {viewport: {width: 320, height: 568}}},
  ],
});
