import {
  createPortraitImage,
  createSceneProbabilities,
  createStripedImage,
} from '../../../dev/testing/imageFixtures';
import {createTaste} from '../../../dev/testing/matchingFixtures';
import {ARCHETYPES} from '../../data/archetypes';
import {FRAGRANCES, getFragrance} from '../../data/catalog';
import {AXES} from '../../data/taxonomy';
import {analyzePhoto} from '../analysis/analyzePhoto';
import {applyMood} from '../analysis/mood';
import {rankFragrances} from './rankFragrances';

const IMAGES = {
  beach: createStripedImage(['#9CCBEE', '#2FA7C9', '#5CC9D2', '#EADFC8']),
  forest: createStripedImage(['#7FA55A', '#3F6A2B', '#24472A', '#4A3F2C']),
  cafe: createStripedImage(['#2B1C14', '#C4801A', '#7A4126', '#47291B']),
  formal_outfit: createPortraitImage({clothesHex: '#17181C'}),
};

function analyzeScene(sceneLabel) {
  return analyzePhoto(
    IMAGES[sceneLabel],
    createSceneProbabilities({[sceneLabel]: 1}),
  );
}

function findTopFragrances(analysis, tasteOverrides) {
  const taste = createTaste(tasteOverrides);
  return rankFragrances({
    analysis,
    taste,
    fragrances: FRAGRANCES,
    count: 3,
  }).map(match => getFragrance(match.fragranceId));
}

test.each([
  ['beach', ['aquatic', 'citrus', 'aromatic']],
  ['forest', ['green', 'woody', 'aromatic']],
  ['cafe', ['gourmand', 'amber', 'spicy']],
  ['formal_outfit', ['leather', 'woody', 'aromatic']],
])(
  'a %s photo matches only %j for every archetype',
  (sceneLabel, expectedFamilies) => {
    const analysis = analyzeScene(sceneLabel);
    const mainFamilies = Object.values(ARCHETYPES)
      .flatMap(({families}) => findTopFragrances(analysis, {families}))
      .map(fragrance => fragrance.families[0]);
    expect(
      mainFamilies.filter(family => !expectedFamilies.includes(family)),
    ).toEqual([]);
  },
);

test('a feminine style answer excludes masculine matches for a dark suit', () => {
  const fragrances = findTopFragrances(analyzeScene('formal_outfit'), {
    style: 'feminine',
  });
  expect(fragrances.map(({style}) => style)).not.toContain('masculine');
});

test('the archetype changes the matches of one photo', () => {
  const analysis = analyzeScene('cafe');
  expect(
    findTopFragrances(analysis, {families: ARCHETYPES.epicure.families}),
  ).not.toEqual(
    findTopFragrances(analysis, {families: ARCHETYPES.maverick.families}),
  );
});

test.each(Object.keys(IMAGES))(
  'each of the six moods ranks a %s photo differently',
  sceneLabel => {
    const analysis = analyzeScene(sceneLabel);
    const rankings = AXES.map(axis =>
      findTopFragrances(applyMood(analysis, axis))
        .map(({id}) => id)
        .join(),
    );
    expect(new Set(rankings).size).toBe(AXES.length);
  },
);
