import {computeActivity, computeHeat, getChroma} from './color';
import {createVibeVector} from './vibeVector';

// The typical value and spread of each statistic over everyday photos.
const STATISTIC_NORMS = {
  heat: {mean: -0.3, deviation: 0.4},
  activity: {mean: 0.2, deviation: 0.6},
  lightness: {mean: 48, deviation: 19},
  chroma: {mean: 20, deviation: 13},
  contrast: {mean: 20, deviation: 7},
};

// Each axis is a logistic function of these standardized statistics.
const AXIS_COEFFICIENTS = {
  warmth: {heat: 1.5},
  brightness: {lightness: 1.6},
  saturation: {chroma: 1.4},
  calm: {chroma: -0.7, contrast: -0.5, activity: -0.3},
  energy: {activity: 0.5, chroma: 0.5, contrast: 0.3, lightness: 0.3},
  elegance: {chroma: -0.6, lightness: -0.5, activity: 0.3},
};

/** Returns weighted means over the bins; `contrast` is the standard deviation of lightness. */
export function computeColorStatistics(weightedBins) {
  const getMean = getValue =>
    weightedBins.reduce((sum, bin) => sum + bin.weight * getValue(bin), 0);
  const lightness = getMean(bin => bin.l);
  return {
    heat: getMean(computeHeat),
    activity: getMean(computeActivity),
    lightness,
    chroma: getMean(getChroma),
    contrast: Math.sqrt(getMean(bin => (bin.l - lightness) ** 2)),
  };
}

export function computeColorVibe(statistics) {
  return createVibeVector(axis => {
    let logit = 0;
    for (const [name, coefficient] of Object.entries(AXIS_COEFFICIENTS[axis])) {
      const {mean, deviation} = STATISTIC_NORMS[name];
      logit += (coefficient * (statistics[name] - mean)) / deviation;
    }
    return 1 / (1 + Math.exp(-logit));
  });
}
