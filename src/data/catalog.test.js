import {differenceCiede2000} from 'culori';
import {FRAGRANCES, getFragrance} from './catalog';
import {HOUSE_ALIASES} from './houseAliases';
import {AXES, FAMILIES, REGIONS, STYLES} from './taxonomy';

const MAX_COLOR_DIFFERENCE = 10;

function countFragrances(predicate) {
  return FRAGRANCES.filter(predicate).length;
}

function computeSeasonMean(axis, season) {
  const values = FRAGRANCES.filter(fragrance =>
    fragrance.season.includes(season),
  ).map(({vibeVector}) => vibeVector[axis]);
  return values.reduce((sum, value) => sum + value) / values.length;
}

test('getFragrance finds a record by id', () => {
  expect(getFragrance('terre-dhermes-hermes')).toMatchObject({
    name: 'Terre d’Hermès',
    house: 'Hermès',
  });
});

test.each(['removed-id', 'constructor'])(
  'getFragrance returns undefined for the unknown id %s',
  id => {
    expect(getFragrance(id)).toBeUndefined();
  },
);

test.each([
  ['Western', 170],
  ['French', 160],
  ['Brazilian', 98],
  ['German', 90],
  ['Mexican', 60],
])('the %s region has %i records', (region, expectedCount) => {
  expect(countFragrances(fragrance => fragrance.region === region)).toBe(
    expectedCount,
  );
});

test.each(REGIONS)('no house exceeds two fifths of the %s region', region => {
  const houses = FRAGRANCES.filter(
    fragrance => fragrance.region === region,
  ).map(({house}) => house);
  const recordCounts = houses.map(
    house => houses.filter(other => other === house).length,
  );
  expect(Math.max(...recordCounts) / houses.length).toBeLessThanOrEqual(0.4);
});

test.each(FAMILIES)('%s is the main family of at least 25 records', family => {
  expect(
    countFragrances(({families}) => families[0] === family),
  ).toBeGreaterThanOrEqual(25);
});

test.each(STYLES)('the %s style has at least a fifth of the records', style => {
  const recordCount = countFragrances(fragrance => fragrance.style === style);
  expect(recordCount / FRAGRANCES.length).toBeGreaterThanOrEqual(0.2);
});

test.each(AXES)('the %s axis spans 0 to 1', axis => {
  const values = FRAGRANCES.map(({vibeVector}) => vibeVector[axis]);
  expect([Math.min(...values), Math.max(...values)]).toEqual([0, 1]);
});

test('no two vectors are equal', () => {
  const vectors = FRAGRANCES.map(({vibeVector}) => JSON.stringify(vibeVector));
  expect(new Set(vectors).size).toBe(FRAGRANCES.length);
});

test('winter scents are warmer than summer scents', () => {
  expect(
    computeSeasonMean('warmth', 'winter') -
      computeSeasonMean('warmth', 'summer'),
  ).toBeGreaterThan(0.2);
});

test('winter scents are darker than summer scents', () => {
  expect(
    computeSeasonMean('brightness', 'summer') -
      computeSeasonMean('brightness', 'winter'),
  ).toBeGreaterThan(0.2);
});

test.each([
  ['navy', '#1B2A49'],
  ['black', '#111111'],
  ['gray', '#8E8E8E'],
  ['denim', '#4A6A92'],
  ['beige', '#D8C8AC'],
  ['white', '#FAFAFA'],
])('at least 25 records have an affinity for %s', (_, hex) => {
  const computeDifference = differenceCiede2000();
  const recordCount = countFragrances(({colorAffinity}) =>
    colorAffinity.some(
      color => computeDifference(color, hex) < MAX_COLOR_DIFFERENCE,
    ),
  );
  expect(recordCount).toBeGreaterThanOrEqual(25);
});

test('every search alias belongs to a house in the catalog', () => {
  expect(FRAGRANCES.map(({house}) => house)).toEqual(
    expect.arrayContaining(Object.keys(HOUSE_ALIASES)),
  );
});
