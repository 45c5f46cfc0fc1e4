import { systemClock } from '@tableside/core/services';
import { nodeRandom } from '@tableside/node';
import closeWithGrace from 'close-with-grace';
import { loadGameContent } from './ai/gameContent.ts';
import { parseConfig, type Config } from './config.ts';
import { startErrorReporter } from './monitoring/errorReporter.ts';
import { createStores } from './purchases/stores/createStores.ts';
import { startBackend } from './startBackend.ts';
import { CHARGE_TIMEOUT_MS } from './tokens/charges.ts';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

function loadConfig(): Config {
  try {
    return parseConfig(process.env);
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}

const config = loadConfig();
const errorReporter = await startErrorReporter(config.SENTRY_DSN);
const backend = await startBackend(config, {
  clock: systemClock,
  random: nodeRandom,
  gameContent: await loadGameContent(),
  stores: await createStores(config),
  errorReporter,
  logStream: process.stdout,
});

// This also handles uncaught exceptions. Its own logger would print their messages.
const shutdown = closeWithGrace(
  { delay: CHARGE_TIMEOUT_MS, logger: false, skip: [...STOP_SIGNALS] },
  async ({ err: error }) => {
    if (error) backend.reportError(error);
    await backend.close();
    await errorReporter.flush();
  },
);

// A signal to the process group arrives again through npm, and closeWithGrace would exit at once on
// the second one.
await new Promise((resolve) => {
  for (const signal of STOP_SIGNALS) process.on(signal, resolve);
});
shutdown.close();
