import {launchStore} from '../../../dev/testing/StoreDriver';
import {FRAGRANCES} from '../../data/catalog';
import {AXES} from '../../data/taxonomy';
import {
  openScan,
  rematchScan,
  selectCollection,
  selectScanResults,
  selectScans,
  selectWardrobeMatches,
} from '../index';

let app;
let scanId;

const getResults = () => app.select(selectScanResults, scanId);

function rematchOtherMood(otherMoodIndex = 0) {
  const otherAxes = AXES.filter(axis => axis !== getResults().scan.moodAxis);
  const moodAxis = otherAxes[otherMoodIndex];
  app.dispatch(rematchScan({scanId, moodAxis}));
  return moodAxis;
}

beforeEach(async () => {
  app = await launchStore();
  ({scanId} = await app.scanPhoto());
});

describe('on the free plan', () => {
  test('three matches show and two are locked', () => {
    expect(getResults()).toMatchObject({
      matches: [{rank: 1}, {rank: 2}, {rank: 3}],
      lockedCount: 2,
    });
  });

  test('locked matches are not collected', () => {
    expect(Object.keys(app.select(selectCollection))).toEqual(
      getResults().matches.map(match => match.fragranceId),
    );
  });

  test('reopening a scan changes nothing', () => {
    const expected = app.state;
    app.dispatch(openScan(scanId));
    expect(app.state).toBe(expected);
  });

  test('a rematch has no effect', () => {
    const expected = app.state;
    rematchOtherMood();
    expect(app.state).toBe(expected);
  });
});

describe('with Pro', () => {
  beforeEach(() => app.purchasePro());

  test('an earlier scan shows all five matches', () => {
    expect(getResults().matches).toHaveLength(5);
  });

  test('opening an earlier scan collects the unlocked matches', () => {
    app.dispatch(openScan(scanId));
    expect(app.collectedCount).toBe(5);
  });

  test('a rematch ranks again', () => {
    const originalMatches = getResults().matches;
    rematchOtherMood();
    expect(getResults().matches).not.toEqual(originalMatches);
  });

  test('a rematch collects what it shows', () => {
    rematchOtherMood();
    const collection = app.select(selectCollection);
    expect(
      getResults().matches.filter(match => !collection[match.fragranceId]),
    ).toEqual([]);
  });

  test.each(['progress', 'quota', 'streak'])(
    'a rematch leaves the %s unchanged',
    async sliceName => {
      await app.openAfterDays(1);
      const expected = app.state[sliceName];
      rematchOtherMood();
      expect(app.state[sliceName]).toBe(expected);
    },
  );

  test('a rematch adds nothing to History', () => {
    rematchOtherMood();
    expect(app.select(selectScans)).toHaveLength(1);
  });

  test('the latest rematch survives a restart', async () => {
    rematchOtherMood(0);
    const expected = rematchOtherMood(1);
    await app.restartApp();
    expect(getResults().moodAxis).toBe(expected);
  });

  test('the original mood restores the original matches', () => {
    const expected = getResults();
    rematchOtherMood();
    app.dispatch(rematchScan({scanId, moodAxis: expected.moodAxis}));
    expect(getResults()).toEqual(expected);
  });

  test('a lapse shows the original mood with two locked matches', async () => {
    const {moodAxis} = getResults();
    rematchOtherMood();
    await app.services.billing.expireEntitlement();
    expect(getResults()).toMatchObject({moodAxis, lockedCount: 2});
  });
});

describe('selectWardrobeMatches', () => {
  test('is empty for an empty Wardrobe', () => {
    expect(app.select(selectWardrobeMatches, scanId)).toEqual([]);
  });

  test('ranks every saved fragrance and no other', async () => {
    await app.purchasePro();
    app.saveFragrances(8);
    const matches = app.select(selectWardrobeMatches, scanId);
    expect(new Set(matches.map(match => match.fragranceId))).toEqual(
      new Set(FRAGRANCES.slice(0, 8).map(fragrance => fragrance.id)),
    );
  });
});

test('saving a fragrance does not recompute the results', () => {
  const expected = getResults();
  app.saveFragrance(0);
  expect(getResults()).toBe(expected);
});
