import {SERVICE_FAILURES} from '../../../dev/testing/serviceFailures';
import {launchStore} from '../../../dev/testing/StoreDriver';
import {listDates} from '../../domain/calendar';
import {selectReminder, setReminderEnabled, setReminderTime} from '../index';
import {SYNC_TIMEOUT_MS} from '../listeners';

let app;
let notifier;

const getScheduledDates = () => notifier.scheduledTimes.map(({date}) => date);

async function changeReminder(action) {
  await app.dispatch(action);
  await app.advanceTime();
}

beforeEach(async () => {
  app = await launchStore({
    localTime: '2027-06-07T09:00',
    timeZone: 'America/New_York',
  });
  notifier = app.services.notifier;
});

test('reminders are off by default', () => {
  expect(notifier.scheduledTimes).toEqual([]);
});

describe('a denied permission', () => {
  beforeEach(() => {
    notifier.isPermissionGranted = false;
    return changeReminder(setReminderEnabled(true));
  });

  test('leaves the toggle off with the hint', () => {
    expect(app.select(selectReminder)).toMatchObject({
      isEnabled: false,
      isPermissionDenied: true,
    });
  });

  test('clears its hint once granted in the system settings', async () => {
    notifier.isPermissionGranted = true;
    await app.enterForeground();
    expect(app.select(selectReminder).isPermissionDenied).toBe(false);
  });
});

describe('a reminder at 20:00', () => {
  beforeEach(() => changeReminder(setReminderEnabled(true)));

  test('is scheduled for 30 days', () => {
    expect(getScheduledDates()).toEqual(listDates('2027-06-07', 30));
  });

  test('skips only the day that already counts', async () => {
    await app.revealScent();
    expect(getScheduledDates().slice(0, 2)).toEqual([
      '2027-06-08',
      '2027-06-09',
    ]);
  });

  test('skips today when moved to a time that has passed', async () => {
    await changeReminder(setReminderTime('09:00'));
    expect(getScheduledDates()[0]).toBe('2027-06-08');
  });

  test('follows a new time zone', async () => {
    await changeReminder(setReminderTime('22:00'));
    app.services.clock.setTimeZone('America/Los_Angeles');
    await app.enterForeground();
    expect(notifier.scheduledTimes[0].timestamp).toBe(
      Date.parse('2027-06-07T22:00-07:00'),
    );
  });

  test('keeps its local time across the end of DST', async () => {
    await app.openAt('2027-11-06T09:00');
    expect(notifier.scheduledTimes.slice(0, 2)).toMatchObject([
      {timestamp: Date.parse('2027-11-06T20:00-04:00')},
      {timestamp: Date.parse('2027-11-07T20:00-05:00')},
    ]);
  });

  test('is cancelled by the toggle', async () => {
    await changeReminder(setReminderEnabled(false));
    expect(notifier.scheduledTimes).toEqual([]);
  });

  test('is not scheduled again while unchanged', async () => {
    const schedule = jest.spyOn(notifier, 'schedule');
    app.saveFragrance(0);
    await app.enterForeground();
    expect(schedule).not.toHaveBeenCalled();
  });

  test('shows the hint after the permission is revoked', async () => {
    notifier.isPermissionGranted = false;
    await app.enterForeground();
    expect(app.select(selectReminder).isPermissionDenied).toBe(true);
  });
});

test.each(SERVICE_FAILURES)(
  'a schedule call that %s is repeated on return to the foreground',
  async (_, createFailure) => {
    jest.spyOn(notifier, 'schedule').mockImplementationOnce(createFailure);
    await changeReminder(setReminderEnabled(true));
    await app.advanceTime(SYNC_TIMEOUT_MS);
    await app.enterForeground();
    expect(notifier.scheduledTimes).toHaveLength(30);
  },
);
