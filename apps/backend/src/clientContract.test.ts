import { randomUUID } from 'node:crypto';
import { createCheckoutStore, createHttpBackendClients } from '@tableside/core/backendClients';
import { createFakeBackend, FAKE_SIGN_IN_CODE } from '@tableside/dev/fakes';
import { createManualClock, createMemorySecureStore } from '@tableside/test';
import { beforeEach, describe, expect, test } from 'vitest';
import { getErrorCode, RULES_REQUEST, startTestBackend, TEST_EMAIL } from './testing/index.ts';

async function startRealBackend() {
  const { url, entitlementPublicKey, mail, model, stripe, close } = await startTestBackend();
  let payAtCheckout = stripe.payOpenSessions;
  return {
    createClients: (services) =>
      createHttpBackendClients(services, { backend: { url, entitlementPublicKey } }, (callApi) =>
        createCheckoutStore(callApi, services.secureStore, () => payAtCheckout()),
      ),
    readCode: mail.readCode,
    goOffline: close,
    overloadModel: () => model.setResponse({ status: 503, body: {} }),
    deferPayments: () => (payAtCheckout = () => {}),
    completePayments: stripe.payOpenSessions,
    async refundPurchases() {
      for (const { payment_intent } of stripe.sessions) {
        await stripe.sendWebhook(url, 'charge.refunded', {
          payment_intent,
          amount: 1,
          amount_refunded: 1,
        });
      }
    },
  };
}

function startFakeBackend() {
  const backend = createFakeBackend();
  return {
    ...backend,
    readCode: () => FAKE_SIGN_IN_CODE,
    goOffline: () => (backend.behavior.isOnline = false),
    overloadModel: () => (backend.behavior.aiErrorCode = 'busy'),
    deferPayments: () => (backend.behavior.orderStatus = 'pending'),
  };
}

