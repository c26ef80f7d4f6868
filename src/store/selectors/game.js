import BADGES from '../../data/badges.json';
import {FRAGRANCES} from '../../data/catalog';
import {
  computeBadgeMetrics,
  getBadgesWithProgress,
} from '../../domain/game/badges';
import {pickDailyFragrance} from '../../domain/game/dailyScent';
import {getLevelProgress} from '../../domain/game/levels';
import {getDisplayedStreak, getWeekStrip} from '../../domain/game/streak';
import {isInCatalog, selectAtlasProgress, selectCollection} from './collection';
import {createSelector} from './createSelector';
import {selectToday, selectUtcOffsetMinutes} from './session';
import {selectInstallId} from './user';

export const selectRevealedScent = state =>
  state.dailyScents.find(scent => scent.date === selectToday(state));

export const selectDailyScent = createSelector(
  [selectRevealedScent, selectToday, selectInstallId, selectCollection],
  (revealedScent, date, installId, collection) => {
    const revealed = revealedScent !== undefined;
    if (revealed && isInCatalog(revealedScent)) {
      return {...revealedScent, revealed};
    }
    const {id: fragranceId} = pickDailyFragrance({
      date,
      installId,
      fragrances: FRAGRANCES,
      collection,
    });
    const isNew = !revealed && !collection[fragranceId];
    return {date, fragranceId, revealed, isNew};
  },
);

export const selectStreak = createSelector(
  [state => state.streak, selectToday, selectUtcOffsetMinutes],
  (streak, date, utcOffsetMinutes) => ({
    current: getDisplayedStreak(streak, {date, utcOffsetMinutes}),
    best: streak.best,
    freezeCount: streak.freezeCount,
  }),
);

export const selectWeekStrip = createSelector(
  [state => state.streak.recentDays, selectToday],
  getWeekStrip,
);

export const selectStreakNotice = state => state.streak.notice;

export const selectLevelProgress = createSelector(
  [state => state.progress.xp],
  getLevelProgress,
);

export const selectEarnedBadges = state => state.progress.earnedBadges;

export const selectBadgeMetrics = createSelector(
  [state => state.progress, state => state.streak.best, selectAtlasProgress],
  (progress, bestStreak, atlasProgress) =>
    computeBadgeMetrics({progress, bestStreak, atlasProgress}),
);

export const selectBadges = createSelector(
  [selectBadgeMetrics, selectEarnedBadges],
  getBadgesWithProgress,
);

const isKnownCelebration = ({type, badgeId}) =>
  type !== 'badge' || BADGES.some(({id}) => id === badgeId);

export const selectNextCelebration = state =>
  state.progress.celebrations.find(isKnownCelebration) ?? null;
