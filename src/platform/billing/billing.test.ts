import { AppState, Linking, Platform } from 'react-native';
import * as Iap from 'react-native-iap';
import { STORE_TIMEOUT_MS, StoreUnavailableError } from '../../shared/services';
import { billing } from '.';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-iap');

const iap = jest.mocked(Iap);
const productId = 'app.holdall.lifetime';
const since = '2027-01-02T03:04:05.000Z';
const PURCHASE = { productId, purchaseState: 'purchased', transactionDate: Date.parse(since) };
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 'pending' };
const RESTORED_ENTITLEMENT = { lifetime: true, source: 'restore', since };

let emitPurchase;
let emitError;

function respondToPaymentSheet(respond: () => void) {
  iap.requestPurchase.mockImplementation(async () => respond());
}

function addPurchaseToAccount(purchase: object = PURCHASE) {
  iap.getAvailablePurchases.mockResolvedValue([purchase]);
}

/** Advances the timers, then returns the result or the error of `request`. */
async function settleAfter(durationMs: number, request: Promise<unknown>) {
  const outcome = request.catch(error => error);
  await jest.advanceTimersByTimeAsync(durationMs);
  return Promise.race([outcome, 'unsettled']);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  Platform.OS = 'ios';
  AppState.currentState = 'active';
  iap.purchaseUpdatedListener.mockImplementation(listener => (emitPurchase = listener));
  iap.purchaseErrorListener.mockImplementation(listener => (emitError = listener));
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([{ id: productId, displayPrice: '19,99 €' }]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.getAllTransactionsIOS.mockResolvedValue([]);
  iap.finishTransaction.mockResolvedValue();
});

describe('getPrice', () => {
  it("returns the store's formatted price", async () => {
    expect(await billing.getPrice()).toBe('19,99 €');
  });

  it('is unavailable when the store lacks the product', async () => {
    iap.fetchProducts.mockResolvedValue([]);
    await expect(billing.getPrice()).rejects.toBeInstanceOf(StoreUnavailableError);
  });

  it('is unavailable when purchases are restricted', async () => {
    iap.initConnection.mockResolvedValue(false);
    await expect(billing.getPrice()).rejects.toBeInstanceOf(StoreUnavailableError);
  });
});

