import {launchStore} from '../../../dev/testing/StoreDriver';
import {createStoredQuest} from '../../../dev/testing/storeFixtures';
import {FRAGRANCES} from '../../data/catalog';
import {
  removeFromWardrobe,
  selectCollection,
  selectDailyQuests,
  selectIsSaved,
  selectToast,
  selectWardrobeItems,
  undoRemoval,
} from '../index';

const FRAGRANCE_IDS = FRAGRANCES.map(fragrance => fragrance.id);

let app;

const getSavedIndexes = () =>
  app
    .select(selectWardrobeItems)
    .map(item => FRAGRANCE_IDS.indexOf(item.fragranceId));

const removeFragrance = catalogIndex =>
  app.dispatch(removeFromWardrobe(FRAGRANCE_IDS[catalogIndex]));

beforeEach(async () => {
  app = await launchStore();
});

test('items are listed newest first', () => {
  app.saveFragrances(3);
  expect(getSavedIndexes()).toEqual([2, 1, 0]);
});

test('saving collects the fragrance', () => {
  app.saveFragrance(0);
  expect(app.select(selectCollection)[FRAGRANCE_IDS[0]].source).toBe(
    'wardrobe',
  );
});

test('saving and removing one fragrance 10 times pays 5 XP', () => {
  for (let index = 0; index < 10; index++) {
    app.saveFragrance(0);
    removeFragrance(0);
  }
  expect(app.xp).toBe(5);
});

test('saving a fragrance again does not advance a quest', async () => {
  app.saveFragrance(0);
  removeFragrance(0);
  await app.restartWithStoredValue('quests.v1', [
    createStoredQuest({templateId: 'saveFragrance'}),
  ]);
  app.saveFragrance(0);
  expect(app.select(selectDailyQuests)[0].progress).toBe(0);
});

test('the free plan refuses a sixth item', () => {
  app.saveFragrances(5);
  expect(app.saveFragrance(5)).toBe('full');
});

test('removing an item frees a slot', () => {
  app.saveFragrances(5);
  removeFragrance(0);
  expect(app.saveFragrance(5)).toBe('saved');
});

describe('Undo', () => {
  beforeEach(() => app.saveFragrances(3));

  test('is offered after a removal', () => {
    removeFragrance(1);
    expect(app.select(selectToast).canUndo).toBe(true);
  });

  test('restores the item at its position', () => {
    const expected = app.select(selectWardrobeItems);
    removeFragrance(1);
    app.dispatch(undoRemoval());
    expect(app.select(selectWardrobeItems)).toEqual(expected);
  });

  test('is dismissed by a new save', () => {
    removeFragrance(1);
    app.saveFragrance(3);
    expect(app.select(selectToast)).toBeNull();
  });

  test('has no effect after a new save', () => {
    removeFragrance(1);
    app.saveFragrance(3);
    app.dispatch(undoRemoval());
    expect(getSavedIndexes()).toEqual([3, 2, 0]);
  });
});

describe('after Pro lapses with 7 items', () => {
  beforeEach(async () => {
    await app.purchasePro();
    app.saveFragrances(7);
    await app.services.billing.expireEntitlement();
  });

  test('all items stay visible', () => {
    expect(getSavedIndexes()).toHaveLength(7);
  });

  test('saving is blocked at 5 items', () => {
    [0, 1].forEach(removeFragrance);
    expect(app.saveFragrance(7)).toBe('full');
  });

  test('saving works again at 4 items', () => {
    [0, 1, 2].forEach(removeFragrance);
    expect(app.saveFragrance(7)).toBe('saved');
  });

  test('Undo restores an item above the limit', () => {
    removeFragrance(0);
    app.dispatch(undoRemoval());
    expect(app.select(selectIsSaved, FRAGRANCE_IDS[0])).toBe(true);
  });
});
