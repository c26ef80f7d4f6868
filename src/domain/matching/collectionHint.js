import {MOOD_NAMES} from '../../data/taxonomy';
import {getColorName} from '../analysis/colorNames';
import {sortAxes} from '../analysis/vibeVector';

// colorAffinity ends with a palette of photo colors, which a camera can really find.
const PHOTO_COLOR_COUNT = 3;
const HINT_COLOR_COUNT = 2;

/** Describes a photo that would match `fragrance`, without naming the fragrance. */
export function getCollectionHint({colorAffinity, vibeVector}) {
  const colorNames = colorAffinity.slice(-PHOTO_COLOR_COUNT).map(getColorName);
  const colors = Array.from(new Set(colorNames))
    .slice(0, HINT_COLOR_COUNT)
    .join(' and ');
  const [moodAxis] = sortAxes(axis => vibeVector[axis]);
  const mood = MOOD_NAMES[moodAxis].toLowerCase();
  const article = /^[aeiou]/.test(mood) ? 'an' : 'a';
  return `Try a photo with ${colors} tones and ${article} ${mood} mood.`;
}
