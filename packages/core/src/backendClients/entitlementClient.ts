import {
  BackendError,
  hasErrorCode,
  UNLOCK_PRODUCT_ID,
  type CallApi,
  type PurchaseProof,
  type PurchaseStatus,
} from '../backendApi/index.ts';
import type { Clock, ErrorReporter } from '../services/index.ts';
import { createRestartableTimer } from '../timing/index.ts';
import type {
  AiClient,
  AuthClient,
  EntitlementClient,
  PurchaseStatuses,
  PurchaseStore,
} from './backendClients.ts';
import type { UnlockCache } from './unlockCache.ts';

const RETRY_DELAY_MS = 30_000;

interface EntitlementClientOptions {
  callApi: CallApi;
  authClient: AuthClient;
  aiClient: AiClient;
  unlockCache: UnlockCache;
  purchaseStore: PurchaseStore;
  clock: Clock;
  errorReporter: ErrorReporter;
}

function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'unreachable', 'serverError', 'storeUnavailable', 'tooManyRequests');
}

export function createEntitlementClient(options: EntitlementClientOptions): EntitlementClient {
  const { callApi, authClient, aiClient, unlockCache, purchaseStore, errorReporter } = options;
  const statuses: PurchaseStatuses = {};
  // Runs while a purchase is pending, so that it arrives after its sheet is closed.
  const retryTimer = createRestartableTimer(options.clock, () => {
    syncPurchases().catch(handleBackgroundError);
  });

  function handleBackgroundError(error: unknown): void {
    if (isTransientError(error)) retryTimer.start(RETRY_DELAY_MS);
    else if (!(error instanceof BackendError)) errorReporter.report(error);
  }

  async function hasUnlock(): Promise<boolean> {
    return (await unlockCache.getSignedUnlock()) !== null;
  }

  async function isStoreSupported(): Promise<boolean> {
    const { stores } = await callApi('getCapabilities', undefined);
    return stores.includes(purchaseStore.storeId);
  }

  /** A purchase is finished only after its grant, so the store delivers it again on any failure. */
  async function redeemPurchase(proof: PurchaseProof): Promise<PurchaseStatus> {
    const sessionToken = (await authClient.getSession())?.sessionToken;
    const { status, signedUnlock } = await callApi('redeemPurchase', proof, sessionToken);
    // An abandoned checkout of the same product must not hide the grant of a paid one.
    if (statuses[proof.productId] !== 'granted') statuses[proof.productId] = status;
    if (status === 'pending') {
      retryTimer.start(RETRY_DELAY_MS);
      return status;
    }

    if (signedUnlock !== null) await unlockCache.setSignedUnlock(signedUnlock);
    await purchaseStore.finishPurchase(proof);
    if (sessionToken && proof.productId !== UNLOCK_PRODUCT_ID) await aiClient.getTokenBalance();
    return status;
  }

  async function checkUnlock(): Promise<void> {
    const sessionToken = (await authClient.getSession())?.sessionToken;
    const signedUnlock = await unlockCache.getSignedUnlock();
    if (sessionToken === undefined && signedUnlock === null) return;

    const response = await callApi('checkUnlock', { signedUnlock }, sessionToken);
    // Only a revocation removes the cached unlock. A backend without a record of it does not.
    if (response.signedUnlock !== null || response.isRevoked) {
      await unlockCache.setSignedUnlock(response.signedUnlock);
    }
  }

  async function syncPurchases(): Promise<PurchaseStatuses> {
    await checkUnlock();
    for (const proof of await purchaseStore.listPurchases()) {
      try {
        await redeemPurchase(proof);
      } catch (error) {
        // These concern one purchase, which stays unfinished and must not block the others.
        if (!hasErrorCode(error, 'signedOut', 'invalidPurchase')) throw error;
      }
    }
    return { ...statuses };
  }

  purchaseStore.onDeferredPurchase((proof) => {
    redeemPurchase(proof).catch(handleBackgroundError);
  });

  return {
    hasUnlock,
    onUnlockChange: unlockCache.subscribe,
    listPrices: async () => ((await isStoreSupported()) ? purchaseStore.listPrices() : []),
    async purchaseProduct(productId) {
      const authSession = await authClient.getSession();
      if (authSession === null && productId !== UNLOCK_PRODUCT_ID) {
        throw new BackendError('signedOut');
      }
      // Nobody is asked to pay while the backend cannot grant the purchase.
      if (!(await isStoreSupported())) throw new BackendError('storeUnavailable');

      statuses[productId] = undefined;
      const order = await purchaseStore.orderProduct(productId, authSession);
      if (order.status !== 'ordered') return order.status;
      try {
        return await redeemPurchase(order.proof);
      } catch (error) {
        if (!isTransientError(error)) throw error;
        // The user may have paid, and the next syncPurchases redeems the purchase.
        retryTimer.start(RETRY_DELAY_MS);
        return 'pending';
      }
    },
    syncPurchases,
    async restorePurchases() {
      await purchaseStore.restorePurchases();
      await syncPurchases();
      return hasUnlock();
    },
  };
}
