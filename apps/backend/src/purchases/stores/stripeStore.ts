import { BackendError, isProductId, PRODUCT_IDS } from '@tableside/core/backendApi';
import Stripe from 'stripe';
import type { Payment, Refund, StoreEvent, StripeStore } from './stores.ts';

interface StripeStoreOptions {
  secretKey: string;
  webhookSecret: string;
  publicUrl: string;
  clientOptions: Stripe.StripeConfig;
}

function formatPrice(minorUnitCount: number, currency: string): string {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  const { maximumFractionDigits = 2 } = format.resolvedOptions();
  return format.format(minorUnitCount / 10 ** maximumFractionDigits);
}

/** Returns null unless `session` is a paid checkout of one of our products. */
function readPayment(session: Stripe.Checkout.Session): Payment | null {
  const productId = session.metadata?.productId;
  const transactionKey = session.payment_intent;
  if (session.payment_status !== 'paid' || typeof transactionKey !== 'string') return null;
  if (!isProductId(productId)) return null;

  return {
    kind: 'payment',
    store: 'stripe',
    // Refunds and disputes identify a purchase by its PaymentIntent.
    transactionKey,
    productId,
    quantity: 1,
    accountId: session.client_reference_id,
    isTest: !session.livemode,
  };
}

function readRefund(
  event: { created: number; data: { object: Stripe.Charge | Stripe.Dispute } },
  refundedFraction: number,
): Refund | null {
  const transactionKey = event.data.object.payment_intent;
  if (typeof transactionKey !== 'string') return null;
  const eventAt = new Date(event.created * 1000);
  return { kind: 'refund', store: 'stripe', transactionKey, refundedFraction, eventAt };
}

function readEvent(event: Stripe.Event): StoreEvent | null {
  switch (event.type) {
    case 'checkout.session.completed':
    case 'checkout.session.async_payment_succeeded':
      return readPayment(event.data.object);
    case 'charge.refunded':
      return readRefund(event, event.data.object.amount_refunded / event.data.object.amount);
    case 'charge.dispute.funds_withdrawn':
      return readRefund(event, 1);
    case 'charge.dispute.funds_reinstated':
      return readRefund(event, 0);
    default:
      return null;
  }
}

function throwStoreError(cause: unknown): never {
  const isMissing = cause instanceof Stripe.errors.StripeError && cause.statusCode === 404;
  throw new BackendError(isMissing ? 'invalidPurchase' : 'storeUnavailable', { cause });
}

export function createStripeStore(options: StripeStoreOptions): StripeStore {
  const stripe = new Stripe(options.secretKey, { telemetry: false, ...options.clientOptions });

  /** Each product is the Price whose lookup key is its id. */
  async function listStripePrices(): Promise<Stripe.Price[]> {
    const parameters = { lookup_keys: [...PRODUCT_IDS], active: true };
    return (await stripe.prices.list(parameters).catch(throwStoreError)).data;
  }

  /** A bank debit can fail days after its checkout was completed. */
  async function hasPaymentFailed(session: Stripe.Checkout.Session): Promise<boolean> {
    if (session.status !== 'complete' || typeof session.payment_intent !== 'string') return false;
    const { status } = await stripe.paymentIntents
      .retrieve(session.payment_intent)
      .catch(throwStoreError);
    return status === 'canceled' || status === 'requires_payment_method';
  }

  return {
    async listPrices() {
      return (await listStripePrices()).flatMap(({ lookup_key, unit_amount, currency }) =>
        isProductId(lookup_key) && unit_amount !== null
          ? [{ productId: lookup_key, displayPrice: formatPrice(unit_amount, currency) }]
          : [],
      );
    },
    async createCheckout(productId, accountId) {
      const price = (await listStripePrices()).find(({ lookup_key }) => lookup_key === productId);
      if (price === undefined) throw new BackendError('storeUnavailable');

      const { id, url } = await stripe.checkout.sessions
        .create({
          mode: 'payment',
          line_items: [{ price: price.id, quantity: 1 }],
          client_reference_id: accountId ?? undefined,
          metadata: { productId },
          success_url: `${options.publicUrl}/checkout/done`,
        })
        .catch(throwStoreError);
      if (url === null) throw new BackendError('storeUnavailable');
      return { checkoutId: id, url };
    },
    async verifyProof({ purchaseToken }) {
      const session = await stripe.checkout.sessions.retrieve(purchaseToken).catch(throwStoreError);
      const payment = readPayment(session);
      if (payment !== null) return payment;
      const isCancelled = session.status === 'expired' || (await hasPaymentFailed(session));
      return isCancelled ? 'cancelled' : 'pending';
    },
    verifyWebhook(body, signature) {
      try {
        return readEvent(stripe.webhooks.constructEvent(body, signature, options.webhookSecret));
      } catch (cause) {
        throw new BackendError('invalidPurchase', { cause });
      }
    },
  };
}
