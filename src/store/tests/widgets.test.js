import {SERVICE_FAILURES} from '../../../dev/testing/serviceFailures';
import {launchStore} from '../../../dev/testing/StoreDriver';
import {getFragrance} from '../../data/catalog';
import {listDates} from '../../domain/calendar';
import {selectDailyScent} from '../index';
import {SYNC_TIMEOUT_MS} from '../listeners';

let app;

const getEntries = () => app.services.widgetBridge.snapshot.entries;

beforeEach(async () => {
  app = await launchStore({localTime: '2027-06-04T12:00'});
});

test('the snapshot covers today and the next 4 days', () => {
  expect(getEntries().map(entry => entry.date)).toEqual(
    listDates('2027-06-04', 5),
  );
});

test('a hidden scent is not named', () => {
  expect(getEntries()[0]).toMatchObject({
    revealed: false,
    dailyName: null,
    dailyHouse: null,
    dailyColor: null,
  });
});

test('a revealed scent is named', async () => {
  await app.revealScent();
  const fragrance = getFragrance(app.select(selectDailyScent).fragranceId);
  expect(getEntries()[0]).toMatchObject({
    revealed: true,
    dailyName: fragrance.name,
    dailyHouse: fragrance.house,
    dailyColor: fragrance.colorAffinity[0],
  });
});

test('a new user has 3 matches left', () => {
  expect(getEntries()[0].matchesLeft).toBe('3 matches left');
});

test('Pro has unlimited matches', async () => {
  await app.purchasePro();
  await app.advanceTime();
  expect(getEntries()[0].matchesLeft).toBe('Unlimited matches');
});

describe('after a reveal and a scan on 7 June with a streak of 4', () => {
  beforeEach(async () => {
    await app.buildStreak(4);
    await app.spendAllMatches();
    await app.advanceTime();
  });

  test('7 June has no matches left', () => {
    expect(getEntries()[0].matchesLeft).toBe('No matches left');
  });

  test('8 June has a hidden scent, 1 match and the streak', () => {
    expect(getEntries()[1]).toMatchObject({
      date: '2027-06-08',
      revealed: false,
      matchesLeft: '1 match left',
      streak: 4,
    });
  });

  test('the streak is 0 from 9 June', () => {
    expect(getEntries().map(entry => entry.streak)).toEqual([4, 4, 0, 0, 0]);
  });

  test('the streak is 0 from 11 June with 2 freezes', async () => {
    await app.restartWithStoredValue('streak.v1', {
      ...app.state.streak,
      freezeCount: 2,
    });
    expect(getEntries().map(entry => entry.streak)).toEqual([4, 4, 4, 4, 0]);
  });
});

test('an unchanged snapshot is not written again', async () => {
  const writeSnapshot = jest.spyOn(app.services.widgetBridge, 'writeSnapshot');
  app.saveFragrance(0);
  await app.enterForeground();
  expect(writeSnapshot).not.toHaveBeenCalled();
});

test.each(SERVICE_FAILURES)(
  'a write that %s is repeated on return to the foreground',
  async (_, createFailure) => {
    jest
      .spyOn(app.services.widgetBridge, 'writeSnapshot')
      .mockImplementationOnce(createFailure);
    await app.revealScent();
    await app.advanceTime(SYNC_TIMEOUT_MS);
    await app.enterForeground();
    expect(getEntries()[0].revealed).toBe(true);
  },
);
