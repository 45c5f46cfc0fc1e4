import { BackendError, type ProductId, type PurchaseStatus } from '@tableside/core/backendApi';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../hooks/index.ts';
import { useUnexpectedErrorReporter } from '../account/backendErrors.ts';
import { useBackendQuery } from '../account/backendQueries.ts';

const PENDING_POLL_INTERVAL_MS = 4000;
const PRICE_POLL_INTERVAL_MS = 15_000;

export interface Purchase {
  /** Returns undefined while the product cannot be bought. */
  getPrice(productId: ProductId): string | undefined;
  isLoadingPrices: boolean;
  /** The product for which the store's dialog is open. */
  activeProductId: ProductId | null;
  /** The outcome of the most recent order. */
  status: PurchaseStatus | undefined;
  error: Error | null;
  buyProduct(productId: ProductId): void;
}

export function usePurchase(): Purchase {
  const { entitlementClient } = useServices();
  const prices = useBackendQuery('prices', entitlementClient.listPrices, {
    pollIntervalMs: PRICE_POLL_INTERVAL_MS,
  });
  const order = useMutation<PurchaseStatus, Error, ProductId>({
    mutationFn: entitlementClient.purchaseProduct,
    onError: useUnexpectedErrorReporter(),
  });
  const sync = useBackendQuery(`order ${order.submittedAt}`, entitlementClient.syncPurchases, {
    isEnabled: order.data === 'pending',
    pollIntervalMs: PENDING_POLL_INTERVAL_MS,
  });

  const priceError =
    prices.data?.length === 0 ? new BackendError('storeUnavailable') : prices.error;
  return {
    getPrice: (id) => prices.data?.find(({ productId }) => productId === id)?.displayPrice,
    isLoadingPrices: prices.isPending,
    activeProductId: order.isPending ? order.variables : null,
    status: (order.variables && sync.data?.[order.variables]) ?? order.data,
    error: order.error ?? priceError,
    buyProduct: order.mutate,
  };
}
