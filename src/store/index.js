export {FREE_WARDROBE_LIMIT} from '../domain/wardrobe';
export {createStore} from './createStore';
export {MAX_SCAN_COUNT} from './slices/scans';

export {
  celebrationDismissed as dismissCelebration,
  scanDeleted as deleteScan,
  streakNoticeDismissed as dismissStreakNotice,
} from './events';
export {dismissToast, setFooterHeight, showToast} from './slices/toast';
export {abandonPurchase, purchasePro, restorePurchases} from './thunks/billing';
export {deleteTemporaryFiles} from './thunks/files';
export {claimQuest, recordActivity, revealDailyScent} from './thunks/game';
export {retryStorageRead, startApp, stopApp} from './thunks/lifecycle';
export {openScan, rematchScan} from './thunks/results';
export {scanPhoto} from './thunks/scanPhoto';
export {
  completeQuiz,
  resetProgress,
  setPreferences,
  setReminderEnabled,
  setReminderTime,
} from './thunks/settings';
export {
  removeFromWardrobe,
  saveFragrance,
  undoRemoval,
} from './thunks/wardrobe';

export {
  selectAtlasProgress,
  selectCollectedFragrances,
  selectCollection,
  selectIsSaved,
  selectWardrobeItems,
} from './selectors/collection';
export {
  selectBadges,
  selectDailyScent,
  selectLevelProgress,
  selectNextCelebration,
  selectStreak,
  selectStreakNotice,
  selectWeekStrip,
} from './selectors/game';
export {
  selectDailyQuests,
  selectQuestDeadlines,
  selectWeeklyQuests,
} from './selectors/quests';
export {
  selectScanResults,
  selectScans,
  selectWardrobeMatches,
} from './selectors/scans';
export {
  selectFooterHeight,
  selectHasReadFailure,
  selectIsProfileRead,
  selectIsReady,
  selectToast,
  selectToday,
} from './selectors/session';
export {
  selectArchetype,
  selectCanScan,
  selectEntitlement,
  selectIsPro,
  selectPreferences,
  selectQuizAnswers,
  selectRemainingMatchCount,
  selectReminder,
} from './selectors/user';
