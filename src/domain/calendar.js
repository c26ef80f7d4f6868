// A date is a 'YYYY-MM-DD' string, so dates compare with < and >. All
// arithmetic is in UTC, because Hermes caches the local time zone of `Date`.

export const MS_PER_MINUTE = 60 * 1000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const DAYS_PER_WEEK = 7;

/** A recorded date further ahead of the device than this came from a wrong clock. */
const MAX_PLAUSIBLE_LEAD_DAYS = 7;

function formatUtcDate(timestamp) {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** `utcOffsetMinutes` is positive east of UTC. */
export function getLocalDate(timestamp, utcOffsetMinutes) {
  return formatUtcDate(timestamp + utcOffsetMinutes * MS_PER_MINUTE);
}

export function addDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function listDates(startDate, dayCount) {
  return Array.from({length: dayCount}, (_, index) =>
    addDays(startDate, index),
  );
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date) {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

/** Returns `date`, or `maxDate` if that is earlier. A null `date` stays null. */
export function clampDate(date, maxDate) {
  return date !== null && date > maxDate ? maxDate : date;
}

/** `otherDate` may be null. */
export function getLaterDate(date, otherDate) {
  return otherDate !== null && otherDate > date ? otherDate : date;
}

export function isRecordedDateImplausible(deviceDate, maxRecordedDate) {
  return (
    maxRecordedDate !== null &&
    countDaysBetween(deviceDate, maxRecordedDate) > MAX_PLAUSIBLE_LEAD_DAYS
  );
}

/**
 * Returns the epoch milliseconds of `time` ('HH:mm') on the local `date`. A
 * time that DST repeats gives its first occurrence, and one that DST skips
 * moves forward by the skipped interval.
 */
export function getTimestampAtLocalTime(date, time, getUtcOffsetMinutes) {
  const wallTime = Date.parse(`${date}T${time}:00Z`);
  const applyOffset = offset => wallTime - offset * MS_PER_MINUTE;
  const nearbyOffsets = [
    getUtcOffsetMinutes(wallTime - MS_PER_DAY),
    getUtcOffsetMinutes(wallTime + MS_PER_DAY),
  ];
  const validOffset = nearbyOffsets.find(
    offset => getUtcOffsetMinutes(applyOffset(offset)) === offset,
  );
  return applyOffset(validOffset ?? nearbyOffsets[0]);
}

/** Returns the epoch milliseconds of the local midnight that ends `date`. */
export function getEndOfDate(date, getUtcOffsetMinutes) {
  return getTimestampAtLocalTime(
    addDays(date, 1),
    '00:00',
    getUtcOffsetMinutes,
  );
}
