import {FREE_RESULT_COUNT} from '../quota';
import {countFreeSlots} from '../wardrobe';

// Every fragrance in the catalog lists at least this many different notes.
const MIN_NOTES_PER_FRAGRANCE = 3;

/**
 * Returns, for each quest metric that has a limit, the progress that a free
 * user is certain to be able to make in `dayCount` days, today included.
 */
export function computeQuestCapacities(player, dayCount) {
  const laterDayCount = dayCount - 1;
  const matchCount = player.remainingMatchCount + laterDayCount;
  const revealCount = laterDayCount + (player.isScentRevealed ? 0 : 1);
  // Only a reveal is certain to collect: a scan can repeat known fragrances.
  const newFragranceCount = Math.min(revealCount, player.uncollectedCount);
  const maxNewFragranceCount = revealCount + matchCount * FREE_RESULT_COUNT;
  const openableCount = Math.max(
    player.collectedCount + newFragranceCount,
    matchCount > 0 ? FREE_RESULT_COUNT : 0,
  );
  const scanCount = player.storedScanCount + matchCount;

  return {
    scan: matchCount,
    scanDay: laterDayCount + Math.min(player.remainingMatchCount, 1),
    reveal: revealCount,
    collect: newFragranceCount,
    save: Math.min(
      countFreeSlots(player.wardrobeItemCount),
      openableCount - player.everSavedCount,
    ),
    viewDetail: openableCount,
    shareCard: openableCount,
    viewNote: MIN_NOTES_PER_FRAGRANCE,
    // Collecting removes hints, so only those that cannot disappear count.
    viewHint: player.uncollectedCount - maxNewFragranceCount,
    reopenScan: player.storedScanCount,
    rankWardrobe: player.wardrobeItemCount > 0 ? scanCount : 0,
  };
}
