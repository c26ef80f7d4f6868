import {
  claimCompletedQuests,
  listQuests,
  performQuestActivities,
} from '../../../dev/profiles/playerActions';
import {delayMethod} from '../../../dev/testing/serviceFailures';
import {launchStore} from '../../../dev/testing/StoreDriver';
import {createStoredQuest} from '../../../dev/testing/storeFixtures';
import {MS_PER_MINUTE} from '../../domain/calendar';
import {questsGenerated} from '../events';
import {
  claimQuest,
  selectDailyQuests,
  selectDailyScent,
  selectRemainingMatchCount,
  selectStreak,
  selectToday,
} from '../index';

/** A free user who installed and spent the starter matches long before. */
async function launchWithoutStarterMatches(localTime, timeZone) {
  const app = await launchStore({localTime: '2027-01-04T12:00', timeZone});
  await app.spendAllMatches();
  await app.openAt(localTime);
  return app;
}

async function launchWithStreakOfFour(time = '12:00', timeZone) {
  const app = await launchWithoutStarterMatches(`2027-06-04T${time}`, timeZone);
  await app.buildStreak(4);
  return app;
}

function getDailyAvailability(app) {
  return {
    canReveal: !app.select(selectDailyScent).revealed,
    matchCount: app.select(selectRemainingMatchCount),
  };
}

describe('daylight saving time', () => {
  test('a 23-hour day continues the streak', async () => {
    const app = await launchWithoutStarterMatches(
      '2027-03-28T00:30',
      'Europe/Berlin',
    );
    await app.revealScent();
    await app.openAt('2027-03-29T00:10');
    await app.revealScent();
    expect(app.select(selectStreak).current).toBe(2);
  });

  test('a 25-hour day keeps its quests', async () => {
    const app = await launchWithoutStarterMatches(
      '2027-11-07T00:10',
      'America/New_York',
    );
    const expected = app.select(selectDailyQuests);
    await app.openAt('2027-11-07T23:30');
    expect(app.select(selectDailyQuests)).toEqual(expected);
  });

  test('a 25-hour day gives no second reveal or match', async () => {
    const app = await launchWithoutStarterMatches(
      '2027-11-07T00:10',
      'America/New_York',
    );
    await app.revealScent();
    await app.scanPhoto();
    await app.openAt('2027-11-07T23:30');
    expect(getDailyAvailability(app)).toEqual({
      canReveal: false,
      matchCount: 0,
    });
  });
});

describe('time zones', () => {
  test.each([
    ['2027-06-07T21:40', {canReveal: false, matchCount: 0}],
    ['2027-06-08T12:00', {canReveal: false, matchCount: 0}],
    ['2027-06-09T00:01', {canReveal: true, matchCount: 1}],
  ])(
    'after a reveal and a scan on 8 June in New York, Los Angeles at %s offers %j',
    async (localTime, expected) => {
      const app = await launchWithoutStarterMatches(
        '2027-06-08T00:30',
        'America/New_York',
      );
      await app.revealScent();
      await app.scanPhoto();
      await app.openAt(localTime, 'America/Los_Angeles');
      expect(getDailyAvailability(app)).toEqual(expected);
    },
  );

  test('today follows a new zone on return to the foreground', async () => {
    const app = await launchWithoutStarterMatches(
      '2027-06-07T18:00',
      'Europe/Berlin',
    );
    await app.revealScent();
    app.services.clock.setTimeZone('Asia/Tokyo');
    await app.enterForeground();
    expect(app.select(selectToday)).toBe('2027-06-08');
  });

  test('a date skipped over the date line is not a missed day', async () => {
    const app = await launchWithStreakOfFour('21:00', 'America/Los_Angeles');
    await app.openAt('2027-06-09T07:00', 'Australia/Sydney');
    await app.revealScent();
    expect(app.select(selectStreak).current).toBe(5);
  });

  test('UTC midnight gives no new match', async () => {
    const app = await launchWithoutStarterMatches(
      '2027-06-07T17:00',
      'America/Mexico_City',
    );
    await app.scanPhoto();
    await app.openAt('2027-06-07T19:00');
    expect(await app.scanPhoto()).toEqual({status: 'quotaExceeded'});
  });
});

