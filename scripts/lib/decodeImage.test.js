import path from 'node:path';
import sharp from 'sharp';
import {AXES} from '../../src/data/taxonomy';
import {analyzePhoto} from '../../src/domain/analysis/analyzePhoto';
import {decodeImage} from './decodeImage';

const SAMPLE_PATH = path.join(__dirname, '../../dev/samples/sunset.jpg');

function createGrayPng(width, height) {
  return sharp({create: {width, height, channels: 3, background: '#808080'}})
    .toColorspace('b-w')
    .png()
    .toBuffer();
}

test('decodeImage downscales the long side to 512 px', async () => {
  const {width, height} = await decodeImage(await createGrayPng(4000, 500));
  expect([width, height]).toEqual([512, 64]);
});

test('decodeImage expands grayscale to RGBA', async () => {
  const {pixels} = await decodeImage(await createGrayPng(16, 16));
  expect(Array.from(pixels.subarray(0, 4))).toEqual([128, 128, 128, 255]);
});

test('decodeImage rejects a side under 16 px', async () => {
  await expect(decodeImage(await createGrayPng(100, 15))).rejects.toThrow(
    'got 100x15',
  );
});

// Each row is the transform that a camera applies when it writes that tag.
test.each([
  [1, 0, false],
  [2, 0, true],
  [3, 180, false],
  [4, 180, true],
  [5, 270, true],
  [6, 270, false],
  [7, 90, true],
  [8, 90, false],
])(
  'EXIF orientation %i gives the analysis of the upright photo',
  async (orientation, angle, isMirrored) => {
    const upright = await sharp(SAMPLE_PATH).resize(300).png().toBuffer();
    const tagged = await sharp(upright)
      .flop(isMirrored)
      .rotate(angle)
      .withMetadata({orientation})
      .png()
      .toBuffer();
    expect(analyzePhoto(await decodeImage(tagged), null)).toEqual(
      analyzePhoto(await decodeImage(upright), null),
    );
  },
);

test.each([
  ['progressive JPEG', image => image.jpeg({progressive: true})],
  ['WebP', image => image.webp()],
  ['Display P3', image => image.withIccProfile('p3').jpeg()],
])('re-encoding as %s moves no axis by 0.02', async (_, encodeImage) => {
  const encoded = await encodeImage(sharp(SAMPLE_PATH)).toBuffer();
  const expected = analyzePhoto(await decodeImage(SAMPLE_PATH), null).features;
  const actual = analyzePhoto(await decodeImage(encoded), null).features;
  const differences = AXES.map(axis => Math.abs(actual[axis] - expected[axis]));
  expect(Math.max(...differences)).toBeLessThan(0.02);
});
