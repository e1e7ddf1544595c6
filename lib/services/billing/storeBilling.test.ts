import * as Iap from 'expo-iap';

import { StoreBilling } from './storeBilling';

jest.mock('expo-iap', () => ({
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const store = jest.mocked(Iap);
const PURCHASE = { productId: 'app.clipband.remove_ads', purchaseState: 'purchased' };

const emitPurchase = (purchase) => store.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = (code) => store.purchaseErrorListener.mock.lastCall[0]({ code });

beforeEach(() => {
  jest.clearAllMocks();
  store.fetchProducts.mockResolvedValue([{ displayPrice: '£2.99' }]);
  store.getAvailablePurchases.mockResolvedValue([]);
  store.finishTransaction.mockResolvedValue();
});

test.each([
  ['purchased', 'purchased'],
  ['pending', 'pending'],
  ['unknown', 'failed'],
])('a purchase in the state %s gives the outcome %s', async (purchaseState, expectedOutcome) => {
  store.requestPurchase.mockImplementation(async () =>
    emitPurchase({ ...PURCHASE, purchaseState }),
  );

  expect(await new StoreBilling().purchase()).toBe(expectedOutcome);
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['network-error', 'failed'],
])('the error event %s gives the outcome %s', async (code, expectedOutcome) => {
  store.requestPurchase.mockImplementation(async () => emitError(code));

  expect(await new StoreBilling().purchase()).toBe(expectedOutcome);
});

test('settles when the request rejects without an event', async () => {
  store.requestPurchase.mockRejectedValue({ code: 'user-cancelled' });

  expect(await new StoreBilling().purchase()).toBe('cancelled');
});

test('fails when the store does not list the product', async () => {
  store.fetchProducts.mockResolvedValue([]);

  expect(await new StoreBilling().purchase()).toBe('failed');
});

test('does not charge for a product that is already owned', async () => {
  store.getAvailablePurchases.mockResolvedValue([PURCHASE]);

  expect(await new StoreBilling().purchase()).toBe('alreadyOwned');
  expect(store.requestPurchase).not.toHaveBeenCalled();
});

test('finishes a purchase that completed while the app was closed', async () => {
  store.getAvailablePurchases.mockResolvedValue([PURCHASE]);

  await new StoreBilling().isOwned();

  expect(store.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
});

test.each([
  ['a pending purchase', { ...PURCHASE, purchaseState: 'pending' }],
  ['another product', { ...PURCHASE, productId: 'other' }],
])('restores nothing for %s', async (_description, purchase) => {
  store.getAvailablePurchases.mockResolvedValue([purchase]);

  expect(await new StoreBilling().restore()).toBe(false);
});

test('tells subscribers of a purchase that completes without a request', () => {
  const onPurchased = jest.fn();
  new StoreBilling().subscribeToPurchase(onPurchased);

  emitPurchase(PURCHASE);

  expect(onPurchased).toHaveBeenCalledTimes(1);
});
