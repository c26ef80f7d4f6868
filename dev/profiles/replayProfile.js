import {PRODUCT_IDS} from '../../src/data/plans';
import SCENE_LABELS from '../../src/data/sceneLabels.json';
import {
  addDays,
  getLocalDate,
  getTimestampAtLocalTime,
  listDates,
} from '../../src/domain/calendar';
import {hashToInteger} from '../../src/domain/game/hash';
import {
  completeQuiz,
  createStore,
  dismissStreakNotice,
  purchasePro,
  revealDailyScent,
  saveFragrance,
  scanPhoto,
  selectDailyScent,
  selectScanResults,
  startApp,
  stopApp,
} from '../../src/store';
import {createFakeServices} from '../fakes/createFakeServices';
import {FakeClock} from '../fakes/FakeClock';
import {createSeededPhoto} from './createSeededPhoto';
import {createSeededStorage} from './createSeededStorage';
import {
  claimCompletedQuests,
  dismissCelebrations,
  performQuestActivities,
} from './playerActions';

export const PROFILE_PRESETS = {
  oneMonth: {dayCount: 30, scansPerDay: 1, isPro: false},
  twoYears: {dayCount: 730, scansPerDay: 1, isPro: true},
  heavyUser: {dayCount: 730, scansPerDay: 10, isPro: true},
};

const QUIZ_ANSWERS = [1, 2, 2, 1, 3, 0];
const OPENING_TIME = '18:00';

const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve));

async function replayDay(store, date, scansPerDay) {
  store.dispatch(revealDailyScent());
  for (let scanIndex = 0; scanIndex < scansPerDay; scanIndex++) {
    const photo = createSeededPhoto(`${date}:${scanIndex}`);
    const {scanId} = await store.dispatch(scanPhoto(photo));
    const results = selectScanResults(store.getState(), scanId);
    for (const match of results?.matches ?? []) {
      store.dispatch(saveFragrance({fragranceId: match.fragranceId, match}));
    }
  }
  const {fragranceId} = selectDailyScent(store.getState());
  store.dispatch(saveFragrance({fragranceId, match: null}));
  performQuestActivities(store);
  claimCompletedQuests(store);
  dismissCelebrations(store);
  store.dispatch(dismissStreakNotice());
}

/**
 * Plays `dayCount` days, the last being the day before `now`, through the real
 * thunks. Resolves the stored values as `{key: text}`. An app that loads a Pro
 * profile stays Pro only if its billing service also holds the purchase.
 */
export async function replayProfile({
  dayCount,
  scansPerDay,
  isPro,
  now,
  timeZone,
}) {
  const clock = new FakeClock({now, timeZone});
  const getOffset = timestamp => clock.getUtcOffsetMinutes(timestamp);
  const setDate = date =>
    clock.setNow(getTimestampAtLocalTime(date, OPENING_TIME, getOffset));
  const today = getLocalDate(clock.getNow(), getOffset(clock.getNow()));
  const installDate = addDays(today, -dayCount);
  setDate(installDate);

  const services = createFakeServices({clock, storage: createSeededStorage()});
  const store = createStore(services);
  await store.dispatch(startApp());
  store.dispatch(completeQuiz(QUIZ_ANSWERS));
  if (isPro) {
    await store.dispatch(purchasePro(PRODUCT_IDS.lifetime));
  }
  for (const date of listDates(installDate, dayCount)) {
    setDate(date);
    services.appLifecycle.emitForeground();
    services.sceneModel.sceneLabel =
      SCENE_LABELS[hashToInteger(date) % SCENE_LABELS.length];
    await replayDay(store, date, scansPerDay);
    // Once a month, so that the browser can paint during a long replay.
    if (date.endsWith('-01')) {
      await yieldToEventLoop();
    }
  }
  store.dispatch(stopApp());

  // MemoryStorage writes in microtasks, so the last write ends before any timer.
  await yieldToEventLoop();
  return services.storage.values;
}
