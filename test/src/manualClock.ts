import type { Clock } from '@tableside/core/services';

export const TEST_START_TIME = Date.UTC(2027, 0, 9, 19);

export interface ManualClock extends Clock {
  /** Moves time forward and runs each timer that becomes due, in order. */
  advance(durationMs: number): void;
  /** Changes the wall-clock time, as the device's date setting does. Timers are unaffected. */
  setTime(time: number): void;
}

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

export function createManualClock(startTime = TEST_START_TIME): ManualClock {
  const timers = new Set<Timer>();
  let originTime = startTime;
  let elapsedMs = 0;

  function findDueTimer(endMs: number): Timer | undefined {
    const dueTimers = [...timers].filter((timer) => timer.dueAtMs <= endMs);
    return dueTimers.sort((left, right) => left.dueAtMs - right.dueAtMs)[0];
  }

  return {
    now: () => originTime + elapsedMs,
    setTimer(callback, delayMs) {
      const timer = { dueAtMs: elapsedMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(durationMs) {
      const endMs = elapsedMs + durationMs;
      for (let timer = findDueTimer(endMs); timer; timer = findDueTimer(endMs)) {
        timers.delete(timer);
        elapsedMs = timer.dueAtMs;
        timer.callback();
      }
      elapsedMs = endMs;
    },
    setTime(time) {
      originTime = time - elapsedMs;
    },
  };
}
