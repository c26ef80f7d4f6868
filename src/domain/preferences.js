import {getNote, NOTE_NAMES} from '../data/notes';
import {isWithinPriceTier} from './price';

/** An empty `regions` list allows every region. */
export const DEFAULT_PREFERENCES = {
  priceTier: null,
  regions: [],
  avoidedNotes: [],
};

/** A scan stores five matches, so preferences must leave at least that many. */
export const MIN_CANDIDATE_COUNT = 5;

export function hasActivePreferences({priceTier, regions, avoidedNotes}) {
  return priceTier !== null || regions.length > 0 || avoidedNotes.length > 0;
}

/**
 * Returns the note of `avoidedNotes` that `noteName` is a variant of, or null. The lexicon decides,
 * because names mislead: "Suede" is a leather, and "Lily of the valley" is not a lily.
 */
export function findAvoidedParent(noteName, avoidedNotes) {
  const {variantOf} = getNote(noteName);
  if (variantOf === undefined) {
    return null;
  }
  return avoidedNotes.includes(variantOf)
    ? variantOf
    : findAvoidedParent(variantOf, avoidedNotes);
}

export function isAvoidedNote(noteName, avoidedNotes) {
  return (
    avoidedNotes.includes(noteName) ||
    findAvoidedParent(noteName, avoidedNotes) !== null
  );
}

function hasAnyNote({topNotes, heartNotes, baseNotes}, noteNames) {
  return [topNotes, heartNotes, baseNotes].some(tier =>
    tier.some(noteName => noteNames.has(noteName)),
  );
}

/** Returns the fragrances that violate no preference, in order. An avoided note also excludes its variants. */
export function filterByPreferences(
  fragrances,
  {priceTier, regions, avoidedNotes},
) {
  const excludedNotes = new Set(
    NOTE_NAMES.filter(noteName => isAvoidedNote(noteName, avoidedNotes)),
  );
  return fragrances.filter(
    fragrance =>
      isWithinPriceTier(fragrance, priceTier) &&
      (regions.length === 0 || regions.includes(fragrance.region)) &&
      !hasAnyNote(fragrance, excludedNotes),
  );
}
