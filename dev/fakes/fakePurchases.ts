import {
  PRODUCT_IDS,
  PRODUCT_TOKEN_COUNTS,
  UNLOCK_PRODUCT_ID,
  type ApiResponse,
  type ProductId,
  type PurchaseProof,
  type PurchaseStatus,
} from '@tableside/core/backendApi';
import type { PurchaseStore } from '@tableside/core/backendClients';
import type { FakeAccount } from './fakeAccounts.ts';

// One unlock, signed with a key that was then discarded. No production build has this public key.
export const FAKE_PUBLIC_KEY = '81972339d4392fb57ffb614e74746630d880de8d35ad7f9e090d5267f8b3aed7';
const SIGNED_UNLOCK =
  'eyJhbGciOiJFZERTQSJ9.eyJzdWIiOiJmYWtlIn0.KLFpsXtm3PsILLW74q2MpWnc4i25ik8gD_UU4N1M_4wPCPVUV7O0BMrbaD5TLS5a-ADlqwwFaQafcEJcXtLRBA';

const PRICES: Record<ProductId, string> = {
  unlock: '$19.99',
  tokens_50: '$1.99',
  tokens_200: '$5.99',
  tokens_600: '$14.99',
};

interface Order {
  productId: ProductId;
  status: PurchaseStatus;
  account: FakeAccount | null;
}

export interface FakePurchases {
  /** Creates the store of one device. */
  createStore(): PurchaseStore;
  redeemPurchase(proof: PurchaseProof, account: FakeAccount | null): ApiResponse<'redeemPurchase'>;
  checkUnlock(hasCachedUnlock: boolean, account: FakeAccount | null): ApiResponse<'checkUnlock'>;
  changeStatuses(oldStatus: PurchaseStatus, newStatus: PurchaseStatus): void;
}

export function createFakePurchases(getOrderStatus: () => PurchaseStatus): FakePurchases {
  const orders: Order[] = [];

  function createStore(): PurchaseStore {
    const unfinishedProofs = new Set<PurchaseProof>();
    return {
      storeId: 'apple',
      listPrices: async () =>
        PRODUCT_IDS.map((productId) => ({ productId, displayPrice: PRICES[productId] })),
      async orderProduct(productId) {
        const proof = { store: 'apple', productId, purchaseToken: String(orders.length) } as const;
        orders.push({ productId, status: getOrderStatus(), account: null });
        unfinishedProofs.add(proof);
        return { status: 'ordered', proof };
      },
      listPurchases: async () => [...unfinishedProofs],
      finishPurchase: async (proof) => void unfinishedProofs.delete(proof),
      restorePurchases: async () => {},
      onDeferredPurchase() {},
    };
  }

  return {
    createStore,
    redeemPurchase({ purchaseToken }, account) {
      const order = orders[Number(purchaseToken)];
      if (order?.status !== 'granted') {
        return { status: order?.status ?? 'cancelled', signedUnlock: null };
      }
      if (account !== null && order.account === null) {
        order.account = account;
        account.tokenBalance += PRODUCT_TOKEN_COUNTS[order.productId];
      }
      const signedUnlock = order.productId === UNLOCK_PRODUCT_ID ? SIGNED_UNLOCK : null;
      return { status: 'granted', signedUnlock };
    },
    checkUnlock(hasCachedUnlock, account) {
      const order = orders.findLast(({ productId }) => productId === UNLOCK_PRODUCT_ID);
      if (order && hasCachedUnlock) order.account ??= account;
      const isOwned = hasCachedUnlock || (account !== null && order?.account === account);
      return {
        signedUnlock: isOwned && order?.status === 'granted' ? SIGNED_UNLOCK : null,
        isRevoked: hasCachedUnlock && order?.status === 'refunded',
      };
    },
    changeStatuses(oldStatus, newStatus) {
      for (const order of orders) if (order.status === oldStatus) order.status = newStatus;
    },
  };
}
