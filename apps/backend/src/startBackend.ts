import type { Clock, ErrorReporter, RandomSource } from '@tableside/core/services';
import { createAssistant } from './ai/assistant.ts';
import type { GameContentBySystem } from './ai/gameContent.ts';
import { registerAiRoutes } from './ai/routes.ts';
import { createMailer } from './auth/mailer.ts';
import { registerAuthRoutes } from './auth/routes.ts';
import type { Config } from './config.ts';
import type { BackendContext } from './context.ts';
import { openDatabase } from './database/database.ts';
import { createServer, registerCommonRoutes, type LogStream } from './http/server.ts';
import { startMaintenanceJobs } from './maintenance.ts';
import { summarizeError } from './monitoring/summarizeError.ts';
import { registerPurchaseRoutes } from './purchases/routes.ts';
import type { Stores } from './purchases/stores/stores.ts';
import { registerWebhookRoutes } from './purchases/webhookRoutes.ts';

export interface BackendServices {
  clock: Clock;
  /** Shuffles creatures and rolls treasure. Codes and session tokens never use it. */
  random: RandomSource;
  gameContent: GameContentBySystem;
  stores: Stores;
  errorReporter: ErrorReporter;
  logStream: LogStream;
}

export interface Backend {
  readonly url: string;
  reportError(error: unknown): void;
  /** Resolves when the maintenance jobs that are due have finished. */
  waitForJobs(): Promise<void>;
  /** Stops accepting requests, and resolves when those in progress have been answered. */
  close(): Promise<void>;
}

export async function startBackend(config: Config, services: BackendServices): Promise<Backend> {
  const server = await createServer(config, services.logStream);

  function reportError(error: unknown): void {
    server.log.error({ error: summarizeError(error) }, 'unexpected error');
    services.errorReporter.report(error);
  }

  const context: BackendContext = {
    config,
    clock: services.clock,
    stores: services.stores,
    mailer: createMailer(config),
    assistant: createAssistant(config, services.gameContent, services.random),
    database: await openDatabase(config.DATABASE_URL, reportError),
    reportError,
  };
  registerCommonRoutes(server, context);
  registerAuthRoutes(server, context);
  registerAiRoutes(server, context);
  registerPurchaseRoutes(server, context);
  await registerWebhookRoutes(server, context);

  const url = await server.listen({ host: config.HOST, port: config.PORT });
  const jobs = startMaintenanceJobs(context);

  async function waitForJobs(): Promise<void> {
    await Promise.all(jobs.map((job) => job.waitUntilIdle()));
  }

  return {
    url,
    reportError,
    waitForJobs,
    async close() {
      await server.close();
      for (const job of jobs) job.stop();
      await waitForJobs();
      await context.database.$client.end();
    },
  };
}
