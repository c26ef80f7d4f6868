import {countRemainingMatches} from '../../domain/quota';
import {createSelector} from './createSelector';
import {selectToday} from './session';

export const selectInstallId = state => state.profile.installId;

export const selectArchetype = state => state.profile.archetype;

export const selectQuizAnswers = state => state.profile.quizAnswers;

export const selectEntitlement = state => state.entitlement;

export const selectIsPro = state => state.entitlement.isPro;

/** The free matches left today; Pro scans do not spend them. */
export const selectRemainingMatchCount = state =>
  countRemainingMatches(state.quota, selectToday(state));

export const selectCanScan = state =>
  selectIsPro(state) || selectRemainingMatchCount(state) > 0;

export const selectPreferences = state => state.settings.preferences;

export const selectReminder = createSelector(
  [
    state => state.settings.reminder,
    state => state.session.isNotificationPermissionDenied,
  ],
  (reminder, isPermissionDenied) => ({...reminder, isPermissionDenied}),
);
