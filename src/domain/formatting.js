import {
  countDaysBetween,
  DAYS_PER_WEEK,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from './calendar';

// Not Intl, which takes milliseconds for each date, and Home formats a dozen at launch.
const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const MONTH_NAMES = [
  'Jan',
  'Feb',
  'Mar',
  'Apr',
  'May',
  'Jun',
  'Jul',
  'Aug',
  'Sep',
  'Oct',
  'Nov',
  'Dec',
];

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatNumber(value) {
  return value.toLocaleString('en-US');
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatMatchesLeft(matchCount, isPro) {
  if (isPro) {
    return 'Unlimited matches';
  }
  return matchCount === 0
    ? 'No matches left'
    : `${formatCount(matchCount, 'match', 'matches')} left`;
}

/** `date` is YYYY-MM-DD, here and below. */
export function formatWeekday(date) {
  return WEEKDAY_NAMES[new Date(date).getUTCDay()];
}

function formatMonthAndDay(date) {
  const [, month, day] = date.split('-').map(Number);
  return `${MONTH_NAMES[month - 1]} ${day}`;
}

export function formatFullDate(date) {
  return `${formatMonthAndDay(date)}, ${date.slice(0, 4)}`;
}

export function formatRelativeDate(date, today) {
  const elapsedDayCount = countDaysBetween(date, today);
  if (elapsedDayCount <= 0) {
    return 'Today';
  }
  if (elapsedDayCount === 1) {
    return 'Yesterday';
  }
  if (elapsedDayCount < DAYS_PER_WEEK) {
    return formatWeekday(date);
  }
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return isSameYear ? formatMonthAndDay(date) : formatFullDate(date);
}

/** Days count today as one, so that Saturday reads "2 days left" of the week. */
export function formatTimeLeft(remainingMs) {
  if (remainingMs > MS_PER_DAY) {
    return `${Math.ceil(remainingMs / MS_PER_DAY)} days left`;
  }
  if (remainingMs >= MS_PER_HOUR) {
    return `${Math.floor(remainingMs / MS_PER_HOUR)} h left`;
  }
  return `${Math.max(1, Math.floor(remainingMs / MS_PER_MINUTE))} min left`;
}

/** `time` is HH:mm. */
export function formatTimeOfDay(time, uses24HourClock) {
  if (uses24HourClock) {
    return time;
  }
  const [hourText, minuteText] = time.split(':');
  const hour = Number(hourText);
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** The first note of each tier, without repeats. */
export function formatKeyNotes({topNotes, heartNotes, baseNotes}) {
  return [...new Set([topNotes[0], heartNotes[0], baseNotes[0]])].join(', ');
}

/** A reason addresses the user; on a share card the user is the speaker. */
export function convertToFirstPerson(reason) {
  return reason.replace(/\bYour\b/g, 'My').replace(/\byour\b/g, 'my');
}
