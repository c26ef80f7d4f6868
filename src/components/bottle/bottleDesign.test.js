import {FRAGRANCES} from '../../data/catalog';
import {getBottleDesign} from './bottleDesign';

test.each([
  ['Hermès', 'H'],
  ['Parfums de Marly', 'PM'],
  ['Dolce&Gabbana', 'DG'],
  ['4711', '4'],
  ['s.Oliver', 'S'],
])('the monogram of %s is %s', (house, expectedMonogram) => {
  expect(getBottleDesign({...FRAGRANCES[0], house}).monogram).toBe(
    expectedMonogram,
  );
});

test.each([
  ['body', 10],
  ['cap', 6],
  ['finish', 5],
])('the catalog uses every %s', (part, expectedCount) => {
  const usedParts = new Set(
    FRAGRANCES.map(fragrance => getBottleDesign(fragrance)[part]),
  );

  expect(usedParts.size).toBe(expectedCount);
});
