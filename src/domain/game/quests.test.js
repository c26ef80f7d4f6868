import GLYPH_MAP from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {createStoredQuest} from '../../../dev/testing/storeFixtures';
import {FRAGRANCES, listNotes} from '../../data/catalog';
import {QUEST_TEMPLATES} from '../../data/questTemplates';
import {listDates} from '../calendar';
import {
  advanceQuests,
  describeQuest,
  generateQuests,
  isQuestCurrent,
  pruneQuests,
} from './quests';

const MONDAY = '2027-06-07';
const SATURDAY = '2027-06-12';
const SUNDAY = '2027-06-13';

const PLAYER = {
  remainingMatchCount: 1,
  isScentRevealed: false,
  collectedCount: 78,
  uncollectedCount: 500,
  storedScanCount: 20,
  wardrobeItemCount: 1,
  everSavedCount: 1,
  claimedDailyQuestCount: 0,
};

/** Returns the highest target that 60 installs are given for `metric`, or 0. */
function findMaxTarget(metric, {period, date = MONDAY, ...playerFields}) {
  const targets = Array.from({length: 60}, (_, installId) =>
    generateQuests({
      period,
      date,
      installId,
      player: {...PLAYER, ...playerFields},
    }),
  )
    .flat()
    .map(describeQuest)
    .filter(quest => quest.metric === metric)
    .map(quest => quest.target);
  return Math.max(0, ...targets);
}

test.each([
  ['daily', 12],
  ['weekly', 6],
])('the %s period has at least %i templates', (period, minCount) => {
  const templates = QUEST_TEMPLATES.filter(
    template => template.period === period,
  );
  expect(templates.length).toBeGreaterThanOrEqual(minCount);
});

test('every template icon is in the icon font', () => {
  expect(QUEST_TEMPLATES.filter(template => !GLYPH_MAP[template.icon])).toEqual(
    [],
  );
});

test("a day's quests have three different destinations", () => {
  const quests = generateQuests({
    period: 'daily',
    date: MONDAY,
    installId: 'install',
    player: PLAYER,
  });
  expect(
    new Set(quests.map(quest => describeQuest(quest).destination)).size,
  ).toBe(3);
});

test.each([
  ['scan', {remainingMatchCount: 0}],
  ['reveal', {isScentRevealed: true}],
  ['save', {wardrobeItemCount: 5}],
  ['save', {collectedCount: 578, uncollectedCount: 0, everSavedCount: 578}],
  ['viewHint', {uncollectedCount: 5}],
  ['reopenScan', {storedScanCount: 0}],
  ['rankWardrobe', {wardrobeItemCount: 0}],
])('no daily %s quest is generated for %j', (metric, playerFields) => {
  expect(findMaxTarget(metric, {period: 'daily', ...playerFields})).toBe(0);
});

test.each([
  [MONDAY, 4],
  [SATURDAY, 2],
  [SUNDAY, 0],
])('a week first opened on %s has a scanDay target of %i', (date, expected) => {
  expect(findMaxTarget('scanDay', {period: 'weekly', date})).toBe(expected);
});

test('the collect target is at most uncollectedCount', () => {
  expect(
    findMaxTarget('collect', {period: 'weekly', uncollectedCount: 3}),
  ).toBe(3);
});

test('any one fragrance has enough notes for the notes quest', () => {
  const noteCounts = FRAGRANCES.map(fragrance => listNotes(fragrance).length);
  expect(findMaxTarget('viewNote', {period: 'daily'})).toBeLessThanOrEqual(
    Math.min(...noteCounts),
  );
});

describe('advanceQuests', () => {
  const quests = [createStoredQuest({templateId: 'learnNotes', target: 2})];
  const getProgress = activity =>
    describeQuest(
      advanceQuests(quests, {date: MONDAY, metric: 'viewNote', ...activity})[0],
    ).progress;

  test('counts a repeated key once', () => {
    expect(getProgress({keys: ['Rose', 'Rose']})).toBe(1);
  });

  test('stops at the target', () => {
    expect(getProgress({keys: ['Rose', 'Iris', 'Oud']})).toBe(2);
  });

  test('ignores another metric', () => {
    expect(getProgress({metric: 'viewHint', keys: ['Rose']})).toBe(0);
  });

  test('ignores an expired quest', () => {
    expect(getProgress({date: SUNDAY, keys: ['Rose']})).toBe(0);
  });
});

describe('pruneQuests', () => {
  const quests = listDates(MONDAY, 40).map(periodStart =>
    createStoredQuest({templateId: 'scanPhoto', periodStart}),
  );

  test('keeps the newest 30 quests', () => {
    expect(pruneQuests(quests, null)).toEqual(quests.slice(-30));
  });

  test('keeps an older quest of maxRecordedDate', () => {
    expect(pruneQuests(quests, MONDAY)).toContain(quests[0]);
  });
});

test('a quest whose template was removed is not current', () => {
  expect(
    isQuestCurrent(createStoredQuest({templateId: 'removed'}), MONDAY),
  ).toBe(false);
});
