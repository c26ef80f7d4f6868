/** Keyed by the stored archetype id. `families` is ordered by preference. */
export const ARCHETYPES = {
  naturalist: {
    name: 'The Naturalist',
    description:
      'You like air that has been through trees. Green, woody scents with a quiet trail suit you best.',
    families: ['green', 'woody', 'aromatic'],
  },
  voyager: {
    name: 'The Voyager',
    description:
      'You are happiest with a horizon in view. Salt, cool water and crushed herbs feel like home.',
    families: ['aquatic', 'aromatic', 'citrus'],
  },
  sunseeker: {
    name: 'The Sunseeker',
    description:
      'You bring the good weather with you. Sparkling citrus and ripe fruit keep up with your mood.',
    families: ['citrus', 'fruity', 'floral'],
  },
  romantic: {
    name: 'The Romantic',
    description:
      'You stop for every open garden gate. Petals, soft fruit and a veil of musk are your language.',
    families: ['floral', 'fruity', 'musky'],
  },
  minimalist: {
    name: 'The Minimalist',
    description:
      'You own few things, and they are the right ones. Clean musk and pale woods say just enough.',
    families: ['musky', 'woody', 'citrus'],
  },
  epicure: {
    name: 'The Epicure',
    description:
      'You always read the dessert menu first. Vanilla, warm resin and spice wrap you up well.',
    families: ['gourmand', 'amber', 'spicy'],
  },
  mystic: {
    name: 'The Mystic',
    description:
      'You come alive by candlelight. Amber, incense and night flowers leave the trail you want.',
    families: ['amber', 'spicy', 'floral'],
  },
  maverick: {
    name: 'The Maverick',
    description:
      'You take the road that is not on the map. Leather, smoke and dry woods match your stride.',
    families: ['leather', 'woody', 'spicy'],
  },
};
