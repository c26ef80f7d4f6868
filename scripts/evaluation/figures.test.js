import {createAnalysis} from '../../dev/testing/matchingFixtures';
import {ARCHETYPES} from '../../src/data/archetypes';
import {FRAGRANCES} from '../../src/data/catalog';
import {computeAccuracyFigures, computeVarietyFigures} from './figures';

function createScan({mainFamilies, sceneLabel, expectedScene = 'forest'}) {
  const matches = mainFamilies.map(family => ({
    fragranceId: FRAGRANCES.find(({families}) => families[0] === family).id,
  }));
  return {
    analysis: createAnalysis({sceneLabel}),
    scenes: [{label: sceneLabel ?? 'other'}],
    matches: Object.fromEntries(
      Object.keys(ARCHETYPES).map(id => [id, matches]),
    ),
    labels: {
      scenes: [expectedScene],
      fittingFamilies: ['green', 'woody'],
      clashingFamilies: ['gourmand'],
    },
  };
}

const SCANS = [
  createScan({
    mainFamilies: ['green', 'woody', 'amber', 'gourmand'],
    sceneLabel: 'forest',
  }),
  createScan({
    mainFamilies: ['green', 'gourmand', 'musky', 'woody'],
    sceneLabel: null,
  }),
];

test.each([
  ['fittingFamily', 3 / 6],
  ['clashingFamily', 1 / 6],
  ['sceneAccuracy', 1 / 2],
  ['namedScenePrecision', 1],
])('computeAccuracyFigures computes %s', (figureName, expected) => {
  expect(computeAccuracyFigures(SCANS)[figureName]).toBeCloseTo(expected);
});

test.each([
  ['mostFrequentFragrance', 1],
  ['distinctFragrances', 5 / 6],
  ['mostCommonMood', 1],
])('computeVarietyFigures computes %s', (figureName, expected) => {
  expect(computeVarietyFigures(SCANS)[figureName]).toBeCloseTo(expected);
});

test.each([
  ['dress', 1],
  ['forest', 0],
])(
  'naming a %s photo as an outfit has a precision of %i',
  (expectedScene, expected) => {
    const scan = createScan({
      mainFamilies: ['green'],
      sceneLabel: 'outfit',
      expectedScene,
    });
    expect(computeAccuracyFigures([scan]).namedScenePrecision).toBe(expected);
  },
);
