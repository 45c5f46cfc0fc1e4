import { createCheckoutStore, createHttpBackendClients } from '@tableside/core/backendClients';
import { createMemorySecureStore } from '@tableside/test';
import { expect, test } from 'vitest';
import { startTestBackend } from '../testing/index.ts';

function createClient(backend, openUrl = () => {}) {
  const secureStore = createMemorySecureStore();
  const services = { secureStore, clock: backend.clock, errorReporter: { report: expect.fail } };
  return createHttpBackendClients(services, { backend }, (callApi) =>
    createCheckoutStore(callApi, secureStore, openUrl),
  ).entitlementClient;
}

test('a paid checkout stays granted when an abandoned one expires', async () => {
  const backend = await startTestBackend();
  const { purchaseProduct, syncPurchases } = createClient(backend);
  await purchaseProduct('unlock');
  await purchaseProduct('unlock');
  const [abandonedSession, paidSession] = backend.stripe.sessions;
  Object.assign(paidSession, { payment_status: 'paid', payment_intent: 'pi_1' });
  await syncPurchases();

  abandonedSession.status = 'expired';

  expect(await syncPurchases()).toEqual({ unlock: 'granted' });
});

test('a payment whose redemption exceeds the rate limit is pending', async () => {
  const backend = await startTestBackend();
  const { listPrices, purchaseProduct } = createClient(backend, backend.stripe.payOpenSessions);
  await listPrices();
  await backend.database.queryRows('update rate_limits set request_count = 119');

  expect(await purchaseProduct('unlock')).toBe('pending');
});
