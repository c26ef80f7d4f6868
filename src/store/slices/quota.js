import {createReducer} from '@reduxjs/toolkit';
import {clampDate} from '../../domain/calendar';
import {consumeMatch, INITIAL_QUOTA} from '../../domain/quota';
import {clockCorrected, installRegistered, scanCompleted} from '../events';

export const quotaReducer = createReducer(INITIAL_QUOTA, builder =>
  builder
    .addCase(installRegistered, (quota, {payload}) => {
      quota.installDate ??= payload.date;
    })
    .addCase(scanCompleted, (quota, {payload}) =>
      payload.isPro ? quota : consumeMatch(quota, payload.date),
    )
    .addCase(clockCorrected, (quota, {payload: {maxDate}}) => {
      quota.installDate = clampDate(quota.installDate, maxDate);
      quota.lastDailyMatchDate = clampDate(quota.lastDailyMatchDate, maxDate);
    }),
);
