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
};

function addXp(progress, amount) {
  const celebration = createLevelCelebration(progress.xp, progress.xp + amount);
  progress.xp += amount;
  if (celebration) {
    progress.celebrations.push(celebration);
  }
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
    .addCase(dailyScentRevealed, progress => {
      addXp(progress, XP_REWARDS.reveal);
    })
    .addCase(fragranceSaved, (progress, {payload}) => {
      if (payload.isFirstSave) {
        progress.saveCount += 1;
        addXp(progress, XP_REWARDS.save);
      }
    })
    .addCase(questClaimed, (progress, {payload}) => {
      const {period} = payload.quest;
      progress.claimedQuestCounts[period] += 1;
      addXp(progress, XP_REWARDS.quest[period]);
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
    .addCase(clockCorrected, ({earnedBadges}, {payload}) => {
      for (const [badgeId, date] of Object.entries(earnedBadges)) {
        earnedBadges[badgeId] = clampDate(date, payload.maxDate);
      }
    })
    .addCase(progressReset, () => INITIAL_PROGRESS),
);
