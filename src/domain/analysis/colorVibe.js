import {computeActivity, computeHeat, computeTint, getChroma} from './color';
import {createVibeVector} from './vibeVector';

// The typical value and spread of each statistic over everyday photos.
const STATISTIC_NORMS = {
  heat: {mean: -0.32, deviation: 0.38},
  activity: {mean: -0.05, deviation: 0.42},
  lightness: {mean: 47, deviation: 18},
  chroma: {mean: 19, deviation: 12},
  contrast: {mean: 21, deviation: 6},
  tint: {mean: -1, deviation: 9},
  variety: {mean: 16, deviation: 8},
};

// Each axis is a logistic function of the standardized statistics.
const AXIS_MODELS = {
  warmth: {bias: -0.1, weights: {heat: 1.35, lightness: -0.2}},
  brightness: {bias: 0, weights: {lightness: 1.5}},
  saturation: {bias: 0.25, weights: {chroma: 1.3}},
  calm: {bias: 0, weights: {chroma: -0.6, contrast: -0.2, activity: -0.3}},
  energy: {
    bias: 0.1,
    weights: {
      activity: 0.3,
      variety: 0.7,
      chroma: 0.2,
      heat: -0.3,
      lightness: 0.3,
    },
  },
  elegance: {
    bias: -0.1,
    weights: {chroma: -0.6, lightness: -0.3, tint: 0.6, activity: 0.2},
  },
};

/** Returns weighted means over the bins, and the standard deviations of lightness (`contrast`) and of hue and chroma (`variety`). */
export function computeColorStatistics(weightedBins) {
  const getMean = getValue =>
    weightedBins.reduce((sum, bin) => sum + bin.weight * getValue(bin), 0);
  const getVariance = channel => {
    const mean = getMean(bin => bin[channel]);
    return getMean(bin => (bin[channel] - mean) ** 2);
  };
  return {
    heat: getMean(computeHeat),
    activity: getMean(computeActivity),
    tint: getMean(computeTint),
    lightness: getMean(bin => bin.l),
    chroma: getMean(getChroma),
    contrast: Math.sqrt(getVariance('l')),
    variety: Math.sqrt(getVariance('a') + getVariance('b')),
  };
}

export function computeColorVibe(statistics) {
  return createVibeVector(axis => {
    const {bias, weights} = AXIS_MODELS[axis];
    let logit = bias;
    for (const [name, weight] of Object.entries(weights)) {
      const {mean, deviation} = STATISTIC_NORMS[name];
      logit += (weight * (statistics[name] - mean)) / deviation;
    }
    return 1 / (1 + Math.exp(-logit));
  });
}
