function createFamilyStyle(color, icon, bottleParts) {
  return {color, icon, bottle: {...bottleParts, color}};
}

export const FAMILY_STYLES = {
  citrus: createFamilyStyle('#E9AE1C', 'fruit-citrus', {
    body: 'square',
    cap: 'sphere',
    finish: 'gold',
  }),
  aquatic: createFamilyStyle('#2F9BCB', 'waves', {
    body: 'taper',
    cap: 'dome',
    finish: 'silver',
  }),
  green: createFamilyStyle('#5B9A4B', 'leaf', {
    body: 'oval',
    cap: 'sphere',
    finish: 'onyx',
  }),
  aromatic: createFamilyStyle('#7489C0', 'sprout', {
    body: 'fluted',
    cap: 'disc',
    finish: 'silver',
  }),
  floral: createFamilyStyle('#E56B91', 'flower', {
    body: 'orb',
    cap: 'stopper',
    finish: 'rose',
  }),
  fruity: createFamilyStyle('#EC6553', 'fruit-cherries', {
    body: 'pebble',
    cap: 'sphere',
    finish: 'gold',
  }),
  gourmand: createFamilyStyle('#B97F55', 'cupcake', {
    body: 'apothecary',
    cap: 'dome',
    finish: 'rose',
  }),
  amber: createFamilyStyle('#D9772B', 'candle', {
    body: 'drop',
    cap: 'sphere',
    finish: 'gold',
  }),
  spicy: createFamilyStyle('#C2462A', 'chili-mild', {
    body: 'gem',
    cap: 'stopper',
    finish: 'gold',
  }),
  woody: createFamilyStyle('#835A38', 'pine-tree', {
    body: 'tall',
    cap: 'block',
    finish: 'wood',
  }),
  leather: createFamilyStyle('#66504A', 'briefcase', {
    body: 'square',
    cap: 'block',
    finish: 'onyx',
  }),
  musky: createFamilyStyle('#A495B0', 'feather', {
    body: 'apothecary',
    cap: 'cylinder',
    finish: 'silver',
  }),
};
