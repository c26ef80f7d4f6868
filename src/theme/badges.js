/** The light and deep tone of each badge category's medallion. */
export const MEDALLION_GRADIENTS = {
  scans: ['#2BB8B8', '#00665F'],
  streaks: ['#FB9B55', '#D9442A'],
  collection: ['#6FA8E6', '#2B55A8'],
  regions: ['#EBC765', '#AD7A1C'],
  families: ['#F09BB8', '#C22F66'],
  moods: ['#B79BEA', '#6440AE'],
  quests: ['#8FCB73', '#2F7A44'],
  levels: ['#F7CE46', '#CE7A0E'],
  wardrobe: ['#DDA184', '#93482F'],
};
