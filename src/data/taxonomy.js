export const AXES = [
  'warmth',
  'brightness',
  'saturation',
  'calm',
  'energy',
  'elegance',
];

export const FAMILIES = [
  'citrus',
  'aquatic',
  'green',
  'aromatic',
  'floral',
  'fruity',
  'gourmand',
  'amber',
  'spicy',
  'woody',
  'leather',
  'musky',
];

export const REGIONS = ['Western', 'French', 'German', 'Mexican', 'Brazilian'];

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'];

export const STYLES = ['masculine', 'feminine', 'unisex'];

/** The mood that each axis names when it is a photo's highest. */
export const MOOD_NAMES = {
  warmth: 'Cozy',
  brightness: 'Bright',
  saturation: 'Vivid',
  calm: 'Calm',
  energy: 'Energetic',
  elegance: 'Elegant',
};
