/** Other names by which people search for a house. */
export const HOUSE_ALIASES = {
  'By Kilian': 'Kilian Paris',
  'Calvin Klein': 'CK',
  'Dolce&Gabbana': 'D&G',
  'Jean Paul Gaultier': 'JPG',
  'Maison Francis Kurkdjian': 'MFK',
  'Maison Margiela': 'Replica',
  Mugler: 'Thierry Mugler',
  Rabanne: 'Paco Rabanne',
  'Yves Saint Laurent': 'YSL',
};
