import { beforeAll, expect, test } from 'vitest';
import { createAppleSigner } from '../testing/appleSigner.ts';
import { getErrorCode, signIn, startSignedIn } from '../testing/index.ts';
import { createAppleStore } from './stores/appleStore.ts';

const APP = { bundleId: 'app.tableside', appAppleId: 1, environment: 'Production' };
const TRANSACTION = { ...APP, transactionId: '1001', productId: 'tokens_50' };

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

test('a partial refund takes back its share of the tokens', async () => {
  const { redeemTransaction, sendNotification, getBalance } = await startWithApple();
  await redeemTransaction();

  await sendNotification('REFUND', { revocationPercentage: 40_000 });

  expect(await getBalance()).toBe(55);
});

test('a reversed refund returns the tokens', async () => {
  const { redeemTransaction, sendNotification, getBalance } = await startWithApple();
  await redeemTransaction();
  await sendNotification('REFUND');
  expect(await getBalance()).toBe(25);

  await sendNotification('REFUND_REVERSED');

  expect(await getBalance()).toBe(75);
});
