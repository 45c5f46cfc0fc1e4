import type { CancelTimer, Clock } from '../services/index.ts';

export interface RestartableTimer {
  /** Replaces the pending timeout, if there is one. */
  start(delayMs: number): void;
  cancel(): void;
}

export function createRestartableTimer(clock: Clock, callback: () => void): RestartableTimer {
  let cancelTimer: CancelTimer | undefined;
  return {
    start(delayMs) {
      cancelTimer?.();
      cancelTimer = clock.setTimer(callback, delayMs);
    },
    cancel: () => cancelTimer?.(),
  };
}

export function startInterval(clock: Clock, callback: () => void, intervalMs: number): CancelTimer {
  const timer = createRestartableTimer(clock, () => {
    timer.start(intervalMs);
    callback();
  });
  timer.start(intervalMs);
  return timer.cancel;
}
