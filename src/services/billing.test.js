import {setImmediate as flushPromises} from 'node:timers/promises';
import {
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
} from 'react-native';
import {PRODUCT_IDS} from '../data/plans';
import {createBilling} from './billing';

const {weekly, monthly, yearly, lifetime} = PRODUCT_IDS;
const EXPIRES_AT = Date.UTC(2028, 5, 7);
const STORE_ERROR = new Error('responseCode 2: service unavailable');

const REGULAR_PHASE = {displayPrice: '$29.99', isFree: false};
const DISCOUNT_PHASE = {displayPrice: '$9.99', isFree: false, period: 'P1Y'};
const TRIAL_PHASE = {displayPrice: 'Free', isFree: true, period: 'P1W'};

const BASE_OFFER = {id: 'base', productId: yearly, phases: [REGULAR_PHASE]};
const TRIAL_OFFER = createYearlyOffer('trial', TRIAL_PHASE);
const DISCOUNT_OFFER = createYearlyOffer('discount', DISCOUNT_PHASE);
const LIFETIME_OFFER = {...BASE_OFFER, id: lifetime, productId: lifetime};

const YEARLY_PURCHASE = {productId: yearly, isPending: false};
const PENDING_PURCHASE = {productId: yearly, isPending: true};
const LIFETIME_PURCHASE = {productId: lifetime, isPending: false};
const YEARLY_ENTITLEMENT = {productId: yearly, expiresAt: null};
const PURCHASED_RESULT = {status: 'purchased', entitlement: YEARLY_ENTITLEMENT};

function createYearlyOffer(id, firstPhase) {
  return {id, productId: yearly, phases: [firstPhase, REGULAR_PHASE]};
}

let nativeModule;
let network;
let billing;

function setPurchaseResult(status, purchases) {
  nativeModule.purchaseOffer.mockResolvedValue({status, purchases});
}

