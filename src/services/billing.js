/*
 * The StoreKit 2 and Play Billing modules return the same shapes:
 * - offer: {id, productId, phases: [{displayPrice, isFree, period}]}. The last phase has the
 *   regular price. An earlier phase has an ISO 8601 `period` such as "P1W".
 * - purchase: {productId, isPending, expiresAt}. Only StoreKit subscriptions have `expiresAt`.
 * - purchase result: {status: 'completed' | 'cancelled' | 'alreadyOwned', purchases}.
 */
import {
  Linking,
  NativeEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import {PRODUCT_IDS} from '../data/plans';

const PURCHASES_CHANGED_EVENT = 'TincturePurchasesChanged';

const ONE_TIME_PRODUCT_IDS = [PRODUCT_IDS.lifetime];
const SUBSCRIPTION_IDS = [
  PRODUCT_IDS.yearly,
  PRODUCT_IDS.monthly,
  PRODUCT_IDS.weekly,
];
// Buying lifetime does not cancel a subscription, so a user can own both.
const PRODUCT_IDS_BY_PRIORITY = [...ONE_TIME_PRODUCT_IDS, ...SUBSCRIPTION_IDS];

const DAYS_PER_PERIOD_UNIT = {D: 1, W: 7, M: 30, Y: 365};

const SUBSCRIPTION_MANAGEMENT_URLS = {
  android: 'https://play.google.com/store/account/subscriptions',
  ios: 'https://apps.apple.com/account/subscriptions',
};

// Play can combine units: a 10-day trial is "P1W3D".
function countPeriodDays(period) {
  return [...period.matchAll(/(\d+)([DWMY])/g)].reduce(
    (dayCount, [, unitCount, unit]) =>
      dayCount + Number(unitCount) * DAYS_PER_PERIOD_UNIT[unit],
    0,
  );
}

/** Returns the offer that the Paywall can describe: a plain free trial, or else the base plan. */
function findOffer(offers, productId) {
  const productOffers = offers.filter(offer => offer.productId === productId);
  return (
    productOffers.find(({phases}) => phases.length === 2 && phases[0].isFree) ??
    productOffers.find(({phases}) => phases.length === 1) ??
    productOffers[0]
  );
}

function createProduct(plan, {productId, phases}) {
  return {
    id: productId,
    plan,
    displayPrice: phases[phases.length - 1].displayPrice,
    trialDayCount: phases[0].isFree ? countPeriodDays(phases[0].period) : null,
  };
}

function findEntitlement(purchases) {
  const paidPurchases = purchases.filter(({isPending}) => !isPending);
  for (const productId of PRODUCT_IDS_BY_PRIORITY) {
    const purchase = paidPurchases.find(paid => paid.productId === productId);
    if (purchase) {
      return {productId, expiresAt: purchase.expiresAt ?? null};
    }
  }
  return null;
}

function createPurchaseResult(productId, purchases) {
  const productPurchases = purchases.filter(
    purchase => purchase.productId === productId,
  );
  if (productPurchases.length === 0) {
    throw new Error(`The store returned no purchase of productId ${productId}`);
  }
  const entitlement = findEntitlement(productPurchases);
  return entitlement ? {status: 'purchased', entitlement} : {status: 'pending'};
}

export function createBilling({network}) {
  const {TinctureBilling} = NativeModules;
  const eventEmitter = new NativeEventEmitter(TinctureBilling);

  function getOffers() {
    return TinctureBilling.getOffers(SUBSCRIPTION_IDS, ONE_TIME_PRODUCT_IDS);
  }

  async function getProducts() {
    const offers = await getOffers();
    // Both stores omit unknown product ids instead of failing.
    if (offers.length === 0) {
      throw new Error('The store returned no offer for PRODUCT_IDS');
    }
    return Object.entries(PRODUCT_IDS).flatMap(([plan, productId]) => {
      const offer = findOffer(offers, productId);
      return offer ? [createProduct(plan, offer)] : [];
    });
  }

  async function purchaseProduct(productId) {
    // Play would bill a second subscription in parallel with the first.
    const entitlement = findEntitlement(await TinctureBilling.getPurchases());
    if (entitlement && SUBSCRIPTION_IDS.includes(productId)) {
      return {status: 'purchased', entitlement};
    }

    // Queried again because trial eligibility and Play's offer tokens can change.
    const offer = findOffer(await getOffers(), productId);
    if (!offer) {
      throw new Error(`The store returned no offer for productId ${productId}`);
    }

    const {status, purchases} = await TinctureBilling.purchaseOffer(offer.id);
    if (status === 'cancelled') {
      return {status};
    }
    return createPurchaseResult(
      productId,
      status === 'alreadyOwned'
        ? await TinctureBilling.getPurchases()
        : purchases,
    );
  }

  async function getEntitlement() {
    const entitlement = findEntitlement(await TinctureBilling.getPurchases());
    // An offline store cache can omit a purchase or miss its renewal.
    if (!entitlement && (await network.isOffline())) {
      throw new Error('An empty purchase list cannot be verified offline');
    }
    return entitlement;
  }

  async function restorePurchases() {
    try {
      await TinctureBilling.syncPurchases();
    } catch (syncError) {
      // The device can hold the purchase even if the sign-in prompt was dismissed.
      const entitlement = await getEntitlement();
      if (!entitlement) {
        throw syncError;
      }
      return entitlement;
    }
    return getEntitlement();
  }

  function subscribeToEntitlement(listener) {
    const subscription = eventEmitter.addListener(
      PURCHASES_CHANGED_EVENT,
      // A failed query reports nothing; the next foreground check repeats it.
      () => getEntitlement().then(listener, () => {}),
    );
    return () => subscription.remove();
  }

  function openSubscriptionManagement() {
    return Linking.openURL(SUBSCRIPTION_MANAGEMENT_URLS[Platform.OS]);
  }

  return {
    getProducts,
    purchase: purchaseProduct,
    restore: restorePurchases,
    getEntitlement,
    subscribeToEntitlement,
    openSubscriptionManagement,
  };
}
