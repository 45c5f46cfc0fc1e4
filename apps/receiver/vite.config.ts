import { defineConfig } from 'vite';

// The result is one file that imports only Node's own modules.
export default defineConfig({
  ssr: { noExternal: true },
  build: {
    ssr: 'src/main.ts',
    target: 'node22',
    rolldownOptions: { output: { entryFileNames: 'tableside-receiver.mjs' } },
  },
});
