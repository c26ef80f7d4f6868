import {
  delayMethod,
  resolveAfter,
  SERVICE_FAILURES,
} from '../../../dev/testing/serviceFailures';
import {launchStore} from '../../../dev/testing/StoreDriver';
import {PRODUCT_IDS} from '../../data/plans';
import {
  abandonPurchase,
  restorePurchases,
  selectIsPro,
  selectToast,
} from '../index';
import {ENTITLEMENT_TIMEOUT_MS} from '../thunks/billing';

const YEARLY_ENTITLEMENT = {productId: PRODUCT_IDS.yearly, expiresAt: null};

let app;
let billing;

beforeEach(async () => {
  app = await launchStore();
  billing = app.services.billing;
});

describe('purchasePro', () => {
  test.each([
    ['succeed', {status: 'purchased', isPro: true, hasToast: false}],
    ['cancel', {status: 'cancelled', isPro: false, hasToast: false}],
    ['pending', {status: 'pending', isPro: false, hasToast: false}],
    ['error', {status: 'failed', isPro: false, hasToast: true}],
  ])('with the outcome %s gives %j', async (outcome, expected) => {
    billing.outcome = outcome;
    expect({
      status: await app.purchasePro(),
      isPro: app.select(selectIsPro),
      hasToast: app.select(selectToast) !== null,
    }).toEqual(expected);
  });

  test('grants Pro when the store confirms a pending purchase', async () => {
    billing.outcome = 'pending';
    await app.purchasePro();
    await billing.approvePendingPurchase();
    expect(app.select(selectIsPro)).toBe(true);
  });

  test('waits for a payment sheet that stays open for minutes', async () => {
    delayMethod(billing, 'purchase', 300000);
    const status = app.purchasePro();
    await app.advanceTime(300000);
    expect(await status).toBe('purchased');
  });
});

describe('restorePurchases', () => {
  test('reinstates a purchase that the app has no record of', async () => {
    billing.entitlement = YEARLY_ENTITLEMENT;
    await app.dispatch(restorePurchases());
    expect(app.select(selectIsPro)).toBe(true);
  });

  test.each([
    ['restored', {entitlement: YEARLY_ENTITLEMENT}, /restored/],
    ['none', {entitlement: null}, /No purchases/],
    ['failed', {isStoreAvailable: false}, /Couldn't reach/],
  ])('reports %s', async (expectedStatus, billingFields, expectedMessage) => {
    Object.assign(billing, billingFields);
    const status = await app.dispatch(restorePurchases());
    expect([status, app.select(selectToast).message]).toEqual([
      expectedStatus,
      expect.stringMatching(expectedMessage),
    ]);
  });

  test('keeps Pro when it fails', async () => {
    await app.purchasePro();
    billing.isStoreAvailable = false;
    await app.dispatch(restorePurchases());
    expect(app.select(selectIsPro)).toBe(true);
  });
});

describe('the entitlement check', () => {
  test('runs at launch', async () => {
    billing.entitlement = YEARLY_ENTITLEMENT;
    await app.restartApp();
    expect(app.select(selectIsPro)).toBe(true);
  });

  test('runs on return to the foreground', async () => {
    await app.purchasePro();
    billing.entitlement = null;
    await app.enterForeground();
    expect(app.select(selectIsPro)).toBe(false);
  });

  test('grants Pro although expiresAt has passed', async () => {
    billing.entitlement = {...YEARLY_ENTITLEMENT, expiresAt: 0};
    await app.enterForeground();
    expect(app.select(selectIsPro)).toBe(true);
  });

  test('does not overwrite a purchase that completed while it ran', async () => {
    billing.getEntitlement = () => resolveAfter(2000, null);
    await app.enterForeground();
    await app.purchasePro();
    await app.advanceTime(2000);
    expect(app.select(selectIsPro)).toBe(true);
  });
});

describe.each(SERVICE_FAILURES)(
  'an entitlement check that %s',
  (_, createFailure) => {
    test.each([
      [7, true],
      [8, false],
    ])('after %i days leaves isPro %s', async (dayCount, expected) => {
      await app.purchasePro();
      billing.getEntitlement = createFailure;
      await app.openAfterDays(dayCount);
      await jest.advanceTimersByTimeAsync(ENTITLEMENT_TIMEOUT_MS);
      expect(app.select(selectIsPro)).toBe(expected);
    });
  },
);

describe('an abandoned purchase', () => {
  function startAndAbandonPurchase(outcome) {
    billing.outcome = outcome;
    delayMethod(billing, 'purchase', 1000);
    app.purchasePro();
    app.dispatch(abandonPurchase());
  }

  test('shows no toast when it fails', async () => {
    startAndAbandonPurchase('error');
    await app.advanceTime(1000);
    expect(app.select(selectToast)).toBeNull();
  });

  test('grants Pro when it succeeds', async () => {
    startAndAbandonPurchase('succeed');
    await app.advanceTime(1000);
    expect(app.select(selectIsPro)).toBe(true);
  });

  test('does not end the deduplication of a newer one', async () => {
    startAndAbandonPurchase('error');
    await app.advanceTime(500);
    const newerPurchase = app.purchasePro();
    await app.advanceTime(500);
    expect(app.purchasePro()).toBe(newerPurchase);
  });
});
