import { lte } from 'drizzle-orm';
import type { BackendContext } from './context.ts';
import { authSessionTable, rateLimitTable, signInCodeTable } from './database/tables.ts';
import { HOUR_MS } from './durations.ts';
import { startPeriodicJob, type PeriodicJob } from './periodicJob.ts';
import { applyGoogleRefunds, retryGoogleAcknowledgements } from './purchases/googleJobs.ts';
import { deleteExpiredResults, refundExpiredCharges } from './tokens/charges.ts';

async function deleteExpiredAuthRows({ database, clock }: BackendContext): Promise<void> {
  for (const table of [signInCodeTable, authSessionTable, rateLimitTable]) {
    await database.delete(table).where(lte(table.expiresAt, new Date(clock.now())));
  }
}

/** Every job is idempotent, so all instances run them without coordination. */
const JOBS = [
  { intervalMs: 5000, run: refundExpiredCharges },
  { intervalMs: HOUR_MS, run: deleteExpiredResults },
  { intervalMs: HOUR_MS, run: deleteExpiredAuthRows },
  { intervalMs: HOUR_MS, run: retryGoogleAcknowledgements },
  { intervalMs: 6 * HOUR_MS, run: applyGoogleRefunds },
];

export function startMaintenanceJobs(context: BackendContext): PeriodicJob[] {
  return JOBS.map(({ intervalMs, run }) =>
    startPeriodicJob(context.clock, () => run(context).catch(context.reportError), intervalMs),
  );
}
