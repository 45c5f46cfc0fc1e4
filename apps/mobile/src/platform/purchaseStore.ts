import {
  BackendError,
  isProductId,
  PRODUCT_IDS,
  UNLOCK_PRODUCT_ID,
  type ProductId,
  type PurchaseProof,
} from '@tableside/core/backendApi';
import type { OrderResult, PurchaseStore } from '@tableside/core/backendClients';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';

interface ActiveOrder {
  productId: ProductId;
  resolve(purchase: iap.Purchase): void;
  reject(error: unknown): void;
}

function hasStoreCode(error: unknown, ...codes: iap.ErrorCode[]): boolean {
  return codes.some((code) => code === (error as { code?: unknown }).code);
}

function throwStoreUnavailable(cause: unknown): never {
  throw new BackendError('storeUnavailable', { cause });
}

export function createPurchaseStore(): PurchaseStore {
  const storeId = Platform.OS === 'ios' ? 'apple' : 'google';
  // finishTransaction needs the library's own object.
  const purchasesByToken = new Map<string, iap.Purchase>();
  let activeOrder: ActiveOrder | null = null;
  let handleDeferredPurchase: ((proof: PurchaseProof) => void) | undefined;
  let connection: Promise<unknown> | null = null;

  function connectToStore(): Promise<unknown> {
    connection ??= iap.initConnection().catch((cause: unknown) => {
      connection = null;
      throwStoreUnavailable(cause);
    });
    return connection;
  }

  /** Returns null for a purchase that is not paid yet, or is of another product. */
  function createProof(purchase: iap.Purchase): PurchaseProof | null {
    const { productId, purchaseToken, purchaseState } = purchase;
    if (purchaseState !== 'purchased' || !purchaseToken || !isProductId(productId)) return null;
    purchasesByToken.set(purchaseToken, purchase);
    return { store: storeId, productId, purchaseToken };
  }

  async function listPurchases(): Promise<PurchaseProof[]> {
    await connectToStore();
    const purchases = await Promise.all([
      iap.getAvailablePurchases(),
      // On iOS, the available purchases exclude unfinished consumables.
      storeId === 'apple' ? iap.getPendingTransactionsIOS() : [],
    ]).catch(throwStoreUnavailable);
    return purchases.flat().flatMap((purchase) => createProof(purchase) ?? []);
  }

  /**
   * The outcome arrives at the listeners. iOS emits no event for a transaction that it has already
   * reported, and only returns it.
   */
  function requestPurchase(productId: ProductId, accountId?: string): Promise<iap.Purchase> {
    const request = {
      apple: { sku: productId, appAccountToken: accountId },
      google: { skus: [productId], obfuscatedAccountId: accountId },
    };
    return new Promise<iap.Purchase>((resolve, reject) => {
      activeOrder = { productId, resolve, reject };
      iap.requestPurchase({ type: 'in-app', request }).then((result) => {
        const purchase = [result].flat().find((candidate) => candidate?.productId === productId);
        if (purchase) resolve(purchase);
      }, reject);
    }).finally(() => (activeOrder = null));
  }

  async function convertOrderError(error: unknown, productId: ProductId): Promise<OrderResult> {
    const { UserCancelled, DeferredPayment, Pending, AlreadyOwned } = iap.ErrorCode;
    if (hasStoreCode(error, UserCancelled)) return { status: 'cancelled' };
    if (hasStoreCode(error, DeferredPayment, Pending)) return { status: 'pending' };

    const ownedProofs = hasStoreCode(error, AlreadyOwned) ? await listPurchases() : [];
    const proof = ownedProofs.find((candidate) => candidate.productId === productId);
    return proof ? { status: 'ordered', proof } : throwStoreUnavailable(error);
  }

  iap.purchaseErrorListener((error) => activeOrder?.reject(error));
  iap.purchaseUpdatedListener((purchase) => {
    if (activeOrder?.productId === purchase.productId) return activeOrder.resolve(purchase);
    const proof = createProof(purchase);
    if (proof !== null) handleDeferredPurchase?.(proof);
  });

  return {
    storeId,
    async listPrices() {
      await connectToStore();
      const products = await iap
        .fetchProducts({ skus: [...PRODUCT_IDS], type: 'in-app' })
        .catch(throwStoreUnavailable);
      return (products ?? []).flatMap(({ id, displayPrice }) =>
        isProductId(id) ? [{ productId: id, displayPrice }] : [],
      );
    },
    async orderProduct(productId, authSession) {
      await connectToStore();
      try {
        const proof = createProof(await requestPurchase(productId, authSession?.accountId));
        return proof === null ? { status: 'pending' } : { status: 'ordered', proof };
      } catch (error) {
        return convertOrderError(error, productId);
      }
    },
    listPurchases,
    async restorePurchases() {
      await connectToStore();
      await iap.restorePurchases().catch(throwStoreUnavailable);
    },
    async finishPurchase({ productId, purchaseToken }) {
      const purchase = purchasesByToken.get(purchaseToken);
      if (purchase === undefined) {
        throw new Error(`the purchaseToken of productId "${productId}" is unknown`);
      }
      try {
        await iap.finishTransaction({ purchase, isConsumable: productId !== UNLOCK_PRODUCT_ID });
      } catch (error) {
        // The backend finishes a Google purchase first, and retries if that fails. The library gives
        // "already consumed" the same error code as an outage, so neither can fail the order.
        if (storeId === 'apple') throwStoreUnavailable(error);
      }
    },
    onDeferredPurchase(listener) {
      handleDeferredPurchase = listener;
    },
  };
}
