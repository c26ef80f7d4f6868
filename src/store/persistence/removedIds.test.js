import {
  createVersion1Driver,
  VERSION_1_DATA,
} from '../../../dev/testing/storeFixtures';
import {getFragrance} from '../../data/catalog';
import {
  selectDailyScent,
  selectNextCelebration,
  selectScanResults,
  selectWardrobeItems,
} from '../index';

const REMOVED_ID = 'removed-from-the-catalog';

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

test('a stored celebration of an unknown badge is skipped', async () => {
  const app = createVersion1Driver();
  await app.restartWithStoredValue('progress.v1', {
    ...VERSION_1_DATA['progress.v1'],
    celebrations: [{id: 'badge:removed', type: 'badge', badgeId: 'removed'}],
  });
  expect(app.select(selectNextCelebration)).toBeNull();
});
