import {createReducer} from '@reduxjs/toolkit';
import {
  applyFailedCheck,
  createVerifiedEntitlement,
  INITIAL_ENTITLEMENT,
} from '../../domain/entitlement';
import {entitlementCheckFailed, entitlementVerified} from '../events';

export const entitlementReducer = createReducer(INITIAL_ENTITLEMENT, builder =>
  builder
    .addCase(entitlementVerified, (_, {payload}) =>
      createVerifiedEntitlement(payload.storeEntitlement, payload.timestamp),
    )
    .addCase(entitlementCheckFailed, (entitlement, {payload}) =>
      applyFailedCheck(entitlement, payload.timestamp),
    ),
);
