import GLYPH_MAP from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import BADGES from '../../data/badges.json';
import {countToNextCollectionBadge} from './badges';

// Three starter scans show 9 fragrances, and a first reveal adds one.
const MAX_FIRST_DAY_COLLECTED_COUNT = 10;

test.each(['id', 'title', 'icon', 'description'])(
  '46 badges each have their own %s',
  field => {
    expect(new Set(BADGES.map(badge => badge[field])).size).toBe(46);
  },
);

test('every badge icon is in the icon font', () => {
  expect(BADGES.filter(badge => !GLYPH_MAP[badge.icon])).toEqual([]);
});

test('every badge title fits a column of the grid', () => {
  expect(BADGES.filter(badge => badge.title.length > 11)).toEqual([]);
});

test("every collection threshold exceeds a free user's first-day count", () => {
  const thresholds = BADGES.filter(badge =>
    ['collection', 'regions', 'families'].includes(badge.category),
  ).map(badge => badge.criteria.threshold);
  expect(Math.min(...thresholds)).toBeGreaterThan(
    MAX_FIRST_DAY_COLLECTED_COUNT,
  );
});

test.each([
  [87, 13],
  [100, 200],
  [578, null],
])('countToNextCollectionBadge(%i) is %s', (collectedCount, expected) => {
  expect(countToNextCollectionBadge(collectedCount)).toBe(expected);
});
