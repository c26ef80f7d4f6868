import {SYNTHETIC_PHOTOS} from '../../../dev/fakes/syntheticPhotos';
import {performQuestActivities} from '../../../dev/profiles/playerActions';
import {launchStore} from '../../../dev/testing/StoreDriver';
import {createStoredQuest} from '../../../dev/testing/storeFixtures';
import {
  claimQuest,
  dismissCelebration,
  dismissStreakNotice,
  recordActivity,
  saveFragrance,
  selectBadges,
  selectCollection,
  selectDailyQuests,
  selectDailyScent,
  selectNextCelebration,
  selectQuestDeadlines,
  selectStreak,
  selectStreakNotice,
  selectWeeklyQuests,
} from '../index';

let app;

beforeEach(async () => {
  app = await launchStore();
});

describe('Scent of the Day', () => {
  test.each([0, 1, 3])(
    'a reveal after %i scans pays exactly 10 XP',
    async scanCount => {
      const {beach, forest, sunset} = SYNTHETIC_PHOTOS;
      for (const photo of [beach, forest, sunset].slice(0, scanCount)) {
        await app.scanPhoto(photo);
      }
      const previousXp = app.xp;
      await app.revealScent();
      expect(app.xp - previousXp).toBe(10);
    },
  );

  test('a reveal collects the fragrance', async () => {
    const {fragranceId} = app.select(selectDailyScent);
    await app.revealScent();
    expect(app.select(selectCollection)[fragranceId].source).toBe('daily');
  });

  test('stays fixed once revealed', async () => {
    const hiddenScent = app.select(selectDailyScent);
    await app.revealScent();
    await app.scanPhoto();
    expect(app.select(selectDailyScent)).toEqual({
      ...hiddenScent,
      revealed: true,
    });
  });

  test('a fragrance is collected once', async () => {
    await app.revealScent();
    const {fragranceId} = app.select(selectDailyScent);
    const expected = app.select(selectCollection);
    app.dispatch(saveFragrance({fragranceId, match: null}));
    expect(app.select(selectCollection)).toBe(expected);
  });
});

describe('streak', () => {
  test('a scan after one skipped day spends the freeze of a 4-day streak', async () => {
    await app.buildStreak(4);
    await app.restartWithStoredValue('streak.v1', {
      ...app.state.streak,
      freezeCount: 1,
    });
    await app.openAfterDays(2);
    await app.scanPhoto();
    expect(app.select(selectStreak)).toEqual({
      current: 5,
      best: 5,
      freezeCount: 0,
    });
  });

  test.each([2, 30])(
    'opening the app after %i days leaves the stored streak unchanged',
    async dayCount => {
      await app.buildStreak(7);
      const expected = app.state.streak;
      await app.openAfterDays(dayCount);
      expect(app.state.streak).toBe(expected);
    },
  );

  test('the seventh day gives a notice of the earned freeze', async () => {
    await app.buildStreak(7);
    expect(app.select(selectStreakNotice)).toEqual({
      spentCount: 0,
      earnedCount: 1,
    });
  });

  test('the freeze notice can be dismissed', async () => {
    await app.buildStreak(7);
    app.dispatch(dismissStreakNotice());
    expect(app.select(selectStreakNotice)).toBeNull();
  });
});

describe('quests', () => {
  test('the first opening generates 3 daily quests', () => {
    expect(app.select(selectDailyQuests)).toHaveLength(3);
  });

  test('a first opening on Wednesday generates 2 weekly quests', async () => {
    app = await launchStore({localTime: '2027-06-09T12:00'});
    expect(app.select(selectWeeklyQuests)).toHaveLength(2);
  });

  test('weekly quests last through Sunday', async () => {
    const expected = app.select(selectWeeklyQuests);
    await app.openAt('2027-06-13T23:59');
    expect(app.select(selectWeeklyQuests)).toEqual(expected);
  });

  test('deadlines are local midnights', async () => {
    await app.openAt('2027-06-09T12:00', 'Europe/Berlin');
    expect(app.select(selectQuestDeadlines)).toEqual({
      daily: Date.parse('2027-06-10T00:00+02:00'),
      weekly: Date.parse('2027-06-14T00:00+02:00'),
    });
  });

  test('completing a quest pays nothing before the claim', () => {
    performQuestActivities(app.store);
    expect(app.xp).toBe(0);
  });

  test('claiming an active quest pays nothing', () => {
    app.dispatch(claimQuest(app.select(selectDailyQuests)[0].id));
    expect(app.xp).toBe(0);
  });

  test('claiming a weekly quest pays 100 XP', async () => {
    const quest = createStoredQuest({
      templateId: 'tourRegions',
      period: 'weekly',
    });
    await app.restartWithStoredValue('quests.v1', [quest]);
    app.dispatch(recordActivity({type: 'filterRegion', key: 'French'}));
    app.dispatch(claimQuest(quest.id));
    expect(app.xp).toBe(100);
  });
});

describe('badges and celebrations', () => {
  const getBadge = badgeId =>
    app.select(selectBadges).find(({id}) => id === badgeId);

  test('a badge pays 50 XP', async () => {
    await app.scanPhoto();
    expect(app.xp).toBe(20 + 50);
  });

  test('an earned badge has its date', async () => {
    await app.scanPhoto();
    expect(getBadge('scans-1').earnedDate).toBe('2027-06-07');
  });

  test('an unearned badge has its progress', async () => {
    await app.spendAllMatches();
    expect(getBadge('scans-10')).toMatchObject({progress: 3, earnedDate: null});
  });

  test("one badge's XP can earn a level badge at once", async () => {
    await app.restartWithStoredValue('progress.v1', {
      ...app.state.progress,
      xp: 740,
    });
    await app.scanPhoto();
    expect(getBadge('level-5').earnedDate).not.toBeNull();
  });

  test('celebrations are queued in order', async () => {
    await app.scanPhoto();
    const first = app.select(selectNextCelebration);
    app.dispatch(dismissCelebration(first.id));
    expect([first, app.select(selectNextCelebration)]).toMatchObject([
      {type: 'badge', badgeId: 'scans-1'},
      {type: 'level', level: 2},
    ]);
  });

  test('a celebration survives a restart', async () => {
    await app.scanPhoto();
    await app.restartApp();
    expect(app.select(selectNextCelebration).badgeId).toBe('scans-1');
  });
});
