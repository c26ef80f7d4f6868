import {BODIES, CAPS, FINISHES} from '../../theme/bottleParts';

const BODY_NAMES = Object.keys(BODIES);
const CAP_NAMES = Object.keys(CAPS);
const FINISH_NAMES = Object.keys(FINISHES);

const PART_COMBINATIONS = BODY_NAMES.flatMap(body =>
  CAP_NAMES.flatMap(cap => FINISH_NAMES.map(finish => ({body, cap, finish}))),
);

const HASH_MODULUS = 1000003;

function hashText(text) {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 31 + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}

/** The initials of the house's capitalized words: "Parfums de Marly" gives "PM". */
function getMonogram(house) {
  const initials = house.split(/[\s&]+/).map(word => word.charAt(0));
  const capitals = initials.filter(
    initial => initial !== initial.toLowerCase(),
  );
  return capitals.slice(0, 3).join('') || initials[0].toUpperCase();
}

/** Picks a bottle's parts from the fragrance id, so that it looks the same everywhere. */
export function getBottleDesign({id, house, colorAffinity}) {
  return {
    ...PART_COMBINATIONS[hashText(id) % PART_COMBINATIONS.length],
    color: colorAffinity[0],
    monogram: getMonogram(house),
  };
}
