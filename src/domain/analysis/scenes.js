import SCENE_LABELS from '../../data/sceneLabels.json';
import {OUTFIT_LABELS, OUTFIT_SCENE, SCENES} from '../../data/scenes';
import {createVibeVector} from './vibeVector';

const MIN_NAMED_PROBABILITY = 0.7;
// Between these summed probabilities of the outfit labels, the subject moves
// from the whole frame to the clothes.
const OUTFIT_PROBABILITY = {min: 0.15, max: 0.55};
// A label is ignored below `min` and counts fully above `max`, because
// re-encoding a photo can move a probability by 0.1 or more.
const BLEND_PROBABILITY = {min: 0.1, max: 0.5};

/** Pairs the model's output with its labels, most probable first. No output gives no predictions. */
export function getScenePredictions(sceneProbabilities) {
  return Array.from(sceneProbabilities ?? [], (probability, labelIndex) => ({
    label: SCENE_LABELS[labelIndex],
    probability,
  })).sort((first, second) => second.probability - first.probability);
}

function sumOutfitProbabilities(predictions) {
  return predictions
    .filter(({label}) => OUTFIT_LABELS.includes(label))
    .reduce((sum, {probability}) => sum + probability, 0);
}

/** Returns the label to show to the user, or null if the model is unsure. */
export function getConfidentSceneLabel(predictions) {
  if (sumOutfitProbabilities(predictions) >= MIN_NAMED_PROBABILITY) {
    return OUTFIT_SCENE.label;
  }
  const [best] = predictions;
  return best?.probability >= MIN_NAMED_PROBABILITY && best.label !== 'other'
    ? best.label
    : null;
}

export function getSceneName(sceneLabel) {
  if (sceneLabel === OUTFIT_SCENE.label) {
    return OUTFIT_SCENE.name;
  }
  return SCENES[sceneLabel]?.name ?? null;
}

/** Maps `min` to 0 and `max` to 1, and clamps the result. */
function rescaleProbability(probability, {min, max}) {
  return Math.min(Math.max((probability - min) / (max - min), 0), 1);
}

/** Returns how far to treat the photo as an outfit, from 0 to 1. */
export function computeOutfitShare(predictions) {
  return rescaleProbability(
    sumOutfitProbabilities(predictions),
    OUTFIT_PROBABILITY,
  );
}

/** Returns each label's share of the blend. The shares sum to at most 1. */
function computeBlendShares(predictions) {
  const shares = predictions.map(({probability}) =>
    rescaleProbability(probability, BLEND_PROBABILITY),
  );
  const total = shares.reduce((sum, share) => sum + share, 0);
  return predictions.map(({label}, index) => ({
    label,
    share: shares[index] / Math.max(total, 1),
  }));
}

/** Moves `colorVibe` toward each scene's vibe, by its share of the blend times its weight. */
export function blendSceneVibes(colorVibe, predictions) {
  const sceneShares = computeBlendShares(predictions).filter(
    ({label}) => label in SCENES,
  );
  return createVibeVector(axis =>
    sceneShares.reduce((value, {label, share}) => {
      const {vibe, weight} = SCENES[label];
      return value + share * weight * (vibe[axis] - colorVibe[axis]);
    }, colorVibe[axis]),
  );
}
