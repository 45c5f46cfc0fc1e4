import { createStore, type StoreApi } from 'zustand/vanilla';
import { UserFacingError } from '../errors/index.ts';
import type { Clock } from '../services/index.ts';
import type { TableStore } from '../sessionHost/index.ts';
import { createRestartableTimer } from '../timing/index.ts';
import { SHARED_ROLL_DURATION_MS } from './playerRoll.ts';
import type { RollResult } from './rollRequest.ts';

export const MAX_LOGGED_ROLL_COUNT = 50;

export interface LoggedRoll extends RollResult {
  id: number;
}

export interface RollLog {
  /** The rolls since the app started, latest first. */
  readonly store: StoreApi<{ rolls: readonly LoggedRoll[] }>;
  addRoll(result: RollResult): LoggedRoll;
  /** Shows `result` on every paired device for `SHARED_ROLL_DURATION_MS`. Throws while blanked. */
  shareRoll(result: RollResult): void;
}

export function createRollLog(tableStore: TableStore, clock: Clock): RollLog {
  const store: RollLog['store'] = createStore(() => ({ rolls: [] as readonly LoggedRoll[] }));
  const hideTimer = createRestartableTimer(clock, () => tableStore.setState({ sharedRoll: null }));

  return {
    store,
    addRoll(result) {
      const { rolls } = store.getState();
      const roll = { ...result, id: (rolls[0]?.id ?? 0) + 1 };
      store.setState({ rolls: [roll, ...rolls].slice(0, MAX_LOGGED_ROLL_COUNT) });
      return roll;
    },
    shareRoll(result) {
      if (tableStore.getState().isBlanked) {
        throw new UserFacingError('The display is blanked. Turn Blank off to show a roll.');
      }
      tableStore.setState({ sharedRoll: result });
      hideTimer.start(SHARED_ROLL_DURATION_MS);
    },
  };
}
