import {
  createLevelCelebration,
  getLevel,
  getLevelProgress,
  getRankName,
} from './levels';

test.each([
  [0, 1],
  [49, 1],
  [50, 2],
  [199, 2],
  [200, 3],
  [120050, 50],
])('%i XP is level %i', (xp, expected) => {
  expect(getLevel(xp)).toBe(expected);
});

test.each([
  [4, 'Scent Novice'],
  [5, 'Explorer'],
  [10, 'Enthusiast'],
  [20, 'Connoisseur'],
  [35, 'Perfumer'],
  [49, 'Perfumer'],
  [50, 'Legendary Nose'],
])('level %i has the rank %s', (level, expected) => {
  expect(getRankName(level)).toBe(expected);
});

test('getLevelProgress gives the bounds of the level', () => {
  expect(getLevelProgress(2140)).toMatchObject({
    level: 7,
    levelStartXp: 1800,
    nextLevelXp: 2450,
  });
});

test('XP within a level has no celebration', () => {
  expect(createLevelCelebration(50, 199)).toBeNull();
});

test('a level that starts a rank is celebrated as the rank', () => {
  expect(createLevelCelebration(790, 800)).toMatchObject({
    type: 'rank',
    rank: 'Explorer',
    level: 5,
  });
});
