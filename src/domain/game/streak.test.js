import {
  getDisplayedStreak,
  getWeekStrip,
  INITIAL_STREAK,
  updateStreak,
} from './streak';

const createDay = (date, utcOffsetMinutes = 0) => ({date, utcOffsetMinutes});

/** A streak that last counted Monday 7 June. */
const createStreak = (current, freezeCount = 0) => ({
  ...updateStreak(INITIAL_STREAK, createDay('2027-06-07')),
  current,
  best: current,
  freezeCount,
});

describe('updateStreak', () => {
  test('counts a date once', () => {
    expect(updateStreak(createStreak(4), createDay('2027-06-07')).current).toBe(
      4,
    );
  });

  test('adds one on the next date', () => {
    expect(
      updateStreak(createStreak(4), createDay('2027-06-08')),
    ).toMatchObject({current: 5, best: 5});
  });

  test('spends one freeze per missed day', () => {
    expect(
      updateStreak(createStreak(4, 2), createDay('2027-06-10')),
    ).toMatchObject({current: 5, freezeCount: 0});
  });

  describe('with fewer freezes than missed days', () => {
    const streak = updateStreak(createStreak(4, 1), createDay('2027-06-10'));

    test('resets to 1', () => {
      expect(streak.current).toBe(1);
    });

    test('keeps the best streak', () => {
      expect(streak.best).toBe(4);
    });

    test('spends no freeze', () => {
      expect(streak.freezeCount).toBe(1);
    });
  });

  test.each([
    [6, 0, 1],
    [7, 1, 1],
    [13, 1, 2],
    [20, 2, 2],
  ])(
    'takes a streak of %i from %i freezes to %i',
    (current, freezeCount, expected) => {
      expect(
        updateStreak(
          createStreak(current, freezeCount),
          createDay('2027-06-08'),
        ).freezeCount,
      ).toBe(expected);
    },
  );

  test('reports spent and earned freezes in one notice', () => {
    expect(
      updateStreak(createStreak(20, 2), createDay('2027-06-09')).notice,
    ).toEqual({spentCount: 1, earnedCount: 1});
  });

  test('reports no freeze earned above the maximum', () => {
    expect(
      updateStreak(createStreak(20, 2), createDay('2027-06-08')).notice,
    ).toBeNull();
  });

  test.each([
    ['2027-06-09', 720, 5],
    ['2027-06-09', 660, 1],
    ['2027-06-10', 720, 1],
  ])(
    'on %s after an offset rise of %i minutes gives %i',
    (date, offset, expected) => {
      expect(
        updateStreak(createStreak(4), createDay(date, offset)).current,
      ).toBe(expected);
    },
  );
});

test.each([
  ['2027-06-08', 0, 4],
  ['2027-06-09', 0, 0],
  ['2027-06-10', 2, 4],
  ['2027-06-11', 2, 0],
])(
  'getDisplayedStreak on %s with %i freezes is %i',
  (date, freezeCount, expected) => {
    expect(
      getDisplayedStreak(createStreak(4, freezeCount), createDay(date)),
    ).toBe(expected);
  },
);

test('getWeekStrip gives the status of each day from Monday', () => {
  const {recentDays} = updateStreak(
    createStreak(4, 1),
    createDay('2027-06-09'),
  );
  expect(getWeekStrip(recentDays, '2027-06-11').map(day => day.status)).toEqual(
    ['active', 'frozen', 'active', 'missed', 'today', 'future', 'future'],
  );
});
