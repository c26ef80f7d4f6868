import {
  compressChroma,
  computeActivity,
  computeHeat,
  expandChroma,
  getSquaredDistance,
} from './color';

test('computeHeat is -0.5 for gray', () => {
  expect(computeHeat({l: 50, a: 0, b: 0})).toBe(-0.5);
});

test('computeHeat follows the formula of Ou et al.', () => {
  // Chroma 50 at a hue of 53.13 degrees.
  expect(computeHeat({l: 50, a: 30, b: 40})).toBeCloseTo(0.813, 3);
});

test('computeActivity follows the formula of Ou et al.', () => {
  expect(computeActivity({l: 80, a: 3, b: 73})).toBeCloseTo(0.9, 3);
});

test('expandChroma reverses compressChroma', () => {
  const color = {l: 50, a: 60, b: -45};
  const compression = {gain: 1.4, halfGainChroma: 80};
  const restored = expandChroma(
    compressChroma(color, compression),
    compression,
  );
  expect(getSquaredDistance(restored, color)).toBeCloseTo(0);
});
