import {formatHex} from 'culori';
import fc from 'fast-check';
import {
  createImage,
  createStripedImage,
} from '../../../dev/testing/imageFixtures';
import {
  PROPERTY_OPTIONS,
  hexArbitrary,
} from '../../../dev/testing/matchingFixtures';
import {buildHistogram} from './histogram';
import {extractPalette} from './palette';
import {weightBySubject} from './subject';

const GRADIENT_IMAGE = createImage((x, y) =>
  formatHex({mode: 'rgb', r: x, g: y, b: 0.4}),
);

function extractImagePalette(image) {
  return extractPalette(weightBySubject(buildHistogram(image), 0));
}

test('extractPalette returns 5 colors for a gradient', () => {
  expect(new Set(extractImagePalette(GRADIENT_IMAGE).paletteHex).size).toBe(5);
});

test('extractPalette is deterministic', () => {
  expect(extractImagePalette(GRADIENT_IMAGE)).toEqual(
    extractImagePalette(GRADIENT_IMAGE),
  );
});

test('extractPalette returns the exact colors of a flat image', () => {
  const hexColors = ['#1B2A4D', '#C0664A', '#F4EFE2'];
  const {paletteHex} = extractImagePalette(createStripedImage(hexColors));
  expect(paletteHex.sort()).toEqual(hexColors);
});

test('extractPalette merges colors that differ only by compression noise', () => {
  const image = createStripedImage(['#CF2020', '#D01F20', '#D0201F']);
  expect(extractImagePalette(image).paletteHex).toHaveLength(1);
});

test('extractPalette lists the dominant color first', () => {
  const image = createStripedImage(['#C0664A', '#2388D0', '#2388D0']);
  expect(extractImagePalette(image).paletteHex[0]).toBe('#2388D0');
});

test('extractPalette returns weights that sum to 1', () => {
  fc.assert(
    fc.property(
      fc.array(hexArbitrary, {minLength: 1, maxLength: 12}),
      hexColors => {
        const {paletteWeights} = extractImagePalette(
          createStripedImage(hexColors),
        );
        expect(
          paletteWeights.reduce((sum, weight) => sum + weight),
        ).toBeCloseTo(1);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
