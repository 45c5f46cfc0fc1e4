import type { Clock } from '@tableside/core/services';
import type { Assistant } from './ai/assistant.ts';
import type { Mailer } from './auth/mailer.ts';
import type { Config } from './config.ts';
import type { Database } from './database/database.ts';
import type { Stores } from './purchases/stores/stores.ts';

/** What the routes and jobs of one instance depend on. */
export interface BackendContext {
  config: Config;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  assistant: Assistant;
  stores: Stores;
  /** Logs an unexpected error without its message, and sends it to the error reporter. */
  reportError(error: unknown): void;
}
