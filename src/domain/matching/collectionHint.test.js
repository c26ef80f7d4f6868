import {
  createFragrance,
  createVibe,
} from '../../../dev/testing/matchingFixtures';
import {getCollectionHint} from './collectionHint';

test('getCollectionHint names two colors and the highest mood', () => {
  const fragrance = createFragrance({
    colorAffinity: ['#24472A', '#F1E4C3', '#1B2A4D'],
    vibeVector: createVibe({calm: 0.9}),
  });
  expect(getCollectionHint(fragrance)).toBe(
    'Try a photo with forest green and cream tones and a calm mood.',
  );
});

test('getCollectionHint names two shades of one color once', () => {
  const fragrance = createFragrance({colorAffinity: ['#1B2A4D', '#1C2B4E']});
  expect(getCollectionHint(fragrance)).toContain('with navy tones');
});

test('getCollectionHint writes "an" before a vowel', () => {
  const fragrance = createFragrance({vibeVector: createVibe({elegance: 0.9})});
  expect(getCollectionHint(fragrance)).toContain('an elegant mood');
});
