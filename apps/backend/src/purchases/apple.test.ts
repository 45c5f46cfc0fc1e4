import { beforeAll, expect, test } from 'vitest';
import { DAY_MS } from '../durations.ts';
import { createAppleSigner } from '../testing/appleSigner.ts';
import { getErrorCode, signIn, startSignedIn } from '../testing/index.ts';
import { createAppleStore } from './stores/appleStore.ts';

const APP = { bundleId: 'app.tableside', appAppleId: 1, environment: 'Production' };
const TRANSACTION = { ...APP, transactionId: '1001', productId: 'tokens_50' };
const SANDBOX_1000_TOKENS = { environment: 'Sandbox', productId: 'tokens_200', quantity: 5 };
const SANDBOX_UNLOCK = { environment: 'Sandbox', productId: 'unlock' };

let signer;
beforeAll(() => {
  signer = createAppleSigner();
});

async function startWithApple() {
  const rootCertificates = [signer.rootCertificate];
  const apple = createAppleStore({ ...APP, rootCertificates, enableOnlineChecks: false });
  const backend = await startSignedIn({ stores: { apple } });

  async function redeemTransaction(fields = {}, { signPayload } = signer) {
    const purchaseToken = await signPayload({ ...TRANSACTION, ...fields });
    const proof = { store: 'apple', productId: 'tokens_600', purchaseToken };
    return backend.callApi('redeemPurchase', proof, backend.sessionToken);
  }

  async function sendNotification(notificationType, fields = {}) {
    const signedTransactionInfo = await signer.signPayload({ ...TRANSACTION, ...fields });
    const data = { ...APP, signedTransactionInfo };
    const body = JSON.stringify({
      signedPayload: await signer.signPayload({ notificationType, data }),
    });
    const headers = { 'Content-Type': 'application/json' };
    await fetch(`${backend.url}/webhooks/apple`, { method: 'POST', headers, body });
  }

  return { ...backend, redeemTransaction, sendNotification };
}

test.each(['Production', 'Sandbox'])(
  'a %s transaction grants its signed product, not the claimed one',
  async (environment) => {
    const { redeemTransaction, getBalance } = await startWithApple();

    await redeemTransaction({ environment });

    expect(await getBalance()).toBe(75);
  },
);

test.each([
  ['Production', 1825],
  ['Sandbox', 1025],
])(
  'three %s packs of 600 in one day raise the balance to %i',
  async (environment, expectedBalance) => {
    const { redeemTransaction, getBalance } = await startWithApple();

    await Promise.all(
      ['1', '2', '3'].map((transactionId) =>
        redeemTransaction({ environment, transactionId, productId: 'tokens_600' }),
      ),
    );

    expect(await getBalance()).toBe(expectedBalance);
  },
);

test('a Sandbox purchase beyond the quota still completes', async () => {
  const { redeemTransaction } = await startWithApple();
  await redeemTransaction(SANDBOX_1000_TOKENS);

  const { status } = await redeemTransaction({ ...SANDBOX_1000_TOKENS, transactionId: '2' });

  expect(status).toBe('granted');
});

test('all accounts share 3,000 Sandbox tokens a day', async () => {
  const backend = await startWithApple();
  const balances = [];

  for (const transactionId of ['1', '2', '3', '4']) {
    const { accountId, getBalance } = await signIn(backend, `${transactionId}@example.test`);
    await backend.redeemTransaction({
      ...SANDBOX_1000_TOKENS,
      transactionId,
      appAccountToken: accountId,
    });
    balances.push(await getBalance());
  }

  expect(balances).toEqual([1025, 1025, 1025, 25]);
});

test.each([
  ['Production', 7, false],
  ['Sandbox', 6, false],
  ['Sandbox', 7, true],
])(
  'a %s unlock that is checked after %i days has isRevoked %s',
  async (environment, dayCount, expectedIsRevoked) => {
    const { redeemTransaction, clock, callApi } = await startWithApple();
    const { signedUnlock } = await redeemTransaction({ environment, productId: 'unlock' });
    clock.setTime(clock.now() + dayCount * DAY_MS);

    const { isRevoked } = await callApi('checkUnlock', { signedUnlock });

    expect(isRevoked).toBe(expectedIsRevoked);
  },
);

test('restoring an expired Sandbox unlock renews it', async () => {
  const { redeemTransaction, clock, callApi } = await startWithApple();
  await redeemTransaction(SANDBOX_UNLOCK);
  clock.setTime(clock.now() + 7 * DAY_MS);

  const { signedUnlock } = await redeemTransaction(SANDBOX_UNLOCK);

  expect(await callApi('checkUnlock', { signedUnlock })).toEqual({
    signedUnlock: expect.any(String),
    isRevoked: false,
  });
});

test.each([
  ['Production', true],
  ['Sandbox', false],
])(
  'the account that presents a %s unlock has unlocked %s',
  async (environment, expectedUnlocked) => {
    const { redeemTransaction, callApi, sessionToken } = await startWithApple();
    const { signedUnlock } = await redeemTransaction({ environment, productId: 'unlock' });
    await callApi('checkUnlock', { signedUnlock }, sessionToken);

    const { unlocked } = await callApi('getAccount', undefined, sessionToken);

    expect(unlocked).toBe(expectedUnlocked);
  },
);

test('concurrent redemptions of one transaction grant it once', async () => {
  const { redeemTransaction, getBalance } = await startWithApple();

  await Promise.all([1, 2, 3, 4, 5].map(() => redeemTransaction()));

  expect(await getBalance()).toBe(75);
});

test('tokens go to the account that placed the order', async () => {
  const backend = await startWithApple();
  const buyer = await signIn(backend, 'buyer@example.test');

  await backend.redeemTransaction({ appAccountToken: buyer.accountId });

  expect([await buyer.getBalance(), await backend.getBalance()]).toEqual([75, 25]);
});

test.each([{ bundleId: 'app.other' }, { environment: 'LocalTesting' }, { productId: 'other' }])(
  'a transaction with %j is refused',
  async (fields) => {
    const { redeemTransaction } = await startWithApple();

    expect(await getErrorCode(redeemTransaction(fields))).toBe('invalidPurchase');
  },
);

test('a transaction from an untrusted root is refused', async () => {
  const { redeemTransaction } = await startWithApple();

  expect(await getErrorCode(redeemTransaction({}, createAppleSigner()))).toBe('invalidPurchase');
});

test('a transaction with a revocationDate grants nothing', async () => {
  const { redeemTransaction } = await startWithApple();

  const response = await redeemTransaction({ productId: 'unlock', revocationDate: Date.now() });

  expect(response).toEqual({ status: 'refunded', signedUnlock: null });
});

test('a transaction that was saved before its refund grants nothing', async () => {
  const { redeemTransaction, sendNotification, getBalance } = await startWithApple();
  await sendNotification('REFUND');

  const { status } = await redeemTransaction();

  expect([status, await getBalance()]).toEqual(['refunded', 25]);
});

test('a partial refund debits its share of the tokens', async () => {
  const { redeemTransaction, sendNotification, getBalance } = await startWithApple();
  await redeemTransaction();

  await sendNotification('REFUND', { revocationPercentage: 40_000 });

  expect(await getBalance()).toBe(55);
});

test('a reversed refund returns the tokens', async () => {
  const { redeemTransaction, sendNotification, getBalance } = await startWithApple();
  await redeemTransaction();
  const signedDate = Date.now();
  await sendNotification('REFUND', { signedDate });
  expect(await getBalance()).toBe(25);

  await sendNotification('REFUND_REVERSED', { signedDate: signedDate + 1 });

  expect(await getBalance()).toBe(75);
});
