import {FRAGRANCES} from '../data/catalog';
import {FAMILIES, REGIONS} from '../data/taxonomy';
import {DEFAULT_ATLAS_FILTER, filterAtlas, sortAtlas} from './atlasFilter';

const [FIRST_REGION, SECOND_REGION] = REGIONS;
const [FIRST_FAMILY, SECOND_FAMILY] = FAMILIES;

function createFragrance(name, region, families) {
  return {...FRAGRANCES[0], id: name, name, region, families};
}

const ALPHA = createFragrance('Alpha', FIRST_REGION, [FIRST_FAMILY]);
const BETA = createFragrance('Beta', FIRST_REGION, [
  SECOND_FAMILY,
  FIRST_FAMILY,
]);
const GAMMA = createFragrance('Gamma', SECOND_REGION, [FIRST_FAMILY]);

describe('sortAtlas', () => {
  test('orders the collected fragrances newest first', () => {
    const collection = {Alpha: {collectedAt: 1}, Gamma: {collectedAt: 2}};

    const {collected} = sortAtlas([ALPHA, BETA, GAMMA], collection);

    expect(collected).toEqual([GAMMA, ALPHA]);
  });

  test('orders the locked fragrances by region, then by main family', () => {
    const {locked} = sortAtlas([GAMMA, BETA, ALPHA], {});

    expect(locked).toEqual([ALPHA, BETA, GAMMA]);
  });

  test('omits a collected fragrance from the locked ones', () => {
    const {locked} = sortAtlas([ALPHA, BETA], {Alpha: {collectedAt: 1}});

    expect(locked).toEqual([BETA]);
  });
});

describe('filterAtlas', () => {
  const atlas = {collected: [BETA], locked: [ALPHA, GAMMA]};
  const applyFilter = filter =>
    filterAtlas(atlas, {...DEFAULT_ATLAS_FILTER, ...filter});

  test.each([
    [
      'the default filter lists collected before locked',
      {},
      [BETA, ALPHA, GAMMA],
    ],
    ['region excludes other regions', {region: FIRST_REGION}, [BETA, ALPHA]],
    [
      'family matches only the main family',
      {family: FIRST_FAMILY},
      [ALPHA, GAMMA],
    ],
    [
      'region and family combine',
      {region: FIRST_REGION, family: FIRST_FAMILY},
      [ALPHA],
    ],
    [
      'isCollectedOnly excludes locked fragrances',
      {isCollectedOnly: true},
      [BETA],
    ],
    ['query finds a collected fragrance', {query: 'beta'}, [BETA]],
    ['query does not find a locked fragrance', {query: 'gamma'}, []],
    ['a blank query excludes nothing', {query: ' '}, [BETA, ALPHA, GAMMA]],
  ])('%s', (_, filter, expectedFragrances) => {
    expect(applyFilter(filter).shownFragrances).toEqual(expectedFragrances);
  });

  test('the counts cover the whole group, regardless of query', () => {
    expect(applyFilter({region: FIRST_REGION, query: 'gamma'})).toMatchObject({
      collectedCount: 1,
      totalCount: 2,
    });
  });

  test('groupName joins region and family', () => {
    const {groupName} = applyFilter({region: 'French', family: 'woody'});

    expect(groupName).toBe('French woody');
  });
});
