import {v4 as createUuid} from 'uuid';
import {isMatchUnlocked} from '../../domain/quota';
import {scanCompleted} from '../events';
import {selectUncollectedIds} from '../selectors/collection';
import {selectCanScan, selectIsPro} from '../selectors/user';
import {syncClock} from './clock';
import {deleteTemporaryFiles, deleteUnusedThumbnails} from './files';
import {awardBadges} from './game';
import {processPhoto} from './processPhoto';
import {createRanking} from './results';

/** Stores the scan and pays for it. The date is that of this call, not of the scan's start. */
function completeScan({scanId, analysis, thumbnailPath}) {
  return (dispatch, getState) => {
    const moment = dispatch(syncClock());
    const state = getState();
    if (!selectCanScan(state)) {
      return {status: 'quotaExceeded'};
    }
    const isPro = selectIsPro(state);
    const scan = {
      id: scanId,
      createdAt: moment.timestamp,
      date: moment.date,
      thumbnailPath,
      ...analysis,
      ...createRanking(state, analysis),
      rematch: null,
    };
    const shownIds = scan.matches
      .filter(match => isMatchUnlocked(match, isPro))
      .map(match => match.fragranceId);
    const newFragranceIds = selectUncollectedIds(state, shownIds);
    dispatch(scanCompleted({...moment, scan, newFragranceIds, isPro}));
    dispatch(awardBadges());
    return {status: 'completed', scanId};
  };
}

function runScan(photo, abortSignal) {
  return async (dispatch, getState, {services}) => {
    const scanId = createUuid();
    let thumbnailWrite = null;
    let result;

    function saveThumbnail(imageUri) {
      thumbnailWrite = services.thumbnailStore
        .saveThumbnail(scanId, imageUri)
        .catch(() => null);
      return thumbnailWrite;
    }

    try {
      const processed = await processPhoto({
        photo,
        saveThumbnail,
        abortSignal,
        services,
      });
      result = abortSignal?.aborted
        ? {status: 'cancelled'}
        : dispatch(completeScan({scanId, ...processed}));
    } catch {
      result = {status: abortSignal?.aborted ? 'cancelled' : 'failed'};
    }

    // No scan refers to a thumbnail that is written late, or for a scan that did not complete.
    thumbnailWrite?.then(
      fileName => fileName && dispatch(deleteUnusedThumbnails([fileName])),
    );
    // After the other results, Capture still shows the picked photo.
    if (result.status === 'completed' || result.status === 'failed') {
      dispatch(deleteTemporaryFiles());
    }
    return result;
  };
}

/**
 * Resolves `{status: 'completed', scanId}`, or `{status}` with 'failed',
 * 'cancelled' or 'quotaExceeded'. Never rejects. A second call for a photo
 * that is being scanned gets the result of the first.
 */
export function scanPhoto(photo, abortSignal) {
  return async (dispatch, getState, {runtime}) => {
    const {pendingScan} = runtime;
    if (pendingScan?.uri === photo.uri && !pendingScan.abortSignal?.aborted) {
      return pendingScan.promise;
    }
    dispatch(syncClock());
    if (!selectCanScan(getState())) {
      return {status: 'quotaExceeded'};
    }

    const promise = dispatch(runScan(photo, abortSignal));
    runtime.pendingScan = {uri: photo.uri, abortSignal, promise};
    const result = await promise;
    if (runtime.pendingScan?.promise === promise) {
      runtime.pendingScan = null;
    }
    return result;
  };
}
