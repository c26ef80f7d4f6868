import {getFragrance} from '../../data/catalog';
import {createWidgetSnapshot} from '../../domain/widgetSnapshot';
import {createSelector} from './createSelector';
import {selectDailyScent, selectRevealedScent} from './game';
import {selectToday, selectUtcOffsetMinutes} from './session';
import {selectIsPro, selectReminder} from './user';

const selectRevealedFragrance = state =>
  selectRevealedScent(state)
    ? getFragrance(selectDailyScent(state).fragranceId)
    : null;

export const selectWidgetSnapshot = createSelector(
  [
    selectToday,
    selectUtcOffsetMinutes,
    selectRevealedFragrance,
    state => state.streak,
    state => state.quota,
    selectIsPro,
  ],
  (today, utcOffsetMinutes, revealedFragrance, streak, quota, isPro) =>
    createWidgetSnapshot({
      today,
      utcOffsetMinutes,
      revealedFragrance,
      streak,
      quota,
      isPro,
    }),
);

/** Everything that the reminder times depend on, or null when there are no reminders. */
export const selectReminderPlan = createSelector(
  [
    selectReminder,
    state => state.session.deviceDate,
    state => state.streak.lastActiveDate,
    selectUtcOffsetMinutes,
  ],
  (reminder, deviceDate, lastActiveDate, utcOffsetMinutes) =>
    reminder.isEnabled && !reminder.isPermissionDenied
      ? {time: reminder.time, deviceDate, lastActiveDate, utcOffsetMinutes}
      : null,
);
