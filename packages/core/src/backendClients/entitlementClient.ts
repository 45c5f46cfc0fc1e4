import {
  BackendError,
  hasErrorCode,
  UNLOCK_PRODUCT_ID,
  type CallApi,
  type PurchaseProof,
  type PurchaseStatus,
} from '../backendApi/index.ts';
import type { ErrorReporter } from '../services/index.ts';
import type {
  AiClient,
  AuthClient,
  EntitlementClient,
  PurchaseStatuses,
  PurchaseStore,
} from './backendClients.ts';
import type { UnlockCache } from './unlockCache.ts';

interface EntitlementClientOptions {
  callApi: CallApi;
  authClient: AuthClient;
  aiClient: AiClient;
  unlockCache: UnlockCache;
  purchaseStore: PurchaseStore;
  errorReporter: ErrorReporter;
}

export function createEntitlementClient(options: EntitlementClientOptions): EntitlementClient {
  const { callApi, authClient, aiClient, unlockCache, purchaseStore, errorReporter } = options;
  const statuses: PurchaseStatuses = {};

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
    statuses[proof.productId] = status;
    if (status === 'pending') return status;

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
    // Only a refund removes the cached unlock. A backend without a record of it does not.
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
    redeemPurchase(proof).catch((error: unknown) => {
      if (!(error instanceof BackendError)) errorReporter.report(error);
    });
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
        // The user has paid, and the next syncPurchases redeems the purchase.
        if (hasErrorCode(error, 'unreachable', 'serverError', 'storeUnavailable')) return 'pending';
        throw error;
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
