import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../database/index.ts';
import type { Clock, ErrorReporter } from '../services/index.ts';
import { startInterval } from '../timing/index.ts';
import { entitlementTable } from './tables.ts';
import { getAccessStatus, observeTime, startTrial, type Entitlement } from './trial.ts';

const OBSERVATION_INTERVAL_MS = 10 * 60 * 1000;

/** Owns the entitlement row. The command runner depends on it, so it does not write by command. */
export interface EntitlementMonitor {
  readonly store: StoreApi<Entitlement>;
  /** Also updates `store` if the trial has expired since the last clock reading. */
  isLocked(): boolean;
  setUnlocked(unlocked: boolean): Promise<void>;
  stop(): void;
}

function hasExpired(entitlement: Entitlement): boolean {
  return getAccessStatus(entitlement).kind === 'expired';
}

/** Starts the trial if this is the first launch. */
export async function startEntitlementMonitor(
  database: Database,
  clock: Clock,
  errorReporter: ErrorReporter,
): Promise<EntitlementMonitor> {
  const [storedEntitlement] = await database.reader.select().from(entitlementTable);
  const store = createStore<Entitlement>(() => storedEntitlement ?? startTrial(clock.now()));

  async function saveEntitlement(): Promise<void> {
    await database.runTransaction((transaction) =>
      transaction
        .insert(entitlementTable)
        .values(store.getState())
        .onConflictDoUpdate({ target: entitlementTable.id, set: store.getState() }),
    );
  }

  function observeClock(): Promise<void> {
    store.setState((entitlement) => observeTime(entitlement, clock.now()));
    return saveEntitlement().catch(errorReporter.report);
  }

  await observeClock();

  return {
    store,
    isLocked() {
      const entitlement = store.getState();
      const isExpiryNew =
        !hasExpired(entitlement) && hasExpired(observeTime(entitlement, clock.now()));
      if (isExpiryNew) void observeClock();
      return hasExpired(store.getState());
    },
    setUnlocked(unlocked) {
      store.setState({ unlocked });
      return saveEntitlement();
    },
    stop: startInterval(clock, () => void observeClock(), OBSERVATION_INTERVAL_MS),
  };
}
