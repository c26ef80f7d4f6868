import {FAMILY_STYLES} from '../families';
import {LANDSCAPES} from './landscapes';
import {OBJECTS} from './objects';
import {createFill, drawCircle, drawRect} from './shapes';

const {amber, aromatic, floral, green, musky, spicy} = FAMILY_STYLES;
const NAVY_BOTTLE = {
  body: 'taper',
  cap: 'block',
  finish: 'onyx',
  color: '#24365E',
};

function createStripes(colors) {
  return {
    background: colors,
    layers: colors.map((color, index) =>
      createFill(color, drawRect(40 * index, 0, 41, 160)),
    ),
  };
}

/** A bottle inside `ringCount` rings of scent. */
function createTrail({bottle, color}, ringCount) {
  return {
    background: ['#FFFBF5', '#FBF1E6'],
    layers: Array.from({length: ringCount}, (_, index) =>
      createFill(`${color}29`, drawCircle(80, 88, 42 + 16 * index)),
    ),
    bottles: [bottle],
  };
}

/** Keyed by quiz option id, with three more for Capture. */
export const ILLUSTRATIONS = {
  ...LANDSCAPES,
  ...OBJECTS,
  sunlit: createStripes(['#FFE08A', '#F9B233', '#F08A3C', '#FFF5DB']),
  seaside: createStripes(['#CFEFF2', '#68C3DA', '#1F6E9F', '#F1EADE']),
  forest: createStripes(['#C4D8A4', '#5D8C50', '#2B4A34', '#7B5B3C']),
  midnight: createStripes(['#8E79B5', '#4C2A5B', '#1D1B31', '#C9A25A']),
  whisper: createTrail(musky, 1),
  close: createTrail(aromatic, 2),
  present: createTrail(amber, 3),
  bold: createTrail(spicy, 5),
  feminine: {
    background: ['#FFF5F7', '#FBDDE6'],
    layers: [],
    bottles: [floral.bottle],
  },
  masculine: {
    background: ['#F1F4FA', '#CCD5E6'],
    layers: [],
    bottles: [NAVY_BOTTLE],
  },
  unisex: {
    background: ['#F8FCF3', '#DFEFCF'],
    layers: [],
    bottles: [green.bottle],
  },
  anyStyle: {
    background: ['#FFFAF0', '#FBE8C6'],
    layers: [],
    bottles: [NAVY_BOTTLE, amber.bottle, green.bottle],
  },
};
