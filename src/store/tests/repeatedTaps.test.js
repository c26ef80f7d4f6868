import {SYNTHETIC_PHOTOS} from '../../../dev/fakes/syntheticPhotos';
import {performQuestActivities} from '../../../dev/profiles/playerActions';
import {launchStore} from '../../../dev/testing/StoreDriver';
import {FRAGRANCES} from '../../data/catalog';
import {
  claimQuest,
  deleteScan,
  dismissCelebration,
  removeFromWardrobe,
  restorePurchases,
  revealDailyScent,
  selectDailyQuests,
  selectNextCelebration,
  selectRemainingMatchCount,
  selectScans,
  selectWardrobeItems,
  undoRemoval,
} from '../index';

let app;

beforeEach(async () => {
  app = await launchStore();
});

test('two reveals pay once', () => {
  app.dispatch(revealDailyScent());
  app.dispatch(revealDailyScent());
  expect(app.xp).toBe(10);
});

test('two claims pay once', () => {
  performQuestActivities(app.store);
  const {id} = app
    .select(selectDailyQuests)
    .find(({state}) => state === 'completed');
  app.dispatch(claimQuest(id));
  app.dispatch(claimQuest(id));
  expect(app.xp).toBe(30);
});

test('two saves add one item', () => {
  app.saveFragrance(0);
  app.saveFragrance(0);
  expect(app.select(selectWardrobeItems)).toHaveLength(1);
});

test('two removals can still be undone', () => {
  app.saveFragrance(0);
  app.dispatch(removeFromWardrobe(FRAGRANCES[0].id));
  app.dispatch(removeFromWardrobe(FRAGRANCES[0].id));
  app.dispatch(undoRemoval());
  expect(app.select(selectWardrobeItems)).toHaveLength(1);
});

test('two undos restore one item', () => {
  app.saveFragrance(0);
  app.dispatch(removeFromWardrobe(FRAGRANCES[0].id));
  app.dispatch(undoRemoval());
  app.dispatch(undoRemoval());
  expect(app.select(selectWardrobeItems)).toHaveLength(1);
});

test('two concurrent scans of one photo consume one match', async () => {
  await Promise.all([app.scanPhoto(), app.scanPhoto()]);
  expect(app.select(selectRemainingMatchCount)).toBe(2);
});

test('two concurrent scans cannot both consume the last match', async () => {
  await app.spendAllMatches();
  await app.openAfterDays(1);
  const results = await Promise.all([
    app.scanPhoto(SYNTHETIC_PHOTOS.forest),
    app.scanPhoto(SYNTHETIC_PHOTOS.sunset),
  ]);
  expect(results.map(result => result.status)).toEqual([
    'completed',
    'quotaExceeded',
  ]);
});

test('two deletions remove one scan', async () => {
  await app.scanPhoto();
  const {scanId} = await app.scanPhoto();
  app.dispatch(deleteScan(scanId));
  app.dispatch(deleteScan(scanId));
  expect(app.select(selectScans)).toHaveLength(1);
});

test('two purchases open one payment sheet', async () => {
  await Promise.all([app.purchasePro(), app.purchasePro()]);
  expect(app.services.billing.purchaseCount).toBe(1);
});

test('two restores query the store once', async () => {
  const restore = jest.spyOn(app.services.billing, 'restore');
  await Promise.all([
    app.dispatch(restorePurchases()),
    app.dispatch(restorePurchases()),
  ]);
  expect(restore).toHaveBeenCalledTimes(1);
});

test('two dismissals remove one celebration', async () => {
  await app.scanPhoto();
  const {id} = app.select(selectNextCelebration);
  app.dispatch(dismissCelebration(id));
  app.dispatch(dismissCelebration(id));
  expect(app.select(selectNextCelebration)).not.toBeNull();
});
