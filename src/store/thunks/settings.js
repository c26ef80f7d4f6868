import {FRAGRANCES} from '../../data/catalog';
import {
  filterByPreferences,
  MIN_CANDIDATE_COUNT,
} from '../../domain/preferences';
import {computeArchetype} from '../../domain/quiz';
import {
  preferencesChanged,
  progressReset,
  quizCompleted,
  reminderChanged,
} from '../events';
import {ignoreError} from '../promises';
import {selectAreSlicesRead, selectHasReadFailure} from '../selectors/session';
import {selectReminder} from '../selectors/user';
import {notificationPermissionChecked} from '../slices/session';
import {showToast} from '../slices/toast';
import {syncClock} from './clock';
import {deleteOrphanedThumbnails, deleteTemporaryFiles} from './files';

const REMINDER_FAILURE_MESSAGE =
  "Couldn't turn on the reminder. Please try again.";

const PREFERENCES_FAILURE_MESSAGE =
  "Can't change preferences until they have loaded. Tap Retry first.";
const RESET_FAILURE_MESSAGE =
  "Can't reset until all your data has loaded. Tap Retry first.";

export const completeQuiz = quizAnswers =>
  quizCompleted({archetype: computeArchetype(quizAnswers), quizAnswers});

export const setReminderTime = time => reminderChanged({time});

/** Enabling asks for the notification permission, and has no effect if it is denied. */
export function setReminderEnabled(isEnabled) {
  return async (dispatch, getState, {services: {notifier}}) => {
    if (!isEnabled) {
      dispatch(reminderChanged({isEnabled}));
      return;
    }
    try {
      const isGranted = await notifier.requestPermission();
      dispatch(notificationPermissionChecked(isGranted));
      dispatch(reminderChanged({isEnabled: isGranted}));
    } catch {
      dispatch(showToast(REMINDER_FAILURE_MESSAGE));
    }
  };
}

/** Detects a permission that was changed in the system settings. */
export function checkNotificationPermission() {
  return (dispatch, getState, {services: {notifier}}) => {
    const {isEnabled, isPermissionDenied} = selectReminder(getState());
    if (isEnabled || isPermissionDenied) {
      notifier
        .hasPermission()
        .then(isGranted => dispatch(notificationPermissionChecked(isGranted)))
        .catch(ignoreError);
    }
  };
}

/** Returns 'applied', or has no effect and returns 'tooFewCandidates' or 'unread'. */
export const setPreferences = preferences => (dispatch, getState) => {
  // A choice made on the defaults would replace the stored preferences at Retry.
  if (!selectAreSlicesRead(getState(), ['settings'])) {
    dispatch(showToast(PREFERENCES_FAILURE_MESSAGE));
    return 'unread';
  }
  const candidates = filterByPreferences(FRAGRANCES, preferences);
  if (candidates.length < MIN_CANDIDATE_COUNT) {
    return 'tooFewCandidates';
  }
  dispatch(preferencesChanged(preferences));
  return 'applied';
};

/** Keeps Pro, the spent matches and the settings. */
export const resetProgress =
  () =>
  (dispatch, getState, {runtime}) => {
    // An unread key cannot be written, so its data would survive the reset.
    if (selectHasReadFailure(getState())) {
      dispatch(showToast(RESET_FAILURE_MESSAGE));
      return;
    }
    dispatch(progressReset());
    runtime.persistor.clearBackups();
    dispatch(syncClock());
    dispatch(deleteOrphanedThumbnails());
    dispatch(deleteTemporaryFiles());
  };
