import {launchStore} from '../../../dev/testing/StoreDriver';
import {
  deleteScan,
  MAX_SCAN_COUNT,
  saveFragrance,
  selectScanResults,
  selectScans,
  selectWardrobeItems,
} from '../index';

let app;
let scanId;

const getResults = () => app.select(selectScanResults, scanId);

async function overflowHistory() {
  const [oldestScan] = app.state.scans;
  const newerScans = Array.from({length: MAX_SCAN_COUNT - 1}, (_, index) => ({
    ...oldestScan,
    id: `scan-${index}`,
    thumbnailPath: null,
  }));
  await app.restartWithStoredValue('scans.v1', [...newerScans, oldestScan]);
  await app.scanPhoto();
}

beforeEach(async () => {
  app = await launchStore();
  ({scanId} = await app.scanPhoto());
});

test('History lists the newest scan first', async () => {
  const newest = await app.scanPhoto();
  expect(app.select(selectScans).map(scan => scan.id)).toEqual([
    newest.scanId,
    scanId,
  ]);
});

test('History keeps 200 scans', async () => {
  await overflowHistory();
  expect(app.select(selectScans)).toHaveLength(200);
});

test('dropping the oldest scan deletes its thumbnail', async () => {
  await overflowHistory();
  expect(await app.services.thumbnailStore.listThumbnails()).toEqual([
    app.select(selectScans)[0].thumbnailPath,
  ]);
});

test('a deleted scan has no results', () => {
  app.dispatch(deleteScan(scanId));
  expect(getResults()).toBeNull();
});

test('deleting a scan deletes its thumbnail', () => {
  app.dispatch(deleteScan(scanId));
  expect(app.services.thumbnailStore.files).toEqual({});
});

test('a Wardrobe item keeps its match after the scan is deleted', () => {
  const [match] = getResults().matches;
  app.dispatch(saveFragrance({fragranceId: match.fragranceId, match}));
  app.dispatch(deleteScan(scanId));
  expect(app.select(selectWardrobeItems)).toMatchObject([{scanId, match}]);
});
