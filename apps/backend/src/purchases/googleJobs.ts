import { and, eq, isNull } from 'drizzle-orm';
import type { BackendContext } from '../context.ts';
import { purchaseTable } from '../database/tables.ts';
import { applyStoreEvent, type Purchase } from './purchases.ts';

/**
 * Google refunds a purchase that is not acknowledged within three days. A failure is reported and
 * leaves `needsAcknowledgement` set for `retryGoogleAcknowledgements`.
 */
export async function acknowledgePurchase(
  { database, stores, reportError }: BackendContext,
  { id, productId, transactionKey, needsAcknowledgement }: Purchase,
): Promise<void> {
  if (!needsAcknowledgement || productId === null || stores.google === undefined) return;
  try {
    await stores.google.acknowledgePurchase(productId, transactionKey);
    await database
      .update(purchaseTable)
      .set({ needsAcknowledgement: false })
      .where(eq(purchaseTable.id, id));
  } catch (error) {
    reportError(error);
  }
}

export async function retryGoogleAcknowledgements(context: BackendContext): Promise<void> {
  const purchases = await context.database
    .select()
    .from(purchaseTable)
    .where(and(eq(purchaseTable.needsAcknowledgement, true), isNull(purchaseTable.revokedAt)));
  for (const purchase of purchases) await acknowledgePurchase(context, purchase);
}

export async function applyGoogleRefunds(context: BackendContext): Promise<void> {
  const refunds = (await context.stores.google?.listRefunds()) ?? [];
  for (const refund of refunds) await applyStoreEvent(context, refund);
}
