import {
  selectDailyScent,
  selectNextCelebration,
  selectScans,
  selectStreak,
} from '../../src/store';
import {FakeClock} from '../fakes/FakeClock';
import {MemoryStorage} from '../fakes/MemoryStorage';
import {StoreDriver} from '../testing/StoreDriver';
import {PROFILE_PRESETS, replayProfile} from './replayProfile';

describe('the one-month profile, opened on the next day', () => {
  let app;

  beforeAll(async () => {
    const device = {
      now: Date.parse('2027-04-10T08:00+02:00'),
      timeZone: 'Europe/Berlin',
    };
    const storedValues = await replayProfile({
      ...PROFILE_PRESETS.oneMonth,
      ...device,
    });
    app = new StoreDriver({
      clock: new FakeClock(device),
      storage: new MemoryStorage(storedValues),
    });
    await app.restartApp();
  });

  test('has a streak of 30', () => {
    expect(app.select(selectStreak).current).toBe(30);
  });

  test('has 30 scans', () => {
    expect(app.select(selectScans)).toHaveLength(30);
  });

  test("has not revealed today's scent", () => {
    expect(app.select(selectDailyScent).revealed).toBe(false);
  });

  test('has no celebration queued', () => {
    expect(app.select(selectNextCelebration)).toBeNull();
  });
});
