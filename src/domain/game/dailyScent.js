import {hashToInteger} from './hash';

/** Returns the first uncollected fragrance from the hashed index on, or the hashed one if all are collected. */
export function pickDailyFragrance({date, installId, fragrances, collection}) {
  const hashedIndex = hashToInteger(date + installId) % fragrances.length;
  for (let offset = 0; offset < fragrances.length; offset++) {
    const fragrance = fragrances[(hashedIndex + offset) % fragrances.length];
    if (!collection[fragrance.id]) {
      return fragrance;
    }
  }
  return fragrances[hashedIndex];
}
