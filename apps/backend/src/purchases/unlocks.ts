import { UNLOCK_PRODUCT_ID, type ApiResponse } from '@tableside/core/backendApi';
import { and, eq, exists, isNull, type SQL } from 'drizzle-orm';
import type { BackendContext } from '../context.ts';
import type { Database, Transaction } from '../database/database.ts';
import { profileTable, purchaseTable } from '../database/tables.ts';
import type { Purchase } from './purchases.ts';
import { signUnlock, verifyUnlock } from './signedUnlock.ts';

function matchActiveUnlock(profileId: string): SQL | undefined {
  return and(
    eq(purchaseTable.profileId, profileId),
    eq(purchaseTable.productId, UNLOCK_PRODUCT_ID),
    isNull(purchaseTable.revokedAt),
  );
}

export async function updateUnlockedFlag(
  transaction: Transaction,
  profileId: string,
): Promise<void> {
  const activeUnlocks = transaction
    .select()
    .from(purchaseTable)
    .where(matchActiveUnlock(profileId));
  await transaction
    .update(profileTable)
    .set({ unlocked: exists(activeUnlocks) })
    .where(eq(profileTable.id, profileId));
}

async function findPurchase(
  database: Database,
  condition: SQL | undefined,
): Promise<Purchase | null> {
  const [purchase] = await database.select().from(purchaseTable).where(condition).limit(1);
  return purchase ?? null;
}

/** An unlock that was bought without an account joins the first profile that presents it. */
function attachUnlock(database: Database, purchaseId: string, profileId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction
      .update(purchaseTable)
      .set({ profileId })
      .where(and(eq(purchaseTable.id, purchaseId), isNull(purchaseTable.profileId)));
    await updateUnlockedFlag(transaction, profileId);
  });
}

/** Reconciles a device's `cachedUnlock` with the purchases on record, and with the caller's profile. */
export async function checkUnlock(
  { config, database }: BackendContext,
  cachedUnlock: string | null,
  profileId: string | null,
): Promise<ApiResponse<'checkUnlock'>> {
  const privateKey = config.ENTITLEMENT_PRIVATE_KEY;
  const purchaseId = cachedUnlock === null ? null : await verifyUnlock(cachedUnlock, privateKey);
  const devicePurchase =
    purchaseId === null ? null : await findPurchase(database, eq(purchaseTable.id, purchaseId));

  if (devicePurchase !== null && devicePurchase.revokedAt === null) {
    if (profileId !== null) await attachUnlock(database, devicePurchase.id, profileId);
    return { signedUnlock: cachedUnlock, isRevoked: false };
  }

  const profilePurchase =
    profileId === null ? null : await findPurchase(database, matchActiveUnlock(profileId));
  return {
    signedUnlock: profilePurchase && (await signUnlock(profilePurchase.id, privateKey)),
    isRevoked: devicePurchase !== null,
  };
}
