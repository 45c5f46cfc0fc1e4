import { BackendError } from '@tableside/core/backendApi';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { BackendContext } from '../context.ts';
import { getOnlyRow, type Database, type Transaction } from '../database/database.ts';
import { rateLimitTable } from '../database/tables.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations.ts';
import { getClientNetwork, removeSubaddress } from './addresses.ts';
import { createKeyedHash } from './keyedHash.ts';

interface RateLimit {
  maxCount: number;
  windowMs: number;
  /** Subjects with the same key share one count. By default, the subject is the key. */
  getKey?: (subject: string) => string;
}

const RATE_LIMITS = {
  codesPerEmail: { maxCount: 5, windowMs: 15 * MINUTE_MS, getKey: removeSubaddress },
  dailyCodesPerEmail: { maxCount: 20, windowMs: DAY_MS, getKey: removeSubaddress },
  codesPerIp: { maxCount: 30, windowMs: HOUR_MS, getKey: getClientNetwork },
  verificationsPerIp: { maxCount: 100, windowMs: HOUR_MS, getKey: getClientNetwork },
  storeRequestsPerIp: { maxCount: 120, windowMs: MINUTE_MS, getKey: getClientNetwork },
  // Covers one of each token pack, which a store's review buys.
  testTokensPerAccount: { maxCount: 1000, windowMs: DAY_MS },
  testTokensPerStore: { maxCount: 3000, windowMs: DAY_MS },
} satisfies Record<string, RateLimit>;

type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimitContext extends Pick<BackendContext, 'config' | 'clock'> {
  database: Database | Transaction;
}

/** Returns the count of the current window, including `increment`. Instances share the count. */
export async function incrementCounter(
  { database, clock }: RateLimitContext,
  { keyHash, increment, windowMs }: { keyHash: string; increment: number; windowMs: number },
): Promise<number> {
  const now = clock.now();
  await database
    .delete(rateLimitTable)
    .where(and(eq(rateLimitTable.keyHash, keyHash), lte(rateLimitTable.expiresAt, new Date(now))));
  const rows = await database
    .insert(rateLimitTable)
    .values({ keyHash, requestCount: increment, expiresAt: new Date(now + windowMs) })
    .onConflictDoUpdate({
      target: rateLimitTable.keyHash,
      set: { requestCount: sql`${rateLimitTable.requestCount} + ${increment}` },
    })
    .returning();
  return getOnlyRow(rows).requestCount;
}

/** Adds `requestedCount` to the count of `subject`, and returns the part that is within the limit. */
export async function consumeQuota(
  context: RateLimitContext,
  limitName: RateLimitName,
  subject: string,
  requestedCount: number,
): Promise<number> {
  const { maxCount, windowMs, getKey }: RateLimit = RATE_LIMITS[limitName];
  const keyHash = createKeyedHash(context.config, limitName, getKey?.(subject) ?? subject);
  const totalCount = await incrementCounter(context, {
    keyHash,
    increment: requestedCount,
    windowMs,
  });
  const availableCount = Math.max(0, maxCount - (totalCount - requestedCount));
  return Math.min(requestedCount, availableCount);
}

/** Counts one request of `subject`, and throws if that exceeds the limit. */
export async function enforceRateLimit(
  context: BackendContext,
  limitName: RateLimitName,
  subject: string,
): Promise<void> {
  const allowedCount = await consumeQuota(context, limitName, subject, 1);
  if (allowedCount === 0) throw new BackendError('tooManyRequests');
}
