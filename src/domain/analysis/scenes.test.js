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

test('SCENES has an entry for every model label except other', () => {
  expect(Object.keys(SCENES)).toEqual(
    SCENE_LABELS.filter(label => label !== 'other'),
  );
});

test('getSceneName returns the display name', () => {
  expect(getSceneName('living_room')).toBe('Living room');
});

test.each([
  ['beach', {beach: 0.9, desert: 0.1}],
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

test('computeOutfitShare sums the outfit labels', () => {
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

test('blendSceneVibes moves an axis toward the scene by probability times weight', () => {
  const {vibe, weight} = SCENES.desert;
  const {warmth} = blendSceneVibes(
    COLOR_VIBE,
    createPredictions({desert: 0.5, other: 0.5}),
  );
  expect(warmth).toBeCloseTo(0.1 + 0.5 * weight * (vibe.warmth - 0.1));
});
