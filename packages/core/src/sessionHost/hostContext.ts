import type { CoreServices } from '../appCore/index.ts';
import type { RunCommand } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import type { SafetySignalLog } from '../safetySignals/index.ts';
import type { RateLimiter } from '../timing/index.ts';
import type { Presence } from './presence.ts';
import type { TableStore } from './tableStore.ts';

/** The dependencies that all connections of one host share. */
export interface HostContext {
  services: CoreServices;
  reader: Reader;
  tableStore: TableStore;
  safetySignalLog: SafetySignalLog;
  runCommand: RunCommand;
  presence: Presence;
  /** Counts wrong session codes by remote address. */
  wrongCodeLimiter: RateLimiter;
}

export function listConnectedPlayerIds({ tableStore, presence }: HostContext): string[] {
  const { devices } = tableStore.getState();
  const connectedIds = presence.store.getState();
  return devices
    .filter(({ id, kind }) => kind === 'player' && connectedIds.has(id))
    .map(({ id }) => id);
}
