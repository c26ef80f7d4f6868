import fc from 'fast-check';
import {
  PROPERTY_OPTIONS,
  createAnalysis,
  vibeArbitrary,
} from '../../../dev/testing/matchingFixtures';
import {AXES} from '../../data/taxonomy';
import {applyMood} from './mood';
import {sortAxes} from './vibeVector';

test('applyMood makes the chosen axis the highest', () => {
  fc.assert(
    fc.property(
      vibeArbitrary,
      fc.constantFrom(...AXES),
      (features, chosenAxis) => {
        const [moodAxis] = sortAxes(axis => features[axis]);
        const rematch = applyMood(
          createAnalysis({features, moodAxis}),
          chosenAxis,
        );
        expect(sortAxes(axis => rematch.features[axis])[0]).toBe(chosenAxis);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('applyMood keeps the temperature in the label', () => {
  expect(applyMood(createAnalysis(), 'energy').moodLabel).toBe(
    'Warm & Energetic',
  );
});

test('applyMood keeps the palette', () => {
  const analysis = createAnalysis();
  expect(applyMood(analysis, 'energy').paletteHex).toEqual(analysis.paletteHex);
});

test('applyMood returns the analysis unchanged for its own axis', () => {
  const analysis = createAnalysis();
  expect(applyMood(analysis, analysis.moodAxis)).toBe(analysis);
});
