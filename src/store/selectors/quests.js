import {describeQuest, isQuestCurrent} from '../../domain/game/quests';
import {selectAtlasProgress, selectWardrobeItems} from './collection';
import {createSelector} from './createSelector';
import {selectRevealedScent} from './game';
import {selectToday} from './session';
import {selectRemainingMatchCount} from './user';

export const selectCurrentQuests = createSelector(
  [state => state.quests, selectToday],
  (quests, today) => quests.filter(quest => isQuestCurrent(quest, today)),
);

function createQuestsSelector(period) {
  return createSelector([selectCurrentQuests], quests =>
    quests.filter(quest => quest.period === period).map(describeQuest),
  );
}

export const selectDailyQuests = createQuestsSelector('daily');

export const selectWeeklyQuests = createQuestsSelector('weekly');

export const selectQuestDeadlines = state => state.session.questDeadlines;

/** The facts that decide which quests are feasible. */
export function selectPlayerSummary(state) {
  const {collectedCount, totalCount} = selectAtlasProgress(state).total;
  return {
    remainingMatchCount: selectRemainingMatchCount(state),
    isScentRevealed: selectRevealedScent(state) !== undefined,
    collectedCount,
    uncollectedCount: totalCount - collectedCount,
    storedScanCount: state.scans.length,
    wardrobeItemCount: selectWardrobeItems(state).length,
    everSavedCount: state.wardrobe.everSavedIds.length,
    claimedDailyQuestCount: selectDailyQuests(state).filter(
      quest => quest.state === 'claimed',
    ).length,
  };
}
