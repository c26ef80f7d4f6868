// Tuning of the vibeVector and colorAffinity derivation. Run `npm run build:catalog` after a change.

function createVibe(warmth, brightness, saturation, calm, energy, elegance) {
  return {warmth, brightness, saturation, calm, energy, elegance};
}

/**
 * Matching uses the cosine, so each `vibe` points in its own direction. `palettes` are the colors
 * of outfits, rooms and scenes that the family suits, as muted as a camera sees them. The family's
 * records are divided evenly among its palettes. `signatureColor` tints the bottle of a record
 * with no `color` and no note of its main family.
 */
export const FAMILY_PROFILES = {
  citrus: {
    vibe: createVibe(0.65, 0.95, 0.7, 0.3, 0.7, 0.2),
    signatureColor: '#F4D03F',
    palettes: [
      ['#F08A24', '#F6B93B', '#F3E3C2'],
      ['#D9A514', '#F2CF3A', '#F6EFD5'],
      ['#A9BC45', '#DCDD7E', '#F4F3E0'],
      ['#CDB878', '#E9D58E', '#F2EEE4'],
      ['#9CC4CF', '#EDE3A8', '#F3F4F2'],
      ['#C9D6C4', '#EFE6C8', '#F7F7F4'],
    ],
  },
  aquatic: {
    vibe: createVibe(0.05, 0.6, 0.55, 0.6, 0.6, 0.3),
    signatureColor: '#7DB9E0',
    palettes: [
      ['#0B2438', '#14507A', '#2F86B5'],
      ['#0F4A54', '#23808A', '#6DB5B8'],
      ['#3A5068', '#7189A3', '#C9B8AE'],
      ['#2F78C0', '#76B0E0', '#CFE2F2'],
      ['#1F8F9E', '#6CCBC8', '#E2DCCB'],
      ['#5F8499', '#A3BCCB', '#E4E9EC'],
      ['#1A2F6B', '#3558A8', '#8FA9D8'],
    ],
  },
  green: {
    vibe: createVibe(0.35, 0.4, 0.6, 0.7, 0.45, 0.15),
    signatureColor: '#5F8F45',
    palettes: [
      ['#16240F', '#33492A', '#62744A'],
      ['#3D4831', '#6F7B58', '#A9AE98'],
      ['#4E5224', '#85893F', '#C5C88E'],
      ['#3C6420', '#6C9A38', '#A5C56B'],
      ['#1F2510', '#4F5A22', '#8F9A55'],
      ['#1F5238', '#4F9464', '#9CCBAA'],
      ['#4C6B38', '#9DAE84', '#E6E8DF'],
    ],
  },
  aromatic: {
    vibe: createVibe(0.1, 0.25, 0.3, 0.65, 0.5, 0.65),
    signatureColor: '#1F2F4F',
    palettes: [
      ['#0E131C', '#1F2A40', '#4A5568'],
      ['#0E1A1E', '#24403F', '#587470'],
      ['#1A2A44', '#3D5A7C', '#8E9AA8'],
      ['#262E36', '#4C5862', '#8794A0'],
      ['#34365A', '#6C70A0', '#B3B6D0'],
      ['#121A33', '#23386A', '#56709F'],
      ['#4A5A52', '#82928A', '#B9C4C0'],
    ],
  },
  floral: {
    vibe: createVibe(0.6, 0.8, 0.6, 0.45, 0.45, 0.7),
    signatureColor: '#EBA9BD',
    palettes: [
      ['#2B1A20', '#8A3A52', '#D9A5AC'],
      ['#3F5A2C', '#B3203A', '#E0607A'],
      ['#5B3566', '#9A68A8', '#CDB0D8'],
      ['#7C8A45', '#D98BA0', '#E3C65A'],
      ['#B07078', '#D8A5A5', '#EBD5CC'],
      ['#E07A9A', '#F2B8C6', '#F7E9E8'],
      ['#EDAE92', '#F2D6C4', '#F8F3EA'],
      ['#7A1830', '#C2405C', '#F0D9DA'],
      ['#8C8FC4', '#C5BFE0', '#F2EFF5'],
      ['#C9B2B8', '#E8D8DA', '#F8F4F2'],
      ['#D8402F', '#F0B83A', '#6F9440'],
      ['#9A3C84', '#D870B4', '#F0C4E0'],
    ],
  },
  fruity: {
    vibe: createVibe(0.75, 0.5, 0.95, 0.15, 0.7, 0.45),
    signatureColor: '#DB3F5C',
    palettes: [
      ['#4E1424', '#7E1F38', '#B5566A'],
      ['#6A2A62', '#B03A86', '#DE8DBA'],
      ['#A81C1C', '#DE3A2C', '#F08A78'],
      ['#E8506A', '#F58F8A', '#FAD0C4'],
      ['#E85A2A', '#FA9A4C', '#F8D9A8'],
      ['#6E1220', '#B81F3A', '#F2E4E0'],
      ['#3A1C48', '#7A3C8E', '#E0708C'],
    ],
  },
  gourmand: {
    vibe: createVibe(0.95, 0.5, 0.75, 0.35, 0.25, 0.15),
    signatureColor: '#C48A4E',
    palettes: [
      ['#3B1E10', '#9A6238', '#F3E7D3'],
      ['#4A2018', '#A8382C', '#EFDDC8'],
      ['#A86A28', '#D99A40', '#F5E6C4'],
      ['#C48A5E', '#E8B9A0', '#F6E6D8'],
    ],
  },
  amber: {
    vibe: createVibe(0.95, 0.2, 0.75, 0.45, 0.45, 0.55),
    signatureColor: '#C4832B',
    palettes: [
      ['#160C06', '#5A2E10', '#C27A22'],
      ['#2A1A26', '#6E3C40', '#D0784A'],
      ['#3E2A12', '#86591F', '#C39545'],
      ['#9A5A2C', '#D28E4E', '#EBC088'],
      ['#40384E', '#9A6C66', '#F0A868'],
      ['#4A2208', '#B4600F', '#F5B850'],
    ],
  },
  spicy: {
    vibe: createVibe(0.9, 0.3, 0.8, 0.25, 0.6, 0.35),
    signatureColor: '#B04526',
    palettes: [
      ['#24100C', '#6B2418', '#A8482A'],
      ['#5A2C18', '#A8501E', '#E08A30'],
      ['#8F4F34', '#C2704A', '#DDB595'],
      ['#2A2422', '#B8381E', '#E8703C'],
      ['#3A2016', '#84482C', '#B98A5E'],
    ],
  },
  woody: {
    vibe: createVibe(0.6, 0.35, 0.35, 0.8, 0.25, 0.5),
    signatureColor: '#7A5A3C',
    palettes: [
      ['#14110D', '#33291F', '#66543F'],
      ['#171B13', '#3F402C', '#7D7558'],
      ['#2E221C', '#6E4E38', '#8C8780'],
      ['#3A352F', '#756A5C', '#ABA08F'],
      ['#7A6040', '#AD9068', '#D6C7AC'],
      ['#24170F', '#5E3C22', '#A67C52'],
      ['#121514', '#30332F', '#62645C'],
      ['#9A7040', '#C8A36C', '#E2D2B4'],
      ['#54432F', '#8F7656', '#BDB3A4'],
    ],
  },
  leather: {
    vibe: createVibe(0.35, 0.05, 0.15, 0.55, 0.35, 0.9),
    signatureColor: '#161616',
    palettes: [
      ['#0A0A0B', '#222325', '#55565A'],
      ['#120E0D', '#3C221A', '#7A4A2E'],
      ['#1A1A1A', '#454442', '#85837F'],
      ['#0F0C0A', '#2E2622', '#9A8C7C'],
      ['#14161A', '#33363C', '#B4B2B0'],
      ['#1F1A18', '#5A3A2E', '#A8744A'],
    ],
  },
  musky: {
    vibe: createVibe(0.35, 0.9, 0.1, 0.7, 0.3, 0.55),
    signatureColor: '#F7F6F2',
    palettes: [
      ['#77767A', '#A8A7A8', '#D6D5D5'],
      ['#9C9184', '#C4BAAC', '#E6E0D6'],
      ['#34373F', '#B8BCC4', '#E8EBF0'],
      ['#98A4B0', '#CDD4DC', '#F0F3F6'],
      ['#C9C5C0', '#E4E1DD', '#FAF9F7'],
      ['#242222', '#CBC7C2', '#F2F0EC'],
      ['#6E6258', '#B3ADA5', '#DEDBD6'],
      ['#B89F88', '#DCD2C8', '#F0EEEC'],
    ],
  },
};

/** The weight of a record's first to fourth family. */
export const FAMILY_RANK_WEIGHTS = [1, 0.25, 0.12, 0.06];

/** The weight of each pyramid tier, shared among its notes. */
export const TIER_WEIGHTS = {topNotes: 0.3, heartNotes: 0.35, baseNotes: 0.35};

/** The weights of the family profiles and of the notes in a vector. */
export const BLEND_WEIGHTS = {families: 0.65, notes: 0.35};

/** Offsets to the blend, averaged over a record's seasons: cold-weather scents are warmer and darker. */
export const SEASON_OFFSETS = {
  spring: {warmth: -0.05, brightness: 0.06},
  summer: {warmth: -0.1, brightness: 0.1},
  autumn: {warmth: 0.06, brightness: -0.05},
  winter: {warmth: 0.1, brightness: -0.1},
};
