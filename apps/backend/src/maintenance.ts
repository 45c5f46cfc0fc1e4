import { startInterval } from '@tableside/core/timing';
import { lte } from 'drizzle-orm';
import type { BackendContext } from './context.ts';
import { authSessionTable, rateLimitTable, signInCodeTable } from './database/tables.ts';
import { HOUR_MS } from './durations.ts';
import { applyGoogleRefunds, retryGoogleAcknowledgements } from './purchases/googleJobs.ts';
import { deleteExpiredResults, refundExpiredCharges } from './tokens/charges.ts';

interface Job {
  intervalMs: number;
  run(context: BackendContext): Promise<void>;
}

async function deleteExpiredAuthRows({ database, clock }: BackendContext): Promise<void> {
  for (const table of [signInCodeTable, authSessionTable, rateLimitTable]) {
    await database.delete(table).where(lte(table.expiresAt, new Date(clock.now())));
  }
}

/** Every job is idempotent, so all instances run them without coordination. */
const JOBS: readonly Job[] = [
  { intervalMs: 5000, run: refundExpiredCharges },
  { intervalMs: HOUR_MS, run: deleteExpiredResults },
  { intervalMs: HOUR_MS, run: deleteExpiredAuthRows },
  { intervalMs: HOUR_MS, run: retryGoogleAcknowledgements },
  { intervalMs: 6 * HOUR_MS, run: applyGoogleRefunds },
];

type StopJob = () => Promise<void>;

function startJob(context: BackendContext, job: Job): StopJob {
  let currentRun: Promise<void> | null = null;

  function runUnlessRunning(): void {
    currentRun ??= job
      .run(context)
      .catch(context.reportError)
      .finally(() => (currentRun = null));
  }

  runUnlessRunning();
  const stopInterval = startInterval(context.clock, runUnlessRunning, job.intervalMs);
  return async () => {
    stopInterval();
    await currentRun;
  };
}

/** Runs each job now and then at its interval. The returned function waits for running jobs. */
export function startMaintenance(context: BackendContext): StopJob {
  const stopFunctions = JOBS.map((job) => startJob(context, job));
  return async () => {
    await Promise.all(stopFunctions.map((stopJob) => stopJob()));
  };
}
