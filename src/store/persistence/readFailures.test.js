import {
  createRejectedPromise,
  SERVICE_FAILURES,
} from '../../../dev/testing/serviceFailures';
import {
  createVersion1Driver,
  getSliceName,
  getVersion1SlicesExcept,
  VERSION_1_DATA,
  VERSION_1_KEYS,
} from '../../../dev/testing/storeFixtures';
import {FRAGRANCES} from '../../data/catalog';
import {MS_PER_DAY} from '../../domain/calendar';
import {DEFAULT_PREFERENCES} from '../../domain/preferences';
import {
  completeQuiz,
  resetProgress,
  retryStorageRead,
  selectHasReadFailure,
  selectIsSaved,
  selectStreak,
  setPreferences,
  setReminderTime,
} from '../index';
import {READ_TIMEOUT_MS} from './Persistor';

/** Resolves an app whose read of `key` failed at launch. Later reads succeed. */
async function launchWithUnreadableKey(
  key,
  createFailure = createRejectedPromise,
) {
  const app = createVersion1Driver();
  const {storage} = app.services;
  const getItem = jest
    .spyOn(storage, 'getItem')
    .mockImplementation(async readKey =>
      readKey === key ? createFailure() : storage.values[readKey],
    );
  await app.restartApp();
  await jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS);
  getItem.mockRestore();
  return app;
}

async function changeEverySlice(app) {
  app.services.clock.advanceTime(MS_PER_DAY);
  app.dispatch(completeQuiz([0, 0, 0, 0, 0, 0]));
  app.dispatch(setReminderTime('07:00'));
  app.saveFragrance(0);
  await app.services.billing.expireEntitlement();
  await app.scanPhoto();
  await app.revealScent();
}

async function retryAndRestart(app) {
  await app.dispatch(retryStorageRead());
  await app.restartApp();
}

describe.each(SERVICE_FAILURES)('a read that %s', (_, createFailure) => {
  describe.each(VERSION_1_KEYS)('of %s', key => {
    test('is reported', async () => {
      const app = await launchWithUnreadableKey(key, createFailure);
      expect(app.select(selectHasReadFailure)).toBe(true);
    });

    test('leaves the other keys intact', async () => {
      const app = await launchWithUnreadableKey(key, createFailure);
      expect(app.state).toEqual(
        expect.objectContaining(getVersion1SlicesExcept(key)),
      );
    });

    test('keeps the key from being overwritten', async () => {
      const app = await launchWithUnreadableKey(key, createFailure);
      await changeEverySlice(app);
      expect(JSON.parse(app.services.storage.values[key])).toEqual(
        VERSION_1_DATA[key],
      );
    });

    test('is repeated by Retry', async () => {
      const app = await launchWithUnreadableKey(key, createFailure);
      await app.dispatch(retryStorageRead());
      expect(app.state[getSliceName(key)]).toEqual(VERSION_1_DATA[key]);
    });
  });
});

