import {createReducer} from '@reduxjs/toolkit';
import {createLevelCelebration, XP_REWARDS} from '../../domain/game/levels';
import {clampDate} from '../../domain/calendar';
import {
  badgeEarned,
  celebrationDismissed,
  clockCorrected,
  dailyScentRevealed,
  fragranceSaved,
  progressReset,
  questClaimed,
  scanCompleted,
} from '../events';

const INITIAL_PROGRESS = {
  xp: 0,
  scanCount: 0,
  saveCount: 0,
  moodScanCounts: {},
  claimedQuestCounts: {daily: 0, weekly: 0},
  earnedBadges: {},
  celebrations: [],
  recentRewards: [],
};

// More than a week's reveals and quests.
const RECENT_REWARD_COUNT = 40;

function addXp(progress, amount) {
  const celebration = createLevelCelebration(progress.xp, progress.xp + amount);
  progress.xp += amount;
  if (celebration) {
    progress.celebrations.push(celebration);
  }
}

/**
 * Returns false for a reward that was paid already. The record stands beside the XP,
 * so it holds when the scents or the quests are unreadable.
 */
function recordReward(progress, id, date) {
  const {recentRewards} = progress;
  if (recentRewards.some(reward => reward.id === id && reward.date === date)) {
    return false;
  }
  progress.recentRewards = [...recentRewards, {id, date}].slice(
    -RECENT_REWARD_COUNT,
  );
  return true;
}

export const progressReducer = createReducer(INITIAL_PROGRESS, builder =>
  builder
    .addCase(scanCompleted, (progress, {payload}) => {
      const {moodAxis} = payload.scan;
      progress.scanCount += 1;
      progress.moodScanCounts[moodAxis] ??= 0;
      progress.moodScanCounts[moodAxis] += 1;
      addXp(progress, XP_REWARDS.scan);
    })
    .addCase(dailyScentRevealed, (progress, {payload}) => {
      if (recordReward(progress, 'dailyScent', payload.date)) {
        addXp(progress, XP_REWARDS.reveal);
      }
    })
    .addCase(fragranceSaved, (progress, {payload}) => {
      if (payload.isFirstSave) {
        progress.saveCount += 1;
        addXp(progress, XP_REWARDS.save);
      }
    })
    .addCase(questClaimed, (progress, {payload}) => {
      const {period, periodStart, templateId} = payload.quest;
      if (recordReward(progress, `${period}:${templateId}`, periodStart)) {
        progress.claimedQuestCounts[period] += 1;
        addXp(progress, XP_REWARDS.quest[period]);
      }
    })
    .addCase(badgeEarned, (progress, {payload: {badgeId, date}}) => {
      if (!progress.earnedBadges[badgeId]) {
        const id = `badge:${badgeId}`;
        progress.earnedBadges[badgeId] = date;
        progress.celebrations.push({id, type: 'badge', badgeId});
        addXp(progress, XP_REWARDS.badge);
      }
    })
    .addCase(celebrationDismissed, (progress, {payload}) => {
      progress.celebrations = progress.celebrations.filter(
        celebration => celebration.id !== payload,
      );
    })
    .addCase(clockCorrected, (progress, {payload}) => {
      const {earnedBadges, recentRewards} = progress;
      progress.recentRewards = recentRewards.filter(
        ({date}) => date <= payload.maxDate,
      );
      for (const [badgeId, date] of Object.entries(earnedBadges)) {
        earnedBadges[badgeId] = clampDate(date, payload.maxDate);
      }
    })
    .addCase(progressReset, () => INITIAL_PROGRESS),
);
