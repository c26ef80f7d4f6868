import {clampDate} from '../../domain/calendar';
import {
  clockCorrected,
  dailyScentRevealed,
  fragranceSaved,
  matchesShown,
  progressReset,
  scanCompleted,
} from '../events';

function collectFragrances(collection, event, source) {
  const {newFragranceIds, timestamp, date} = event;
  const entries = newFragranceIds
    .filter(fragranceId => !collection[fragranceId])
    .map(fragranceId => [fragranceId, {collectedAt: timestamp, date, source}]);
  return entries.length > 0
    ? {...collection, ...Object.fromEntries(entries)}
    : collection;
}

// A plain reducer: Immer would deep-freeze every loaded entry on the first change.
export function collectionReducer(collection = {}, {type, payload}) {
  switch (type) {
    case scanCompleted.type:
    case matchesShown.type:
      return collectFragrances(collection, payload, 'scan');
    case dailyScentRevealed.type:
      return collectFragrances(collection, payload, 'daily');
    case fragranceSaved.type:
      return collectFragrances(collection, payload, 'wardrobe');
    case clockCorrected.type:
      return Object.fromEntries(
        Object.entries(collection).map(([fragranceId, entry]) => [
          fragranceId,
          {...entry, date: clampDate(entry.date, payload.maxDate)},
        ]),
      );
    case progressReset.type:
      return {};
    default:
      return collection;
  }
}
