import {computeColorOverlap, createSwatches} from './colorOverlap';

const NAVY = '#1B2A4D';
const AMBER = '#D98E24';

function computeOverlap(weightsByHex, colorAffinity) {
  const swatches = createSwatches({
    paletteHex: Object.keys(weightsByHex),
    paletteWeights: Object.values(weightsByHex),
  });
  return computeColorOverlap(swatches, colorAffinity);
}

test('computeColorOverlap is 1 for the same colors', () => {
  expect(
    computeOverlap({[NAVY]: 0.5, [AMBER]: 0.5}, [AMBER, NAVY]),
  ).toBeCloseTo(1);
});

test('computeColorOverlap is low for opposite colors', () => {
  expect(computeOverlap({[NAVY]: 1}, [AMBER])).toBeLessThan(0.2);
});

test('computeColorOverlap counts a swatch by its weight', () => {
  const palette = {[NAVY]: 0.8, [AMBER]: 0.2};
  expect(computeOverlap(palette, [NAVY])).toBeGreaterThan(
    computeOverlap(palette, [AMBER]),
  );
});

test('computeColorOverlap barely changes when a swatch splits into two shades', () => {
  const colorAffinity = ['#39506C', AMBER];
  expect(
    computeOverlap({'#18274A': 0.5, '#1E2D50': 0.5}, colorAffinity),
  ).toBeCloseTo(computeOverlap({[NAVY]: 1}, colorAffinity), 1);
});

test('computeColorOverlap finds a shaded green nearer to green than to gray', () => {
  const palette = {'#3A5230': 1};
  expect(computeOverlap(palette, ['#4F8A3A'])).toBeGreaterThan(
    computeOverlap(palette, ['#4B4B4B']),
  );
});
