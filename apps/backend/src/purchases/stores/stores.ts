import type { ProductId, ProductPrice, PurchaseProof, StoreId } from '@tableside/core/backendApi';

export interface TransactionId {
  store: StoreId;
  transactionKey: string;
}

export interface Payment extends TransactionId {
  kind: 'payment';
  productId: ProductId;
  quantity: number;
  /** The account that was signed in when the order was placed. */
  accountId: string | null;
  /** No money was paid: Apple's Sandbox, a Google licence tester or Stripe's test mode. */
  isTest: boolean;
}

export interface Refund extends TransactionId {
  kind: 'refund';
  /** The total refunded so far, from 0 to 1. A reversed refund has 0. */
  refundedFraction: number;
  eventAt: Date;
}

export type StoreEvent = Payment | Refund;

export interface Store {
  /** Asks the store about `proof`. Throws "invalidPurchase" or "storeUnavailable". */
  verifyProof(proof: PurchaseProof): Promise<StoreEvent | 'pending' | 'cancelled'>;
}

export interface AppleStore extends Store {
  /** Returns null for a notification that changes no purchase. */
  verifyNotification(signedPayload: string): Promise<StoreEvent | null>;
}

export interface GoogleStore extends Store {
  /** Acknowledges an unlock or consumes a token pack, unless that was already done. */
  acknowledgePurchase(productId: ProductId, purchaseToken: string): Promise<void>;
  /** Lists the refunds and chargebacks of the last 30 days. */
  listRefunds(): Promise<Refund[]>;
}

export interface StripeStore extends Store {
  listPrices(): Promise<ProductPrice[]>;
  createCheckout(
    productId: ProductId,
    accountId: string | null,
  ): Promise<{ checkoutId: string; url: string }>;
  /** Returns null for an event that changes no purchase. */
  verifyWebhook(body: Buffer, signature: string): StoreEvent | null;
}

/** The stores that are configured. */
export interface Stores {
  apple?: AppleStore;
  google?: GoogleStore;
  stripe?: StripeStore;
}
