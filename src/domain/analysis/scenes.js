import SCENE_LABELS from '../../data/sceneLabels.json';
import {OUTFIT_LABELS, SCENES} from '../../data/scenes';
import {createVibeVector} from './vibeVector';

const MIN_NAMED_PROBABILITY = 0.9;
// Between these summed probabilities of the outfit labels, the subject moves
// from the whole frame to the clothes.
const OUTFIT_PROBABILITY = {min: 0.15, max: 0.55};

/** Pairs the model's output with its labels, most probable first. No output gives no predictions. */
export function getScenePredictions(sceneProbabilities) {
  return Array.from(sceneProbabilities ?? [], (probability, labelIndex) => ({
    label: SCENE_LABELS[labelIndex],
    probability,
  })).sort((first, second) => second.probability - first.probability);
}

/** Returns the label to show to the user, or null if the model is unsure. */
export function getConfidentSceneLabel([best]) {
  return best?.probability >= MIN_NAMED_PROBABILITY && best.label !== 'other'
    ? best.label
    : null;
}

export function getSceneName(sceneLabel) {
  return SCENES[sceneLabel]?.name ?? null;
}

/** Returns how far to treat the photo as an outfit, from 0 to 1. */
export function computeOutfitShare(predictions) {
  const {min, max} = OUTFIT_PROBABILITY;
  const outfitProbability = predictions
    .filter(({label}) => OUTFIT_LABELS.includes(label))
    .reduce((sum, {probability}) => sum + probability, 0);
  return Math.min(Math.max((outfitProbability - min) / (max - min), 0), 1);
}

/** Moves `colorVibe` toward each scene's vibe, by its probability times its weight. */
export function blendSceneVibes(colorVibe, predictions) {
  const knownPredictions = predictions.filter(({label}) => label in SCENES);
  return createVibeVector(axis =>
    knownPredictions.reduce((value, {label, probability}) => {
      const {vibe, weight} = SCENES[label];
      return value + probability * weight * (vibe[axis] - colorVibe[axis]);
    }, colorVibe[axis]),
  );
}
