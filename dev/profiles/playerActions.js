import BADGES from '../../src/data/badges.json';
import {FRAGRANCES, listNotes} from '../../src/data/catalog';
import {FAMILIES, REGIONS} from '../../src/data/taxonomy';
import {
  claimQuest,
  dismissCelebration,
  recordActivity,
  selectCollectedFragrances,
  selectCollection,
  selectDailyQuests,
  selectNextCelebration,
  selectScans,
  selectWardrobeItems,
  selectWeeklyQuests,
} from '../../src/store';

const getIds = records => records.map(record => record.id);

// For each activity type, the keys that a user can reach on a screen.
const REACHABLE_KEY_SELECTORS = {
  viewDetail: state => getIds(selectCollectedFragrances(state)),
  shareCard: state => getIds(selectCollectedFragrances(state)),
  viewNote: state => [
    ...new Set(selectCollectedFragrances(state).flatMap(listNotes)),
  ],
  viewHint: state =>
    getIds(FRAGRANCES).filter(id => !selectCollection(state)[id]),
  filterRegion: () => REGIONS,
  filterFamily: () => FAMILIES,
  viewBadge: () => getIds(BADGES),
  searchAtlas: () => [undefined],
  viewPassport: () => [undefined],
  viewWardrobe: () => [undefined],
  reopenScan: state => getIds(selectScans(state)),
  rankWardrobe: state =>
    selectWardrobeItems(state).length > 0 ? getIds(selectScans(state)) : [],
};

export function listQuests(store) {
  const state = store.getState();
  return [...selectDailyQuests(state), ...selectWeeklyQuests(state)];
}

/** Records the screen activities that the current quests ask for. */
export function performQuestActivities(store) {
  for (const {metric, target} of listQuests(store)) {
    const keys = REACHABLE_KEY_SELECTORS[metric]?.(store.getState()) ?? [];
    for (const key of keys.slice(0, target)) {
      store.dispatch(recordActivity({type: metric, key}));
    }
  }
}

/** Daily quests go first, because claiming them can complete a weekly one. */
export function claimCompletedQuests(store) {
  for (const {id} of listQuests(store)) {
    store.dispatch(claimQuest(id));
  }
}

export function dismissCelebrations(store) {
  while (selectNextCelebration(store.getState())) {
    const {id} = selectNextCelebration(store.getState());
    store.dispatch(dismissCelebration(id));
  }
}
