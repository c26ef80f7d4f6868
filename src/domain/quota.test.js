import fc from 'fast-check';
import {listDates} from './calendar';
import {consumeMatch, countRemainingMatches, INITIAL_QUOTA} from './quota';

const INSTALL_DATE = '2027-06-07';
const NEW_QUOTA = {...INITIAL_QUOTA, installDate: INSTALL_DATE};
const QUOTA_WITHOUT_STARTERS = {...NEW_QUOTA, starterMatchCount: 0};

const datesArbitrary = fc.array(
  fc.constantFrom(...listDates(INSTALL_DATE, 8)),
  {maxLength: 30, size: 'max'},
);

test('the install date has only the starter matches', () => {
  expect(countRemainingMatches(NEW_QUOTA, INSTALL_DATE)).toBe(3);
});

test('a later date adds its match to the starter matches', () => {
  expect(countRemainingMatches(NEW_QUOTA, '2027-06-08')).toBe(4);
});

test('starter matches are spent first', () => {
  expect(consumeMatch(NEW_QUOTA, '2027-06-08')).toEqual({
    ...NEW_QUOTA,
    starterMatchCount: 2,
  });
});

test('daily matches do not carry over', () => {
  expect(countRemainingMatches(QUOTA_WITHOUT_STARTERS, '2027-07-01')).toBe(1);
});

test('consumeMatch lowers the count by one, and never below zero', () => {
  fc.assert(
    fc.property(datesArbitrary, dates => {
      let quota = NEW_QUOTA;
      for (const date of dates) {
        const expected = Math.max(0, countRemainingMatches(quota, date) - 1);
        quota = consumeMatch(quota, date);
        expect(countRemainingMatches(quota, date)).toBe(expected);
      }
    }),
    {seed: 2},
  );
});

test('dates in any order grant at most 3 matches and one for each later date', () => {
  fc.assert(
    fc.property(datesArbitrary, dates => {
      let quota = NEW_QUOTA;
      let grantedCount = 0;
      for (const date of dates) {
        grantedCount += Math.min(countRemainingMatches(quota, date), 1);
        quota = consumeMatch(quota, date);
      }
      const laterDates = new Set(dates.filter(date => date > INSTALL_DATE));
      expect(grantedCount).toBeLessThanOrEqual(3 + laterDates.size);
    }),
    {seed: 2},
  );
});
