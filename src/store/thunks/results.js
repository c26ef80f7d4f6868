import {FRAGRANCES} from '../../data/catalog';
import {applyMood} from '../../domain/analysis/mood';
import {rankFragrances} from '../../domain/matching/rankFragrances';
import {
  filterByPreferences,
  hasActivePreferences,
} from '../../domain/preferences';
import {getTaste} from '../../domain/quiz';
import {PRO_RESULT_COUNT} from '../../domain/quota';
import {matchesShown, scanRematched} from '../events';
import {selectUncollectedIds} from '../selectors/collection';
import {selectScan, selectScanResults} from '../selectors/scans';
import {
  selectIsPro,
  selectPreferences,
  selectQuizAnswers,
} from '../selectors/user';
import {syncClock} from './clock';
import {awardBadges} from './game';

/** Ranks the catalog for `analysis`, with the user's current taste and preferences. */
export function createRanking(state, analysis) {
  const preferences = selectPreferences(state);
  return {
    moodLabel: analysis.moodLabel,
    moodAxis: analysis.moodAxis,
    matches: rankFragrances({
      analysis,
      taste: getTaste(selectQuizAnswers(state)),
      fragrances: filterByPreferences(FRAGRANCES, preferences),
      count: PRO_RESULT_COUNT,
    }),
    preferencesApplied: hasActivePreferences(preferences),
  };
}

/** Collects the matches that the scan shows on the current plan. */
export const openScan = scanId => (dispatch, getState) => {
  const matches = selectScanResults(getState(), scanId)?.matches ?? [];
  const newFragranceIds = selectUncollectedIds(
    getState(),
    matches.map(match => match.fragranceId),
  );
  if (newFragranceIds.length > 0) {
    const moment = dispatch(syncClock());
    dispatch(matchesShown({...moment, newFragranceIds}));
    dispatch(awardBadges());
  }
};

/** Pro only. The scan's own `moodAxis` goes back to its original matches. */
export function rematchScan({scanId, moodAxis}) {
  return (dispatch, getState) => {
    const state = getState();
    const scan = selectScan(state, scanId);
    if (!scan || !selectIsPro(state)) {
      return;
    }
    const rematch =
      moodAxis === scan.moodAxis
        ? null
        : createRanking(state, applyMood(scan, moodAxis));
    dispatch(scanRematched({scanId, rematch}));
    dispatch(openScan(scanId));
  };
}
