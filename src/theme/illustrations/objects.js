import {
  createFill,
  createStroke,
  drawBlossom,
  drawCircle,
  drawHill,
  drawRect,
} from './shapes';

export const OBJECTS = {
  linen: {
    background: ['#B7DDF0', '#EFF8F7'],
    layers: [
      createFill('#BBDD95', drawHill(136, 8)),
      createStroke('#7B8A94', 1.5, 'M0 46Q80 58 160 46'),
      createFill(
        '#FFFFFF',
        'M20 49L86 52Q84 86 94 114Q58 124 28 114Q18 84 20 49Z',
      ),
      createFill(
        '#F6E9D4',
        'M98 52L140 49Q138 78 146 98Q124 106 104 100Q96 78 98 52Z',
      ),
      createStroke('#8DB9D6', 2, 'M27 104Q58 113 89 104'),
      createStroke('#B97F55', 3, 'M28 45V55M78 47V57M105 47V57M133 45V55'),
    ],
  },
  bouquet: {
    background: ['#F3E8FA', '#FDEFF0'],
    layers: [
      createFill('#E3CFE0', drawRect(0, 132, 160, 28)),
      createStroke('#4F8F52', 2.5, 'M80 108L54 70M80 108V54M80 108L108 70'),
      createFill(
        '#6FA862',
        'M76 100Q56 102 46 88Q66 84 76 100ZM84 100Q104 102 114 88Q94 84 84 100Z',
      ),
      createFill('#F79A8B', drawBlossom(53, 68, 16)),
      createFill('#A98BDB', drawBlossom(108, 68, 16)),
      createFill('#D9487A', drawBlossom(80, 54, 19)),
      createFill(
        '#FFE08A',
        drawCircle(53, 68, 5),
        drawCircle(108, 68, 5),
        drawCircle(80, 54, 6),
      ),
      createFill(
        '#00857C',
        'M70 100H90Q88 108 96 118Q102 134 90 140H70Q58 134 64 118Q72 108 70 100Z',
      ),
    ],
  },
  bakery: {
    background: ['#FBE6C4', '#F3CC9B'],
    layers: [
      createFill('#B97F55', drawRect(0, 126, 160, 34)),
      createFill(
        '#FFFFFF',
        'M26 112H134Q130 120 88 120L94 136H66L72 120Q30 120 26 112Z',
      ),
      createFill('#7A4526', drawRect(40, 74, 80, 38)),
      createFill('#E9B872', drawRect(40, 96, 80, 6)),
      createFill(
        '#FFF8EC',
        'M40 74Q40 64 50 64H110Q120 64 120 74V80a8 8 0 0 1 -16 0a8 8 0 0 1 -16 0a8 8 0 0 1 -16 0a8 8 0 0 1 -16 0a8 8 0 0 1 -16 0Z',
      ),
      createFill(
        '#C93F45',
        drawCircle(60, 60, 6),
        drawCircle(80, 59, 7),
        drawCircle(100, 60, 6),
      ),
    ],
  },
  campfire: {
    background: ['#1E1C38', '#5A3350'],
    layers: [
      createFill('#F79A3C26', drawCircle(80, 96, 54)),
      createFill('#1B1626', drawHill(128, 6)),
      createStroke('#8F5C36', 9, 'M50 130L110 116M50 116L110 130'),
      createFill(
        '#F2662E',
        'M80 44Q84 66 98 78Q112 98 98 112Q80 124 62 112Q48 96 62 76Q64 84 68 86Q66 62 80 44Z',
      ),
      createFill(
        '#FFD35C',
        'M80 80Q98 102 90 112Q80 119 70 112Q62 100 80 80Z',
        drawCircle(104, 54, 1.8),
        drawCircle(56, 50, 1.5),
        drawCircle(26, 38, 1),
        drawCircle(136, 34, 1.2),
      ),
    ],
  },
  outfit: {
    background: ['#DCEBF3', '#F3F0EA'],
    layers: [
      createStroke(
        '#8F5C36',
        2.5,
        'M74 22A6 6 0 1 1 80 28V32L58 44M80 32L102 44',
      ),
      createFill(
        '#8E2440',
        'M64 40H70Q80 56 90 40H96Q100 62 92 78L114 138Q80 148 46 138L68 78Q60 62 64 40Z',
      ),
      createFill('#E0B25A', drawRect(67, 75, 26, 6)),
    ],
  },
  room: {
    background: ['#DCE8D4', '#EEF1E2'],
    layers: [
      createFill('#C79B6D', drawRect(0, 126, 160, 34)),
      createStroke('#3A2F2A', 2.5, 'M80 0V30M56 124V136M104 124V136'),
      createFill('#E9AE1C', 'M62 48A18 18 0 0 1 98 48Z'),
      createFill('#12837A', 'M54 84Q54 72 66 72H94Q106 72 106 84V112H54Z'),
      createFill(
        '#00665F',
        'M42 102a8 8 0 0 1 16 0V110H102V102a8 8 0 0 1 16 0V126H42Z',
      ),
      createFill('#F6E2B3', 'M68 88L90 86L92 108H70Z'),
    ],
  },
};
