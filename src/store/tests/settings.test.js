import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {
  listQuests,
  performQuestActivities,
} from '../../../dev/profiles/playerActions';
import {launchStore} from '../../../dev/testing/StoreDriver';
import {
  completeQuiz,
  createStore,
  resetProgress,
  selectArchetype,
  selectIsPro,
  selectRemainingMatchCount,
} from '../index';

const MYSTIC_ANSWERS = [1, 3, 3, 3, 2, 3];

let app;

beforeEach(async () => {
  app = await launchStore();
  await app.scanPhoto();
  await app.revealScent();
  app.saveFragrance(0);
});

describe('retaking the quiz', () => {
  test('changes the archetype', () => {
    app.dispatch(completeQuiz(MYSTIC_ANSWERS));
    expect(app.select(selectArchetype)).toBe('mystic');
  });

  test('changes only the profile', () => {
    const {profile, ...expected} = app.state;
    app.dispatch(completeQuiz(MYSTIC_ANSWERS));
    expect(app.state).toMatchObject(expected);
  });
});

describe('resetProgress', () => {
  test.each([
    'collection',
    'dailyScents',
    'progress',
    'scans',
    'streak',
    'wardrobe',
  ])('clears the %s slice', sliceName => {
    const initialState = createStore(createFakeServices()).getState();
    app.dispatch(resetProgress());
    expect(app.state[sliceName]).toEqual(initialState[sliceName]);
  });

  test('starts new quests', () => {
    performQuestActivities(app.store);
    app.dispatch(resetProgress());
    expect(listQuests(app.store).map(quest => quest.progress)).toEqual([
      0, 0, 0, 0, 0,
    ]);
  });

  test('deletes the thumbnails', () => {
    app.dispatch(resetProgress());
    expect(app.services.thumbnailStore.files).toEqual({});
  });

  test('clears the archetype', () => {
    app.dispatch(resetProgress());
    expect(app.select(selectArchetype)).toBeNull();
  });

  test('keeps Pro', async () => {
    await app.purchasePro();
    app.dispatch(resetProgress());
    expect(app.select(selectIsPro)).toBe(true);
  });

  test('does not refund spent matches', async () => {
    app.dispatch(resetProgress());
    await app.restartApp();
    expect(app.select(selectRemainingMatchCount)).toBe(2);
  });
});
