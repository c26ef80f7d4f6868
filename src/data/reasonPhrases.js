/** Synonyms for each axis. Every list has the same length, and no word is in two axes. */
export const AXIS_WORDS = {
  warmth: {
    adjectives: ['warm', 'cozy', 'glowing', 'inviting', 'snug', 'comforting'],
    nouns: ['warmth', 'coziness', 'glow', 'comfort', 'soft heat', 'warm heart'],
  },
  brightness: {
    adjectives: ['bright', 'luminous', 'airy', 'radiant', 'light', 'clear'],
    nouns: [
      'brightness',
      'light',
      'airiness',
      'radiance',
      'lightness',
      'clarity',
    ],
  },
  saturation: {
    adjectives: ['vivid', 'rich', 'bold', 'lush', 'vibrant', 'intense'],
    nouns: ['richness', 'depth', 'boldness', 'intensity', 'vibrancy', 'drama'],
  },
  calm: {
    adjectives: ['calm', 'serene', 'unhurried', 'quiet', 'relaxed', 'peaceful'],
    nouns: ['calm', 'serenity', 'ease', 'stillness', 'composure', 'peace'],
  },
  energy: {
    adjectives: [
      'lively',
      'energetic',
      'spirited',
      'upbeat',
      'brisk',
      'dynamic',
    ],
    nouns: ['energy', 'spark', 'spirit', 'verve', 'vitality', 'liveliness'],
  },
  elegance: {
    adjectives: [
      'elegant',
      'polished',
      'refined',
      'poised',
      'sleek',
      'graceful',
    ],
    nouns: ['elegance', 'polish', 'refinement', 'poise', 'finesse', 'grace'],
  },
};

/**
 * Nine templates, 36 word pairs and 2 word orders give a group 648 sentences,
 * enough for the whole catalog to share one color and one pair of axes. The
 * user is only ever "your", which the share card turns into "my".
 */
export const REASON_TEMPLATES = {
  // The color itself has both qualities.
  simile: [
    '{adjectives}, like the {color} in your photo.',
    'Picks up your {color}, with the same {nouns}.',
    'Your {color} as a scent: {adjectives}.',
    'All the {nouns} of your {color}, bottled.',
    'As {adjectives} as the {color} in your shot.',
    'Turns your {color} into something {adjectives}.',
    'Carries the {nouns} of that {color}.',
    'Smells the way your {color} looks: {adjectives}.',
    'Takes its {nouns} straight from your {color}.',
  ],
  // The qualities belong to the photo as a whole.
  shared: [
    '{adjectives} like your photo, down to the {color}.',
    'Picks up your {color}, and the {nouns} around it.',
    '{adjectives}, with a nod to the {color} in your photo.',
    'Bottles your photo’s {nouns}, {color} and all.',
    'As {adjectives} as your shot, and made for {color}.',
    'Echoes your {color} and keeps things {adjectives}.',
    'Shares your photo’s {nouns}, and its {color}.',
    '{adjectives}, and right at home beside your {color}.',
    '{nouns} to go with the {color} in your shot.',
  ],
  // The fragrance has little in common with the photo.
  loose: [
    'A change from your {color}, with some {nouns}.',
    'Sets a hint of {nouns} against your {color}.',
    'A twist on your {color}, with a little {nouns}.',
    'Strays from your {color} but keeps some {nouns}.',
    'A touch of {nouns}, in contrast to your {color}.',
    'A wild card for your {color}, with some {nouns}.',
    'Adds just a trace of {nouns} to your {color}.',
    'A step away from your {color}, yet a bit {adjectives}.',
    'A looser fit for your {color}, faintly {adjectives}.',
  ],
};

/** What a note does for an axis, as a regular verb and its object. */
export const NOTE_CLAUSES = {
  warmth: {verb: 'bring', object: 'the warmth'},
  brightness: {verb: 'let', object: 'the light in'},
  saturation: {verb: 'give', object: 'it richness'},
  calm: {verb: 'keep', object: 'it calm'},
  energy: {verb: 'add', object: 'the spark'},
  elegance: {verb: 'lend', object: 'the polish'},
};

/** A note name that starts with one of these keeps its capitals inside a sentence. */
export const PROPER_NOUNS = [
  'Atlas',
  'Bourbon',
  'Brazil',
  'Bulgarian',
  'Damask',
  'Iso',
  'Madagascar',
  'May',
  'Mexican',
  'Peru',
  'Rangoon',
  'Sichuan',
  'Tahitian',
  'Taif',
  'Turkish',
  'Virginia',
];
