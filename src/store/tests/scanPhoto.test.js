import {SYNTHETIC_PHOTOS} from '../../../dev/fakes/syntheticPhotos';
import {
  createPendingPromise,
  delayMethod,
} from '../../../dev/testing/serviceFailures';
import {launchStore} from '../../../dev/testing/StoreDriver';
import {selectRemainingMatchCount, selectScans, selectStreak} from '../index';

const {beach, blank, corrupt} = SYNTHETIC_PHOTOS;

let app;

beforeEach(async () => {
  app = await launchStore();
});

describe('a completed scan', () => {
  test('consumes one match', async () => {
    await app.scanPhoto();
    expect(app.select(selectRemainingMatchCount)).toBe(2);
  });

  test('consumes nothing with Pro', async () => {
    await app.purchasePro();
    await app.scanPhoto();
    expect(app.select(selectRemainingMatchCount)).toBe(3);
  });

  test('pays 20 XP', async () => {
    await app.scanPhoto();
    const previousXp = app.xp;
    await app.scanPhoto();
    expect(app.xp - previousXp).toBe(20);
  });

  test('counts toward the streak', async () => {
    await app.scanPhoto();
    expect(app.select(selectStreak).current).toBe(1);
  });

  test('stores five matches on the free plan', async () => {
    await app.scanPhoto();
    expect(app.select(selectScans)[0].matches).toHaveLength(5);
  });

  test('stores the scene label', async () => {
    app.services.sceneModel.sceneLabel = 'beach';
    await app.scanPhoto();
    expect(app.select(selectScans)[0].sceneLabel).toBe('beach');
  });

  test('stores the thumbnail by file name', async () => {
    const {scanId} = await app.scanPhoto();
    expect(app.select(selectScans)[0].thumbnailPath).toBe(`${scanId}.jpg`);
  });

  test('analyzes a 512 px copy', async () => {
    const downscalePhoto = jest.spyOn(
      app.services.imageProcessor,
      'downscalePhoto',
    );
    await app.scanPhoto();
    expect(downscalePhoto).toHaveBeenCalledWith(beach, 512);
  });
});

describe('the quota', () => {
  test('refuses a fourth scan on the install date', async () => {
    await app.spendAllMatches();
    expect(await app.scanPhoto()).toEqual({status: 'quotaExceeded'});
  });

  test('does not limit Pro', async () => {
    await app.spendAllMatches();
    await app.purchasePro();
    expect(await app.scanPhoto()).toMatchObject({status: 'completed'});
  });
});

describe.each([
  ['an undecodable file', corrupt],
  ['a blank frame', blank],
  ['a side under 16 px', {...beach, height: 15}],
  ['a photo without dimensions', {uri: beach.uri}],
])('%s', (_, photo) => {
  test('fails', async () => {
    expect(await app.scanPhoto(photo)).toEqual({status: 'failed'});
  });

  test('changes no state', async () => {
    const expected = app.state;
    await app.scanPhoto(photo);
    expect(app.state).toBe(expected);
  });
});

describe('a slow decoder', () => {
  beforeEach(() => {
    delayMethod(app.services.imageProcessor, 'downscalePhoto', 6000);
  });

  test('fails the scan after 5 s', async () => {
    const result = app.scanPhoto();
    await app.advanceTime(5000);
    expect(await result).toEqual({status: 'failed'});
  });

  test('has its late result discarded', async () => {
    const expected = app.state;
    app.scanPhoto();
    await app.advanceTime(7000);
    expect(app.state).toBe(expected);
  });
});

test('a hanging scene model does not fail a scan that decoded slowly', async () => {
  delayMethod(app.services.imageProcessor, 'downscalePhoto', 4000);
  app.services.sceneModel.classifyScene = createPendingPromise;
  app.scanPhoto();
  await app.advanceTime(4000);
  await app.advanceTime(999);
  expect(app.select(selectScans)).toHaveLength(1);
});

describe('an aborted scan', () => {
  function startAndAbortScan() {
    const controller = new AbortController();
    const result = app.scanPhoto(beach, controller.signal);
    controller.abort();
    return result;
  }

  test('resolves as cancelled without waiting for the decoder', async () => {
    app.services.imageProcessor.downscalePhoto = createPendingPromise;
    expect(await startAndAbortScan()).toEqual({status: 'cancelled'});
  });

  test('changes no state', async () => {
    const expected = app.state;
    await startAndAbortScan();
    expect(app.state).toBe(expected);
  });

  test('can be started again at once', async () => {
    startAndAbortScan();
    expect(await app.scanPhoto(beach)).toMatchObject({status: 'completed'});
  });

  test('keeps the picked photo', async () => {
    app.services.photoPicker.cleanupCount = 0;
    await startAndAbortScan();
    expect(app.services.photoPicker.cleanupCount).toBe(0);
  });

  test('leaves no thumbnail that was being written', async () => {
    const controller = new AbortController();
    delayMethod(app.services.thumbnailStore, 'saveThumbnail', 1000);
    app.scanPhoto(beach, controller.signal);
    await app.advanceTime(500);
    controller.abort();
    await app.advanceTime(1000);
    expect(app.services.thumbnailStore.files).toEqual({});
  });
});

test.each([
  ['completed', beach],
  ['failed', corrupt],
])("a %s scan deletes the picker's temporary files", async (_, photo) => {
  app.services.photoPicker.cleanupCount = 0;
  await app.scanPhoto(photo);
  expect(app.services.photoPicker.cleanupCount).toBe(1);
});

test('the thumbnail is stored although the decoder and the model are slow', async () => {
  delayMethod(app.services.imageProcessor, 'downscalePhoto', 3000);
  delayMethod(app.services.sceneModel, 'classifyScene', 3000);
  delayMethod(app.services.thumbnailStore, 'saveThumbnail', 100);
  app.scanPhoto();
  await app.advanceTime(3000);
  await app.advanceTime(2000);
  expect(app.select(selectScans)[0].thumbnailPath).toMatch(/\.jpg$/);
});

test('a blank photo leaves no thumbnail', async () => {
  await app.scanPhoto(blank);
  await app.advanceTime();
  expect(app.services.thumbnailStore.files).toEqual({});
});
