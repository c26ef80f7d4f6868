import {COLOR_NAMES} from '../../data/colorNames';
import {compressChroma, convertHexToLab, findNearestIndex} from './color';

// People name a color by its hue first, even when it is close to gray.
const CHROMA_COMPRESSION = {gain: 2, halfGainChroma: 70};

let namedColors;

function convertHexToPoint(hex) {
  return compressChroma(convertHexToLab(hex), CHROMA_COMPRESSION);
}

/** Returns the nearest everyday color name in lower case, such as "burnt orange". */
export function getColorName(hex) {
  namedColors ??= Object.entries(COLOR_NAMES).flatMap(([name, shades]) =>
    shades.map(shade => ({...convertHexToPoint(shade), name})),
  );
  return namedColors[findNearestIndex(convertHexToPoint(hex), namedColors)]
    .name;
}
