import fc from 'fast-check';
import {
  claimCompletedQuests,
  performQuestActivities,
} from '../../../dev/profiles/playerActions';
import {launchStore} from '../../../dev/testing/StoreDriver';
import {MS_PER_HOUR} from '../../domain/calendar';
import {selectToday} from '../index';
import {STORED_SLICE_NAMES, STORED_SLICES} from '../persistence/storedSlices';

const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

const USER_ACTIONS = {
  open: app => app.enterForeground(),
  restart: app => app.restartApp(),
  reveal: app => app.revealScent(),
  scan: app => app.scanPhoto(),
  save: app => app.saveFragrance(app.collectedCount),
  claim: app => {
    performQuestActivities(app.store);
    claimCompletedQuests(app.store);
  },
};

const stepArbitrary = fc.record({
  hourShift: fc.oneof(
    {weight: 12, arbitrary: fc.integer({min: 0, max: 30})},
    {weight: 4, arbitrary: fc.integer({min: -72, max: 72})},
    {weight: 1, arbitrary: fc.integer({min: -9000, max: 9000})},
  ),
  timeZone: fc.constantFrom(...TIME_ZONES),
  actionNames: fc.shuffledSubarray(Object.keys(USER_ACTIONS), {maxLength: 3}),
});

const SCENARIOS = fc.sample(
  fc.array(stepArbitrary, {minLength: 25, maxLength: 25}),
  {seed: 5, numRuns: 21},
);

/** Resolves `{actionName, before, after}` with the states around each action. */
async function playScenario(steps, initialStreakLength) {
  const app = await launchStore();
  await app.buildStreak(initialStreakLength);
  const transitions = [];
  for (const {hourShift, timeZone, actionNames} of steps) {
    app.services.clock.advanceTime(hourShift * MS_PER_HOUR);
    app.services.clock.setTimeZone(timeZone);
    for (const actionName of actionNames) {
      const before = app.state;
      await USER_ACTIONS[actionName](app);
      transitions.push({actionName, before, after: app.state});
    }
  }
  return transitions;
}

/** Names each dated reward that a transition paid. */
function listRewards({actionName, before, after}) {
  const today = selectToday(after);
  if (after.progress.xp === before.progress.xp) {
    return [];
  }
  if (actionName === 'claim') {
    return after.quests
      .filter(quest => quest.isClaimed && !before.quests.includes(quest))
      .map(quest => `${quest.periodStart} ${quest.templateId}`);
  }
  const isDailyMatch =
    actionName === 'scan' && before.quota.starterMatchCount === 0;
  return actionName === 'reveal' || isDailyMatch
    ? [`${today} ${actionName}`]
    : [];
}

function listRepeatedRewards(transitions) {
  let correctionCount = 0;
  const rewards = transitions.flatMap(transition => {
    const {before, after} = transition;
    if (after.calendar.maxRecordedDate < before.calendar.maxRecordedDate) {
      correctionCount += 1;
    }
    return listRewards(transition).map(
      reward => `${correctionCount} ${reward}`,
    );
  });
  return rewards.filter((reward, index) => rewards.indexOf(reward) !== index);
}

describe('over random days, time zones and clock changes', () => {
  const histories = [];
  const countViolations = predicate =>
    histories.flat().filter(predicate).length;

  beforeAll(async () => {
    for (const [index, steps] of SCENARIOS.entries()) {
      histories.push(await playScenario(steps, index + 1));
    }
  });

  test('XP never decreases', () => {
    expect(
      countViolations(
        ({before, after}) => after.progress.xp < before.progress.xp,
      ),
    ).toBe(0);
  });

  test('the collection never loses a fragrance', () => {
    expect(
      countViolations(({before, after}) =>
        Object.keys(before.collection).some(id => !after.collection[id]),
      ),
    ).toBe(0);
  });

  test('the freeze count takes the values 0 to 2 and no other', () => {
    const freezeCounts = histories
      .flat()
      .map(({after}) => after.streak.freezeCount);
    expect(new Set(freezeCounts)).toEqual(new Set([0, 1, 2]));
  });

  test('opening the app never changes the streak or its freezes', () => {
    expect(
      countViolations(
        ({actionName, before, after}) =>
          ['open', 'restart'].includes(actionName) &&
          (after.streak.current !== before.streak.current ||
            after.streak.freezeCount !== before.streak.freezeCount),
      ),
    ).toBe(0);
  });

  test('no date pays a reward twice, except across a clock correction', () => {
    expect(histories.flatMap(listRepeatedRewards)).toEqual([]);
  });

  test('every changed slice passes its storage schema', () => {
    expect(
      countViolations(({before, after}) =>
        STORED_SLICE_NAMES.some(
          name =>
            after[name] !== before[name] &&
            !STORED_SLICES[name].schema.safeParse(after[name]).success,
        ),
      ),
    ).toBe(0);
  });
});
