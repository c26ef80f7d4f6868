import {entitlementCheckFailed, entitlementVerified} from '../events';
import {deduplicateTask, withTimeout} from '../promises';
import {showToast} from '../slices/toast';

export const ENTITLEMENT_TIMEOUT_MS = 8000;
// Long enough for the app store's sign-in prompt.
export const RESTORE_TIMEOUT_MS = 60000;

const PURCHASE_FAILURE_MESSAGE =
  "Couldn't complete the purchase. Please try again.";
const RESTORE_MESSAGES = {
  restored: 'Tincture Pro is restored',
  none: 'No purchases to restore',
  failed: "Couldn't reach the store. Please try again.",
};

/** Stores the app store's answer, and invalidates every check that is still running. */
export function applyEntitlement(storeEntitlement) {
  return (dispatch, getState, {services: {clock}, runtime}) => {
    runtime.entitlementRevision += 1;
    dispatch(
      entitlementVerified({storeEntitlement, timestamp: clock.getNow()}),
    );
  };
}

export function checkEntitlement() {
  return async (dispatch, getState, {services: {billing, clock}, runtime}) => {
    runtime.entitlementRevision += 1;
    const revision = runtime.entitlementRevision;
    const action = await withTimeout(
      billing.getEntitlement(),
      ENTITLEMENT_TIMEOUT_MS,
    ).then(applyEntitlement, () =>
      entitlementCheckFailed({timestamp: clock.getNow()}),
    );
    if (revision === runtime.entitlementRevision) {
      dispatch(action);
    }
  };
}

// No timeout: the user can stay on the payment sheet for any length of time.
async function runPurchase(dispatch, billing, productId) {
  try {
    const {status, entitlement} = await billing.purchase(productId);
    if (status === 'purchased') {
      dispatch(applyEntitlement(entitlement));
    }
    return status;
  } catch {
    return 'failed';
  }
}

/** Resolves 'purchased', 'pending', 'cancelled' or 'failed'. */
export function purchasePro(productId) {
  return (dispatch, getState, {services, runtime: {pendingTasks}}) => {
    const task = deduplicateTask(pendingTasks, 'purchase', async () => {
      const status = await runPurchase(dispatch, services.billing, productId);
      const isAbandoned = pendingTasks.get('purchase') !== task;
      if (status === 'failed' && !isAbandoned) {
        dispatch(showToast(PURCHASE_FAILURE_MESSAGE));
      }
      return status;
    });
    return task;
  };
}

/** Lets a new purchase start although the app store has not answered the last one. */
export function abandonPurchase() {
  return (dispatch, getState, {runtime}) => {
    runtime.pendingTasks.delete('purchase');
  };
}

async function runRestore(dispatch, billing) {
  try {
    const entitlement = await withTimeout(
      billing.restore(),
      RESTORE_TIMEOUT_MS,
    );
    dispatch(applyEntitlement(entitlement));
    return entitlement ? 'restored' : 'none';
  } catch {
    return 'failed';
  }
}

/** Resolves 'restored', 'none' or 'failed', and shows a toast for each. */
export function restorePurchases() {
  return (dispatch, getState, {services, runtime}) =>
    deduplicateTask(runtime.pendingTasks, 'restore', async () => {
      const status = await runRestore(dispatch, services.billing);
      dispatch(showToast(RESTORE_MESSAGES[status]));
      return status;
    });
}
