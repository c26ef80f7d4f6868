import {createReducer} from '@reduxjs/toolkit';
import {clockCorrected, dailyScentRevealed, progressReset} from '../events';

const STORED_SCENT_COUNT = 7;

/** Holds revealed scents only: a hidden one is derived from the date. */
export const dailyScentsReducer = createReducer([], builder =>
  builder
    .addCase(dailyScentRevealed, (scents, {payload}) => {
      const {date, fragranceId, newFragranceIds} = payload;
      if (scents.some(scent => scent.date === date)) {
        return scents;
      }
      const isNew = newFragranceIds.length > 0;
      return [...scents, {date, fragranceId, isNew}].slice(-STORED_SCENT_COUNT);
    })
    .addCase(clockCorrected, (scents, {payload}) =>
      scents.filter(scent => scent.date <= payload.maxDate),
    )
    .addCase(progressReset, () => []),
);