describe('while a key is unreadable', () => {
  test('no thumbnail is deleted', async () => {
    const app = await launchWithUnreadableKey('scans.v1');
    expect(await app.services.thumbnailStore.listThumbnails()).toHaveLength(
      VERSION_1_DATA['scans.v1'].length,
    );
  });

  test('the other keys are still written', async () => {
    const app = await launchWithUnreadableKey('scans.v1');
    app.saveFragrance(0);
    await app.restartApp();
    expect(app.select(selectIsSaved, FRAGRANCES[0].id)).toBe(true);
  });

  test('a scan that could not be stored consumes no match', async () => {
    const app = await launchWithUnreadableKey('scans.v1');
    await changeEverySlice(app);
    await app.restartApp();
    expect(app.state.quota).toEqual(VERSION_1_DATA['quota.v1']);
  });

  test('the widgets are not given default values', async () => {
    const app = await launchWithUnreadableKey('streak.v1');
    expect(app.services.widgetBridge.snapshot).toBeNull();
  });

  test('a repeated reveal pays no XP', async () => {
    const app = await launchWithUnreadableKey('dailyScents.v1');
    await app.revealScent();
    expect(app.xp).toBe(VERSION_1_DATA['progress.v1'].xp);
  });

  test('a change of preferences does not replace the stored ones', async () => {
    const app = await launchWithUnreadableKey('settings.v1');
    app.dispatch(setPreferences({...DEFAULT_PREFERENCES, regions: ['French']}));
    await retryAndRestart(app);
    expect(app.state.settings).toEqual(VERSION_1_DATA['settings.v1']);
  });

  test('the reminders are not scheduled from a default streak', async () => {
    const app = await launchWithUnreadableKey('streak.v1');
    expect(app.services.notifier.scheduledTimes).toEqual([]);
  });

  test('a new reminder time is still scheduled', async () => {
    const app = await launchWithUnreadableKey('streak.v1');
    app.dispatch(setReminderTime('23:55'));
    await app.advanceTime();
    expect(app.services.notifier.scheduledTimes).not.toEqual([]);
  });

  test('a reset is refused', async () => {
    const app = await launchWithUnreadableKey('scans.v1');
    app.dispatch(resetProgress());
    expect(app.xp).toBe(VERSION_1_DATA['progress.v1'].xp);
  });

  test('a return to the foreground retries the read', async () => {
    const app = await launchWithUnreadableKey('streak.v1');
    await app.enterForeground();
    expect(app.select(selectHasReadFailure)).toBe(false);
  });
});

describe('Retry replays the pending events on the stored value', () => {
  test('a new scan is added to the stored scans', async () => {
    const app = await launchWithUnreadableKey('scans.v1');
    const {scanId} = await app.scanPhoto();
    await retryAndRestart(app);
    expect(app.state.scans).toMatchObject([
      {id: scanId},
      ...VERSION_1_DATA['scans.v1'],
    ]);
  });

  test('a new item is added to the stored Wardrobe', async () => {
    const app = await launchWithUnreadableKey('wardrobe.v1');
    app.saveFragrance(0);
    await retryAndRestart(app);
    expect(app.state.wardrobe.items).toMatchObject([
      {fragranceId: FRAGRANCES[0].id},
      ...VERSION_1_DATA['wardrobe.v1'].items,
    ]);
  });

  test('a reveal continues the stored streak', async () => {
    const app = await launchWithUnreadableKey('streak.v1');
    await changeEverySlice(app);
    await retryAndRestart(app);
    expect(app.select(selectStreak).current).toBe(
      VERSION_1_DATA['streak.v1'].current + 1,
    );
  });

  test('a reveal adds its 10 XP to the stored XP', async () => {
    const app = await launchWithUnreadableKey('progress.v1');
    app.services.clock.advanceTime(MS_PER_DAY);
    await app.revealScent();
    await retryAndRestart(app);
    expect(app.xp).toBe(VERSION_1_DATA['progress.v1'].xp + 10);
  });

  test('a badge that is earned again keeps its stored date', async () => {
    const app = await launchWithUnreadableKey('progress.v1');
    await app.scanPhoto();
    await retryAndRestart(app);
    expect(app.state.progress.earnedBadges).toMatchObject(
      VERSION_1_DATA['progress.v1'].earnedBadges,
    );
  });

  test('two stored saves and a new one earn the badge for three', async () => {
    const app = await launchWithUnreadableKey('progress.v1');
    app.saveFragrance(0);
    await retryAndRestart(app);
    expect(app.state.progress.earnedBadges).toHaveProperty('wardrobe-3');
  });

  test('two concurrent retries replay an event once', async () => {
    const app = await launchWithUnreadableKey('progress.v1');
    app.saveFragrance(0);
    await Promise.all([
      app.dispatch(retryStorageRead()),
      app.dispatch(retryStorageRead()),
    ]);
    expect(app.state.progress.saveCount).toBe(
      VERSION_1_DATA['progress.v1'].saveCount + 1,
    );
  });
});
