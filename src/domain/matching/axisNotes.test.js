import {createFragrance} from '../../../dev/testing/matchingFixtures';
import {FRAGRANCES} from '../../data/catalog';
import {describeAxisNotes} from './axisNotes';

test('describeAxisNotes names the strongest note of each axis', () => {
  expect(describeAxisNotes(createFragrance(), ['warmth', 'calm'])).toBe(
    'Benzoin brings the warmth, and sandalwood keeps it calm.',
  );
});

test('describeAxisNotes names a note once when it is the strongest on both axes', () => {
  const sentence = describeAxisNotes(createFragrance(), [
    'brightness',
    'energy',
  ]);
  expect(sentence.match(/bergamot/gi)).toHaveLength(1);
});

test.each([
  ['Aldehydes', 'aldehydes lend the polish'],
  ['Iris', 'iris lends the polish'],
  ['Turkish rose', 'Turkish rose lends the polish'],
])('describeAxisNotes writes %s as "%s"', (noteName, expectedClause) => {
  const fragrance = createFragrance({topNotes: [noteName]});
  expect(describeAxisNotes(fragrance, ['warmth', 'elegance'])).toContain(
    expectedClause,
  );
});

test('describeAxisNotes writes a sentence for every catalog record', () => {
  for (const fragrance of FRAGRANCES) {
    expect(describeAxisNotes(fragrance, ['saturation', 'energy'])).toMatch(
      /^[A-Z].+ depth.+ spark\.$/,
    );
  }
});