describe('getEntitlement', () => {
  const STORE_CALLS = [
    'initConnection',
    'getAvailablePurchases',
    'getAllTransactionsIOS',
    'fetchProducts',
  ];

  it.each(STORE_CALLS)('is unavailable when %s fails', async functionName => {
    iap[functionName].mockRejectedValue(new Error('{"code":"network-error"}'));
    await expect(billing.getEntitlement()).rejects.toBeInstanceOf(StoreUnavailableError);
  });

  it.each(STORE_CALLS)('is unavailable when %s times out', async functionName => {
    iap[functionName].mockReturnValue(new Promise(jest.fn()));
    const outcome = await settleAfter(STORE_TIMEOUT_MS, billing.getEntitlement());
    expect(outcome).toBeInstanceOf(StoreUnavailableError);
  });

  it('reports an empty answer from a reachable store as notFound', async () => {
    expect(await billing.getEntitlement()).toBe('notFound');
  });

  it('finds a cached purchase offline', async () => {
    addPurchaseToAccount();
    iap.fetchProducts.mockRejectedValue(new Error('offline'));
    expect(await billing.getEntitlement()).toEqual(RESTORED_ENTITLEMENT);
  });

  it.each([
    ['a pending purchase', PENDING_PURCHASE],
    ['another product', { ...PURCHASE, productId: 'other' }],
  ])('grants nothing for %s', async (_description, purchase) => {
    addPurchaseToAccount(purchase);
    expect(await billing.getEntitlement()).toBe('notFound');
  });

  it('reports an iOS refund as revoked', async () => {
    iap.getAllTransactionsIOS.mockResolvedValue([{ ...PURCHASE, revocationDateIOS: 1 }]);
    expect(await billing.getEntitlement()).toBe('revoked');
  });

  it('ignores a refund that precedes a new purchase', async () => {
    iap.getAllTransactionsIOS.mockResolvedValue([{ ...PURCHASE, revocationDateIOS: 1 }, PURCHASE]);
    expect(await billing.getEntitlement()).toBe('notFound');
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('with isAcknowledgedAndroid %s, acknowledges %i times', async (isAcknowledged, expected) => {
    addPurchaseToAccount({ ...PURCHASE, isAcknowledgedAndroid: isAcknowledged });
    await billing.getEntitlement();
    expect(iap.finishTransaction).toHaveBeenCalledTimes(expected);
  });
});

describe('buy', () => {
  it('grants a completed purchase', async () => {
    respondToPaymentSheet(() => emitPurchase(PURCHASE));
    expect(await billing.buy()).toEqual({ lifetime: true, source: 'purchase', since });
  });

  it('acknowledges the purchase without consuming it', async () => {
    respondToPaymentSheet(() => emitPurchase(PURCHASE));
    await billing.buy();
    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  it('grants a purchase whose acknowledgement fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    iap.finishTransaction.mockRejectedValue(new Error('offline'));
    respondToPaymentSheet(() => emitPurchase(PURCHASE));
    expect(await billing.buy()).toMatchObject({ lifetime: true });
  });

  it('applies no timeout to the payment sheet', async () => {
    respondToPaymentSheet(() => setTimeout(() => emitPurchase(PURCHASE), 6 * STORE_TIMEOUT_MS));
    expect(await settleAfter(6 * STORE_TIMEOUT_MS, billing.buy())).toMatchObject({ since });
  });

  it('reports a pending Android purchase', async () => {
    respondToPaymentSheet(() => emitPurchase(PENDING_PURCHASE));
    expect(await billing.buy()).toBe('pending');
  });

  it('acknowledges a pending purchase only once it is paid', async () => {
    respondToPaymentSheet(() => emitPurchase(PENDING_PURCHASE));
    await billing.buy();
    emitPurchase(PURCHASE);
    expect(iap.finishTransaction.mock.calls).toEqual([
      [{ purchase: PURCHASE, isConsumable: false }],
    ]);
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
  ])('maps the error %s to %s', async (code, expected) => {
    respondToPaymentSheet(() => emitError({ code }));
    expect(await billing.buy()).toBe(expected);
  });

  it.each([
    ['already-owned', PURCHASE, RESTORED_ENTITLEMENT],
    ['duplicate-purchase', PURCHASE, RESTORED_ENTITLEMENT],
    ['already-owned', PENDING_PURCHASE, 'pending'],
  ])('queries again after the error %s (case %#)', async (code, purchase, expected) => {
    respondToPaymentSheet(() => {
      addPurchaseToAccount(purchase);
      emitError({ code });
    });
    expect(await billing.buy()).toEqual(expected);
  });

  it('is unavailable when the store refuses', async () => {
    respondToPaymentSheet(() => emitError({ code: 'service-error' }));
    await expect(billing.buy()).rejects.toBeInstanceOf(StoreUnavailableError);
  });

  it('is unavailable when the payment sheet cannot open', async () => {
    iap.requestPurchase.mockRejectedValue({ code: 'not-prepared' });
    await expect(billing.buy()).rejects.toBeInstanceOf(StoreUnavailableError);
  });
});

describe('restore', () => {
  it('finds a purchase that appears after the App Store sync', async () => {
    iap.restorePurchases.mockImplementation(async () => addPurchaseToAccount());
    expect(await billing.restore()).toEqual(RESTORED_ENTITLEMENT);
  });

  it('reports a dismissed sign-in prompt as cancelled', async () => {
    iap.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });
    expect(await billing.restore()).toBe('cancelled');
  });

  it('applies no timeout to the sign-in prompt', async () => {
    iap.restorePurchases.mockReturnValue(new Promise(jest.fn()));
    expect(await settleAfter(6 * STORE_TIMEOUT_MS, billing.restore())).toBe('unsettled');
  });

  it.each(['ios', 'android'])('reports an empty %s account as notFound', async platform => {
    Platform.OS = platform;
    expect(await billing.restore()).toBe('notFound');
  });
});

describe('redeem', () => {
  it('grants a code that the store accepts', async () => {
    iap.openRedeemOfferCode.mockImplementation(async () => addPurchaseToAccount());
    const outcome = await settleAfter(STORE_TIMEOUT_MS, billing.redeem(''));
    expect(outcome).toEqual({ lifetime: true, source: 'code', since });
  });

  it('reports invalid when no purchase appears', async () => {
    expect(await settleAfter(STORE_TIMEOUT_MS, billing.redeem(''))).toBe('invalid');
  });

  it('reports invalid when the sheet is dismissed', async () => {
    iap.openRedeemOfferCode.mockRejectedValue({ code: 'user-cancelled' });
    expect(await settleAfter(STORE_TIMEOUT_MS, billing.redeem(''))).toBe('invalid');
  });

  it('prefills the code in Google Play', async () => {
    Platform.OS = 'android';
    await settleAfter(STORE_TIMEOUT_MS, billing.redeem('A&B'));
    expect(Linking.openURL).toHaveBeenCalledWith('https://play.google.com/redeem?code=A%26B');
  });

  it('queries only after the user returns from the store', async () => {
    AppState.currentState = 'background';
    jest.mocked(AppState.addEventListener).mockReturnValue({ remove: jest.fn() });
    const request = billing.redeem('CODE');
    await jest.advanceTimersByTimeAsync(6 * STORE_TIMEOUT_MS);
    addPurchaseToAccount();
    const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
    emitAppState('active');
    expect(await request).toMatchObject({ source: 'code' });
  });
});
