import {FRAGRANCES, getFragrance} from '../../data/catalog';
import {computeAtlasProgress} from '../../domain/game/atlas';
import {countToNextCollectionBadge} from '../../domain/game/badges';
import {createSelector} from './createSelector';

/** A stored record whose fragrance left the catalog is kept, but never shown. */
export const isInCatalog = ({fragranceId}) =>
  getFragrance(fragranceId) !== undefined;

/** For look-up by id. It can hold ids that the catalog lacks, so count with `selectAtlasProgress`. */
export const selectCollection = state => state.collection;

export const selectUncollectedIds = (state, fragranceIds) =>
  fragranceIds.filter(fragranceId => !state.collection[fragranceId]);

export const selectCollectedFragrances = createSelector(
  [selectCollection],
  collection => FRAGRANCES.filter(fragrance => collection[fragrance.id]),
);

export const selectAtlasProgress = createSelector(
  [selectCollection],
  collection => {
    const progress = computeAtlasProgress(FRAGRANCES, collection);
    const {collectedCount} = progress.total;
    return {
      ...progress,
      countToNextBadge: countToNextCollectionBadge(collectedCount),
    };
  },
);

export const selectWardrobeItems = createSelector(
  [state => state.wardrobe.items],
  items => items.filter(isInCatalog),
);

const selectSavedIds = createSelector(
  [state => state.wardrobe.items],
  items => new Set(items.map(item => item.fragranceId)),
);

export const selectIsSaved = (state, fragranceId) =>
  selectSavedIds(state).has(fragranceId);
