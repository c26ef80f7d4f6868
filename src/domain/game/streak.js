import {
  addDays,
  clampDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekStart,
  listDates,
} from '../calendar';

export const MAX_FREEZE_COUNT = 2;
const STREAK_DAYS_PER_FREEZE = 7;
const DATE_LINE_OFFSET_RISE_MINUTES = 12 * 60;
const STORED_DAY_COUNT = 2 * DAYS_PER_WEEK;

export const INITIAL_STREAK = {
  current: 0,
  best: 0,
  freezeCount: 0,
  lastActiveDate: null,
  lastUtcOffsetMinutes: 0,
  recentDays: [],
  notice: null,
};

function countMissedDays(streak, {date, utcOffsetMinutes}) {
  if (streak.lastActiveDate === null) {
    return 0;
  }
  const skippedDayCount = countDaysBetween(streak.lastActiveDate, date) - 1;
  const offsetRise = utcOffsetMinutes - streak.lastUtcOffsetMinutes;
  const forgivenDayCount = offsetRise >= DATE_LINE_OFFSET_RISE_MINUTES ? 1 : 0;
  return Math.max(0, skippedDayCount - forgivenDayCount);
}

/** Returns the streak on `day.date`: 0 once the freezes cannot cover the missed days. */
export function getDisplayedStreak(streak, day) {
  return countMissedDays(streak, day) <= streak.freezeCount
    ? streak.current
    : 0;
}

function listFrozenDays(lastActiveDate, date) {
  return listDates(
    addDays(lastActiveDate, 1),
    countDaysBetween(lastActiveDate, date) - 1,
  ).map(frozenDate => ({date: frozenDate, status: 'frozen'}));
}

/** Applies a qualifying action (a scan or a reveal) on `day`: `{date, utcOffsetMinutes}`. */
export function updateStreak(streak, day) {
  const {date, utcOffsetMinutes} = day;
  if (streak.lastActiveDate !== null && date <= streak.lastActiveDate) {
    return {...streak, lastUtcOffsetMinutes: utcOffsetMinutes};
  }

  const current = getDisplayedStreak(streak, day) + 1;
  const isContinued = current > 1;
  const spentCount = isContinued ? countMissedDays(streak, day) : 0;
  const unspentCount = streak.freezeCount - spentCount;
  const isFreezeEarned =
    current % STREAK_DAYS_PER_FREEZE === 0 && unspentCount < MAX_FREEZE_COUNT;
  const earnedCount = isFreezeEarned ? 1 : 0;

  return {
    current,
    best: Math.max(streak.best, current),
    freezeCount: unspentCount + earnedCount,
    lastActiveDate: date,
    lastUtcOffsetMinutes: utcOffsetMinutes,
    recentDays: [
      ...streak.recentDays,
      ...(isContinued ? listFrozenDays(streak.lastActiveDate, date) : []),
      {date, status: 'active'},
    ].slice(-STORED_DAY_COUNT),
    notice: spentCount + earnedCount > 0 ? {spentCount, earnedCount} : null,
  };
}

/** Moves activity after `maxDate` onto that date, and keeps the counts. */
export function clampStreakDates(streak, maxDate) {
  if (clampDate(streak.lastActiveDate, maxDate) === streak.lastActiveDate) {
    return streak;
  }
  return {
    ...streak,
    lastActiveDate: maxDate,
    recentDays: [
      ...streak.recentDays.filter(day => day.date < maxDate),
      {date: maxDate, status: 'active'},
    ],
  };
}

function getUnrecordedStatus(date, today) {
  if (date === today) {
    return 'today';
  }
  return date < today ? 'missed' : 'future';
}

/** Returns `{date, status}` for Monday to Sunday of the week of `today`. */
export function getWeekStrip(recentDays, today) {
  return listDates(getWeekStart(today), DAYS_PER_WEEK).map(
    date =>
      recentDays.find(day => day.date === date) ?? {
        date,
        status: getUnrecordedStatus(date, today),
      },
  );
}
