import {findNewBadges} from '../../domain/game/badges';
import {describeQuest} from '../../domain/game/quests';
import {
  activityRecorded,
  badgeEarned,
  dailyScentRevealed,
  questClaimed,
} from '../events';
import {selectUncollectedIds} from '../selectors/collection';
import {
  selectBadgeMetrics,
  selectDailyScent,
  selectEarnedBadges,
} from '../selectors/game';
import {selectCurrentQuests} from '../selectors/quests';
import {selectToday} from '../selectors/session';
import {syncClock} from './clock';

/** Repeats until no badge is due, because a badge's XP can earn a level badge. */
export const awardBadges = () => (dispatch, getState) => {
  const state = getState();
  const [badge] = findNewBadges(
    selectBadgeMetrics(state),
    selectEarnedBadges(state),
  );
  if (badge) {
    dispatch(badgeEarned({badgeId: badge.id, date: selectToday(state)}));
    dispatch(awardBadges());
  }
};

export const revealDailyScent = () => (dispatch, getState) => {
  const moment = dispatch(syncClock());
  const {fragranceId, revealed} = selectDailyScent(getState());
  if (!revealed) {
    const newFragranceIds = selectUncollectedIds(getState(), [fragranceId]);
    dispatch(dailyScentRevealed({...moment, fragranceId, newFragranceIds}));
    dispatch(awardBadges());
  }
};

export const claimQuest = questId => (dispatch, getState) => {
  const {date} = dispatch(syncClock());
  const quest = selectCurrentQuests(getState()).find(({id}) => id === questId);
  if (quest && describeQuest(quest).state === 'completed') {
    dispatch(questClaimed({date, quest}));
    dispatch(awardBadges());
  }
};

/** `type` is a quest metric. Activities with the same `key` count once toward a quest. */
export function recordActivity({type, key = type}) {
  return dispatch => {
    const {date} = dispatch(syncClock());
    dispatch(activityRecorded({date, metric: type, keys: [String(key)]}));
  };
}
