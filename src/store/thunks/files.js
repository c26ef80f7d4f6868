import {ignoreError} from '../promises';
import {selectHasReadFailure} from '../selectors/session';

// Both deletions run again at every launch, so a failure needs no handling.

export function deleteTemporaryFiles() {
  return (dispatch, getState, {services: {photoPicker}}) => {
    photoPicker.deleteTemporaryFiles().catch(ignoreError);
  };
}

/** Deletes the thumbnails that no scan refers to, unless an unread or running scan might. */
export function deleteOrphanedThumbnails() {
  return async (dispatch, getState, {services: {thumbnailStore}, runtime}) => {
    const fileNames = await thumbnailStore.listThumbnails().catch(() => []);
    const state = getState();
    if (selectHasReadFailure(state) || runtime.pendingScan) {
      return;
    }
    const usedFileNames = new Set(state.scans.map(scan => scan.thumbnailPath));
    for (const fileName of fileNames) {
      if (!usedFileNames.has(fileName)) {
        thumbnailStore.deleteThumbnail(fileName).catch(ignoreError);
      }
    }
  };
}
