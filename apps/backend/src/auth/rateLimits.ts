import { BackendError } from '@tableside/core/backendApi';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { BackendContext } from '../context.ts';
import { getOnlyRow } from '../database/database.ts';
import { rateLimitTable } from '../database/tables.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations.ts';
import { getClientNetwork, removeSubaddress } from './addresses.ts';
import { createKeyedHash } from './keyedHash.ts';

interface RateLimit {
  maxRequestCount: number;
  windowMs: number;
  /** Subjects with the same key share one count. */
  getKey: (subject: string) => string;
}

const RATE_LIMITS = {
  codesPerEmail: { maxRequestCount: 5, windowMs: 15 * MINUTE_MS, getKey: removeSubaddress },
  dailyCodesPerEmail: { maxRequestCount: 20, windowMs: DAY_MS, getKey: removeSubaddress },
  codesPerIp: { maxRequestCount: 30, windowMs: HOUR_MS, getKey: getClientNetwork },
  guessesPerIp: { maxRequestCount: 100, windowMs: HOUR_MS, getKey: getClientNetwork },
  storeRequestsPerIp: { maxRequestCount: 120, windowMs: MINUTE_MS, getKey: getClientNetwork },
  scansPerAccount: { maxRequestCount: 60, windowMs: HOUR_MS, getKey: (profileId) => profileId },
} satisfies Record<string, RateLimit>;

/** Counts one request of `subject`, and throws if that exceeds the limit. Instances share the count. */
export async function enforceRateLimit(
  { config, database, clock }: BackendContext,
  limitName: keyof typeof RATE_LIMITS,
  subject: string,
): Promise<void> {
  const { maxRequestCount, windowMs, getKey } = RATE_LIMITS[limitName];
  const keyHash = createKeyedHash(config, limitName, getKey(subject));
  const now = clock.now();

  await database
    .delete(rateLimitTable)
    .where(and(eq(rateLimitTable.keyHash, keyHash), lte(rateLimitTable.expiresAt, new Date(now))));
  const rows = await database
    .insert(rateLimitTable)
    .values({ keyHash, requestCount: 1, expiresAt: new Date(now + windowMs) })
    .onConflictDoUpdate({
      target: rateLimitTable.keyHash,
      set: { requestCount: sql`${rateLimitTable.requestCount} + 1` },
    })
    .returning();
  if (getOnlyRow(rows).requestCount > maxRequestCount) throw new BackendError('tooManyRequests');
}
