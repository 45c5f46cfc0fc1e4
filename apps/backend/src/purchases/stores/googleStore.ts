import {
  androidpublisher,
  type androidpublisher_v3,
  type MethodOptions,
} from '@googleapis/androidpublisher';
import { BackendError, UNLOCK_PRODUCT_ID, type ProductId } from '@tableside/core/backendApi';
import type { GoogleStore, Refund } from './stores.ts';

const PURCHASE_STATES = { purchased: 0, cancelled: 1 };
const TEST_PURCHASE_TYPE = 0;
const ACKNOWLEDGED_STATE = 1;
const CONSUMED_STATE = 1;
const UNKNOWN_TOKEN_STATUS_CODES: readonly unknown[] = [400, 404, 410];

interface GoogleStoreOptions {
  auth: androidpublisher_v3.Options['auth'];
  packageName: string;
  requestOptions: MethodOptions;
}

export function createGoogleStore(options: GoogleStoreOptions): GoogleStore {
  const { auth, packageName, requestOptions } = options;
  const { products, voidedpurchases } = androidpublisher({ version: 'v3', auth }).purchases;

  async function getPurchase(
    productId: ProductId,
    token: string,
  ): Promise<androidpublisher_v3.Schema$ProductPurchase> {
    try {
      return (await products.get({ packageName, productId, token }, requestOptions)).data;
    } catch (cause) {
      const isUnknown = UNKNOWN_TOKEN_STATUS_CODES.includes((cause as { status?: number }).status);
      throw new BackendError(isUnknown ? 'invalidPurchase' : 'storeUnavailable', { cause });
    }
  }

  return {
    async verifyProof({ productId, purchaseToken }) {
      const purchase = await getPurchase(productId, purchaseToken);
      if (purchase.productId && purchase.productId !== productId) {
        throw new BackendError('invalidPurchase');
      }
      if (purchase.purchaseState === PURCHASE_STATES.cancelled) return 'cancelled';
      if (purchase.purchaseState !== PURCHASE_STATES.purchased) return 'pending';

      return {
        kind: 'payment',
        store: 'google',
        // A purchase with a promo code has no orderId.
        transactionKey: purchaseToken,
        productId,
        quantity: purchase.quantity ?? 1,
        accountId: purchase.obfuscatedExternalAccountId ?? null,
        isTest: purchase.purchaseType === TEST_PURCHASE_TYPE,
      };
    },
    async acknowledgePurchase(productId, token) {
      const { acknowledgementState, consumptionState } = await getPurchase(productId, token);
      const parameters = { packageName, productId, token };
      const isUnlock = productId === UNLOCK_PRODUCT_ID;
      if (isUnlock && acknowledgementState !== ACKNOWLEDGED_STATE) {
        await products.acknowledge(parameters, requestOptions);
      }
      if (!isUnlock && consumptionState !== CONSUMED_STATE) {
        await products.consume(parameters, requestOptions);
      }
    },
    async listRefunds() {
      const refunds: Refund[] = [];
      let token: string | undefined;
      do {
        const { data } = await voidedpurchases.list({ packageName, token }, requestOptions);
        for (const { purchaseToken, voidedTimeMillis } of data.voidedPurchases ?? []) {
          refunds.push({
            kind: 'refund',
            store: 'google',
            transactionKey: String(purchaseToken),
            refundedFraction: 1,
            eventAt: new Date(Number(voidedTimeMillis)),
          });
        }
        token = data.tokenPagination?.nextPageToken ?? undefined;
      } while (token !== undefined);
      return refunds;
    },
  };
}
