import {clampDate} from './calendar';

export const STARTER_MATCH_COUNT = 3;
export const FREE_RESULT_COUNT = 3;
export const PRO_RESULT_COUNT = 5;

export const INITIAL_QUOTA = {
  installDate: null,
  starterMatchCount: STARTER_MATCH_COUNT,
  lastDailyMatchDate: null,
};

function hasDailyMatch({installDate, lastDailyMatchDate}, date) {
  return installDate !== null && date > (lastDailyMatchDate ?? installDate);
}

export function countRemainingMatches(quota, date) {
  return quota.starterMatchCount + (hasDailyMatch(quota, date) ? 1 : 0);
}

/** Spends a starter match, or else the daily match of `date`, or else nothing. */
export function consumeMatch(quota, date) {
  if (quota.starterMatchCount > 0) {
    return {
      ...quota,
      starterMatchCount: quota.starterMatchCount - 1,
      // A first launch under a wrong clock must not withhold daily matches.
      installDate: clampDate(quota.installDate, date),
    };
  }
  return hasDailyMatch(quota, date)
    ? {...quota, lastDailyMatchDate: date}
    : quota;
}

export function isMatchUnlocked(match, isPro) {
  return isPro || match.rank <= FREE_RESULT_COUNT;
}
