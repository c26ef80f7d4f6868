import {getTimestampAtLocalTime, listDates} from './calendar';

// Below the limits on pending notifications: 64 on iOS, about 50 on Android.
const SCHEDULED_DAY_COUNT = 30;
// The notifier rejects a timestamp that has passed by the time that it arrives.
const MIN_LEAD_TIME_MS = 10 * 1000;

/** Returns one `{date, timestamp}` for each coming date that does not count toward the streak yet. */
export function getReminderTimes({
  time,
  now,
  deviceDate,
  lastActiveDate,
  getUtcOffsetMinutes,
}) {
  return listDates(deviceDate, SCHEDULED_DAY_COUNT)
    .filter(date => lastActiveDate === null || date > lastActiveDate)
    .map(date => ({
      date,
      timestamp: getTimestampAtLocalTime(date, time, getUtcOffsetMinutes),
    }))
    .filter(({timestamp}) => timestamp >= now + MIN_LEAD_TIME_MS);
}