describe('a wrong clock', () => {
  test.each(['2028', '2025'])(
    'opening the app in %s keeps the streak',
    async year => {
      const app = await launchWithStreakOfFour();
      await app.openAt(`${year}-06-07T13:00`);
      await app.openAt('2027-06-08T12:00');
      await app.revealScent();
      expect(app.select(selectStreak).current).toBe(5);
    },
  );

  test('opening the app does not move maxRecordedDate', async () => {
    const app = await launchWithStreakOfFour();
    await app.openAt('2028-06-07T13:00');
    expect(app.state.calendar.maxRecordedDate).toBe('2027-06-07');
  });

  test('claimed quests stay claimed after visits to many later dates', async () => {
    const app = await launchWithStreakOfFour();
    performQuestActivities(app.store);
    claimCompletedQuests(app.store);
    const expected = listQuests(app.store);
    for (let index = 0; index < 30; index++) {
      await app.openAfterDays(1);
    }
    await app.openAt('2027-06-07T13:00');
    expect(listQuests(app.store)).toEqual(expected);
  });

  test('a recorded date at most 7 days ahead is never corrected', async () => {
    const app = await launchWithoutStarterMatches('2027-06-15T12:00');
    await app.revealScent();
    await app.openAt('2027-06-08T12:00');
    await app.openAt('2027-06-09T12:00');
    expect(app.select(selectToday)).toBe('2027-06-15');
  });

  test('a first launch in a later year does not withhold daily matches', async () => {
    const app = await launchStore({localTime: '2028-06-07T12:00'});
    await app.openAt('2027-06-07T12:00');
    await app.spendAllMatches();
    await app.openAfterDays(1);
    expect(app.select(selectRemainingMatchCount)).toBe(1);
  });
});

describe('a clock that was corrected on 8 June 2027 after actions in 2028', () => {
  let app;

  beforeEach(async () => {
    app = await launchWithoutStarterMatches('2028-06-05T12:00');
    await app.buildStreak(3);
    await app.scanPhoto();
    app.saveFragrance(0);
    await app.openAt('2027-06-08T12:00');
  });

  test('offers nothing new on 8 June', async () => {
    await app.openAt('2027-06-08T23:00');
    expect(getDailyAvailability(app)).toEqual({
      canReveal: false,
      matchCount: 0,
    });
  });

  test('offers a reveal and a match on 9 June', async () => {
    app.setClock('2027-06-09T12:00');
    await app.restartApp();
    expect(getDailyAvailability(app)).toEqual({canReveal: true, matchCount: 1});
  });

  test('is also corrected if the next opening is days later', async () => {
    await app.openAt('2027-06-12T12:00');
    expect(app.select(selectToday)).toBe('2027-06-12');
  });

  test('keeps the streak count', async () => {
    await app.openAt('2027-06-09T12:00');
    await app.revealScent();
    expect(app.select(selectStreak).current).toBe(4);
  });

  test('leaves no date of 2028 in storage', async () => {
    await app.openAt('2027-06-09T12:00');
    const storedText = Object.values(app.services.storage.values).join();
    expect(storedText).not.toContain('"2028-');
  });
});

describe('midnight on Sunday with the app open', () => {
  let app;
  let oldQuests;

  beforeEach(async () => {
    app = await launchWithoutStarterMatches('2027-06-13T23:59');
    await app.revealScent();
    await app.scanPhoto();
    performQuestActivities(app.store);
    oldQuests = listQuests(app.store);
    await app.advanceTime(2 * MS_PER_MINUTE);
  });

  test('renews the reveal and the daily match', () => {
    expect(getDailyAvailability(app)).toEqual({canReveal: true, matchCount: 1});
  });

  test('replaces the daily and weekly quests', () => {
    const oldIds = oldQuests.map(quest => quest.id);
    const newQuests = listQuests(app.store).filter(
      ({id}) => !oldIds.includes(id),
    );
    expect(newQuests).toHaveLength(5);
  });

  test('expires an unclaimed quest', () => {
    const expectedXp = app.xp;
    app.dispatch(
      claimQuest(oldQuests.find(({state}) => state === 'completed').id),
    );
    expect(app.xp).toBe(expectedXp);
  });
});

test('the day changes at the second of midnight', async () => {
  const app = await launchStore({localTime: '2027-06-07T23:59'});
  await app.advanceTime(MS_PER_MINUTE - 1000);
  await app.restartApp();
  await app.advanceTime(1000);
  expect(app.select(selectToday)).toBe('2027-06-08');
});

test('an action reads the clock without waiting for a timer', async () => {
  const app = await launchStore();
  app.setClock('2027-06-08T00:01');
  await app.revealScent();
  expect(app.select(selectDailyScent)).toMatchObject({
    date: '2027-06-08',
    revealed: true,
  });
});

test('a scan that spans midnight counts for the date of its results', async () => {
  const app = await launchWithoutStarterMatches('2027-06-07T23:59');
  const quest = createStoredQuest({
    templateId: 'scanPhoto',
    periodStart: '2027-06-08',
  });
  app.dispatch(questsGenerated({quests: [quest], maxRecordedDate: null}));
  await app.advanceTime(58000);
  delayMethod(app.services.imageProcessor, 'downscalePhoto', 4000);

  app.scanPhoto();
  await app.advanceTime(4000);

  expect({
    quotaDate: app.state.quota.lastDailyMatchDate,
    streakDate: app.state.streak.lastActiveDate,
    questState: app.select(selectDailyQuests)[0].state,
  }).toEqual({
    quotaDate: '2027-06-08',
    streakDate: '2027-06-08',
    questState: 'completed',
  });
});
