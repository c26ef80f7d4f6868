import {QUEST_TEMPLATES} from '../../data/questTemplates';
import {addDays, countDaysBetween, getWeekStart} from '../calendar';
import {hashToInteger} from './hash';
import {XP_REWARDS} from './levels';
import {computeQuestCapacities} from './questCapacity';

export const QUEST_PERIODS = ['daily', 'weekly'];
const QUEST_COUNTS = {daily: 3, weekly: 2};
// More than a week of quests, for a clock that goes forward and comes back.
const RECENT_QUEST_COUNT = 30;

const TEMPLATES_BY_ID = new Map(
  QUEST_TEMPLATES.map(template => [template.id, template]),
);

function getPeriodStart(period, date) {
  return period === 'daily' ? date : getWeekStart(date);
}

/** Returns the last date of the period that contains `date`. */
export function getPeriodEnd(period, date) {
  return period === 'daily' ? date : addDays(getWeekStart(date), 6);
}

/** False for an expired or future quest, and for one whose template was removed. */
export function isQuestCurrent(quest, date) {
  return (
    TEMPLATES_BY_ID.has(quest.templateId) &&
    quest.periodStart <= date &&
    date <= quest.periodEnd
  );
}

function shuffleTemplates(templates, seed) {
  return templates
    .map(template => ({template, order: hashToInteger(seed + template.id)}))
    .sort((first, second) => first.order - second.order)
    .map(({template}) => template);
}

function preferDistinctDestinations(templates) {
  const isFirstOfDestination = template =>
    templates.find(other => other.destination === template.destination) ===
    template;
  return [
    ...templates.filter(isFirstOfDestination),
    ...templates.filter(template => !isFirstOfDestination(template)),
  ];
}

/**
 * Returns the quests, without ids, of the period that contains `date`. Each
 * target fits what `player` can do on the free plan in the rest of the period.
 */
export function generateQuests({period, date, installId, player}) {
  const periodStart = getPeriodStart(period, date);
  const periodEnd = getPeriodEnd(period, date);
  const dayCount = countDaysBetween(date, periodEnd) + 1;
  const capacities = {
    ...computeQuestCapacities(player, dayCount),
    claimDailyQuest:
      dayCount * QUEST_COUNTS.daily - player.claimedDailyQuestCount,
  };

  const feasibleTemplates = QUEST_TEMPLATES.filter(
    template => template.period === period,
  ).flatMap(template => {
    const {metric, target, minTarget = target} = template;
    const feasibleTarget = Math.min(target, capacities[metric] ?? Infinity);
    return feasibleTarget >= minTarget
      ? [{...template, target: feasibleTarget}]
      : [];
  });

  return preferDistinctDestinations(
    shuffleTemplates(feasibleTemplates, periodStart + installId),
  )
    .slice(0, QUEST_COUNTS[period])
    .map(({id, target}) => ({
      templateId: id,
      period,
      periodStart,
      periodEnd,
      target,
      progressKeys: [],
      isClaimed: false,
    }));
}

/** Counts each of `keys` once toward the current quests that measure `metric`. */
export function advanceQuests(quests, {date, metric, keys}) {
  const advancedQuests = quests.map(quest => {
    if (
      !isQuestCurrent(quest, date) ||
      TEMPLATES_BY_ID.get(quest.templateId).metric !== metric
    ) {
      return quest;
    }
    const distinctKeys = new Set([...quest.progressKeys, ...keys]);
    const progressKeys = [...distinctKeys].slice(0, quest.target);
    return progressKeys.length > quest.progressKeys.length
      ? {...quest, progressKeys}
      : quest;
  });
  const isChanged = advancedQuests.some(
    (quest, index) => quest !== quests[index],
  );
  return isChanged ? advancedQuests : quests;
}

/**
 * Drops old quests. Those of `maxRecordedDate` always stay: it is the only
 * date with claimed quests that can become today again.
 */
export function pruneQuests(quests, maxRecordedDate) {
  return quests.filter(
    (quest, index) =>
      index >= quests.length - RECENT_QUEST_COUNT ||
      (maxRecordedDate !== null && isQuestCurrent(quest, maxRecordedDate)),
  );
}

function getQuestState({isClaimed, progressKeys, target}) {
  if (isClaimed) {
    return 'claimed';
  }
  return progressKeys.length >= target ? 'completed' : 'active';
}

/** Joins a stored quest with its template, for display. */
export function describeQuest(quest) {
  const {title, icon, destination, metric} = TEMPLATES_BY_ID.get(
    quest.templateId,
  );
  return {
    id: quest.id,
    title: title.replace('{target}', quest.target),
    icon,
    destination,
    metric,
    target: quest.target,
    progress: quest.progressKeys.length,
    state: getQuestState(quest),
    xpReward: XP_REWARDS.quest[quest.period],
  };
}
