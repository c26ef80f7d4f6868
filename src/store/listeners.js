import {createListenerMiddleware, isAnyOf} from '@reduxjs/toolkit';
import {getReminderTimes} from '../domain/reminders';
import {
  progressReset,
  reminderChanged,
  scanCompleted,
  scanDeleted,
} from './events';
import {ignoreError, withTimeout} from './promises';
import {selectReminderPlan, selectWidgetSnapshot} from './selectors/device';
import {selectAreSlicesRead, selectIsReady} from './selectors/session';
import {appActivated} from './slices/session';
import {deleteUnusedThumbnails} from './thunks/files';

export const SYNC_TIMEOUT_MS = 10000;

/**
 * Returns a function that passes values to `writeValue` one at a time. It
 * skips a value that is superseded, or that equals the last one written.
 */
function createChangeWriter(writeValue) {
  let queue = Promise.resolve();
  let latestValue;
  let writtenJson = null;

  async function writeLatestValue() {
    const json = JSON.stringify(latestValue);
    if (json !== writtenJson) {
      writtenJson = null;
      await withTimeout(writeValue(latestValue), SYNC_TIMEOUT_MS);
      writtenJson = json;
    }
  }

  return value => {
    latestValue = value;
    // A failed write is repeated at the next change or foreground event.
    queue = queue.then(writeLatestValue).catch(ignoreError);
  };
}

/** Never true while one of `sliceNames` is unread, so that defaults do not replace real data. */
function createChangePredicate(selectValue, sliceNames) {
  return (action, state, previousState) =>
    selectIsReady(state) &&
    selectAreSlicesRead(state, sliceNames) &&
    (appActivated.match(action) ||
      selectValue(previousState) !== selectValue(state));
}

function createWidgetListener({widgetBridge}) {
  const writeSnapshot = createChangeWriter(snapshot =>
    widgetBridge.writeSnapshot(snapshot),
  );
  return {
    predicate: createChangePredicate(selectWidgetSnapshot, [
      'dailyScents',
      'entitlement',
      'quota',
      'streak',
    ]),
    effect: (_, {getState}) => writeSnapshot(selectWidgetSnapshot(getState())),
  };
}

function createReminderListener({clock, notifier}) {
  const writeTimes = createChangeWriter(times =>
    times.length > 0 ? notifier.schedule(times) : notifier.cancel(),
  );
  const getTimes = plan =>
    getReminderTimes({
      ...plan,
      now: clock.getNow(),
      getUtcOffsetMinutes: timestamp => clock.getUtcOffsetMinutes(timestamp),
    });
  const hasPlanChanged = createChangePredicate(selectReminderPlan, [
    'settings',
  ]);

  return {
    // Without the streak, today may already count, so only a new setting replaces the schedule.
    predicate: (action, state, previousState) =>
      hasPlanChanged(action, state, previousState) &&
      (selectAreSlicesRead(state, ['streak']) || reminderChanged.match(action)),
    effect: (_, {getState}) => {
      const plan = selectReminderPlan(getState());
      writeTimes(plan ? getTimes(plan) : []);
    },
  };
}

function createThumbnailListener() {
  return {
    matcher: isAnyOf(scanCompleted, scanDeleted, progressReset),
    effect: (_, {dispatch, getOriginalState}) => {
      const fileNames = getOriginalState()
        .scans.map(scan => scan.thumbnailPath)
        .filter(fileName => fileName !== null);
      dispatch(deleteUnusedThumbnails(fileNames));
    },
  };
}

/** Keeps the widgets, the reminders and the thumbnail files consistent with the state. */
export function createListeners(services) {
  const listeners = createListenerMiddleware();
  listeners.startListening(createWidgetListener(services));
  listeners.startListening(createReminderListener(services));
  listeners.startListening(createThumbnailListener());
  return listeners;
}
