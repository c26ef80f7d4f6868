// The shares of the bonus; they sum to 1.
const BONUS_WEIGHTS = {
  style: 0.65,
  families: 0.2,
  season: 0.05,
  intensity: 0.1,
};
// Credit for an archetype's first, second and third family.
const PREFERENCE_CREDITS = [1, 0.9, 0.8];
// The part of that credit that a family earns when it is not the fragrance's main one.
const SECONDARY_FAMILY_FACTOR = 0.65;
// Credit when just one of the chosen style and the fragrance's style is unisex.
const UNISEX_FRAGRANCE_CREDIT = 0.9;
const UNISEX_WEARER_CREDIT = 0.2;

function computeStyleCredit(chosenStyle, style) {
  if (chosenStyle === null || chosenStyle === style) {
    return 1;
  }
  if (style === 'unisex') {
    return UNISEX_FRAGRANCE_CREDIT;
  }
  return chosenStyle === 'unisex' ? UNISEX_WEARER_CREDIT : 0;
}

function computeFamilyCredit(preferredFamilies, families) {
  return preferredFamilies.reduce((bestCredit, family, preferenceIndex) => {
    if (!families.includes(family)) {
      return bestCredit;
    }
    const factor = family === families[0] ? 1 : SECONDARY_FAMILY_FACTOR;
    return Math.max(bestCredit, factor * PREFERENCE_CREDITS[preferenceIndex]);
  }, 0);
}

/** The catalog has no measured strength; warm, dense and dark scents project most. */
function estimateIntensity({warmth, saturation, brightness}) {
  return (warmth + saturation + (1 - brightness)) / 3;
}

/** Returns how well a fragrance suits the quiz answers, graded from 0 to 1. */
export function computeArchetypeBonus(taste, fragrance) {
  const {style, families, season, vibeVector} = fragrance;
  const intensityDifference = Math.abs(
    taste.intensity - estimateIntensity(vibeVector),
  );
  return (
    BONUS_WEIGHTS.style * computeStyleCredit(taste.style, style) +
    BONUS_WEIGHTS.families * computeFamilyCredit(taste.families, families) +
    BONUS_WEIGHTS.season * (season.includes(taste.season) ? 1 : 0) +
    BONUS_WEIGHTS.intensity * (1 - intensityDifference)
  );
}
