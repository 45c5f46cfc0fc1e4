import { AI_TIMEOUT_MS, BackendError, type AiResult } from '@tableside/core/backendApi';
import { and, eq, isNotNull, isNull, lte } from 'drizzle-orm';
import pg from 'pg';
import { incrementCounter } from '../auth/rateLimits.ts';
import type { BackendContext } from '../context.ts';
import { aiChargeTable, NON_NEGATIVE_BALANCE_CONSTRAINT } from '../database/tables.ts';
import { DAY_MS, HOUR_MS } from '../durations.ts';
import { addLedgerEntry } from './ledger.ts';

/** A charge that is still running after this time belongs to an instance that has crashed. */
export const CHARGE_TIMEOUT_MS = AI_TIMEOUT_MS + 10_000;
/** How long a retry receives the stored result. */
const RESULT_RETENTION_MS = DAY_MS;
/** A failed request is refunded, so the balance does not limit its model or OCR time. */
const MAX_HOURLY_FAILURE_COUNT = 30;

export interface ChargeRequest {
  sessionTokenHash: string;
  idempotencyKey: string;
  cost: number;
}

interface ChargeOutcome {
  profileId: string;
  /** The profile has reached `MAX_HOURLY_FAILURE_COUNT`. */
  isRateLimited: boolean;
  /** Null, without a debit, if `isRateLimited` or if `idempotencyKey` already has a charge. */
  chargeId: string | null;
}

// Every request runs these two, so each is one prepared statement instead of a transaction.
const CREATE_CHARGE_STATEMENT = {
  name: 'createCharge',
  text: `
    with auth_session as (
      select profile_id, exists (
        select from rate_limits
        where key_hash = profile_id::text and rate_limits.expires_at > $2
          and request_count >= ${MAX_HOURLY_FAILURE_COUNT}
      ) as is_rate_limited
      from auth_sessions where token_hash = $1 and expires_at > $2
    ), charge as (
      insert into ai_charges (profile_id, idempotency_key, cost, expires_at)
      select profile_id, $3, $4, $5 from auth_session where not is_rate_limited
      on conflict do nothing
      returning id, profile_id, cost
    ), entry as (
      insert into ledger_entries (profile_id, amount, reason, reference_id)
      select profile_id, -cost, 'aiCharge', id from charge
    ), debit as (
      update profiles set token_balance = token_balance - charge.cost
      from charge where profiles.id = charge.profile_id
    )
    select profile_id as "profileId", is_rate_limited as "isRateLimited",
      (select id from charge) as "chargeId"
    from auth_session`,
};

const COMPLETE_CHARGE_STATEMENT = {
  name: 'completeCharge',
  text: `
    update ai_charges set result = $2, expires_at = $3
    from profiles where ai_charges.id = $1 and profiles.id = ai_charges.profile_id
    returning profiles.token_balance`,
};

function isBalanceViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.constraint === NON_NEGATIVE_BALANCE_CONSTRAINT;
}

/** Authenticates the session and debits `cost` from its profile, atomically. */
export async function createCharge(
  { database, clock }: BackendContext,
  { sessionTokenHash, idempotencyKey, cost }: ChargeRequest,
): Promise<ChargeOutcome> {
  const now = clock.now();
  const expiresAt = new Date(now + CHARGE_TIMEOUT_MS);
  try {
    const { rows } = await database.$client.query<ChargeOutcome>({
      ...CREATE_CHARGE_STATEMENT,
      values: [sessionTokenHash, new Date(now), idempotencyKey, cost, expiresAt],
    });
    const [outcome] = rows;
    if (outcome === undefined) throw new BackendError('signedOut');
    return outcome;
  } catch (error) {
    throw isBalanceViolation(error) ? new BackendError('outOfTokens') : error;
  }
}

/** Stores `result` and returns the token balance, or null if the charge was already refunded. */
export async function completeCharge(
  { database, clock }: BackendContext,
  chargeId: string,
  result: AiResult,
): Promise<number | null> {
  const values = [chargeId, JSON.stringify(result), new Date(clock.now() + RESULT_RETENTION_MS)];
  const { rows } = await database.$client.query<{ token_balance: number }>({
    ...COMPLETE_CHARGE_STATEMENT,
    values,
  });
  return rows[0]?.token_balance ?? null;
}

/** Returns null unless the request has a completed charge. */
export async function findChargeResult(
  { database }: BackendContext,
  request: { profileId: string; idempotencyKey: string },
): Promise<AiResult | null> {
  const { result, profileId, idempotencyKey } = aiChargeTable;
  const [charge] = await database
    .select({ result })
    .from(aiChargeTable)
    .where(and(eq(profileId, request.profileId), eq(idempotencyKey, request.idempotencyKey)));
  return charge?.result ?? null;
}

/** Refunds a running charge. Only one caller can delete its row, so it is refunded exactly once. */
export function refundCharge({ database }: BackendContext, chargeId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const [charge] = await transaction
      .delete(aiChargeTable)
      .where(and(eq(aiChargeTable.id, chargeId), isNull(aiChargeTable.result)))
      .returning();
    if (charge === undefined) return;

    await addLedgerEntry(transaction, {
      profileId: charge.profileId,
      amount: charge.cost,
      reason: 'aiRefund',
      referenceId: chargeId,
    });
  });
}

/** The key is the unhashed `profileId`, so that `CREATE_CHARGE_STATEMENT` can read the count. */
export async function recordFailedRequest(
  context: BackendContext,
  profileId: string,
): Promise<void> {
  await incrementCounter(context, { keyHash: profileId, increment: 1, windowMs: HOUR_MS });
}

export async function refundExpiredCharges(context: BackendContext): Promise<void> {
  const { id, result, expiresAt } = aiChargeTable;
  const charges = await context.database
    .select({ id })
    .from(aiChargeTable)
    .where(and(isNull(result), lte(expiresAt, new Date(context.clock.now()))));
  for (const charge of charges) await refundCharge(context, charge.id);
}

export async function deleteExpiredResults({ database, clock }: BackendContext): Promise<void> {
  const { result, expiresAt } = aiChargeTable;
  await database
    .delete(aiChargeTable)
    .where(and(isNotNull(result), lte(expiresAt, new Date(clock.now()))));
}
