// All coordinates are in a 120 x 160 view box, with the base at y = 148.
export const VIEW_BOX = '0 0 120 160';
export const ASPECT_RATIO = 120 / 160;
export const BASE_Y = 148;

/** `top` is the y of the shoulder, where the cap sits; `labelY` is the label's center. */
export const BODIES = {
  square: {
    path: 'M28 58H92L100 66V142L94 148H26L20 142V66Z',
    top: 58,
    labelY: 103,
  },
  tall: {
    path: 'M39 44H81Q87 44 87 50V143Q87 148 82 148H38Q33 148 33 143V50Q33 44 39 44Z',
    top: 44,
    labelY: 99,
  },
  apothecary: {
    path: 'M52 54H68C84 55 93 62 93 78V138Q93 148 83 148H37Q27 148 27 138V78C27 62 36 55 52 54Z',
    top: 54,
    labelY: 105,
  },
  orb: {
    path: 'M60 62C86 62 105 81 105 106C105 125 94 141 78 148H42C26 141 15 125 15 106C15 81 34 62 60 62Z',
    top: 62,
    labelY: 107,
    hasRoundLabel: true,
  },
  drop: {
    path: 'M54 46H66C67 70 94 92 94 119C94 136 84 148 72 148H48C36 148 26 136 26 119C26 92 53 70 54 46Z',
    top: 46,
    labelY: 115,
    hasRoundLabel: true,
  },
  oval: {
    path: 'M60 48C82 48 95 70 95 100C95 124 87 143 76 148H44C33 143 25 124 25 100C25 70 38 48 60 48Z',
    top: 48,
    labelY: 101,
    hasRoundLabel: true,
  },
  gem: {
    path: 'M38 60H82L106 92L80 148H40L14 92Z',
    facets:
      'M14 92H106M42 60L36 92L50 148M78 60L84 92L70 148M60 60L36 92L60 148L84 92Z',
    top: 60,
    labelY: 101,
    hasRoundLabel: true,
  },
  taper: {
    path: 'M28 54Q60 49 92 54Q98 55 97 61L85 143Q84 148 79 148H41Q36 148 35 143L23 61Q22 55 28 54Z',
    top: 52,
    labelY: 93,
  },
  pebble: {
    path: 'M36 76H84Q108 76 108 102V126Q108 148 86 148H34Q12 148 12 126V102Q12 76 36 76Z',
    top: 76,
    labelY: 112,
  },
  fluted: {
    path: 'M46 50H74Q90 50 90 66V141Q90 148 83 148H37Q30 148 30 141V66Q30 50 46 50Z',
    facets: 'M40 54V146M50 51V148M60 50V148M70 51V148M80 54V146',
    top: 50,
    labelY: 103,
  },
};

const NECK = 'M52 -8H68V1H52Z';

/** Paths relative to the body's shoulder, which is y = 0. */
export const CAPS = {
  block: `${NECK}M45 -27H75Q78 -27 78 -24V-10Q78 -7 75 -7H45Q42 -7 42 -10V-24Q42 -27 45 -27Z`,
  dome: `${NECK}M43 -7V-15A17 17 0 0 1 77 -15V-7Z`,
  sphere: `${NECK}M45.5 -20A14.5 14.5 0 0 1 74.5 -20A14.5 14.5 0 0 1 45.5 -20Z`,
  cylinder: `${NECK}M50 -33H70Q72 -33 72 -31V-9Q72 -7 70 -7H50Q48 -7 48 -9V-31Q48 -33 50 -33Z`,
  stopper: `${NECK}M51 -7L40 -22L47 -31H73L80 -22L69 -7Z`,
  disc: `${NECK}M42.5 -20H77.5A6.5 6.5 0 0 1 77.5 -7H42.5A6.5 6.5 0 0 1 42.5 -20Z`,
};

/** Left edge, highlight, base tone and right edge of a cap. */
export const FINISHES = {
  gold: ['#A9782B', '#F6E2A4', '#D4A64A', '#8D6220'],
  silver: ['#8A9197', '#F7F9FA', '#C3C9CE', '#737A80'],
  onyx: ['#15181A', '#5C6367', '#24292C', '#0B0D0E'],
  wood: ['#6B4226', '#C08B5C', '#8F5C36', '#53311A'],
  rose: ['#A8675A', '#F8D6C8', '#D99A88', '#8E5347'],
};

export const GLOSS_STOPS = [
  {offset: 0, stopColor: '#000000', stopOpacity: 0.1},
  {offset: 0.1, stopColor: '#FFFFFF', stopOpacity: 0.1},
  {offset: 0.2, stopColor: '#FFFFFF', stopOpacity: 0.55},
  {offset: 0.33, stopColor: '#FFFFFF', stopOpacity: 0.04},
  {offset: 0.8, stopColor: '#000000', stopOpacity: 0.07},
  {offset: 0.92, stopColor: '#FFFFFF', stopOpacity: 0.3},
  {offset: 1, stopColor: '#000000', stopOpacity: 0.12},
];

export const LABEL_COLOR = '#FFFDF8';
export const MONOGRAM_COLOR = '#2A2522';
