import fc from 'fast-check';
import {FakeClock} from '../../dev/fakes/FakeClock';
import {
  addDays,
  countDaysBetween,
  getEndOfDate,
  getLaterDate,
  getLocalDate,
  getTimestampAtLocalTime,
  getWeekStart,
  isRecordedDateImplausible,
  listDates,
} from './calendar';

function createOffsetGetter(timeZone) {
  const clock = new FakeClock({timeZone});
  return timestamp => clock.getUtcOffsetMinutes(timestamp);
}

test.each([
  [0, '2027-06-07'],
  [540, '2027-06-08'],
  [-660, '2027-06-07'],
])('getLocalDate at 16:00 UTC with offset %i is %s', (offset, expected) => {
  expect(getLocalDate(Date.parse('2027-06-07T16:00Z'), offset)).toBe(expected);
});

test('addDays counts a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(fc.integer({min: -5000, max: 5000}), dayCount => {
      expect(
        countDaysBetween('2027-06-07', addDays('2027-06-07', dayCount)),
      ).toBe(dayCount);
    }),
    {seed: 1},
  );
});

test.each(listDates('2027-06-07', 7))(
  'the week of %s starts on Monday 7 June',
  date => {
    expect(getWeekStart(date)).toBe('2027-06-07');
  },
);

test.each([
  [null, '2027-06-07'],
  ['2027-06-06', '2027-06-07'],
  ['2027-06-08', '2027-06-08'],
])('getLaterDate of 7 June and %s is %s', (otherDate, expected) => {
  expect(getLaterDate('2027-06-07', otherDate)).toBe(expected);
});

test.each([
  ['2027-06-14', false],
  ['2027-06-15', true],
])(
  'isRecordedDateImplausible on 7 June for %s is %s',
  (maxRecordedDate, expected) => {
    expect(isRecordedDateImplausible('2027-06-07', maxRecordedDate)).toBe(
      expected,
    );
  },
);

describe('getTimestampAtLocalTime', () => {
  const getNewYorkOffset = createOffsetGetter('America/New_York');

  test('moves a time that DST skips forward', () => {
    expect(
      getTimestampAtLocalTime('2027-03-14', '02:30', getNewYorkOffset),
    ).toBe(Date.parse('2027-03-14T03:30-04:00'));
  });

  test('gives the first occurrence of a time that DST repeats', () => {
    expect(
      getTimestampAtLocalTime('2027-11-07', '01:30', getNewYorkOffset),
    ).toBe(Date.parse('2027-11-07T01:30-04:00'));
  });
});

test.each([
  'America/Havana',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/Berlin',
  'Pacific/Kiritimati',
])(
  'getEndOfDate is the instant at which each date of a year ends in %s',
  timeZone => {
    const getOffset = createOffsetGetter(timeZone);
    const getDateAt = timestamp =>
      getLocalDate(timestamp, getOffset(timestamp));
    const wrongDates = listDates('2027-01-01', 365).filter(date => {
      const end = getEndOfDate(date, getOffset);
      return getDateAt(end - 1) !== date || getDateAt(end) !== addDays(date, 1);
    });
    expect(wrongDates).toEqual([]);
  },
);
