import type { Combat } from '../combat/index.ts';
import type { ErrorReporter, Unsubscribe } from '../services/index.ts';

/** Names a group of tables. A query key starts with the topic that invalidates it. */
export type ChangeTopic =
  | 'alerts'
  | 'assistant'
  | 'breaks'
  | 'backups'
  | 'campaigns'
  | 'characterLinks'
  | 'combat'
  | 'devices'
  | 'encounters'
  | 'handout'
  | 'journal'
  | 'loot'
  | 'monsters'
  | 'messages'
  | 'npcs'
  | 'party'
  | 'scenes'
  | 'settings'
  | 'sharedHandouts'
  | 'tableSession'
  | 'toolkit';

/** Records that a command has committed, which a listener can use in place of reading them. */
export interface WrittenRecords {
  fight?: { campaignId: string; revision: number; combat: Combat };
}

export type ChangeListener = (
  topics: readonly ChangeTopic[],
  written: WrittenRecords,
) => Promise<void>;

export interface ChangeBus {
  subscribe(listener: ChangeListener): Unsubscribe;
  unsubscribeAll(): void;
  /** Awaits the listeners in subscription order, so the host sends before screens render. */
  publish(topics: readonly ChangeTopic[], written?: WrittenRecords): Promise<void>;
}

export function createChangeBus(errorReporter: ErrorReporter): ChangeBus {
  const listeners = new Set<ChangeListener>();

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    unsubscribeAll: () => listeners.clear(),
    async publish(topics, written = {}) {
      // The change is already committed, so a failing listener must not fail the command.
      for (const listener of listeners) {
        try {
          await listener(topics, written);
        } catch (error) {
          errorReporter.report(error);
        }
      }
    },
  };
}
