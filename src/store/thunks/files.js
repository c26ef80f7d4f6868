import {ignoreError} from '../promises';
import {selectHasReadFailure} from '../selectors/session';

// The deletions run again at every launch, so a failure needs no handling.

export function deleteTemporaryFiles() {
  return (dispatch, getState, {services: {photoPicker}}) => {
    photoPicker.deleteTemporaryFiles().catch(ignoreError);
  };
}

/** Deletes each thumbnail of `fileNames` that no scan refers to. */
export function deleteUnusedThumbnails(fileNames) {
  return (dispatch, getState, {services: {thumbnailStore}}) => {
    const {scans} = getState();
    const usedFileNames = new Set(scans.map(scan => scan.thumbnailPath));
    for (const fileName of fileNames) {
      if (!usedFileNames.has(fileName)) {
        thumbnailStore.deleteThumbnail(fileName).catch(ignoreError);
      }
    }
  };
}

/** Deletes every unused thumbnail, unless an unread or running scan might refer to it. */
export function deleteOrphanedThumbnails() {
  return async (dispatch, getState, {services: {thumbnailStore}, runtime}) => {
    const fileNames = await thumbnailStore.listThumbnails().catch(() => []);
    if (!selectHasReadFailure(getState()) && !runtime.pendingScan) {
      dispatch(deleteUnusedThumbnails(fileNames));
    }
  };
}
