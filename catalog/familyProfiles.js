// Tuning of the vibeVector and colorAffinity derivation. Run `npm run build:catalog` after a change.

function createVibe(warmth, brightness, saturation, calm, energy, elegance) {
  return {warmth, brightness, saturation, calm, energy, elegance};
}

/**
 * Matching uses the cosine, so each `vibe` points in its own direction. `colors` are those of the
 * outfits, rooms and scenes that the family suits, the most characteristic first.
 */
export const FAMILY_PROFILES = {
  citrus: {
    vibe: createVibe(0.55, 0.95, 0.65, 0.25, 0.8, 0.2),
    colors: ['#F4D03F', '#F7F6F2'],
  },
  aquatic: {
    vibe: createVibe(0.05, 0.8, 0.5, 0.7, 0.4, 0.2),
    colors: ['#7DB9E0', '#4A6C94'],
  },
  green: {
    vibe: createVibe(0.3, 0.45, 0.6, 0.85, 0.35, 0.15),
    colors: ['#5F8F45', '#2C4A2E'],
  },
  aromatic: {
    vibe: createVibe(0.15, 0.45, 0.25, 0.4, 0.7, 0.5),
    colors: ['#1F2F4F', '#8C9196'],
  },
  floral: {
    vibe: createVibe(0.5, 0.8, 0.6, 0.5, 0.25, 0.85),
    colors: ['#EBA9BD', '#F8F1E7'],
  },
  fruity: {
    vibe: createVibe(0.6, 0.6, 0.95, 0.15, 0.7, 0.25),
    colors: ['#DB3F5C', '#F59E6B'],
  },
  gourmand: {
    vibe: createVibe(0.95, 0.5, 0.55, 0.55, 0.25, 0.2),
    colors: ['#C48A4E', '#EFDDBF'],
  },
  amber: {
    vibe: createVibe(0.95, 0.15, 0.6, 0.35, 0.25, 0.7),
    colors: ['#C4832B', '#3B2219'],
  },
  spicy: {
    vibe: createVibe(0.9, 0.25, 0.7, 0.1, 0.8, 0.35),
    colors: ['#B04526', '#6B1F28'],
  },
  woody: {
    vibe: createVibe(0.6, 0.25, 0.25, 0.85, 0.2, 0.45),
    colors: ['#7A5A3C', '#C9B79A'],
  },
  leather: {
    vibe: createVibe(0.5, 0.05, 0.15, 0.25, 0.45, 0.9),
    colors: ['#161616', '#3D3E42'],
  },
  musky: {
    vibe: createVibe(0.35, 0.85, 0.05, 0.85, 0.1, 0.6),
    colors: ['#F7F6F2', '#C5C6C8'],
  },
};

/** The weight of a record's first to fourth family. */
export const FAMILY_RANK_WEIGHTS = [1, 0.25, 0.12, 0.06];

/** The weight of each pyramid tier, shared among its notes. */
export const TIER_WEIGHTS = {topNotes: 0.3, heartNotes: 0.35, baseNotes: 0.35};

/** The weights of the family profiles and of the notes in a vector. */
export const BLEND_WEIGHTS = {families: 0.5, notes: 0.5};

/** Offsets to the blend, averaged over a record's seasons: cold-weather scents are warmer and darker. */
export const SEASON_OFFSETS = {
  spring: {warmth: -0.05, brightness: 0.06},
  summer: {warmth: -0.1, brightness: 0.1},
  autumn: {warmth: 0.06, brightness: -0.05},
  winter: {warmth: 0.1, brightness: -0.1},
};

/** How many colors each source adds to colorAffinity, in this order. */
export const COLOR_COUNTS = {
  signatureGroup: 2,
  supportingGroup: 1,
  mainFamily: 2,
  secondFamily: 1,
};
