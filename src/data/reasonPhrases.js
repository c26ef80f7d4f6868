/** Synonyms for an axis of high value, plainest first. Every list has the same length, and no word is in two axes. */
export const STRONG_AXIS_WORDS = {
  warmth: {
    adjectives: ['warm', 'cozy', 'inviting', 'mellow', 'comforting', 'glowing'],
    nouns: [
      'warmth',
      'glow',
      'comfort',
      'coziness',
      'gentle heat',
      'mellowness',
    ],
  },
  brightness: {
    adjectives: ['bright', 'luminous', 'airy', 'radiant', 'clear', 'light'],
    nouns: [
      'brightness',
      'lightness',
      'radiance',
      'clarity',
      'airiness',
      'light',
    ],
  },
  saturation: {
    adjectives: ['vivid', 'rich', 'lush', 'expressive', 'vibrant', 'bold'],
    nouns: [
      'vibrancy',
      'richness',
      'depth',
      'character',
      'lushness',
      'boldness',
    ],
  },
  calm: {
    adjectives: [
      'calm',
      'relaxed',
      'serene',
      'unhurried',
      'easygoing',
      'quiet',
    ],
    nouns: ['calm', 'ease', 'serenity', 'composure', 'softness', 'stillness'],
  },
  energy: {
    adjectives: [
      'energetic',
      'lively',
      'spirited',
      'upbeat',
      'brisk',
      'dynamic',
    ],
    nouns: ['energy', 'spark', 'spirit', 'vitality', 'verve', 'liveliness'],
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
    nouns: ['elegance', 'polish', 'poise', 'refinement', 'finesse', 'grace'],
  },
};

/** The same lists for an axis of moderate value: each word is also true of a muted or dim photo. */
export const MILD_AXIS_WORDS = {
  warmth: {
    adjectives: ['mellow', 'inviting', 'welcoming', 'friendly', 'snug', 'mild'],
    nouns: [
      'comfort',
      'mild warmth',
      'gentle heat',
      'mellowness',
      'soft glow',
      'snugness',
    ],
  },
  brightness: {
    adjectives: ['fresh', 'clean', 'crisp', 'breezy', 'open', 'softly lit'],
    nouns: [
      'freshness',
      'soft light',
      'crispness',
      'openness',
      'shimmer',
      'fresh air',
    ],
  },
  saturation: {
    adjectives: [
      'nuanced',
      'textured',
      'layered',
      'rounded',
      'subtle',
      'softly hued',
    ],
    nouns: [
      'nuance',
      'texture',
      'depth',
      'character',
      'soft color',
      'subtlety',
    ],
  },
  calm: {
    adjectives: [
      'relaxed',
      'easygoing',
      'steady',
      'composed',
      'balanced',
      'grounded',
    ],
    nouns: [
      'ease',
      'composure',
      'balance',
      'softness',
      'steadiness',
      'restraint',
    ],
  },
  energy: {
    adjectives: ['brisk', 'nimble', 'buoyant', 'playful', 'spry', 'uplifting'],
    nouns: ['lift', 'movement', 'spirit', 'spark', 'rhythm', 'bounce'],
  },
  elegance: {
    adjectives: [
      'polished',
      'neat',
      'tasteful',
      'smart',
      'understated',
      'stylish',
    ],
    nouns: ['polish', 'style', 'charm', 'good taste', 'poise', 'finesse'],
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
    'The {color} in your shot has the same {nouns}.',
    'Just as {adjectives} as your {color} tones.',
    'Carries the {nouns} of your {color} tones.',
    'Smells the way your {color} looks: {adjectives}.',
    'Mirrors the {nouns} in your shades of {color}.',
  ],
  // The color matches, but the qualities come from the rest of the photo or from a rematch.
  shared: [
    '{adjectives}, with a nod to the {color} in your photo.',
    'Picks up your {color} and wraps it in {nouns}.',
    '{adjectives}, and made for your {color} tones.',
    'Pairs the {color} in your shot with {nouns}.',
    'Echoes your {color} and keeps things {adjectives}.',
    '{adjectives}, and right at home beside your {color}.',
    'Meets your {color} tones with {nouns}.',
    'Turns your {color} into something {adjectives}.',
    '{nouns} to go with the {color} in your photo.',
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
  saturation: {verb: 'give', object: 'it depth'},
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
