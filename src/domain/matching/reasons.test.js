import fc from 'fast-check';
import {
  PROPERTY_OPTIONS,
  analysisArbitrary,
  createAnalysis,
  createFragrance,
  createVibe,
} from '../../../dev/testing/matchingFixtures';
import {FRAGRANCES} from '../../data/catalog';
import {
  MILD_AXIS_WORDS,
  REASON_TEMPLATES,
  STRONG_AXIS_WORDS,
} from '../../data/reasonPhrases';
import {getColorName} from '../analysis/colorNames';
import {explainMatches} from './reasons';

const CATALOG_PROPERTY_OPTIONS = {...PROPERTY_OPTIONS, numRuns: 10};

function explainMatch(analysisOverrides, fragranceOverrides) {
  return explainMatches(createAnalysis(analysisOverrides), [
    createFragrance(fragranceOverrides),
  ])[0];
}

function includesWord(reason, {adjectives, nouns}) {
  return [...adjectives, ...nouns].some(word =>
    reason.toLowerCase().includes(word),
  );
}

function createTemplatePattern(templates) {
  return new RegExp(`^(${templates.join('|').replace(/\{\w+\}/g, '.+')})$`);
}

test('the axes are the two that are highest in both vectors', () => {
  const {axes} = explainMatch(
    {features: createVibe({warmth: 1, calm: 0.6, elegance: 0.8})},
    {vibeVector: createVibe({energy: 1, calm: 0.7, elegance: 0.7})},
  );
  expect(axes).toEqual(['elegance', 'calm']);
});

test('a reason names both shared axes', () => {
  const mentionsAxis = (reason, axis) =>
    includesWord(reason, STRONG_AXIS_WORDS[axis]) ||
    includesWord(reason, MILD_AXIS_WORDS[axis]);
  fc.assert(
    fc.property(analysisArbitrary, analysis =>
      explainMatches(analysis, FRAGRANCES).every(({reason, axes}) =>
        axes.every(axis => mentionsAxis(reason, axis)),
      ),
    ),
    CATALOG_PROPERTY_OPTIONS,
  );
});

describe.each(['saturation', 'brightness'])(
  'a fragrance with high %s',
  axis => {
    const vibeVector = createVibe({calm: 0.8, [axis]: 0.9});

    test('gets a mild word when the photo has a moderate value', () => {
      const features = createVibe({calm: 0.8, [axis]: 0.45});
      const {reason} = explainMatch({features}, {vibeVector});
      expect(includesWord(reason, MILD_AXIS_WORDS[axis])).toBe(true);
    });

    test('gets a strong word when the photo has a high value', () => {
      const {reason} = explainMatch({features: vibeVector}, {vibeVector});
      expect(includesWord(reason, STRONG_AXIS_WORDS[axis])).toBe(true);
    });
  },
);

test('a reason names a palette color', () => {
  fc.assert(
    fc.property(analysisArbitrary, analysis => {
      const colorNames = analysis.paletteHex.map(getColorName);
      return explainMatches(analysis, FRAGRANCES).every(({reason}) =>
        colorNames.some(name => reason.includes(name)),
      );
    }),
    CATALOG_PROPERTY_OPTIONS,
  );
});

test('a reason names the palette color that the fragrance shares', () => {
  const {reason} = explainMatch({
    paletteHex: ['#1B2A4D', '#C0664A'],
    paletteWeights: [0.7, 0.3],
  });
  expect(reason).toContain('terracotta');
});

test('a reason skips a color with a weight of 0.04', () => {
  const {reason} = explainMatch({
    paletteHex: ['#2388D0', '#C0664A'],
    paletteWeights: [0.96, 0.04],
  });
  expect(reason).toContain('azure');
});

test('adjacent cards name different colors when both match', () => {
  const paletteHex = ['#C0664A', '#D98E24'];
  const fragrance = createFragrance({colorAffinity: paletteHex});
  const [first, second] = explainMatches(
    createAnalysis({paletteHex, paletteWeights: [0.6, 0.4]}),
    [fragrance, fragrance],
  );
  expect(`${first.reason} ${second.reason}`).toMatch(/terracotta.+amber/);
});

test('a color with both qualities gets a simile', () => {
  expect(explainMatch().reason).toMatch(
    createTemplatePattern(REASON_TEMPLATES.simile),
  );
});

test('a cool color is not itself called warm', () => {
  const {reason} = explainMatch(
    {paletteHex: ['#1B2A4D']},
    {colorAffinity: ['#1B2A4D']},
  );
  expect(reason).toMatch(createTemplatePattern(REASON_TEMPLATES.shared));
});

test('a fragrance with an opposite vector is described as a loose match', () => {
  const {reason} = explainMatch(
    {},
    {vibeVector: createVibe({energy: 1, brightness: 1})},
  );
  expect(reason).toMatch(createTemplatePattern(REASON_TEMPLATES.loose));
});

test.each([
  ['simile', '#C0664A', '#C0664A'],
  ['shared', '#0E162E', '#0E162E'],
  ['loose', '#0E162E', '#F6E03A'],
])(
  '578 identical fragrances get distinct %s reasons',
  (_, photoHex, fragranceHex) => {
    const fragrances = FRAGRANCES.map(() =>
      createFragrance({colorAffinity: [fragranceHex]}),
    );
    const explanations = explainMatches(
      createAnalysis({paletteHex: [photoHex]}),
      fragrances,
    );
    expect(new Set(explanations.map(({reason}) => reason)).size).toBe(578);
  },
);

test('the five reasons of a scan have at most 75 characters', () => {
  const fragrancesArbitrary = fc.subarray(FRAGRANCES, {
    minLength: 5,
    maxLength: 5,
  });
  fc.assert(
    fc.property(
      analysisArbitrary,
      fragrancesArbitrary,
      (analysis, fragrances) =>
        explainMatches(analysis, fragrances).every(
          ({reason}) => reason.length <= 75,
        ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('templates refer to the user only as "your"', () => {
  expect(Object.values(REASON_TEMPLATES).flat().join(' ')).not.toMatch(
    /\byou(rs|rself)?\b/i,
  );
});
