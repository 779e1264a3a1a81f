import {defineConfig} from '@playwright/test';
import {findChromium} from './support/chromium.ts';

export default defineConfig({
  globalSetup: './support/buildPreview.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {actionTimeout: 20_000, launchOptions: {executablePath: findChromium()}},
  projects: [
    {name: 'e2e', testMatch: '*.spec.ts', use: {viewport: {width: 390, height: 844}}},
    {name: 'bench', testMatch: '*.bench.ts', use: {viewport: {width: 390, height: 844}}},
    {name: 'regular', testMatch: '*.screens.ts', use: {viewport: {width: 390, height: 844}}},
    {name: 'small', testMatch: '*.screens.ts', use: {viewport: {width: 320, height: 568}}},
  ],
});
