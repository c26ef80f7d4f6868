import {clampDate} from '../../domain/calendar';
import {
  clockCorrected,
  progressReset,
  scanCompleted,
  scanDeleted,
  scanRematched,
} from '../events';

export const MAX_SCAN_COUNT = 200;

// A plain reducer: Immer would deep-freeze every loaded scan on the first change.
export function scansReducer(scans = [], {type, payload}) {
  switch (type) {
    case scanCompleted.type:
      return [payload.scan, ...scans].slice(0, MAX_SCAN_COUNT);
    case scanRematched.type:
      return scans.map(scan =>
        scan.id === payload.scanId ? {...scan, rematch: payload.rematch} : scan,
      );
    case scanDeleted.type:
      return scans.filter(scan => scan.id !== payload);
    case clockCorrected.type:
      return scans.map(scan => ({
        ...scan,
        date: clampDate(scan.date, payload.maxDate),
      }));
    case progressReset.type:
      return [];
    default:
      return scans;
  }
}
