import {
  createPortraitImage,
  createSceneProbabilities,
} from '../../../dev/testing/imageFixtures';
import {AXES} from '../../data/taxonomy';
import {analyzePhoto} from './analyzePhoto';

const NAVY = '#1B2A4D';
const ORANGE = '#F26522';
const SKIN_TONES = [
  '#F3D9C6',
  '#E5B59B',
  '#C68E6B',
  '#8D5A3B',
  '#604134',
  '#3B2219',
];

function analyzePortrait(colors, sceneLabel = 'casual_outfit') {
  return analyzePhoto(
    createPortraitImage(colors),
    createSceneProbabilities({[sceneLabel]: 1}),
  );
}

function computeLargestAxisRange(analyses) {
  return Math.max(
    ...AXES.map(axis => {
      const values = analyses.map(({features}) => features[axis]);
      return Math.max(...values) - Math.min(...values);
    }),
  );
}

test('the first palette color of an outfit photo is that of the clothes', () => {
  expect(
    analyzePortrait({clothesHex: NAVY, wallHex: ORANGE}).paletteHex[0],
  ).toBe(NAVY);
});

test('the first palette color of a room photo is that of the wall', () => {
  const analysis = analyzePortrait(
    {clothesHex: NAVY, wallHex: ORANGE},
    'living_room',
  );
  expect(analysis.paletteHex[0]).toBe(ORANGE);
});

test('recoloring the wall moves no axis of an outfit by 0.03', () => {
  const analyses = [ORANGE, '#FAFAFA', '#1B7F83'].map(wallHex =>
    analyzePortrait({clothesHex: NAVY, wallHex}),
  );
  expect(computeLargestAxisRange(analyses)).toBeLessThan(0.03);
});

test.each([NAVY, '#FAFAFA', '#B0172F', '#777674'])(
  'recoloring the skin moves no axis of a %s outfit by 0.05',
  clothesHex => {
    const analyses = SKIN_TONES.map(skinHex =>
      analyzePortrait({clothesHex, skinHex}),
    );
    expect(computeLargestAxisRange(analyses)).toBeLessThan(0.05);
  },
);

test('a camel coat is the first palette color although skin is similar', () => {
  expect(analyzePortrait({clothesHex: '#B98D5B'}).paletteHex[0]).toBe(
    '#B98D5B',
  );
});

test('a white outfit is the first palette color against a white wall', () => {
  const analysis = analyzePortrait({clothesHex: '#F2F2F2', wallHex: '#F2F2F2'});
  expect(analysis.paletteHex[0]).toBe('#F2F2F2');
});
