import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages,dev,test,scripts}/**/*.test.ts'],
    // Jest runs the React Native workspaces.
    exclude: ['**/node_modules/**', 'apps/mobile/**', 'packages/ui/**'],
    setupFiles: ['test/vitest/setup.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 5 } },
  },
});