beforeEach(() => {
  nativeModule = {
    getOffers: jest.fn(async () => [BASE_OFFER, TRIAL_OFFER, LIFETIME_OFFER]),
    purchaseOffer: jest.fn(async () => ({status: 'cancelled'})),
    getPurchases: jest.fn(async () => []),
    syncPurchases: jest.fn(async () => null),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  NativeModules.TinctureBilling = nativeModule;
  network = {isOffline: jest.fn(async () => false)};
  billing = createBilling({network});
});

describe('getProducts', () => {
  test('returns the regular price and the trial of each plan on sale', async () => {
    expect(await billing.getProducts()).toMatchObject([
      {id: yearly, plan: 'yearly', displayPrice: '$29.99', trialDayCount: 7},
      {id: lifetime, plan: 'lifetime', trialDayCount: null},
    ]);
  });

  test.each([
    ['P3D', 3],
    ['P1W3D', 10],
    ['P1M', 30],
  ])('converts the trial period %s to %i days', async (period, expected) => {
    const offer = createYearlyOffer('trial', {...TRIAL_PHASE, period});
    nativeModule.getOffers.mockResolvedValue([offer]);

    const [product] = await billing.getProducts();

    expect(product.trialDayCount).toBe(expected);
  });

  test('does not report a paid introductory phase as a trial', async () => {
    nativeModule.getOffers.mockResolvedValue([DISCOUNT_OFFER]);

    expect(await billing.getProducts()).toMatchObject([
      {displayPrice: '$29.99', trialDayCount: null},
    ]);
  });

  test('rejects when the store returns no offers', async () => {
    nativeModule.getOffers.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toThrow('no offer');
  });
});

describe('purchase', () => {
  test('buys the trial offer when the user is eligible', async () => {
    await billing.purchase(yearly);

    expect(nativeModule.purchaseOffer).toHaveBeenCalledWith('trial');
  });

  test('buys the base plan when there is no trial', async () => {
    nativeModule.getOffers.mockResolvedValue([DISCOUNT_OFFER, BASE_OFFER]);

    await billing.purchase(yearly);

    expect(nativeModule.purchaseOffer).toHaveBeenCalledWith('base');
  });

  test('returns the entitlement of a completed purchase', async () => {
    setPurchaseResult('completed', [YEARLY_PURCHASE]);

    expect(await billing.purchase(yearly)).toEqual(PURCHASED_RESULT);
  });

  test('grants nothing for a pending purchase', async () => {
    setPurchaseResult('completed', [PENDING_PURCHASE]);

    expect(await billing.purchase(yearly)).toEqual({status: 'pending'});
  });

  test('reports a dismissed sheet as cancelled', async () => {
    setPurchaseResult('cancelled');

    expect(await billing.purchase(yearly)).toEqual({status: 'cancelled'});
  });

  test('queries again when Play reports the product as owned', async () => {
    setPurchaseResult('alreadyOwned', []);
    nativeModule.getPurchases
      .mockResolvedValueOnce([])
      .mockResolvedValueOnce([YEARLY_PURCHASE]);

    expect(await billing.purchase(yearly)).toEqual(PURCHASED_RESULT);
  });

  test('sells no second subscription to a subscriber', async () => {
    nativeModule.getPurchases.mockResolvedValue([YEARLY_PURCHASE]);

    expect(await billing.purchase(monthly)).toEqual(PURCHASED_RESULT);
    expect(nativeModule.purchaseOffer).not.toHaveBeenCalled();
  });

  test('sells lifetime to a subscriber', async () => {
    nativeModule.getPurchases.mockResolvedValue([YEARLY_PURCHASE]);

    await billing.purchase(lifetime);

    expect(nativeModule.purchaseOffer).toHaveBeenCalledWith(lifetime);
  });

  test('rejects a product that is not on sale', async () => {
    await expect(billing.purchase(weekly)).rejects.toThrow('no offer');
  });

  test('rejects when the result lacks the product', async () => {
    setPurchaseResult('completed', []);

    await expect(billing.purchase(yearly)).rejects.toThrow('no purchase');
  });

  test('rejects on a store error', async () => {
    nativeModule.purchaseOffer.mockRejectedValue(STORE_ERROR);

    await expect(billing.purchase(yearly)).rejects.toBe(STORE_ERROR);
  });
});

describe('getEntitlement', () => {
  test('includes the expiry date that StoreKit reports', async () => {
    const purchase = {...YEARLY_PURCHASE, expiresAt: EXPIRES_AT};
    nativeModule.getPurchases.mockResolvedValue([purchase]);

    expect((await billing.getEntitlement()).expiresAt).toBe(EXPIRES_AT);
  });

  test('prefers lifetime to a subscription', async () => {
    const purchases = [YEARLY_PURCHASE, LIFETIME_PURCHASE];
    nativeModule.getPurchases.mockResolvedValue(purchases);

    expect((await billing.getEntitlement()).productId).toBe(lifetime);
  });

  test('ignores a pending purchase', async () => {
    nativeModule.getPurchases.mockResolvedValue([PENDING_PURCHASE]);

    expect(await billing.getEntitlement()).toBeNull();
  });

  test('accepts a cached purchase while offline', async () => {
    network.isOffline.mockResolvedValue(true);
    nativeModule.getPurchases.mockResolvedValue([YEARLY_PURCHASE]);

    expect(await billing.getEntitlement()).toEqual(YEARLY_ENTITLEMENT);
  });

  test('rejects an empty result while offline', async () => {
    network.isOffline.mockResolvedValue(true);

    await expect(billing.getEntitlement()).rejects.toThrow('offline');
  });
});

describe('restore', () => {
  test('returns the purchase that the sync delivered', async () => {
    nativeModule.syncPurchases.mockImplementation(async () => {
      nativeModule.getPurchases.mockResolvedValue([YEARLY_PURCHASE]);
    });

    expect(await billing.restore()).toEqual(YEARLY_ENTITLEMENT);
  });

  test('returns null when the account owns nothing', async () => {
    expect(await billing.restore()).toBeNull();
  });

  test('returns a purchase on the device when the sync fails', async () => {
    nativeModule.syncPurchases.mockRejectedValue(STORE_ERROR);
    nativeModule.getPurchases.mockResolvedValue([YEARLY_PURCHASE]);

    expect(await billing.restore()).toEqual(YEARLY_ENTITLEMENT);
  });

  test('rejects when the sync fails and the device has no purchase', async () => {
    nativeModule.syncPurchases.mockRejectedValue(STORE_ERROR);

    await expect(billing.restore()).rejects.toBe(STORE_ERROR);
  });
});

describe('subscribeToEntitlement', () => {
  let listener;
  let unsubscribe;

  async function emitPurchasesChanged() {
    DeviceEventEmitter.emit('TincturePurchasesChanged');
    await flushPromises();
  }

  beforeEach(() => {
    listener = jest.fn();
    unsubscribe = billing.subscribeToEntitlement(listener);
  });

  afterEach(() => unsubscribe());

  test('reports a purchase that the store approved later', async () => {
    nativeModule.getPurchases.mockResolvedValue([YEARLY_PURCHASE]);

    await emitPurchasesChanged();

    expect(listener).toHaveBeenCalledWith(YEARLY_ENTITLEMENT);
  });

  test('reports null after a refund', async () => {
    await emitPurchasesChanged();

    expect(listener).toHaveBeenCalledWith(null);
  });

  test('reports nothing when the query fails', async () => {
    nativeModule.getPurchases.mockRejectedValue(STORE_ERROR);

    await emitPurchasesChanged();

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribing', async () => {
    unsubscribe();

    await emitPurchasesChanged();

    expect(listener).not.toHaveBeenCalled();
  });
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
])('openSubscriptionManagement on %s opens %s', async (os, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os);

  await billing.openSubscriptionManagement();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
