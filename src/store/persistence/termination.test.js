import {MemoryStorage} from '../../../dev/fakes/MemoryStorage';
import {createPendingPromise} from '../../../dev/testing/serviceFailures';
import {launchStore} from '../../../dev/testing/StoreDriver';
import {
  selectIsPro,
  selectRemainingMatchCount,
  selectScans,
  selectStreak,
} from '../index';

let app;

/** Runs `performAction`, and resolves the stored values before its first write and after each write. */
async function recordStorageSnapshots(performAction) {
  const {storage} = app.services;
  const snapshots = [{...storage.values}];
  const setMany = jest.spyOn(storage, 'setMany');
  await performAction();
  await app.advanceTime();
  for (const [entries] of setMany.mock.calls) {
    snapshots.push({...snapshots.at(-1), ...entries});
  }
  return snapshots;
}

/** Resolves one launched app for each snapshot. They share the app store of `app`. */
async function launchEachSnapshot(snapshots) {
  const {billing} = app.services;
  const apps = [];
  for (const values of snapshots) {
    apps.push(await launchStore({billing, storage: new MemoryStorage(values)}));
  }
  return apps;
}

const getIsPro = launchedApp => launchedApp.select(selectIsPro);

beforeEach(async () => {
  app = await launchStore();
});

describe('an app that is terminated during a scan', () => {
  test('has all of its effects or none', async () => {
    const snapshots = await recordStorageSnapshots(() => app.scanPhoto());
    const launchedApps = await launchEachSnapshot(snapshots);
    expect(
      launchedApps.map(launchedApp => ({
        scanCount: launchedApp.select(selectScans).length,
        matchCount: launchedApp.select(selectRemainingMatchCount),
        collectedCount: launchedApp.collectedCount,
        streak: launchedApp.select(selectStreak).current,
        xp: launchedApp.xp,
      })),
    ).toEqual([
      {scanCount: 0, matchCount: 3, collectedCount: 0, streak: 0, xp: 0},
      {scanCount: 1, matchCount: 2, collectedCount: 3, streak: 1, xp: 70},
    ]);
  });

  test('deletes a thumbnail that was written without its scan', async () => {
    const {storage, thumbnailStore} = app.services;
    jest.spyOn(storage, 'setMany').mockImplementationOnce(createPendingPromise);
    const {scanId} = await app.scanPhoto();
    const deleteThumbnail = jest.spyOn(thumbnailStore, 'deleteThumbnail');
    await app.restartApp();
    expect(deleteThumbnail.mock.calls).toEqual([[`${scanId}.jpg`]]);
  });
});

describe('an app that is terminated during a purchase', () => {
  test('has Pro at the next launch, with or without the write', async () => {
    const snapshots = await recordStorageSnapshots(() => app.purchasePro());
    const launchedApps = await launchEachSnapshot(snapshots);
    expect(launchedApps.map(getIsPro)).toEqual([true, true]);
  });

  test('has Pro at an offline launch only after the write', async () => {
    const snapshots = await recordStorageSnapshots(() => app.purchasePro());
    app.services.billing.isStoreAvailable = false;
    const launchedApps = await launchEachSnapshot(snapshots);
    expect(launchedApps.map(getIsPro)).toEqual([false, true]);
  });
});
