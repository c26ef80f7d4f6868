import {
  createVersion1Driver,
  VERSION_1_DATA,
} from '../../../dev/testing/storeFixtures';
import {getFragrance} from '../../data/catalog';
import {
  selectBadges,
  selectDailyScent,
  selectScanResults,
  selectWardrobeItems,
} from '../index';
import {STORED_SLICE_NAMES} from './storedSlices';

const REMOVED_ID = 'removed-from-the-catalog';

describe('version 1 data', () => {
  let app;

  beforeAll(async () => {
    app = createVersion1Driver();
    await app.restartApp();
  });

  test.each(STORED_SLICE_NAMES)('opens with its whole %s slice', name => {
    expect(app.state[name]).toEqual(VERSION_1_DATA[`${name}.v1`]);
  });

  test('refers only to fragrances that are still in the catalog', () => {
    expect(app.collectedCount).toBe(
      Object.keys(VERSION_1_DATA['collection.v1']).length,
    );
  });

  test('refers only to badges that still exist', () => {
    const earnedBadges = app
      .select(selectBadges)
      .filter(badge => badge.earnedDate);
    expect(earnedBadges).toHaveLength(
      Object.keys(VERSION_1_DATA['progress.v1'].earnedBadges).length,
    );
  });
});

describe('a stored fragrance id that the catalog lacks', () => {
  const {items} = VERSION_1_DATA['wardrobe.v1'];
  const itemFromScan = items.find(item => item.match);

  async function launchWithRemovedFragrance(fragranceId) {
    const app = createVersion1Driver();
    const {values} = app.services.storage;
    for (const key of Object.keys(values)) {
      values[key] = values[key].replaceAll(
        `"${fragranceId}"`,
        `"${REMOVED_ID}"`,
      );
    }
    await app.restartApp();
    return app;
  }

  test('is not shown in the Wardrobe', async () => {
    const app = await launchWithRemovedFragrance(itemFromScan.fragranceId);
    expect(app.select(selectWardrobeItems)).toHaveLength(items.length - 1);
  });

  test('is not shown in the results of its scan', async () => {
    const app = await launchWithRemovedFragrance(itemFromScan.fragranceId);
    expect(
      app.select(selectScanResults, itemFromScan.scanId).matches,
    ).toHaveLength(4);
  });

  test('is not counted in the Atlas', async () => {
    const app = await launchWithRemovedFragrance(itemFromScan.fragranceId);
    expect(app.collectedCount).toBe(
      Object.keys(VERSION_1_DATA['collection.v1']).length - 1,
    );
  });

  test("is not shown as today's revealed scent", async () => {
    const app = await launchWithRemovedFragrance(
      VERSION_1_DATA['dailyScents.v1'].at(-1).fragranceId,
    );
    expect(
      getFragrance(app.select(selectDailyScent).fragranceId),
    ).toBeDefined();
  });

  test.each(['collection.v1', 'scans.v1', 'wardrobe.v1'])(
    'is kept when %s is written again',
    async key => {
      const app = await launchWithRemovedFragrance(itemFromScan.fragranceId);
      app.saveFragrance(0);
      await app.scanPhoto();
      await app.advanceTime();
      expect(app.services.storage.values[key]).toContain(REMOVED_ID);
    },
  );
});
