import {v4 as createUuid} from 'uuid';
import {
  getEndOfDate,
  getLocalDate,
  getLaterDate,
  isRecordedDateImplausible,
} from '../../domain/calendar';
import {
  generateQuests,
  getPeriodEnd,
  QUEST_PERIODS,
} from '../../domain/game/quests';
import {clockCorrected, clockMismatchChanged, questsGenerated} from '../events';
import {selectCurrentQuests, selectPlayerSummary} from '../selectors/quests';
import {selectIsReady, selectToday} from '../selectors/session';
import {selectInstallId} from '../selectors/user';
import {dayChanged} from '../slices/session';

// Timers do not follow the wall clock, which can change while the app is open.
const MAX_CLOCK_CHECK_INTERVAL_MS = 60 * 1000;

function readClock(clock) {
  const timestamp = clock.getNow();
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(timestamp);
  const deviceDate = getLocalDate(timestamp, utcOffsetMinutes);
  return {timestamp, utcOffsetMinutes, deviceDate};
}

function getMidnightAfter(date, clock) {
  return getEndOfDate(date, timestamp => clock.getUtcOffsetMinutes(timestamp));
}

/** Corrects the stored dates on the second device date that finds them implausible. */
const detectCorrectedClock = deviceDate => (dispatch, getState) => {
  const {maxRecordedDate, clockMismatchDate} = getState().calendar;
  const isMismatch = isRecordedDateImplausible(deviceDate, maxRecordedDate);
  const mismatchDate = isMismatch ? deviceDate : null;
  if (isMismatch && clockMismatchDate && deviceDate > clockMismatchDate) {
    dispatch(clockCorrected({maxDate: clockMismatchDate}));
  } else if (mismatchDate !== clockMismatchDate) {
    dispatch(clockMismatchChanged(mismatchDate));
  }
};

/** Sets today from the clock, and returns `{timestamp, date, utcOffsetMinutes}`. */
export function updateToday() {
  return (dispatch, getState, {services: {clock}}) => {
    const {timestamp, utcOffsetMinutes, deviceDate} = readClock(clock);
    dispatch(detectCorrectedClock(deviceDate));

    const {calendar, session} = getState();
    // The game's date never goes back past a date that granted or spent something.
    const today = getLaterDate(deviceDate, calendar.maxRecordedDate);
    if (
      today !== session.today ||
      deviceDate !== session.deviceDate ||
      utcOffsetMinutes !== session.utcOffsetMinutes
    ) {
      const questDeadlines = {
        daily: getMidnightAfter(today, clock),
        weekly: getMidnightAfter(getPeriodEnd('weekly', today), clock),
      };
      dispatch(
        dayChanged({today, deviceDate, utcOffsetMinutes, questDeadlines}),
      );
    }
    return {timestamp, date: today, utcOffsetMinutes};
  };
}

const generateMissingQuests = period => (dispatch, getState) => {
  const state = getState();
  if (selectCurrentQuests(state).some(quest => quest.period === period)) {
    return;
  }
  const quests = generateQuests({
    period,
    date: selectToday(state),
    installId: selectInstallId(state),
    player: selectPlayerSummary(state),
  }).map(quest => ({id: createUuid(), ...quest}));
  const {maxRecordedDate} = state.calendar;
  dispatch(questsGenerated({quests, maxRecordedDate}));
};

/**
 * Brings today and its quests up to date, and returns the moment for an event.
 * Every dated thunk calls it first, so that none acts on a stale day.
 */
export const syncClock = () => dispatch => {
  const moment = dispatch(updateToday());
  QUEST_PERIODS.forEach(period => dispatch(generateMissingQuests(period)));
  return moment;
};

/** Changes the day at local midnight. Returns a function that stops the timer. */
export function startDayTimer() {
  return (dispatch, getState, {services: {clock}}) => {
    let timer;
    function scheduleCheck() {
      const {timestamp, deviceDate} = readClock(clock);
      const delayMs = Math.min(
        getMidnightAfter(deviceDate, clock) - timestamp,
        MAX_CLOCK_CHECK_INTERVAL_MS,
      );
      timer = setTimeout(() => {
        scheduleCheck();
        if (selectIsReady(getState())) {
          dispatch(syncClock());
        }
      }, delayMs);
    }
    scheduleCheck();
    return () => clearTimeout(timer);
  };
}
