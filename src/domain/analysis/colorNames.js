import {differenceCiede2000} from 'culori';
import {COLOR_NAMES} from '../../data/colorNames';
import {convertHexToLab} from './color';

const computeDifference = differenceCiede2000();

let namedColors;

function getNamedColors() {
  namedColors ??= Object.entries(COLOR_NAMES).flatMap(([name, hexColors]) =>
    hexColors.map(hex => ({name, color: convertHexToLab(hex)})),
  );
  return namedColors;
}

/** Returns the nearest everyday color name in lower case, such as "burnt orange". */
export function getColorName(hex) {
  const color = convertHexToLab(hex);
  const candidates = getNamedColors();
  const differences = candidates.map(candidate =>
    computeDifference(color, candidate.color),
  );
  return candidates[differences.indexOf(Math.min(...differences))].name;
}
