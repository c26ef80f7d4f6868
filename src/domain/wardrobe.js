export const FREE_WARDROBE_LIMIT = 5;

/** Zero also for a lapsed Pro user who holds more than the limit. */
export function countFreeSlots(itemCount) {
  return Math.max(0, FREE_WARDROBE_LIMIT - itemCount);
}

export function canSaveToWardrobe(itemCount, isPro) {
  return isPro || countFreeSlots(itemCount) > 0;
}
