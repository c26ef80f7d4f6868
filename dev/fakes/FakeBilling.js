import {PRODUCT_IDS} from '../../src/data/plans';
import {MS_PER_DAY} from '../../src/domain/calendar';
import {Emitter} from './Emitter';
import {MemoryStorage} from './MemoryStorage';

const SLOW_RESPONSE_MS = 3000;
const STORAGE_KEY = 'fakeBilling.entitlement';

const PLANS = [
  {plan: 'weekly', displayPrice: '$2.49', trialDayCount: null, dayCount: 7},
  {plan: 'monthly', displayPrice: '$5.99', trialDayCount: 3, dayCount: 30},
  {plan: 'yearly', displayPrice: '$29.99', trialDayCount: 7, dayCount: 365},
  {plan: 'lifetime', displayPrice: '$59.99', trialDayCount: null},
];

/**
 * An app store. The purchase is kept in `storage`, so it outlives the app's
 * own data. Without `clock`, subscriptions report no expiry, as on Android.
 */
export class FakeBilling {
  /** 'succeed', 'cancel', 'error', 'slow' or 'pending' */
  outcome = 'succeed';
  isStoreAvailable = true;
  isTrialEligible = true;
  entitlement = null;
  pendingProductId = null;
  purchaseCount = 0;
  managementOpenCount = 0;
  emitter = new Emitter();

  constructor({storage = new MemoryStorage(), clock = null} = {}) {
    this.storage = storage;
    this.clock = clock;
    this.initialRead = storage.getItem(STORAGE_KEY).then(text => {
      this.entitlement ??= JSON.parse(text);
    });
  }

  async getProducts() {
    await this.connectToStore();
    return PLANS.map(({plan, displayPrice, trialDayCount}) => ({
      id: PRODUCT_IDS[plan],
      plan,
      displayPrice,
      trialDayCount: this.isTrialEligible ? trialDayCount : null,
    }));
  }

  async purchase(productId) {
    this.purchaseCount += 1;
    await this.connectToStore();
    switch (this.outcome) {
      case 'cancel':
        return {status: 'cancelled'};
      case 'error':
        throw new Error(`Purchase of ${productId} failed: outcome is 'error'`);
      case 'pending':
        this.pendingProductId = productId;
        return {status: 'pending'};
      default:
        await this.saveEntitlement(this.createEntitlement(productId));
        return {status: 'purchased', entitlement: this.entitlement};
    }
  }

  restore() {
    return this.getEntitlement();
  }

  async getEntitlement() {
    await this.connectToStore();
    return this.entitlement;
  }

  subscribeToEntitlement(listener) {
    return this.emitter.subscribe(listener);
  }

  async openSubscriptionManagement() {
    this.managementOpenCount += 1;
  }

  async approvePendingPurchase() {
    if (this.pendingProductId !== null) {
      const entitlement = this.createEntitlement(this.pendingProductId);
      this.pendingProductId = null;
      this.emitter.emit(entitlement);
      await this.saveEntitlement(entitlement);
    }
  }

  async expireEntitlement() {
    this.emitter.emit(null);
    await this.saveEntitlement(null);
  }

  async connectToStore() {
    await this.initialRead;
    if (this.outcome === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    if (!this.isStoreAvailable) {
      throw new Error('Store connection failed: isStoreAvailable is false');
    }
  }

  createEntitlement(productId) {
    const {dayCount} = PLANS.find(({plan}) => PRODUCT_IDS[plan] === productId);
    const expiresAt =
      dayCount && this.clock
        ? this.clock.getNow() + dayCount * MS_PER_DAY
        : null;
    return {productId, expiresAt};
  }

  saveEntitlement(entitlement) {
    this.entitlement = entitlement;
    return this.storage.setMany({[STORAGE_KEY]: JSON.stringify(entitlement)});
  }
}
