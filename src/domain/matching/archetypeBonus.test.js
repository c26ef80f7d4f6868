import {
  createFragrance,
  createTaste,
} from '../../../dev/testing/matchingFixtures';
import {computeArchetypeBonus} from './archetypeBonus';

function computeBonus(tasteOverrides, fragranceOverrides) {
  return computeArchetypeBonus(
    createTaste(tasteOverrides),
    createFragrance(fragranceOverrides),
  );
}

test('a preferred main family earns more than a preferred secondary one', () => {
  expect(computeBonus({}, {families: ['woody', 'amber']})).toBeGreaterThan(
    computeBonus({}, {families: ['amber', 'woody']}),
  );
});

test('a preferred secondary family earns more than none', () => {
  expect(computeBonus({}, {families: ['amber', 'woody']})).toBeGreaterThan(
    computeBonus({}, {families: ['amber', 'spicy']}),
  );
});

test('the chosen season raises the bonus', () => {
  expect(computeBonus({season: 'autumn'})).toBeGreaterThan(
    computeBonus({season: 'summer'}),
  );
});

test('a warm, dark fragrance earns more for a high chosen intensity', () => {
  expect(computeBonus({intensity: 1})).toBeGreaterThan(
    computeBonus({intensity: 0}),
  );
});

test('the style outweighs family, season and intensity together', () => {
  const styleOnly = {
    style: 'feminine',
    families: ['citrus'],
    season: 'summer',
    intensity: 0,
  };
  expect(computeBonus(styleOnly, {style: 'feminine'})).toBeGreaterThan(
    computeBonus({style: 'masculine'}, {style: 'feminine'}),
  );
});

test('a unisex fragrance earns more than one of the opposite style', () => {
  expect(computeBonus({style: 'feminine'}, {style: 'unisex'})).toBeGreaterThan(
    computeBonus({style: 'feminine'}, {style: 'masculine'}),
  );
});

test.each(['masculine', 'feminine'])(
  'no style preference treats %s like unisex',
  style => {
    expect(computeBonus({style: null}, {style})).toBe(
      computeBonus({style: null}, {style: 'unisex'}),
    );
  },
);
