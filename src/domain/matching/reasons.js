import {
  MILD_AXIS_WORDS,
  REASON_TEMPLATES,
  STRONG_AXIS_WORDS,
} from '../../data/reasonPhrases';
import {computeHeat, convertHexToLab, getChroma} from '../analysis/color';
import {getColorName} from '../analysis/colorNames';
import {getTemperature} from '../analysis/mood';
import {computeSalience} from '../analysis/subject';
import {sortAxes} from '../analysis/vibeVector';
import {capitalizeText} from '../formatting';
import {computeSwatchSimilarities, createSwatches} from './colorOverlap';

const MAX_REASON_LENGTH = 72;
// A swatch of less weight is background or skin, and is never named.
const MIN_NAMED_WEIGHT = 0.12;
// Discounts the color that the previous card named.
const REPEATED_COLOR_FACTOR = 0.4;
// Below either value a reason admits that the match is loose.
const MIN_SHARED_VALUE = 0.3;
const MIN_COLOR_SIMILARITY = 0.4;
// Below this shared value an axis gets mild words. A scene can lift a muted or
// dark photo a little above 0.5.
const MIN_STRONG_VALUE = 0.65;
// The limits within which a color can itself be called bright, vivid or calm.
const MIN_BRIGHT_LIGHTNESS = 60;
const MIN_VIVID_CHROMA = 25;
const MAX_CALM_CHROMA = 50;

const COLOR_PREDICATES = {
  warmth: color => getTemperature(computeHeat(color)) === 'Warm',
  brightness: color => color.l >= MIN_BRIGHT_LIGHTNESS,
  saturation: color => getChroma(color) >= MIN_VIVID_CHROMA,
  calm: color => getChroma(color) <= MAX_CALM_CHROMA,
  energy: color => getChroma(color) >= MIN_VIVID_CHROMA,
  elegance: () => true,
};

const WORD_COUNT = STRONG_AXIS_WORDS.warmth.adjectives.length;
const VARIANTS_PER_TEMPLATE = 2 * WORD_COUNT ** 2;
// From one card to the next, the template and both words change.
const CARD_STRIDE = VARIANTS_PER_TEMPLATE + WORD_COUNT + 1;

/** Prefers a large, colorful swatch among those close to the fragrance; with none, the largest. */
function findMatchedSwatch(swatches, colorAffinity, previousColorName) {
  const similarities = computeSwatchSimilarities(swatches, colorAffinity);
  const scores = swatches.map(({color, name, weight}, index) => {
    if (similarities[index] < MIN_COLOR_SIMILARITY) {
      return 0;
    }
    const repeatFactor = name === previousColorName ? REPEATED_COLOR_FACTOR : 1;
    return similarities[index] * weight * computeSalience(color) * repeatFactor;
  });
  const bestScore = Math.max(...scores);
  return {...swatches[scores.indexOf(bestScore)], isClose: bestScore > 0};
}

/** Returns what a photo and a fragrance share, and the words and templates that are true of it. */
function findSharedTraits(features, vibeVector, swatch) {
  const getSharedValue = axis => Math.min(features[axis], vibeVector[axis]);
  const axes = sortAxes(getSharedValue).slice(0, 2);
  const axisWords = axes.map(axis =>
    getSharedValue(axis) >= MIN_STRONG_VALUE
      ? STRONG_AXIS_WORDS[axis]
      : MILD_AXIS_WORDS[axis],
  );

  let templates = REASON_TEMPLATES.shared;
  if (getSharedValue(axes[1]) < MIN_SHARED_VALUE || !swatch.isClose) {
    templates = REASON_TEMPLATES.loose;
  } else if (axes.every(axis => COLOR_PREDICATES[axis](swatch.color))) {
    templates = REASON_TEMPLATES.simile;
  }
  return {axes, axisWords, colorName: swatch.name, templates};
}

/** Reads `variantIndex` as mixed-radix digits, lowest first: first word, second word, word order, template. */
function formatReason({axisWords, colorName, templates}, variantIndex) {
  const getDigit = (placeValue, radix) =>
    Math.floor(variantIndex / placeValue) % radix;
  const isReversed = getDigit(WORD_COUNT ** 2, 2) === 1;
  const templateIndex = getDigit(VARIANTS_PER_TEMPLATE, templates.length);
  const joinWords = partOfSpeech => {
    const words = axisWords.map(
      (wordLists, index) =>
        wordLists[partOfSpeech][getDigit(WORD_COUNT ** index, WORD_COUNT)],
    );
    return (isReversed ? words.reverse() : words).join(' and ');
  };
  return capitalizeText(
    templates[templateIndex]
      .replace('{adjectives}', joinWords('adjectives'))
      .replace('{nouns}', joinWords('nouns'))
      .replace('{color}', colorName),
  );
}

/** Returns the first unused variant that fits a card, or a longer one once those run out. */
function findUnusedReason(traits, firstVariantIndex, usedReasons) {
  const variantCount = traits.templates.length * VARIANTS_PER_TEMPLATE;
  let longReason;
  for (let offset = 0; offset < variantCount; offset++) {
    const reason = formatReason(traits, firstVariantIndex + offset);
    if (!usedReasons.has(reason)) {
      if (reason.length <= MAX_REASON_LENGTH) {
        return reason;
      }
      longReason ??= reason;
    }
  }
  return longReason;
}

/**
 * Returns `{reason, axes}` for each fragrance: its two strongest shared axes,
 * and a sentence that names them and one palette color. No sentence repeats.
 */
export function explainMatches(analysis, fragrances) {
  const swatches = createSwatches(analysis)
    .filter(({weight}) => weight >= MIN_NAMED_WEIGHT)
    .map(swatch => ({
      ...swatch,
      color: convertHexToLab(swatch.hex),
      name: getColorName(swatch.hex),
    }));
  // The palette picks the first template, so that successive scans read differently.
  const firstVariantIndex =
    parseInt(analysis.paletteHex[0].slice(1), 16) * VARIANTS_PER_TEMPLATE;
  const usedReasons = new Set();
  let previousColorName;
  return fragrances.map(({vibeVector, colorAffinity}, index) => {
    const swatch = findMatchedSwatch(
      swatches,
      colorAffinity,
      previousColorName,
    );
    const traits = findSharedTraits(analysis.features, vibeVector, swatch);
    const variantIndex = firstVariantIndex + index * CARD_STRIDE;
    const reason = findUnusedReason(traits, variantIndex, usedReasons);
    usedReasons.add(reason);
    previousColorName = swatch.name;
    return {reason, axes: traits.axes};
  });
}
