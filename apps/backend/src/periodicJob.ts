import type { Clock } from '@tableside/core/services';
import { startInterval } from '@tableside/core/timing';

export interface PeriodicJob {
  /** Resolves when the current run and the queued one, if any, have finished. */
  waitUntilIdle(): Promise<void>;
  stop(): void;
}

/**
 * Calls `runJob`, which must not reject, now and then every `intervalMs`. Runs never overlap. Ticks
 * during a run queue one further run, because the current one may have read its input before them.
 */
export function startPeriodicJob(
  clock: Clock,
  runJob: () => Promise<void>,
  intervalMs: number,
): PeriodicJob {
  let lastRun = runJob();
  let isRunQueued = false;

  function queueRun(): void {
    if (isRunQueued) return;
    isRunQueued = true;
    lastRun = lastRun.then(() => {
      isRunQueued = false;
      return runJob();
    });
  }

  return { waitUntilIdle: () => lastRun, stop: startInterval(clock, queueRun, intervalMs) };
}
