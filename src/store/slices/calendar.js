import {createReducer, isAnyOf} from '@reduxjs/toolkit';
import {clampDate, getLaterDate} from '../../domain/calendar';
import {
  clockCorrected,
  clockMismatchChanged,
  dailyScentRevealed,
  fragranceSaved,
  questClaimed,
  scanCompleted,
} from '../events';

const INITIAL_CALENDAR = {maxRecordedDate: null, clockMismatchDate: null};

const isRewardedAction = isAnyOf(
  scanCompleted,
  dailyScentRevealed,
  questClaimed,
  action => fragranceSaved.match(action) && action.payload.isFirstSave,
);

export const calendarReducer = createReducer(INITIAL_CALENDAR, builder =>
  builder
    .addCase(clockMismatchChanged, (calendar, {payload}) => {
      calendar.clockMismatchDate = payload;
    })
    .addCase(clockCorrected, (calendar, {payload}) => ({
      maxRecordedDate: clampDate(calendar.maxRecordedDate, payload.maxDate),
      clockMismatchDate: null,
    }))
    .addMatcher(isRewardedAction, (calendar, {payload: {date}}) => {
      calendar.maxRecordedDate = getLaterDate(date, calendar.maxRecordedDate);
    }),
);
