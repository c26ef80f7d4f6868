import {
  createImage,
  createSceneProbabilities,
  createStripedImage,
} from '../../../dev/testing/imageFixtures';
import {analyzePhoto} from './analyzePhoto';

function analyzeColors(hexColors) {
  return analyzePhoto(createStripedImage(hexColors), null);
}

test('analyzePhoto rejects a fully transparent image', () => {
  expect(() => analyzeColors(['#FF000000'])).toThrow('no opaque pixels');
});

test.each([
  ['black', ['#000000', '#080706']],
  ['white', ['#FFFFFF', '#FAFAF8']],
])('analyzePhoto rejects a near-%s frame', (_, hexColors) => {
  expect(() => analyzeColors(hexColors)).toThrow('blank frame');
});

test('analyzePhoto rejects a black frame with under 1% of lit pixels', () => {
  const image = createImage((x, y) =>
    x < 0.08 && y < 0.08 ? '#FFD27A' : '#000000',
  );
  expect(() => analyzePhoto(image, null)).toThrow('blank frame');
});

test('analyzePhoto accepts a night shot with 4% of lit pixels', () => {
  const image = createImage((x, y) =>
    x < 0.2 && y < 0.2 ? '#FFD27A' : '#000000',
  );
  expect(analyzePhoto(image, null).paletteHex).toContain('#FFD27A');
});

test('analyzePhoto accepts a frame that is half black and half white', () => {
  expect(analyzeColors(['#000000', '#FFFFFF']).paletteHex).toHaveLength(2);
});

test('analyzePhoto ignores the transparent pixels around a cut-out', () => {
  const image = createImage(x =>
    Math.abs(x - 0.5) < 0.2 ? '#1B2A4D' : '#FF000000',
  );
  const probabilities = createSceneProbabilities({dress: 1});
  expect(analyzePhoto(image, probabilities)).toMatchObject({
    paletteHex: ['#1B2A4D'],
    paletteWeights: [1],
  });
});

test('analyzePhoto returns a result that survives JSON storage', () => {
  const analysis = analyzeColors(['#C0664A', '#1B2A4D']);
  expect(JSON.parse(JSON.stringify(analysis))).toStrictEqual(analysis);
});

test.each([
  ['warmth', ['#CB6224'], ['#2388D0']],
  ['brightness', ['#E8E7E6'], ['#2B2B2C']],
  ['saturation', ['#C42A8C'], ['#A07C8E']],
  ['calm', ['#A9C4DA', '#B2B8BE'], ['#DB2A1E', '#F6E03A', '#111111']],
  ['energy', ['#DB2A1E', '#F6E03A'], ['#8B7D70']],
  ['elegance', ['#151413', '#2B2B2C'], ['#A6CE39', '#F5821F']],
])(
  'analyzePhoto gives more %s to %j than to %j',
  (axis, higherColors, lowerColors) => {
    expect(analyzeColors(higherColors).features[axis]).toBeGreaterThan(
      analyzeColors(lowerColors).features[axis] + 0.3,
    );
  },
);

test.each([
  ['Warm & Cozy', '#7A4126'],
  ['Cool & Calm', '#7F97AE'],
  ['Neutral & Bright', '#E8E7E6'],
  ['Neutral & Elegant', '#1C1C1C'],
  ['Cool & Vivid', '#1F4BB5'],
])('analyzePhoto labels the mood %s for %s', (moodLabel, hex) => {
  expect(analyzeColors([hex]).moodLabel).toBe(moodLabel);
});
