import { Mutex } from 'async-mutex';
import { purchaseProofSchema, type CallApi, type PurchaseProof } from '../backendApi/index.ts';
import type { SecureStore } from '../services/index.ts';
import type { PurchaseStore } from './backendClients.ts';

const STORAGE_KEY = 'unfinishedCheckouts';

/** Sells through the backend's hosted checkout. `openUrl` shows the payment page. */
export function createCheckoutStore(
  callApi: CallApi,
  secureStore: SecureStore,
  openUrl: (url: string) => void,
): PurchaseStore {
  const mutex = new Mutex();

  async function listPurchases(): Promise<PurchaseProof[]> {
    const json = await secureStore.getItem(STORAGE_KEY);
    return json === null ? [] : purchaseProofSchema.array().parse(JSON.parse(json));
  }

  function updatePurchases(update: (proofs: PurchaseProof[]) => PurchaseProof[]): Promise<void> {
    return mutex.runExclusive(async () =>
      secureStore.setItem(STORAGE_KEY, JSON.stringify(update(await listPurchases()))),
    );
  }

  return {
    storeId: 'stripe',
    listPrices: async () => (await callApi('listCheckoutPrices', undefined)).prices,
    async orderProduct(productId, authSession) {
      const checkout = await callApi('createCheckout', { productId }, authSession?.sessionToken);
      const proof = { store: 'stripe', productId, purchaseToken: checkout.checkoutId } as const;
      // Stored first, so that a payment is redeemed even if the app exits before it completes.
      await updatePurchases((proofs) => [...proofs, proof]);
      openUrl(checkout.url);
      return { status: 'ordered', proof };
    },
    listPurchases,
    finishPurchase: ({ purchaseToken }) =>
      updatePurchases((proofs) => proofs.filter((proof) => proof.purchaseToken !== purchaseToken)),
    // A hosted checkout has no store account to refresh, and sends the app no events.
    restorePurchases: async () => {},
    onDeferredPurchase() {},
  };
}
