import { BackendError, PRODUCT_TOKEN_COUNTS, UNLOCK_PRODUCT_ID } from '@tableside/core/backendApi';
import { and, eq, sum } from 'drizzle-orm';
import { z } from 'zod';
import { consumeQuota, type RateLimitContext } from '../auth/rateLimits.ts';
import type { BackendContext } from '../context.ts';
import { getOnlyRow, type Transaction } from '../database/database.ts';
import { ledgerEntryTable, profileTable, purchaseTable } from '../database/tables.ts';
import { addLedgerEntry } from '../tokens/ledger.ts';
import type { Payment, Refund, StoreEvent, TransactionId } from './stores/stores.ts';
import { updateUnlockedFlag } from './unlocks.ts';

export type Purchase = typeof purchaseTable.$inferSelect;

/** Returns the row of the store's transaction, locked until `transaction` ends. */
async function lockPurchase(
  transaction: Transaction,
  { store, transactionKey }: TransactionId,
): Promise<Purchase> {
  const target = [purchaseTable.store, purchaseTable.transactionKey];
  return getOnlyRow(
    await transaction
      .insert(purchaseTable)
      .values({ store, transactionKey })
      .onConflictDoUpdate({ target, set: { store } })
      .returning(),
  );
}

/** Brings the tokens that `purchase` has credited to its unrefunded share. The balance stops at 0. */
async function reconcileTokens(
  transaction: Transaction,
  purchase: Purchase,
  profileId: string,
): Promise<void> {
  const { tokenBalance } = getOnlyRow(
    await transaction
      .select()
      .from(profileTable)
      .where(eq(profileTable.id, profileId))
      .for('no key update'),
  );
  const { creditedCount } = getOnlyRow(
    await transaction
      .select({ creditedCount: sum(ledgerEntryTable.amount) })
      .from(ledgerEntryTable)
      .where(
        and(
          eq(ledgerEntryTable.profileId, profileId),
          eq(ledgerEntryTable.referenceId, purchase.id),
        ),
      ),
  );

  const expectedCount = Math.round(purchase.tokenCount * (1 - purchase.refundedFraction));
  const amount = Math.max(expectedCount - Number(creditedCount), -tokenBalance);
  if (amount === 0) return;
  const reason = amount > 0 ? 'purchase' : 'purchaseRefund';
  await addLedgerEntry(transaction, { profileId, amount, reason, referenceId: purchase.id });
}

/** Stores `changes` and applies them to the profile that owns the purchase. */
async function updatePurchase(
  transaction: Transaction,
  purchaseId: string,
  changes: Partial<Purchase>,
): Promise<Purchase> {
  const purchase = getOnlyRow(
    await transaction
      .update(purchaseTable)
      .set(changes)
      .where(eq(purchaseTable.id, purchaseId))
      .returning(),
  );
  if (purchase.profileId !== null) {
    await reconcileTokens(transaction, purchase, purchase.profileId);
    await updateUnlockedFlag(transaction, purchase.profileId);
  }
  return purchase;
}

async function findBuyerId(transaction: Transaction, payment: Payment): Promise<string | null> {
  const accountId = z.guid().safeParse(payment.accountId).data;
  if (accountId === undefined) return null;
  const [buyer] = await transaction
    .select()
    .from(profileTable)
    .where(eq(profileTable.id, accountId));
  return buyer?.id ?? null;
}

/** A test purchase costs nothing, so it credits only what remains of the daily quotas. */
async function allocateTokens(
  context: RateLimitContext,
  { productId, quantity, store, isTest }: Payment,
  profileId: string | null,
): Promise<number> {
  if (productId === UNLOCK_PRODUCT_ID) return 0;
  if (profileId === null) throw new BackendError('signedOut');

  const orderedCount = PRODUCT_TOKEN_COUNTS[productId] * quantity;
  if (!isTest) return orderedCount;
  const allowedCount = await consumeQuota(context, 'testTokensPerAccount', profileId, orderedCount);
  return consumeQuota(context, 'testTokensPerStore', store, allowedCount);
}

async function applyPayment(
  context: BackendContext,
  transaction: Transaction,
  payment: Payment,
  callerProfileId: string | null,
): Promise<Purchase> {
  const purchase = await lockPurchase(transaction, payment);
  const isGranted = purchase.productId !== null;
  if (isGranted) return purchase;

  // A test unlock costs nothing, so no account carries it to other devices.
  const isTestUnlock = payment.isTest && payment.productId === UNLOCK_PRODUCT_ID;
  const buyerId = (await findBuyerId(transaction, payment)) ?? callerProfileId;
  const profileId = isTestUnlock ? null : buyerId;
  return updatePurchase(transaction, purchase.id, {
    productId: payment.productId,
    profileId,
    tokenCount: await allocateTokens({ ...context, database: transaction }, payment, profileId),
    needsAcknowledgement: payment.store === 'google',
  });
}

async function applyRefund(transaction: Transaction, refund: Refund): Promise<Purchase> {
  const purchase = await lockPurchase(transaction, refund);
  const { refundedFraction, eventAt } = refund;

  // Stores repeat events and deliver them out of order. Stripe's times are whole seconds, so of two
  // events with the same time, the larger refund is the later one.
  const previousTime = purchase.refundEventAt?.getTime() ?? -Infinity;
  const isOutdated =
    eventAt.getTime() === previousTime
      ? refundedFraction <= purchase.refundedFraction
      : eventAt.getTime() < previousTime;
  if (isOutdated) return purchase;

  return updatePurchase(transaction, purchase.id, {
    refundedFraction,
    refundEventAt: eventAt,
    revokedAt: refundedFraction === 1 ? eventAt : null,
  });
}

/**
 * Applies a verified payment or refund once, however often it is called. A payment belongs to the
 * account that ordered it, or else to `callerProfileId`.
 */
export function applyStoreEvent(
  context: BackendContext,
  event: StoreEvent,
  callerProfileId: string | null = null,
): Promise<Purchase> {
  return context.database.transaction((transaction) =>
    event.kind === 'payment'
      ? applyPayment(context, transaction, event, callerProfileId)
      : applyRefund(transaction, event),
  );
}
