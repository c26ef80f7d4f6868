export const XP_REWARDS = {
  reveal: 10,
  scan: 20,
  save: 5,
  badge: 50,
  quest: {daily: 30, weekly: 100},
};

const LEVEL_XP_SCALE = 50;

export const RANKS = [
  {name: 'Scent Novice', minLevel: 1},
  {name: 'Explorer', minLevel: 5},
  {name: 'Enthusiast', minLevel: 10},
  {name: 'Connoisseur', minLevel: 20},
  {name: 'Perfumer', minLevel: 35},
  {name: 'Legendary Nose', minLevel: 50},
];

export function getLevel(xp) {
  return Math.floor(Math.sqrt(xp / LEVEL_XP_SCALE)) + 1;
}

function getLevelStartXp(level) {
  return LEVEL_XP_SCALE * (level - 1) ** 2;
}

export function getRankName(level) {
  return RANKS.filter(rank => rank.minLevel <= level).pop().name;
}

export function getLevelProgress(xp) {
  const level = getLevel(xp);
  return {
    xp,
    level,
    rank: getRankName(level),
    levelStartXp: getLevelStartXp(level),
    nextLevelXp: getLevelStartXp(level + 1),
  };
}

/** Returns the celebration for a new rank or else a new level, or null for neither. */
export function createLevelCelebration(previousXp, xp) {
  const previous = getLevelProgress(previousXp);
  const {level, rank} = getLevelProgress(xp);
  if (level === previous.level) {
    return null;
  }
  const id = `level:${level}`;
  return rank === previous.rank
    ? {id, type: 'level', level}
    : {id, type: 'rank', rank, level};
}
