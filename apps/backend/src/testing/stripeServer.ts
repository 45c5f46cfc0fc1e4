import Stripe from 'stripe';
import type { StripeStore } from '../purchases/stores/stores.ts';
import { createStripeStore } from '../purchases/stores/stripeStore.ts';
import { startJsonServer } from './httpServer.ts';

const WEBHOOK_SECRET = 'whsec_test';
const PRICES = Object.entries({
  unlock: 1999,
  tokens_50: 199,
  tokens_200: 599,
  tokens_600: 1499,
}).map(([key, amount]) => ({
  id: `price_${key}`,
  lookup_key: key,
  unit_amount: amount,
  currency: 'usd',
}));

type CheckoutSession = Pick<
  Stripe.Checkout.Session,
  | 'id'
  | 'livemode'
  | 'url'
  | 'status'
  | 'payment_status'
  | 'payment_intent'
  | 'client_reference_id'
  | 'metadata'
>;

/** A stand-in for Stripe's API, and the production store that calls it through Stripe's SDK. */
export interface StripeServer {
  store: StripeStore;
  sessions: CheckoutSession[];
  payOpenSessions(): void;
  sendWebhook(
    backendUrl: string,
    type: string,
    object: object,
    created?: number,
  ): Promise<Response>;
}

export async function startStripeServer(): Promise<StripeServer> {
  const sessions: CheckoutSession[] = [];

  const url: URL = await startJsonServer(({ method, url: path = '' }, bodyText) => {
    if (path.startsWith('/v1/prices?')) return { body: { object: 'list', data: PRICES } };
    if (method === 'POST') {
      const parameters = new URLSearchParams(bodyText);
      sessions.push({
        id: `cs_test_${sessions.length}`,
        livemode: true,
        url: `${url.href}pay`,
        status: 'open',
        payment_status: 'unpaid',
        payment_intent: null,
        client_reference_id: parameters.get('client_reference_id'),
        metadata: { productId: String(parameters.get('metadata[productId]')) },
      });
      return { body: sessions.at(-1) };
    }
    const session = sessions.find(({ id }) => path === `/v1/checkout/sessions/${id}`);
    const error = { type: 'invalid_request_error', code: 'resource_missing' };
    return session ? { body: session } : { status: 404, body: { error } };
  });

  return {
    store: createStripeStore({
      secretKey: 'sk_test_loopback',
      webhookSecret: WEBHOOK_SECRET,
      publicUrl: url.origin,
      clientOptions: { protocol: 'http', host: url.hostname, port: url.port },
    }),
    sessions,
    payOpenSessions() {
      for (const session of sessions.filter(({ status }) => status === 'open')) {
        session.status = 'complete';
        session.payment_status = 'paid';
        session.payment_intent = `pi_${session.id}`;
      }
    },
    sendWebhook(backendUrl, type, object, created = 1) {
      const body = JSON.stringify({ object: 'event', type, created, data: { object } });
      const signature = Stripe.webhooks.generateTestHeaderString({
        payload: body,
        secret: WEBHOOK_SECRET,
      });
      const headers = { 'Content-Type': 'application/json', 'Stripe-Signature': signature };
      return fetch(`${backendUrl}/webhooks/stripe`, { method: 'POST', headers, body });
    },
  };
}
