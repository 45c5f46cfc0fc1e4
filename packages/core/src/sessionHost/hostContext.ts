import type { CoreServices } from '../appCore/index.ts';
import type { RunCommand } from '../commands/index.ts';
import type { RateLimiter } from '../timing/index.ts';
import type { Presence } from './presence.ts';
import type { TableStore } from './tableStore.ts';

/** The dependencies that all connections of one host share. */
export interface HostContext {
  services: CoreServices;
  tableStore: TableStore;
  runCommand: RunCommand;
  presence: Presence;
  /** Counts wrong session codes by remote address. */
  wrongCodeLimiter: RateLimiter;
}
