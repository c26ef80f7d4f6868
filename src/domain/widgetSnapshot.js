import {listDates} from './calendar';
import {formatMatchesLeft} from './formatting';
import {getDisplayedStreak, MAX_FREEZE_COUNT} from './game/streak';
import {countRemainingMatches} from './quota';

// Today, tomorrow, one day for each freeze, and the day that the streak lapses.
const ENTRY_COUNT = MAX_FREEZE_COUNT + 3;

/**
 * Returns what the widgets show on each date if the app is not opened again.
 * `revealedFragrance` is today's Scent of the Day, or null while it is hidden.
 */
export function createWidgetSnapshot({
  today,
  utcOffsetMinutes,
  revealedFragrance,
  streak,
  quota,
  isPro,
}) {
  const entries = listDates(today, ENTRY_COUNT).map(date => {
    const fragrance = date === today ? revealedFragrance : null;
    return {
      date,
      revealed: fragrance !== null,
      dailyName: fragrance?.name ?? null,
      dailyHouse: fragrance?.house ?? null,
      dailyColor: fragrance?.colorAffinity[0] ?? null,
      streak: getDisplayedStreak(streak, {date, utcOffsetMinutes}),
      matchesLeft: formatMatchesLeft(countRemainingMatches(quota, date), isPro),
    };
  });
  return {entries};
}
