import type {
  AiMode,
  AiRequest,
  AiResult,
  AuthSession,
  ProductId,
  ProductPrice,
  PurchaseProof,
  PurchaseStatus,
  StoreId,
} from '../backendApi/index.ts';
import type { Unsubscribe } from '../services/index.ts';

export interface AuthClient {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<AuthSession>;
  /** Reads the cached session, without a request. */
  getSession(): Promise<AuthSession | null>;
  /** Calls `listener` on sign-in, on sign-out and when `tokenBalance` changes. */
  onSessionChange(listener: (authSession: AuthSession | null) => void): Unsubscribe;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export interface AiClient {
  listAvailableModes(): Promise<AiMode[]>;
  getTokenBalance(): Promise<number>;
  /** Requests with the same `requestId` are charged once. */
  sendRequest(request: AiRequest): Promise<AiResult>;
}

export type PurchaseStatuses = Partial<Record<ProductId, PurchaseStatus>>;

export interface EntitlementClient {
  /** Verifies the signature of the cached unlock, without a request. */
  hasUnlock(): Promise<boolean>;
  onUnlockChange(listener: (isUnlocked: boolean) => void): Unsubscribe;
  /** Returns an empty array if the backend cannot verify purchases from this device's store. */
  listPrices(): Promise<ProductPrice[]>;
  purchaseProduct(productId: ProductId): Promise<PurchaseStatus>;
  /**
   * Redeems unfinished purchases, exchanges the unlock with the account, and applies refunds. Resolves
   * to the status of the most recent purchase of each product that this client has redeemed.
   */
  syncPurchases(): Promise<PurchaseStatuses>;
  /** Like `syncPurchases`, but the store may ask for a password. Resolves to `hasUnlock()`. */
  restorePurchases(): Promise<boolean>;
}

export interface BackendClients {
  /** False in a build without a backend address. Its clients reject with "notConfigured". */
  hasBackend: boolean;
  authClient: AuthClient;
  aiClient: AiClient;
  entitlementClient: EntitlementClient;
}

export type OrderResult =
  { status: 'ordered'; proof: PurchaseProof } | { status: 'pending' } | { status: 'cancelled' };

/** The App Store, Google Play or a hosted checkout. */
export interface PurchaseStore {
  readonly storeId: StoreId;
  listPrices(): Promise<ProductPrice[]>;
  orderProduct(productId: ProductId, authSession: AuthSession | null): Promise<OrderResult>;
  /** Lists the unfinished purchases and, if the store records it, the owned unlock. */
  listPurchases(): Promise<PurchaseProof[]>;
  /** Refreshes the device's purchases from the store account. */
  restorePurchases(): Promise<void>;
  finishPurchase(proof: PurchaseProof): Promise<void>;
  /** Calls `listener` for a purchase that completes outside `orderProduct`. */
  onDeferredPurchase(listener: (proof: PurchaseProof) => void): void;
}
