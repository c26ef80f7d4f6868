import {createSelector as createMultiResultSelector} from '@reduxjs/toolkit';
import {getFragrance} from '../../data/catalog';
import {applyMood} from '../../domain/analysis/mood';
import {rankFragrances} from '../../domain/matching/rankFragrances';
import {getTaste} from '../../domain/quiz';
import {isMatchUnlocked} from '../../domain/quota';
import {isInCatalog, selectWardrobeItems} from './collection';
import {createSelector} from './createSelector';
import {selectIsPro, selectQuizAnswers} from './user';

export const selectScans = createSelector([state => state.scans], scans =>
  scans.map(scan =>
    scan.matches.every(isInCatalog)
      ? scan
      : {...scan, matches: scan.matches.filter(isInCatalog)},
  ),
);

export const selectScan = (state, scanId) =>
  state.scans.find(scan => scan.id === scanId);

// A free user has no mood chips, and so no way back from a stored rematch.
function getActiveRanking(scan, isPro) {
  return isPro && scan.rematch ? scan.rematch : scan;
}

/** Adds what a match needs to be shown after its scan is deleted. */
function attachScanContext(matches, scan, moodLabel) {
  const {id: scanId, paletteHex, paletteWeights} = scan;
  return matches.map(match => ({
    ...match,
    scanId,
    moodLabel,
    paletteHex,
    paletteWeights,
  }));
}

// These two keep a result for each scan: several Results screens can be mounted.
export const selectScanResults = createMultiResultSelector(
  [selectScan, selectIsPro],
  (scan, isPro) => {
    if (!scan) {
      return null;
    }
    const {moodLabel, moodAxis, matches, preferencesApplied} = getActiveRanking(
      scan,
      isPro,
    );
    const knownMatches = matches.filter(isInCatalog);
    const shownMatches = knownMatches.filter(match =>
      isMatchUnlocked(match, isPro),
    );
    return {
      scan,
      moodLabel,
      moodAxis,
      matches: attachScanContext(shownMatches, scan, moodLabel),
      lockedCount: knownMatches.length - shownMatches.length,
      preferencesApplied,
    };
  },
);

export const selectWardrobeMatches = createMultiResultSelector(
  [selectScan, selectWardrobeItems, selectQuizAnswers, selectIsPro],
  (scan, items, quizAnswers, isPro) => {
    if (!scan || !quizAnswers) {
      return [];
    }
    const ranking = getActiveRanking(scan, isPro);
    const matches = rankFragrances({
      analysis: ranking === scan ? scan : applyMood(scan, ranking.moodAxis),
      taste: getTaste(quizAnswers),
      fragrances: items.map(item => getFragrance(item.fragranceId)),
      count: items.length,
    });
    return attachScanContext(matches, scan, ranking.moodLabel);
  },
);
