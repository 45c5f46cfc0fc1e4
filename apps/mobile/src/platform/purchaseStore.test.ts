import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { createPurchaseStore } from './purchaseStore.ts';

jest.mock('expo-iap', () => ({
  ErrorCode: {
    AlreadyOwned: 'already-owned',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
    UserCancelled: 'user-cancelled',
  },
  initConnection: jest.fn(async () => true),
  fetchProducts: jest.fn(async () => [{ id: 'unlock', displayPrice: '19,99 €' }]),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(async () => []),
  getPendingTransactionsIOS: jest.fn(async () => []),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const PURCHASE = { productId: 'tokens_50', purchaseToken: 'abc', purchaseState: 'purchased' };

const emitPurchase = (purchase) => iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = (code) => iap.purchaseErrorListener.mock.lastCall[0]({ code });

function orderTokens(store, emitOutcome) {
  iap.requestPurchase.mockImplementationOnce(async () => emitOutcome());
  return store.orderProduct('tokens_50', { accountId: 'account-1' });
}

beforeEach(() => jest.clearAllMocks());

test('listPrices returns the localised prices', async () => {
  expect(await createPurchaseStore().listPrices()).toEqual([
    { productId: 'unlock', displayPrice: '19,99 €' },
  ]);
});

test('an order resolves to the purchase that the listener receives', async () => {
  const order = await orderTokens(createPurchaseStore(), () => emitPurchase(PURCHASE));

  expect(order).toMatchObject({ status: 'ordered', proof: { purchaseToken: 'abc' } });
});

test('an order resolves to a purchase that is returned without an event', async () => {
  const order = await orderTokens(createPurchaseStore(), () => PURCHASE);

  expect(order).toMatchObject({ status: 'ordered', proof: { purchaseToken: 'abc' } });
});

test('an order names the account for both stores', async () => {
  await orderTokens(createPurchaseStore(), () => emitPurchase(PURCHASE));

  expect(iap.requestPurchase.mock.lastCall[0].request).toEqual({
    apple: { sku: 'tokens_50', appAccountToken: 'account-1' },
    google: { skus: ['tokens_50'], obfuscatedAccountId: 'account-1' },
  });
});

test('an unpaid purchase is pending', async () => {
  const emitOutcome = () => emitPurchase({ ...PURCHASE, purchaseState: 'pending' });

  expect(await orderTokens(createPurchaseStore(), emitOutcome)).toEqual({ status: 'pending' });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
])('the error code %s makes the order %s', async (code, status) => {
  expect(await orderTokens(createPurchaseStore(), () => emitError(code))).toEqual({ status });
});

test('ordering an owned product returns its earlier purchase', async () => {
  iap.getAvailablePurchases.mockResolvedValueOnce([PURCHASE]);

  const order = await orderTokens(createPurchaseStore(), () => emitError('already-owned'));

  expect(order).toMatchObject({ status: 'ordered', proof: { purchaseToken: 'abc' } });
});

test('a purchase outside an order reaches onDeferredPurchase', () => {
  const listener = jest.fn();
  createPurchaseStore().onDeferredPurchase(listener);

  emitPurchase(PURCHASE);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ purchaseToken: 'abc' }));
});

test.each([
  ['tokens_50', true],
  ['unlock', false],
])('%s is finished with isConsumable %s', async (productId, isConsumable) => {
  const purchase = { ...PURCHASE, productId };
  iap.getAvailablePurchases.mockResolvedValueOnce([purchase]);
  const store = createPurchaseStore();
  const [proof] = await store.listPurchases();

  await store.finishPurchase(proof);

  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable });
});

test('a failed finishTransaction rejects only on iOS', async () => {
  iap.getAvailablePurchases.mockResolvedValueOnce([PURCHASE]);
  iap.finishTransaction.mockRejectedValueOnce({ code: 'service-error' });
  const store = createPurchaseStore();
  const [proof] = await store.listPurchases();

  const [result] = await Promise.allSettled([store.finishPurchase(proof)]);

  expect(result.status).toBe(Platform.OS === 'ios' ? 'rejected' : 'fulfilled');
});

test('a failed connection is attempted again by the next call', async () => {
  iap.initConnection.mockRejectedValueOnce(new Error('Billing is unavailable'));
  const store = createPurchaseStore();
  await expect(store.listPrices()).rejects.toThrow('The store isn’t available right now.');

  expect(await store.listPrices()).toHaveLength(1);
});
