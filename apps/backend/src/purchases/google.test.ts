import { auth } from '@googleapis/androidpublisher';
import { expect, test } from 'vitest';
import { getErrorCode, startJsonServer, startSignedIn } from '../testing/index.ts';
import { createGoogleStore } from './stores/googleStore.ts';

const HOUR_MS = 3_600_000;

async function startWithGoogle(purchaseResponse = { body: { purchaseState: 0 } }) {
  const play = { postedPaths: [], postStatus: 200, voidedPurchases: [] };
  const url = await startJsonServer(({ method, url: path }) => {
    if (path.includes('voidedpurchases'))
      return { body: { voidedPurchases: play.voidedPurchases } };
    if (method === 'GET') return purchaseResponse;
    play.postedPaths.push(
      path.replace('/androidpublisher/v3/applications/app.tableside/purchases', ''),
    );
    return { status: play.postStatus, body: {} };
  });

  const oauthClient = new auth.OAuth2();
  oauthClient.setCredentials({ access_token: 'test' });
  const google = createGoogleStore({
    auth: oauthClient,
    packageName: 'app.tableside',
    requestOptions: { rootUrl: url.href, retry: false, noProxy: [url.hostname] },
  });
  const backend = await startSignedIn({ stores: { google } });
  const redeemPurchase = (productId) =>
    backend.callApi(
      'redeemPurchase',
      { store: 'google', productId, purchaseToken: 'abc' },
      backend.sessionToken,
    );
  return { ...backend, play, redeemPurchase };
}

test('a token pack is multiplied by its quantity', async () => {
  const { redeemPurchase, getBalance } = await startWithGoogle({
    body: { purchaseState: 0, quantity: 2 },
  });

  await redeemPurchase('tokens_50');

  expect(await getBalance()).toBe(125);
});

test('a test purchase credits at most 1,000 tokens', async () => {
  const { redeemPurchase, getBalance } = await startWithGoogle({
    body: { purchaseState: 0, purchaseType: 0, quantity: 2 },
  });

  await redeemPurchase('tokens_600');

  expect(await getBalance()).toBe(1025);
});

test.each([
  ['unlock', '/products/unlock/tokens/abc:acknowledge'],
  ['tokens_50', '/products/tokens_50/tokens/abc:consume'],
])('a grant of %s is followed by POST %s', async (productId, expectedPath) => {
  const { play, redeemPurchase } = await startWithGoogle();

  await redeemPurchase(productId);

  expect(play.postedPaths).toEqual([expectedPath]);
});

test('a failed acknowledgement is retried within an hour', async () => {
  const { play, advanceClock, redeemPurchase } = await startWithGoogle();
  play.postStatus = 503;
  await redeemPurchase('unlock');

  await advanceClock(HOUR_MS);

  expect(play.postedPaths).toHaveLength(2);
});

test.each([
  [2, 'pending'],
  [1, 'cancelled'],
])('purchaseState %i is %s, without an unlock', async (purchaseState, status) => {
  const { redeemPurchase } = await startWithGoogle({ body: { purchaseState } });

  expect(await redeemPurchase('unlock')).toEqual({ status, signedUnlock: null });
});

test.each([
  [400, 'invalidPurchase'],
  [503, 'storeUnavailable'],
])('status %i from Google is reported as %s', async (status, expectedCode) => {
  const { redeemPurchase } = await startWithGoogle({ status, body: {} });

  expect(await getErrorCode(redeemPurchase('unlock'))).toBe(expectedCode);
});

test('a voided purchase is debited at the next poll', async () => {
  const { play, advanceClock, redeemPurchase, getBalance } = await startWithGoogle();
  await redeemPurchase('tokens_50');
  play.voidedPurchases.push({ purchaseToken: 'abc', voidedTimeMillis: '1000' });

  await advanceClock(6 * HOUR_MS);

  expect(await getBalance()).toBe(25);
});
