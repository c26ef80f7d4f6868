import {FRAGRANCES} from '../../src/data/catalog';
import {PRODUCT_IDS} from '../../src/data/plans';
import {getTimestampAtLocalTime, MS_PER_DAY} from '../../src/domain/calendar';
import {
  completeQuiz,
  createStore,
  purchasePro,
  revealDailyScent,
  saveFragrance,
  scanPhoto,
  selectAtlasProgress,
  selectLevelProgress,
  selectRemainingMatchCount,
  startApp,
  stopApp,
} from '../../src/store';
import {createFakeServices} from '../fakes/createFakeServices';
import {SYNTHETIC_PHOTOS} from '../fakes/syntheticPhotos';
import {createSeededStorage} from '../profiles/createSeededStorage';

const QUIZ_ANSWERS = [0, 1, 1, 1, 3, 0];

/** Drives a real store on fake services and Jest's fake timers. */
export class StoreDriver {
  constructor(overrides) {
    jest.useFakeTimers();
    jest.clearAllTimers();
    this.services = createFakeServices({
      storage: createSeededStorage(),
      ...overrides,
    });
    this.store = createStore(this.services);
  }

  get state() {
    return this.store.getState();
  }

  get xp() {
    return this.select(selectLevelProgress).xp;
  }

  get collectedCount() {
    return this.select(selectAtlasProgress).total.collectedCount;
  }

  dispatch(action) {
    return this.store.dispatch(action);
  }

  select(selector, ...parameters) {
    return selector(this.state, ...parameters);
  }

  /** Moves the clock and the timers together, and runs pending promise callbacks. */
  advanceTime(durationMs = 0) {
    this.services.clock.advanceTime(durationMs);
    return jest.advanceTimersByTimeAsync(durationMs);
  }

  /** `localTime` is 'YYYY-MM-DDTHH:mm'. The app is not notified. */
  setClock(localTime, timeZone = this.services.clock.timeZone) {
    const {clock} = this.services;
    const [date, time] = localTime.split('T');
    clock.setTimeZone(timeZone);
    clock.setNow(
      getTimestampAtLocalTime(date, time, timestamp =>
        clock.getUtcOffsetMinutes(timestamp),
      ),
    );
  }

  enterForeground() {
    this.services.appLifecycle.emitForeground();
    return this.advanceTime();
  }

  openAt(localTime, timeZone) {
    this.setClock(localTime, timeZone);
    return this.enterForeground();
  }

  openAfterDays(dayCount) {
    this.services.clock.advanceTime(dayCount * MS_PER_DAY);
    return this.enterForeground();
  }

  /** Starts a new store on the same services, as a new process would. */
  async restartApp() {
    await this.advanceTime();
    this.dispatch(stopApp());
    this.store = createStore(this.services);
    this.dispatch(startApp());
    await this.advanceTime();
  }

  async restartWithStoredValue(key, value) {
    await this.advanceTime();
    await this.services.storage.setMany({[key]: JSON.stringify(value)});
    await this.restartApp();
  }

  scanPhoto(photo = SYNTHETIC_PHOTOS.beach, abortSignal) {
    return this.dispatch(scanPhoto(photo, abortSignal));
  }

  async spendAllMatches() {
    const matchCount = this.select(selectRemainingMatchCount);
    for (let index = 0; index < matchCount; index++) {
      await this.scanPhoto();
    }
  }

  revealScent() {
    this.dispatch(revealDailyScent());
    return this.advanceTime();
  }

  /** Reveals on `dayCount` successive days, the first being today. */
  async buildStreak(dayCount) {
    await this.revealScent();
    for (let index = 1; index < dayCount; index++) {
      await this.openAfterDays(1);
      await this.revealScent();
    }
  }

  /** Saves the fragrance at `catalogIndex`, and returns 'saved' or 'full'. */
  saveFragrance(catalogIndex) {
    const fragranceId = FRAGRANCES[catalogIndex].id;
    return this.dispatch(saveFragrance({fragranceId, match: null}));
  }

  saveFragrances(count) {
    for (let catalogIndex = 0; catalogIndex < count; catalogIndex++) {
      this.saveFragrance(catalogIndex);
    }
  }

  purchasePro() {
    return this.dispatch(purchasePro(PRODUCT_IDS.yearly));
  }
}

/** Resolves a started app with the quiz done, by default on Monday 7 June 2027 at 12:00 UTC. */
export async function launchStore({
  localTime = '2027-06-07T12:00',
  timeZone = 'UTC',
  ...overrides
} = {}) {
  const app = new StoreDriver(overrides);
  app.setClock(localTime, timeZone);
  await app.restartApp();
  app.dispatch(completeQuiz(QUIZ_ANSWERS));
  await app.advanceTime();
  return app;
}
