import {MOOD_NAMES} from '../../data/taxonomy';
import {getColorName} from '../analysis/colorNames';
import {sortAxes} from '../analysis/vibeVector';

const HINT_COLOR_COUNT = 2;

/** Describes a photo that would match `fragrance`, without naming the fragrance. */
export function getCollectionHint({colorAffinity, vibeVector}) {
  const colors = Array.from(new Set(colorAffinity.map(getColorName)))
    .slice(0, HINT_COLOR_COUNT)
    .join(' and ');
  const [moodAxis] = sortAxes(axis => vibeVector[axis]);
  const mood = MOOD_NAMES[moodAxis].toLowerCase();
  const article = /^[aeiou]/.test(mood) ? 'an' : 'a';
  return `Try a photo with ${colors} tones and ${article} ${mood} mood.`;
}
