import fc from 'fast-check';
import {
  PROPERTY_OPTIONS,
  analysisArbitrary,
  createAnalysis,
  createFragrance,
  createTaste,
  tasteArbitrary,
} from '../../../dev/testing/matchingFixtures';
import {FRAGRANCES} from '../../data/catalog';
import {AXES} from '../../data/taxonomy';
import {createVibeVector} from '../analysis/vibeVector';
import {computeArchetypeBonus} from './archetypeBonus';
import {computeColorOverlap, createSwatches} from './colorOverlap';
import {rankFragrances} from './rankFragrances';

function rankCandidates(options) {
  return rankFragrances({
    analysis: createAnalysis(),
    taste: createTaste(),
    fragrances: FRAGRANCES,
    ...options,
  });
}

function computeExpectedCosine(first, second) {
  const dotProduct = AXES.reduce(
    (sum, axis) => sum + first[axis] * second[axis],
    0,
  );
  return (
    dotProduct /
    Math.hypot(...Object.values(first)) /
    Math.hypot(...Object.values(second))
  );
}

test('vibeScore is 60% cosine, 25% color overlap and 15% archetype bonus', () => {
  fc.assert(
    fc.property(
      analysisArbitrary,
      tasteArbitrary,
      fc.constantFrom(...FRAGRANCES),
      (analysis, taste, fragrance) => {
        const cosine = computeExpectedCosine(
          analysis.features,
          fragrance.vibeVector,
        );
        const overlap = computeColorOverlap(
          createSwatches(analysis),
          fragrance.colorAffinity,
        );
        const bonus = computeArchetypeBonus(taste, fragrance);
        const [match] = rankFragrances({
          analysis,
          taste,
          fragrances: [fragrance],
        });
        expect(match.vibeScore).toBe(
          Math.round(100 * (0.6 * cosine + 0.25 * overlap + 0.15 * bonus)),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('vibeScore and its parts are integers from 0 to 100', () => {
  fc.assert(
    fc.property(analysisArbitrary, tasteArbitrary, (analysis, taste) =>
      rankCandidates({analysis, taste})
        .flatMap(({vibeScore, parts}) => [vibeScore, ...Object.values(parts)])
        .every(value => Number.isInteger(value) && value >= 0 && value <= 100),
    ),
    PROPERTY_OPTIONS,
  );
});

test('rankFragrances does not depend on the order of the candidates', () => {
  const fragrances = [...FRAGRANCES].reverse();
  fc.assert(
    fc.property(analysisArbitrary, analysis => {
      expect(rankCandidates({analysis, fragrances})).toEqual(
        rankCandidates({analysis}),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('rankFragrances sorts by descending score', () => {
  const scores = rankCandidates({count: FRAGRANCES.length}).map(
    match => match.vibeScore,
  );
  expect(scores).toEqual([...scores].sort((first, second) => second - first));
});

test('rankFragrances orders equal rounded scores by id', () => {
  const exactMatch = createFragrance({id: 'b'});
  const nearMatch = createFragrance({
    id: 'a',
    vibeVector: {...exactMatch.vibeVector, calm: 0.69},
  });
  const matches = rankCandidates({fragrances: [exactMatch, nearMatch]});
  expect(matches.map(match => match.fragranceId)).toEqual(['a', 'b']);
});

test('rankFragrances returns ranks 1 to 5 by default', () => {
  expect(rankCandidates().map(match => match.rank)).toEqual([1, 2, 3, 4, 5]);
});

test.each([0, 1, 4])(
  'rankFragrances returns all of %i candidates',
  candidateCount => {
    const fragrances = FRAGRANCES.slice(0, candidateCount);
    expect(rankCandidates({fragrances})).toHaveLength(candidateCount);
  },
);

test('rankFragrances gives an all-zero vector a mood part of 0', () => {
  const analysis = createAnalysis({features: createVibeVector(() => 0)});
  expect(rankCandidates({analysis})[0].parts.mood).toBe(0);
});
