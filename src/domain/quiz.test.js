import {ARCHETYPES} from '../data/archetypes';
import {QUIZ_QUESTIONS} from '../data/quiz';
import {computeArchetype, getTaste} from './quiz';

const ANSWER_COMBINATIONS = QUIZ_QUESTIONS.reduce(
  (prefixes, {options}) =>
    prefixes.flatMap(prefix =>
      [...options.keys()].map(index => [...prefix, index]),
    ),
  [[]],
);
const ARCHETYPE_RESULTS = ANSWER_COMBINATIONS.map(computeArchetype);

test.each(Object.keys(ARCHETYPES))(
  'at least 5%% of answer combinations give %s',
  archetypeId => {
    const resultCount = ARCHETYPE_RESULTS.filter(
      id => id === archetypeId,
    ).length;

    expect(resultCount / ARCHETYPE_RESULTS.length).toBeGreaterThan(0.05);
  },
);

test('computeArchetype gives naturalist for woods and the forest palette', () => {
  expect(computeArchetype([1, 2, 0, 1, 3, 1])).toBe('naturalist');
});

test('getTaste combines the archetype families with the direct answers', () => {
  expect(getTaste([1, 2, 2, 0, 1, 0])).toEqual({
    families: ['green', 'woody', 'aromatic'],
    style: 'masculine',
    season: 'autumn',
    intensity: 0,
  });
});

test('getTaste gives a null style for no preference', () => {
  expect(getTaste([0, 0, 0, 0, 3, 0]).style).toBeNull();
});
