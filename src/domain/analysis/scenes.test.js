import {createSceneProbabilities} from '../../../dev/testing/imageFixtures';
import {createVibe} from '../../../dev/testing/matchingFixtures';
import SCENE_LABELS from '../../data/sceneLabels.json';
import {SCENES} from '../../data/scenes';
import {
  blendSceneVibes,
  computeOutfitShare,
  getConfidentSceneLabel,
  getSceneName,
  getScenePredictions,
} from './scenes';

const COLOR_VIBE = createVibe({});

function createPredictions(probabilitiesByLabel) {
  return getScenePredictions(createSceneProbabilities(probabilitiesByLabel));
}

function blendProbabilities(probabilitiesByLabel) {
  return blendSceneVibes(COLOR_VIBE, createPredictions(probabilitiesByLabel));
}

test('SCENES has an entry for every model label except other', () => {
  expect(Object.keys(SCENES)).toEqual(
    SCENE_LABELS.filter(label => label !== 'other'),
  );
});

test.each([
  ['living_room', 'Living room'],
  ['outfit', 'Outfit'],
])('getSceneName displays %s as %s', (sceneLabel, expectedName) => {
  expect(getSceneName(sceneLabel)).toBe(expectedName);
});

test.each([
  ['beach', {beach: 0.75, desert: 0.25}],
  ['outfit', {dress: 1}],
  ['outfit', {dress: 0.4, casual_outfit: 0.4, beach: 0.2}],
  [null, {dress: 0.3, casual_outfit: 0.3, beach: 0.4}],
  [null, {beach: 0.5, desert: 0.5}],
  [null, {other: 1}],
])('getConfidentSceneLabel returns %s for %j', (expected, probabilities) => {
  expect(getConfidentSceneLabel(createPredictions(probabilities))).toBe(
    expected,
  );
});

test('getConfidentSceneLabel returns null without model output', () => {
  expect(getConfidentSceneLabel(getScenePredictions(null))).toBeNull();
});

test('computeOutfitShare is 1 when the outfit labels sum to 0.6', () => {
  const predictions = createPredictions({
    dress: 0.3,
    casual_outfit: 0.3,
    beach: 0.4,
  });
  expect(computeOutfitShare(predictions)).toBe(1);
});

test('blendSceneVibes keeps the color vibe without model output', () => {
  expect(blendSceneVibes(COLOR_VIBE, [])).toEqual(COLOR_VIBE);
});

test('blendSceneVibes moves an axis toward a certain scene by its weight', () => {
  const {vibe, weight} = SCENES.desert;
  expect(blendProbabilities({desert: 1}).warmth).toBeCloseTo(
    0.1 + weight * (vibe.warmth - 0.1),
  );
});

test('blendSceneVibes divides the blend between equally probable labels', () => {
  const {vibe, weight} = SCENES.desert;
  const {warmth} = blendProbabilities({desert: 0.5, other: 0.5});
  expect(warmth).toBeCloseTo(0.1 + 0.5 * weight * (vibe.warmth - 0.1));
});

test('blendSceneVibes ignores noise in the probability of a dominant label', () => {
  expect(blendProbabilities({beach: 0.6})).toEqual(
    blendProbabilities({beach: 0.8}),
  );
});

test('blendSceneVibes ignores improbable labels', () => {
  expect(blendProbabilities({beach: 0.92, night: 0.08})).toEqual(
    blendProbabilities({beach: 0.92, desert: 0.08}),
  );
});
