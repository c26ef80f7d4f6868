import BADGES from '../../data/badges.json';
import {AXES, FAMILIES, REGIONS} from '../../data/taxonomy';
import {getLevel} from './levels';

/** Returns the current value of every `criteria.metric` in badges.json. */
export function computeBadgeMetrics({progress, bestStreak, atlasProgress}) {
  const {total, regions, families} = atlasProgress;
  const {daily, weekly} = progress.claimedQuestCounts;
  return {
    scanCount: progress.scanCount,
    saveCount: progress.saveCount,
    questCount: daily + weekly,
    weeklyQuestCount: weekly,
    level: getLevel(progress.xp),
    bestStreak,
    collectedCount: total.collectedCount,
    ...Object.fromEntries([
      ...REGIONS.map(name => [`region:${name}`, regions[name].collectedCount]),
      ...FAMILIES.map(name => [
        `family:${name}`,
        families[name].collectedCount,
      ]),
      ...AXES.map(axis => [`mood:${axis}`, progress.moodScanCounts[axis] ?? 0]),
    ]),
  };
}

/** `earnedBadges` maps a badge id to the date on which it was earned. */
export function findNewBadges(metrics, earnedBadges) {
  return BADGES.filter(
    ({id, criteria}) =>
      !earnedBadges[id] && metrics[criteria.metric] >= criteria.threshold,
  );
}

export function getBadgesWithProgress(metrics, earnedBadges) {
  return BADGES.map(badge => {
    const {metric, threshold} = badge.criteria;
    const earnedDate = earnedBadges[badge.id] ?? null;
    const progress = earnedDate
      ? threshold
      : Math.min(metrics[metric], threshold);
    return {...badge, progress, earnedDate};
  });
}

/** Returns null when no collection badge is left. */
export function countToNextCollectionBadge(collectedCount) {
  const nextBadge = BADGES.find(
    ({criteria}) =>
      criteria.metric === 'collectedCount' &&
      criteria.threshold > collectedCount,
  );
  return nextBadge ? nextBadge.criteria.threshold - collectedCount : null;
}
