import {clampDate} from '../../domain/calendar';
import {
  clockCorrected,
  fragranceSaved,
  progressReset,
  wardrobeItemRemoved,
  wardrobeItemRestored,
} from '../events';

const INITIAL_WARDROBE = {items: [], everSavedIds: []};

function insertItem(wardrobe, item, index) {
  const {items, everSavedIds} = wardrobe;
  const {fragranceId} = item;
  if (items.some(other => other.fragranceId === fragranceId)) {
    return wardrobe;
  }
  return {
    items: [...items.slice(0, index), item, ...items.slice(index)],
    everSavedIds: everSavedIds.includes(fragranceId)
      ? everSavedIds
      : [...everSavedIds, fragranceId],
  };
}

// A plain reducer: Immer would deep-freeze every loaded item on the first change.
export function wardrobeReducer(wardrobe = INITIAL_WARDROBE, {type, payload}) {
  switch (type) {
    case fragranceSaved.type:
      return insertItem(wardrobe, payload.item, 0);
    case wardrobeItemRestored.type:
      return insertItem(wardrobe, payload.item, payload.index);
    case wardrobeItemRemoved.type:
      return {
        ...wardrobe,
        items: wardrobe.items.filter(item => item.id !== payload.item.id),
      };
    case clockCorrected.type:
      return {
        ...wardrobe,
        items: wardrobe.items.map(item => ({
          ...item,
          savedDate: clampDate(item.savedDate, payload.maxDate),
        })),
      };
    case progressReset.type:
      return INITIAL_WARDROBE;
    default:
      return wardrobe;
  }
}
