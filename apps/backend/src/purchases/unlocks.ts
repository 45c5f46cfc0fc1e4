import { UNLOCK_PRODUCT_ID, type ApiResponse } from '@tableside/core/backendApi';
import { and, eq, exists, isNull, type SQL } from 'drizzle-orm';
import type { BackendContext } from '../context.ts';
import type { Database, Transaction } from '../database/database.ts';
import { profileTable, purchaseTable } from '../database/tables.ts';
import { DAY_MS } from '../durations.ts';
import type { Purchase } from './purchases.ts';
import { signUnlock, verifyUnlock } from './signedUnlock.ts';

const TEST_UNLOCK_LIFETIME_MS = 7 * DAY_MS;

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

/** A test unlock expires unless the device's store presents its purchase again. */
export function issueUnlock(
  { config, clock }: BackendContext,
  purchaseId: string,
  { isTest }: { isTest: boolean },
): Promise<string> {
  const testExpiresAt = isTest ? clock.now() + TEST_UNLOCK_LIFETIME_MS : undefined;
  return signUnlock({ purchaseId, testExpiresAt }, config.ENTITLEMENT_PRIVATE_KEY);
}

/** Reconciles a device's `cachedUnlock` with the purchases on record, and with the caller's profile. */
export async function checkUnlock(
  context: BackendContext,
  cachedUnlock: string | null,
  profileId: string | null,
): Promise<ApiResponse<'checkUnlock'>> {
  const { config, database, clock } = context;
  const claims =
    cachedUnlock === null ? null : await verifyUnlock(cachedUnlock, config.ENTITLEMENT_PRIVATE_KEY);
  const devicePurchase =
    claims && (await findPurchase(database, eq(purchaseTable.id, claims.purchaseId)));
  const testExpiresAt = claims?.testExpiresAt;
  const isTest = testExpiresAt !== undefined;
  const isExpired = isTest && testExpiresAt <= clock.now();

  if (devicePurchase !== null && devicePurchase.revokedAt === null && !isExpired) {
    if (profileId !== null && !isTest) await attachUnlock(database, devicePurchase.id, profileId);
    return { signedUnlock: cachedUnlock, isRevoked: false };
  }

  const profilePurchase =
    profileId === null ? null : await findPurchase(database, matchActiveUnlock(profileId));
  return {
    signedUnlock:
      profilePurchase && (await issueUnlock(context, profilePurchase.id, { isTest: false })),
    isRevoked: isExpired || devicePurchase !== null,
  };
}
