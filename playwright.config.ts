import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/chromium.ts';

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 30_000 },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
});
