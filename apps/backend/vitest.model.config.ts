import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: import.meta.dirname,
  test: { include: ['src/ai/modelServer.spec.ts'], reporters: 'verbose', testTimeout: 60_000 },
});
