import {advanceQuests, pruneQuests} from '../../domain/game/quests';
import {
  activityRecorded,
  clockCorrected,
  dailyScentRevealed,
  fragranceSaved,
  matchesShown,
  progressReset,
  questClaimed,
  questsGenerated,
  scanCompleted,
} from '../events';

function isSamePeriod(first, second) {
  return (
    first.period === second.period && first.periodStart === second.periodStart
  );
}

function advanceMetrics(quests, date, keysByMetric) {
  return Object.entries(keysByMetric).reduce(
    (result, [metric, keys]) => advanceQuests(result, {date, metric, keys}),
    quests,
  );
}

// Matches by template, not by id, so that a replayed claim finds the stored quest.
function markClaimed(quests, claimedQuest) {
  return quests.map(quest =>
    quest.templateId === claimedQuest.templateId &&
    isSamePeriod(quest, claimedQuest)
      ? {...quest, isClaimed: true}
      : quest,
  );
}

export function questsReducer(quests = [], {type, payload}) {
  switch (type) {
    case questsGenerated.type:
      return quests.some(quest => isSamePeriod(quest, payload.quests[0]))
        ? quests
        : pruneQuests([...quests, ...payload.quests], payload.maxRecordedDate);
    case activityRecorded.type:
      return advanceQuests(quests, payload);
    case scanCompleted.type:
      return advanceMetrics(quests, payload.date, {
        scan: [payload.scan.id],
        scanDay: [payload.date],
        collect: payload.newFragranceIds,
      });
    case matchesShown.type:
      return advanceMetrics(quests, payload.date, {
        collect: payload.newFragranceIds,
      });
    case dailyScentRevealed.type:
      return advanceMetrics(quests, payload.date, {
        reveal: [payload.date],
        collect: payload.newFragranceIds,
      });
    case fragranceSaved.type:
      return advanceMetrics(quests, payload.date, {
        save: payload.isFirstSave ? [payload.item.fragranceId] : [],
        collect: payload.newFragranceIds,
      });
    case questClaimed.type:
      return advanceMetrics(markClaimed(quests, payload.quest), payload.date, {
        claimDailyQuest:
          payload.quest.period === 'daily' ? [payload.quest.id] : [],
      });
    case clockCorrected.type:
      return quests.filter(quest => quest.periodStart <= payload.maxDate);
    case progressReset.type:
      return [];
    default:
      return quests;
  }
}
