import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RunCommand } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import {
  deleteAcknowledgedSignals,
  listSafetySignals,
  MAX_SAFETY_SIGNAL_COUNT,
  storeSafetySignals,
  type SafetySignal,
} from './storage.ts';

/**
 * The X-cards. They are not part of `TableState`, so no view can include them. Each method takes
 * effect before it returns, and its promise tracks only the write to the database.
 */
export interface SafetySignalLog {
  /** Newest first. */
  readonly store: StoreApi<readonly SafetySignal[]>;
  /** Does nothing if the log already has this `id`. */
  addSignal(signal: Omit<SafetySignal, 'acknowledged'>): Promise<void>;
  acknowledgeSignals(): Promise<void>;
  clearAcknowledgedSignals(): Promise<void>;
}

export async function openSafetySignalLog(
  reader: Reader,
  runCommand: RunCommand,
): Promise<SafetySignalLog> {
  const storedSignals = await listSafetySignals(reader);
  const store = createStore<readonly SafetySignal[]>(() => storedSignals);

  function listPendingSignals(): SafetySignal[] {
    return store.getState().filter(({ acknowledged }) => !acknowledged);
  }

  return {
    store,
    async addSignal(input) {
      if (store.getState().some(({ id }) => id === input.id)) return;
      const signal = { ...input, acknowledged: false };
      store.setState((signals) => [signal, ...signals].slice(0, MAX_SAFETY_SIGNAL_COUNT), true);
      await runCommand(storeSafetySignals, [signal]);
    },
    acknowledgeSignals() {
      const changedSignals = listPendingSignals().map(markAcknowledged).reverse();
      store.setState((signals) => signals.map(markAcknowledged), true);
      return runCommand(storeSafetySignals, changedSignals);
    },
    clearAcknowledgedSignals() {
      store.setState(listPendingSignals(), true);
      return runCommand(deleteAcknowledgedSignals, undefined);
    },
  };
}

function markAcknowledged(signal: SafetySignal): SafetySignal {
  return { ...signal, acknowledged: true };
}
