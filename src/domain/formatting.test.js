import {MS_PER_HOUR} from './calendar';
import {
  convertToFirstPerson,
  formatMatchesLeft,
  formatRelativeDate,
  formatTimeLeft,
  formatTimeOfDay,
} from './formatting';

test.each([
  ['2027-06-11', 'Today'],
  ['2027-06-10', 'Yesterday'],
  ['2027-06-05', 'Saturday'],
  ['2027-06-04', 'Jun 4'],
  ['2026-12-31', 'Dec 31, 2026'],
])(
  'formatRelativeDate gives %s as "%s" on 2027-06-11',
  (date, expectedText) => {
    expect(formatRelativeDate(date, '2027-06-11')).toBe(expectedText);
  },
);

test.each([
  [30 * MS_PER_HOUR, '2 days left'],
  [9.9 * MS_PER_HOUR, '9 h left'],
  [MS_PER_HOUR / 2, '30 min left'],
  [1000, '1 min left'],
])('formatTimeLeft gives %d ms as "%s"', (remainingMs, expectedText) => {
  expect(formatTimeLeft(remainingMs)).toBe(expectedText);
});

test.each([
  ['00:05', false, '12:05 AM'],
  ['12:00', false, '12:00 PM'],
  ['20:30', true, '20:30'],
])('formatTimeOfDay(%s, %s) is "%s"', (time, uses24HourClock, expectedText) => {
  expect(formatTimeOfDay(time, uses24HourClock)).toBe(expectedText);
});

test.each([
  [0, false, 'No matches left'],
  [1, false, '1 match left'],
  [3, false, '3 matches left'],
  [0, true, 'Unlimited matches'],
])('formatMatchesLeft(%d, %s) is "%s"', (matchCount, isPro, expectedText) => {
  expect(formatMatchesLeft(matchCount, isPro)).toBe(expectedText);
});

test('convertToFirstPerson replaces "your" in both cases', () => {
  expect(convertToFirstPerson('Your navy, as calm as your photo.')).toBe(
    'My navy, as calm as my photo.',
  );
});
