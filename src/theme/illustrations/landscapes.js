import {
  createFill,
  createStroke,
  drawBlossom,
  drawCircle,
  drawHill,
  drawPine,
  drawRect,
} from './shapes';

const TREE_TRUNK = 'M80 126V84M80 104L64 88M80 98L96 82';
const TREE_CROWN = [
  drawCircle(58, 76, 21),
  drawCircle(102, 74, 22),
  drawCircle(80, 56, 25),
].join('');
const CITY_WINDOWS = [
  [14, 92],
  [24, 104],
  [14, 116],
  [54, 66],
  [66, 78],
  [54, 90],
  [66, 102],
  [54, 114],
  [96, 104],
  [130, 84],
  [140, 96],
  [130, 108],
];

export const LANDSCAPES = {
  coast: {
    background: ['#A9DFF0', '#FFF4DC'],
    layers: [
      createFill('#FFFBEA', drawCircle(118, 50, 15)),
      createFill('#2C86B8', drawRect(0, 86, 160, 74)),
      createFill('#FFFFFF', 'M50 50V82H30ZM54 58L68 82H54Z'),
      createFill('#C2462A', 'M28 85H70L64 92H35Z'),
      createFill('#68C3DA', drawHill(104, 8)),
      createFill('#FFFFFF', drawHill(118, -12)),
      createFill('#F0D9A8', drawHill(124, -14)),
    ],
  },
  woods: {
    background: ['#EEF4D9', '#B9D6A5'],
    layers: [
      createFill('#FFFBEA', drawCircle(84, 48, 14)),
      createFill(
        '#9DC08B',
        drawPine(14, 112, 56),
        drawPine(66, 112, 50),
        drawPine(100, 114, 46),
        drawPine(150, 114, 58),
        drawHill(110, 6),
      ),
      createFill('#5D8C50', drawHill(124, -10)),
      createStroke('#5B3E28', 5, 'M38 120V138M122 122V142'),
      createFill('#2B5A3C', drawPine(38, 126, 88), drawPine(122, 130, 76)),
      createFill('#2B4A34', drawHill(142, 12)),
    ],
  },
  garden: {
    background: ['#FFE9EC', '#FFF6DF'],
    layers: [
      createFill('#BBD99B', drawHill(118, 12)),
      createStroke(
        '#4F8F52',
        3,
        'M40 150Q44 116 38 86M82 150Q78 104 84 62M124 150Q120 120 126 92',
      ),
      createFill(
        '#4F8F52',
        'M81 118Q84 96 106 98Q102 118 81 118ZM80 106Q76 88 58 88Q60 106 80 106Z',
        drawHill(142, -10),
      ),
      createFill('#E56B91', drawBlossom(84, 60, 22)),
      createFill('#A98BDB', drawBlossom(38, 84, 16)),
      createFill('#F79A6B', drawBlossom(126, 90, 17)),
      createFill(
        '#FFE08A',
        drawCircle(84, 60, 7),
        drawCircle(38, 84, 5),
        drawCircle(126, 90, 5),
      ),
    ],
  },
  city: {
    background: ['#6F74AE', '#FBC69A'],
    layers: [
      createFill('#FFF1D6', drawCircle(108, 50, 11)),
      createFill(
        '#6A5F92',
        drawRect(0, 70, 20, 90),
        drawRect(30, 62, 24, 98),
        drawRect(78, 76, 26, 84),
        drawRect(140, 58, 20, 102),
      ),
      createFill(
        '#25274A',
        drawRect(6, 84, 32, 76),
        'M46 58H54V48H61L63 28L65 48H72V58H80V160H46Z',
        drawRect(86, 96, 28, 64),
        drawRect(122, 76, 30, 84),
        drawRect(0, 132, 160, 28),
      ),
      createFill(
        '#FFDE7A',
        ...CITY_WINDOWS.map(([x, y]) => drawRect(x, y, 5, 6)),
      ),
    ],
  },
  spring: {
    background: ['#DDF1F5', '#F7FBE6'],
    layers: [
      createFill('#BBDD95', drawHill(118, 10)),
      createFill('#F7B9CB', TREE_CROWN),
      createStroke('#7B5B3C', 5, TREE_TRUNK),
      createFill(
        '#FFFFFF',
        drawBlossom(56, 72, 6),
        drawBlossom(80, 50, 7),
        drawBlossom(106, 70, 6),
        drawBlossom(84, 72, 4),
      ),
      createFill('#8CC271', drawHill(134, -10)),
      createFill('#F7B9CB', drawBlossom(30, 120, 4), drawBlossom(126, 104, 4)),
    ],
  },
  summer: {
    background: ['#FFD966', '#FFF3CF'],
    layers: [
      createFill('#F79A3C', drawCircle(116, 56, 19)),
      createFill('#3FB2CE', drawRect(0, 92, 160, 68)),
      createFill('#F6E2B3', drawHill(114, 10)),
      createStroke('#7B5B3C', 3, 'M58 72V130'),
      createFill('#E5533D', 'M18 80A42 42 0 0 1 98 80Z'),
      createFill('#FFFFFF', 'M44 80Q46 58 58 51Q70 58 72 80Z'),
      createFill('#00857C', 'M72 126H116L126 136H80Z'),
    ],
  },
  autumn: {
    background: ['#F8D9AE', '#FDF0DC'],
    layers: [
      createFill('#D9A05B', drawHill(118, -10)),
      createFill('#D9662B', TREE_CROWN),
      createFill('#EE9A3A', drawCircle(70, 54, 13), drawCircle(108, 72, 10)),
      createStroke('#5E3823', 5, TREE_TRUNK),
      createFill(
        '#A4502A',
        drawHill(134, 10),
        'M30 98q10 0 10 10q-10 0 -10 -10ZM132 98q0 10 -10 10q0 -10 10 -10Z',
      ),
    ],
  },
  winter: {
    background: ['#7F9CC9', '#E3EEF8'],
    layers: [
      createFill('#6F8BB8', 'M-10 120L46 52L92 108L118 76L170 124Z'),
      createFill('#FFFFFF', 'M46 52L62 72L52 69L45 77L38 69L30 72Z'),
      createFill('#E8F0FA', drawHill(116, 10)),
      createFill('#27525A', drawPine(112, 128, 58), drawPine(140, 126, 38)),
      createFill(
        '#FFFFFF',
        drawHill(132, -10),
        drawCircle(18, 48, 2.5),
        drawCircle(80, 42, 3),
        drawCircle(98, 62, 2),
        drawCircle(138, 46, 3),
        drawCircle(60, 22, 2),
        drawCircle(118, 20, 2),
      ),
    ],
  },
  desert: {
    background: ['#EAA866', '#FDF1DD'],
    layers: [
      createFill('#FFF6E6', drawCircle(104, 58, 15)),
      createFill('#E29B52', drawHill(84, 16)),
      createFill('#C86C32', drawHill(102, -14)),
      createFill('#A84F2A', drawHill(120, 12)),
      createFill('#5E2B25', drawHill(142, -8)),
    ],
  },
};
