import {
  createFragrance,
  createVibe,
} from '../../../dev/testing/matchingFixtures';
import {findSimilarFragrances} from './similarFragrances';

const FRAGRANCE = createFragrance();
const SAME_NOTES = createFragrance({id: 'same-notes'});
const OTHER_TOP_NOTE = createFragrance({
  id: 'other-top-note',
  topNotes: ['Lemon'],
});

test('findSimilarFragrances excludes the fragrance itself', () => {
  expect(findSimilarFragrances(FRAGRANCE, [FRAGRANCE], 3)).toEqual([]);
});

test('findSimilarFragrances returns the closest candidates up to count', () => {
  expect(
    findSimilarFragrances(FRAGRANCE, [OTHER_TOP_NOTE, SAME_NOTES], 1),
  ).toEqual([SAME_NOTES]);
});

test('findSimilarFragrances excludes a candidate that lacks the main family', () => {
  const candidate = createFragrance({
    id: 'amber',
    families: ['amber', 'spicy'],
  });
  expect(findSimilarFragrances(FRAGRANCE, [candidate], 3)).toEqual([]);
});

test('findSimilarFragrances excludes a candidate that shares only a family', () => {
  const candidate = createFragrance({
    id: 'citrus',
    families: ['citrus', 'woody'],
    topNotes: ['Lime'],
    heartNotes: ['Mint'],
    baseNotes: ['Cedar'],
    vibeVector: createVibe({brightness: 0.9, energy: 0.9}),
  });
  expect(findSimilarFragrances(FRAGRANCE, [candidate], 3)).toEqual([]);
});
