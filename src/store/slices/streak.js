import {createReducer, isAnyOf} from '@reduxjs/toolkit';
import {
  clampStreakDates,
  INITIAL_STREAK,
  updateStreak,
} from '../../domain/game/streak';
import {
  clockCorrected,
  dailyScentRevealed,
  progressReset,
  scanCompleted,
  streakNoticeDismissed,
} from '../events';

export const streakReducer = createReducer(INITIAL_STREAK, builder =>
  builder
    .addCase(streakNoticeDismissed, streak => {
      streak.notice = null;
    })
    .addCase(clockCorrected, (streak, {payload}) =>
      clampStreakDates(streak, payload.maxDate),
    )
    .addCase(progressReset, () => INITIAL_STREAK)
    .addMatcher(
      isAnyOf(scanCompleted, dailyScentRevealed),
      (streak, {payload}) => updateStreak(streak, payload),
    ),
);