describe.each([
  ['real', startRealBackend],
  ['fake', startFakeBackend],
])('the clients of the %s backend', (_name, startBackend) => {
  let backend;
  beforeEach(async () => {
    backend = await startBackend();
  });

  /** With the `secureStore` of an earlier device, this is a restart of its app. */
  function startDevice(secureStore = createMemorySecureStore()) {
    const clock = createManualClock(0);
    const services = { secureStore, clock, errorReporter: { report: expect.fail } };
    const { authClient, aiClient, entitlementClient } = backend.createClients(services);
    return { secureStore, clock, ...authClient, ...aiClient, ...entitlementClient };
  }

  async function signInDevice(device = startDevice()) {
    await device.requestCode(TEST_EMAIL);
    await device.verifyCode(TEST_EMAIL, backend.readCode(TEST_EMAIL));
    return device;
  }

  test('a new account has 25 tokens', async () => {
    expect(await (await signInDevice()).getTokenBalance()).toBe(25);
  });

  test('a code works once', async () => {
    const { verifyCode } = await signInDevice();

    expect(await getErrorCode(verifyCode(TEST_EMAIL, backend.readCode(TEST_EMAIL)))).toBe(
      'wrongCode',
    );
  });

  test('onSessionChange reports each change of the session', async () => {
    const device = startDevice();
    const balances = [];
    device.onSessionChange((authSession) => balances.push(authSession?.tokenBalance));

    await signInDevice(device);
    await device.sendRequest(RULES_REQUEST);
    await device.signOut();

    expect(balances).toEqual([25, 24, undefined]);
  });

  test('the cached session persists across a restart during an outage', async () => {
    const { secureStore } = await signInDevice();
    await backend.goOffline();
    const device = startDevice(secureStore);

    expect(await getErrorCode(device.getTokenBalance())).toBe('unreachable');
    expect(await device.getSession()).toMatchObject({ email: 'gm@example.test', tokenBalance: 25 });
  });

  test('account deletion signs out the other devices at their next request', async () => {
    const otherDevice = await signInDevice();
    await (await signInDevice()).deleteAccount();

    await getErrorCode(otherDevice.getTokenBalance());

    expect(await otherDevice.getSession()).toBeNull();
  });

  test('a deleted account gets no starter tokens again', async () => {
    await (await signInDevice()).deleteAccount();

    const device = await signInDevice();

    expect(await getErrorCode(device.sendRequest(RULES_REQUEST))).toBe('outOfTokens');
  });

  test('a request while signed out is refused', async () => {
    expect(await getErrorCode(startDevice().sendRequest(RULES_REQUEST))).toBe('signedOut');
  });

  test('a retried request is charged once', async () => {
    const device = await signInDevice();
    const request = { ...RULES_REQUEST, requestId: randomUUID() };

    await device.sendRequest(request);
    await device.sendRequest(request);

    expect(await device.getTokenBalance()).toBe(24);
  });

  test('an overloaded model costs nothing', async () => {
    const device = await signInDevice();
    backend.overloadModel();

    await expect(device.sendRequest(RULES_REQUEST)).rejects.toThrow('AI busy, try again');
    expect(await device.getTokenBalance()).toBe(25);
  });

  test('listPrices has a formatted price for the unlock', async () => {
    expect(await startDevice().listPrices()).toContainEqual({
      productId: 'unlock',
      displayPrice: '$19.99',
    });
  });

  test('an unlock that was bought without an account persists across a restart during an outage', async () => {
    const { secureStore, purchaseProduct } = startDevice();
    await purchaseProduct('unlock');
    await backend.goOffline();
    const device = startDevice(secureStore);

    expect(await getErrorCode(device.syncPurchases())).toBe('unreachable');
    expect(await device.hasUnlock()).toBe(true);
  });

  test('a cached unlock with a modified payload is invalid', async () => {
    const { secureStore, purchaseProduct } = startDevice();
    await purchaseProduct('unlock');

    const signedUnlock = await secureStore.getItem('signedUnlock');
    await secureStore.setItem('signedUnlock', signedUnlock.replace('.', '.A'));

    expect(await startDevice(secureStore).hasUnlock()).toBe(false);
  });

  test('signing in copies the unlock to another device', async () => {
    const buyerDevice = startDevice();
    await buyerDevice.purchaseProduct('unlock');

    await (await signInDevice(buyerDevice)).syncPurchases();

    expect(await (await signInDevice()).restorePurchases()).toBe(true);
  });

  test('restorePurchases finds nothing without a purchase', async () => {
    expect(await (await signInDevice()).restorePurchases()).toBe(false);
  });

  test('a refund removes the unlock at the next sync', async () => {
    const device = startDevice();
    await device.purchaseProduct('unlock');
    await backend.refundPurchases();

    await device.syncPurchases();

    expect(await device.hasUnlock()).toBe(false);
  });

  test('a pending purchase grants nothing', async () => {
    const device = startDevice();
    backend.deferPayments();

    expect([await device.purchaseProduct('unlock'), await device.hasUnlock()]).toEqual([
      'pending',
      false,
    ]);
  });

  test('a pending purchase arrives within 30 s of its payment', async () => {
    const { clock, purchaseProduct, hasUnlock } = startDevice();
    backend.deferPayments();
    await purchaseProduct('unlock');
    backend.completePayments();

    clock.advance(30_000);

    await expect.poll(hasUnlock).toBe(true);
  });

  test('a pending token pack reaches the cached balance at the sync after its payment', async () => {
    const device = await signInDevice();
    backend.deferPayments();
    await device.purchaseProduct('tokens_50');
    backend.completePayments();

    await device.syncPurchases();

    expect((await device.getSession()).tokenBalance).toBe(75);
  });

  test('a token pack requires a sign-in', async () => {
    expect(await getErrorCode(startDevice().purchaseProduct('tokens_50'))).toBe('signedOut');
  });
});
