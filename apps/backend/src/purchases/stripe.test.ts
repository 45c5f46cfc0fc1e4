import { expect, test } from 'vitest';
import { getErrorCode, startSignedIn, startTestBackend } from '../testing/index.ts';

async function startWithPaidCheckout(productId = 'tokens_50') {
  const backend = await startSignedIn();
  await backend.callApi('createCheckout', { productId }, backend.sessionToken);
  backend.stripe.payOpenSessions();
  const [session] = backend.stripe.sessions;
  const sendEvent = (type, object, created) =>
    backend.stripe.sendWebhook(backend.url, type, object, created);
  await sendEvent('checkout.session.completed', session);
  const charge = { payment_intent: session.payment_intent, amount: 199, amount_refunded: 199 };
  return { ...backend, session, charge, sendEvent };
}

test('the webhook grants a paid checkout without the app', async () => {
  const { getBalance } = await startWithPaidCheckout();

  expect(await getBalance()).toBe(75);
});

test('redeeming a checkout after its webhook grants nothing more', async () => {
  const { callApi, session, getBalance } = await startWithPaidCheckout();

  await callApi('redeemPurchase', {
    store: 'stripe',
    productId: 'tokens_50',
    purchaseToken: session.id,
  });

  expect(await getBalance()).toBe(75);
});

test.each([
  [true, 1275],
  [false, 1075],
])(
  'two packs of 600 with livemode %s raise the balance from 75 to %i',
  async (livemode, expectedBalance) => {
    const { session, sendEvent, getBalance } = await startWithPaidCheckout();
    const packSession = { ...session, livemode, metadata: { productId: 'tokens_600' } };

    await sendEvent('checkout.session.completed', { ...packSession, payment_intent: 'pi_2' });
    await sendEvent('checkout.session.completed', { ...packSession, payment_intent: 'pi_3' });

    expect(await getBalance()).toBe(expectedBalance);
  },
);

test('a completed checkout that is unpaid grants nothing', async () => {
  const { session, sendEvent, getBalance } = await startWithPaidCheckout();

  await sendEvent('checkout.session.completed', {
    ...session,
    payment_intent: 'pi_2',
    payment_status: 'unpaid',
  });

  expect(await getBalance()).toBe(75);
});

test('a webhook with a wrong signature is refused', async () => {
  const { url } = await startTestBackend();
  const headers = { 'Content-Type': 'application/json', 'Stripe-Signature': 't=1,v1=00' };

  const response = await fetch(`${url}/webhooks/stripe`, { method: 'POST', headers, body: '{}' });

  expect(response.status).toBe(422);
});

test('a token checkout requires a session', async () => {
  const { callApi } = await startTestBackend();

  expect(await getErrorCode(callApi('createCheckout', { productId: 'tokens_50' }))).toBe(
    'signedOut',
  );
});

test('a refund of spent tokens stops at a balance of 0', async () => {
  const { charge, sendEvent, runAi, getBalance } = await startWithPaidCheckout();
  for (let count = 0; count < 30; count++) await runAi();

  await sendEvent('charge.refunded', charge);

  expect(await getBalance()).toBe(0);
});

test('a dispute event that arrives after its reversal is ignored', async () => {
  const { charge, sendEvent, getBalance } = await startWithPaidCheckout();

  await sendEvent('charge.dispute.funds_reinstated', charge, 20);
  await sendEvent('charge.dispute.funds_withdrawn', charge, 10);

  expect(await getBalance()).toBe(75);
});

test('a dispute clears profiles.unlocked', async () => {
  const { database, charge, sendEvent } = await startWithPaidCheckout('unlock');
  expect(await database.queryRows('select unlocked from profiles')).toEqual([{ unlocked: true }]);

  await sendEvent('charge.dispute.funds_withdrawn', charge);

  expect(await database.queryRows('select unlocked from profiles')).toEqual([{ unlocked: false }]);
});

test('a late partial refund does not undo a full refund of the same second', async () => {
  const { charge, sendEvent, getBalance } = await startWithPaidCheckout();

  await sendEvent('charge.refunded', charge, 10);
  await sendEvent('charge.refunded', { ...charge, amount_refunded: 100 }, 10);

  expect(await getBalance()).toBe(25);
});

test('the webhook accepts a token payment whose account was deleted', async () => {
  const { callApi, sessionToken, session, sendEvent } = await startWithPaidCheckout();
  await callApi('deleteAccount', undefined, sessionToken);

  const response = await sendEvent('checkout.session.completed', {
    ...session,
    payment_intent: 'pi_2',
  });

  expect(response.status).toBe(200);
});
