import {
  claimCompletedQuests,
  performQuestActivities,
} from '../../../dev/profiles/playerActions';
import {
  resolveAfter,
  SERVICE_FAILURES,
} from '../../../dev/testing/serviceFailures';
import {launchStore} from '../../../dev/testing/StoreDriver';
import {
  dismissToast,
  rematchScan,
  saveFragrance,
  selectScanResults,
  selectToast,
  setReminderTime,
} from '../index';
import {WRITE_RETRY_DELAY_MS, WRITE_TIMEOUT_MS} from './Persistor';

let app;
let storage;
let setMany;

const countStoredItems = () =>
  JSON.parse(storage.values['wardrobe.v1']).items.length;

function delayNextWrite(delayMs) {
  setMany.mockImplementationOnce(async entries => {
    await resolveAfter(delayMs);
    Object.assign(storage.values, entries);
  });
}

beforeEach(async () => {
  app = await launchStore();
  storage = app.services.storage;
  setMany = jest.spyOn(storage, 'setMany');
});

test('a scan is one write', async () => {
  await app.scanPhoto();
  await app.advanceTime();
  expect(setMany).toHaveBeenCalledTimes(1);
});

test('a write holds only the keys that changed', async () => {
  app.dispatch(setReminderTime('07:00'));
  await app.advanceTime();
  expect(setMany.mock.calls).toEqual([[{'settings.v1': expect.any(String)}]]);
});

test('a write waits for the previous one', async () => {
  delayNextWrite(1000);
  app.saveFragrance(0);
  await app.advanceTime(500);
  app.saveFragrance(1);
  await app.advanceTime(500);
  expect(countStoredItems()).toBe(2);
});

test('every stored slice survives a restart unchanged', async () => {
  await app.spendAllMatches();
  await app.purchasePro();
  await app.buildStreak(7);
  const {scanId} = await app.scanPhoto();
  app.dispatch(rematchScan({scanId, moodAxis: 'elegance'}));
  const [match] = app.select(selectScanResults, scanId).matches;
  app.dispatch(saveFragrance({fragranceId: match.fragranceId, match}));
  app.dispatch(setReminderTime('07:05'));
  performQuestActivities(app.store);
  claimCompletedQuests(app.store);
  const expected = app.state;

  await app.restartApp();

  expect(app.state).toEqual(expected);
});

describe.each(SERVICE_FAILURES)('a write that %s', (_, createFailure) => {
  beforeEach(async () => {
    setMany.mockImplementation(createFailure);
    app.saveFragrance(0);
    await app.advanceTime(WRITE_TIMEOUT_MS);
  });

  test('shows a toast', () => {
    expect(app.select(selectToast).message).toMatch(/Couldn't save/);
  });

  test('shows no second toast when the retry fails', async () => {
    app.dispatch(dismissToast(app.select(selectToast).id));
    await app.advanceTime(2 * WRITE_TIMEOUT_MS);
    expect(app.select(selectToast)).toBeNull();
  });

  test('keeps the change in memory', () => {
    expect(app.state.wardrobe.items).toHaveLength(1);
  });

  test('is retried', async () => {
    setMany.mockRestore();
    await app.advanceTime(WRITE_RETRY_DELAY_MS);
    expect(countStoredItems()).toBe(1);
  });
});

test('a write that completes after its timeout does not undo a newer one', async () => {
  delayNextWrite(2 * WRITE_TIMEOUT_MS);
  app.saveFragrance(0);
  await app.advanceTime(WRITE_TIMEOUT_MS);
  app.saveFragrance(1);
  await app.advanceTime(WRITE_TIMEOUT_MS);
  expect(countStoredItems()).toBe(2);
});
