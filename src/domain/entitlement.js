import {MS_PER_DAY} from './calendar';

const GRACE_PERIOD_MS = 7 * MS_PER_DAY;

export const INITIAL_ENTITLEMENT = {
  isPro: false,
  productId: null,
  expiresAt: null,
  lastVerifiedAt: null,
};

/**
 * `storeEntitlement` is the app store's answer, or null for none. `expiresAt`
 * is for display only: a subscription in billing retry is entitled after it.
 */
export function createVerifiedEntitlement(storeEntitlement, timestamp) {
  return {
    isPro: storeEntitlement !== null,
    productId: storeEntitlement?.productId ?? null,
    expiresAt: storeEntitlement?.expiresAt ?? null,
    lastVerifiedAt: timestamp,
  };
}

/** After a failed check, Pro holds within 7 days of the last successful one. */
export function applyFailedCheck(entitlement, timestamp) {
  // The absolute value keeps a clock set far back from extending the period.
  const ageMs = Math.abs(timestamp - entitlement.lastVerifiedAt);
  const isPro = entitlement.productId !== null && ageMs <= GRACE_PERIOD_MS;
  return isPro === entitlement.isPro ? entitlement : {...entitlement, isPro};
}
