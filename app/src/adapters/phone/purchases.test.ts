import { createPurchases } from './purchases';

const BUYER = '0b0e1100-3fd2-4f00-8000-000000000001';
const paid = {
  id: '2000001',
  transactionId: '2000001',
  productId: 'credits_5',
  purchaseToken: 'signed-transaction',
  purchaseState: 'purchased',
  store: 'apple',
  platform: 'ios',
  quantity: 1,
  isAutoRenewing: false,
  transactionDate: 1,
};

/** The library's JavaScript is the real one, and this is its native side. */
const mockStore = {
  initConnection: async () => true,
  addPurchaseUpdatedListener: (listener) => ((mockStore.update = listener), 1),
  addPurchaseErrorListener: (listener) => (mockStore.fail = listener),
  getPendingTransactionsIOS: jest.fn(async () => []),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(async () => true),
};
jest.mock('react-native-nitro-modules', () => ({ NitroModules: { createHybridObject: () => mockStore } }));

const buyWhile = (answer, purchases = createPurchases()) => {
  mockStore.requestPurchase.mockImplementation(async () => answer());
  return purchases.buy('credits_5', BUYER);
};

beforeEach(() => jest.clearAllMocks());

test('a purchase is bound to its buyer, is handed over once, and stays open until it is finished', async () => {
  const purchases = createPurchases();
  const unfinished = jest.fn();
  const stop = purchases.watchUnfinished(unfinished);

  const outcome = await buyWhile(() => mockStore.update(paid), purchases);
  stop();

  expect(mockStore.requestPurchase.mock.lastCall).toMatchObject([
    { apple: { sku: 'credits_5', appAccountToken: BUYER } },
  ]);
  expect(outcome).toMatchObject({ state: 'paid', purchase: { store: 'apple', proof: 'signed-transaction' } });
  expect(unfinished).not.toHaveBeenCalled();
  expect(mockStore.finishTransaction).not.toHaveBeenCalled();

  await outcome.purchase.finish();
  expect(mockStore.finishTransaction).toHaveBeenCalledWith({ ios: { transactionId: '2000001' } });
});

test('cancelling and waiting for approval are outcomes, and any other error is a failure', async () => {
  const failWith = (code) => buyWhile(() => mockStore.fail({ code, message: code, responseCode: -1 }));

  expect(await failWith('user-cancelled')).toEqual({ state: 'cancelled' });
  expect(await failWith('deferred-payment')).toEqual({ state: 'pending' });
  await expect(failWith('network-error')).rejects.toMatchObject({ code: 'network-error' });
});

test('a purchase that the app died before finishing is offered at the next launch', async () => {
  mockStore.getPendingTransactionsIOS.mockResolvedValueOnce([paid]);

  const offered = await new Promise((resolve) => createPurchases().watchUnfinished(resolve));

  expect(offered).toMatchObject({ productId: 'credits_5', proof: 'signed-transaction' });
});
