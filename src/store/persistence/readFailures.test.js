import {createRejectedPromise} from '../../../dev/testing/serviceFailures';
import {
  createVersion1Driver,
  VERSION_1_DATA,
} from '../../../dev/testing/storeFixtures';
import {FRAGRANCES} from '../../data/catalog';
import {MS_PER_DAY} from '../../domain/calendar';
import {
  completeQuiz,
  resetProgress,
  retryStorageRead,
  selectHasReadFailure,
  selectIsSaved,
  selectNextCelebration,
  selectStreak,
  setReminderTime,
} from '../index';
import {STORED_SLICES} from './storedSlices';

const STORED_KEYS = Object.keys(VERSION_1_DATA);

const getSliceName = key => key.split('.')[0];

/** Resolves an app whose reads of `key` rejected at launch, and succeed from now on. */
async function launchWithUnreadableKey(key) {
  const app = createVersion1Driver();
  const {storage} = app.services;
  const getItem = jest
    .spyOn(storage, 'getItem')
    .mockImplementation(async readKey =>
      readKey === key ? createRejectedPromise() : storage.values[readKey],
    );
  await app.restartApp();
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

describe.each([
  ['corrupt JSON', '{"truncated": [1, 2'],
  ['JSON of the wrong shape', '[{"unexpected": true}]'],
  ['JSON null', 'null'],
])('%s', (_, text) => {
  describe.each(STORED_KEYS)('under %s', key => {
    let app;

    beforeAll(async () => {
      app = createVersion1Driver();
      app.services.storage.values[key] = text;
      await app.restartApp();
    });

    test('is kept under the backup key', () => {
      expect(app.services.storage.values[`${key}.backup`]).toBe(text);
    });

    test('is replaced with a valid value', () => {
      const {schema} = STORED_SLICES[getSliceName(key)];
      const storedValue = JSON.parse(app.services.storage.values[key]);
      expect(schema.safeParse(storedValue).success).toBe(true);
    });

    test('leaves the other keys intact', () => {
      for (const otherKey of STORED_KEYS.filter(
        storedKey => storedKey !== key,
      )) {
        expect(app.state[getSliceName(otherKey)]).toEqual(
          VERSION_1_DATA[otherKey],
        );
      }
    });
  });
});

describe.each(STORED_KEYS)('an unreadable %s', key => {
  test('is reported', async () => {
    const app = await launchWithUnreadableKey(key);
    expect(app.select(selectHasReadFailure)).toBe(true);
  });

  test('is not overwritten', async () => {
    const app = await launchWithUnreadableKey(key);
    await changeEverySlice(app);
    expect(JSON.parse(app.services.storage.values[key])).toEqual(
      VERSION_1_DATA[key],
    );
  });

  test('is loaded by Retry', async () => {
    const app = await launchWithUnreadableKey(key);
    await app.dispatch(retryStorageRead());
    expect(app.state[getSliceName(key)]).toEqual(VERSION_1_DATA[key]);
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

  test('a scan that could not be stored costs no match', async () => {
    const app = await launchWithUnreadableKey('scans.v1');
    await changeEverySlice(app);
    await app.restartApp();
    expect(app.state.quota).toEqual(VERSION_1_DATA['quota.v1']);
  });

  test('the widgets are not given default values', async () => {
    const app = await launchWithUnreadableKey('streak.v1');
    expect(app.services.widgetBridge.snapshot).toBeNull();
  });

  test('a return to the foreground retries the read', async () => {
    const app = await launchWithUnreadableKey('streak.v1');
    await app.enterForeground();
    expect(app.select(selectHasReadFailure)).toBe(false);
  });
});

describe('Retry applies what was done meanwhile to the stored value', () => {
  test('a new scan joins the stored scans', async () => {
    const app = await launchWithUnreadableKey('scans.v1');
    const {scanId} = await app.scanPhoto();
    await retryAndRestart(app);
    expect(app.state.scans).toMatchObject([
      {id: scanId},
      ...VERSION_1_DATA['scans.v1'],
    ]);
  });

  test('a new item joins the stored Wardrobe', async () => {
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

  test('XP is added, and no badge pays twice', async () => {
    const app = await launchWithUnreadableKey('progress.v1');
    app.services.clock.advanceTime(MS_PER_DAY);
    await app.revealScent();
    await retryAndRestart(app);
    expect(app.xp).toBe(VERSION_1_DATA['progress.v1'].xp + 10);
  });

  test('two stored saves and a new one earn the badge for three', async () => {
    const app = await launchWithUnreadableKey('progress.v1');
    app.saveFragrance(0);
    await retryAndRestart(app);
    expect(app.state.progress.earnedBadges).toHaveProperty('wardrobe-3');
  });

  test('two concurrent retries apply it once', async () => {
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

test('a reveal pays nothing again while the daily scents are unreadable', async () => {
  const app = await launchWithUnreadableKey('dailyScents.v1');
  await app.revealScent();
  expect(app.xp).toBe(VERSION_1_DATA['progress.v1'].xp);
});

test('a reset is refused while a key is unreadable', async () => {
  const app = await launchWithUnreadableKey('scans.v1');
  app.dispatch(resetProgress());
  expect(app.xp).toBe(VERSION_1_DATA['progress.v1'].xp);
});

test('a reset empties the backup of a corrupt key', async () => {
  const app = createVersion1Driver();
  app.services.storage.values['scans.v1'] = '[{"truncated"';
  await app.restartApp();
  app.dispatch(resetProgress());
  await app.advanceTime();
  expect(app.services.storage.values['scans.v1.backup']).toBe('');
});

test('a stored celebration of an unknown badge is skipped', async () => {
  const app = createVersion1Driver();
  await app.restartWithStoredValue('progress.v1', {
    ...VERSION_1_DATA['progress.v1'],
    celebrations: [{id: 'badge:removed', type: 'badge', badgeId: 'removed'}],
  });
  expect(app.select(selectNextCelebration)).toBeNull();
});
