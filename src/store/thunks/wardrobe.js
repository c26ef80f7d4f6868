import {v4 as createUuid} from 'uuid';
import {canSaveToWardrobe} from '../../domain/wardrobe';
import {
  fragranceSaved,
  wardrobeItemRemoved,
  wardrobeItemRestored,
} from '../events';
import {
  selectIsSaved,
  selectUncollectedIds,
  selectWardrobeItems,
} from '../selectors/collection';
import {selectAreSlicesRead} from '../selectors/session';
import {selectIsPro} from '../selectors/user';
import {syncClock} from './clock';
import {awardBadges} from './game';

/** Returns 'saved', also for a fragrance that was saved already, or 'full'. */
export function saveFragrance({fragranceId, match = null}) {
  return (dispatch, getState) => {
    const moment = dispatch(syncClock());
    const state = getState();
    if (selectIsSaved(state, fragranceId)) {
      return 'saved';
    }
    const itemCount = selectWardrobeItems(state).length;
    if (!canSaveToWardrobe(itemCount, selectIsPro(state))) {
      return 'full';
    }
    dispatch(
      fragranceSaved({
        ...moment,
        item: {
          id: createUuid(),
          fragranceId,
          scanId: match?.scanId ?? null,
          savedAt: moment.timestamp,
          savedDate: moment.date,
          match,
        },
        newFragranceIds: selectUncollectedIds(state, [fragranceId]),
        isFirstSave:
          selectAreSlicesRead(state, ['wardrobe']) &&
          !state.wardrobe.everSavedIds.includes(fragranceId),
      }),
    );
    dispatch(awardBadges());
    return 'saved';
  };
}

export const removeFromWardrobe = fragranceId => (dispatch, getState) => {
  const {items} = getState().wardrobe;
  const index = items.findIndex(item => item.fragranceId === fragranceId);
  if (index !== -1) {
    dispatch(wardrobeItemRemoved({item: items[index], index}));
  }
};

/** Restores the last removed item to its position, even above the free limit. */
export const undoRemoval = () => (dispatch, getState) => {
  const {undoableRemoval} = getState().toast;
  if (undoableRemoval) {
    dispatch(wardrobeItemRestored(undoableRemoval));
  }
};
