import {v4 as createUuid} from 'uuid';
import {installRegistered} from '../events';
import {deduplicateTask} from '../promises';
import {selectHasReadFailure, selectIsReady} from '../selectors/session';
import {appActivated} from '../slices/session';
import {applyEntitlement, checkEntitlement} from './billing';
import {startDayTimer, syncClock, updateToday} from './clock';
import {deleteOrphanedThumbnails, deleteTemporaryFiles} from './files';
import {awardBadges} from './game';
import {checkNotificationPermission} from './settings';

function readStorage() {
  return (dispatch, getState, {runtime}) =>
    deduplicateTask(runtime.pendingTasks, 'read', () =>
      runtime.persistor.readUnreadSlices(),
    );
}

const activateApp = () => (dispatch, getState) => {
  const {profile, quota} = getState();
  if (profile.installId === null || quota.installDate === null) {
    const {date} = dispatch(updateToday());
    dispatch(installRegistered({installId: createUuid(), date}));
  }
  dispatch(syncClock());
  dispatch(appActivated());
  dispatch(checkEntitlement());
  dispatch(checkNotificationPermission());
};

export const retryStorageRead = () => async dispatch => {
  await dispatch(readStorage());
  dispatch(activateApp());
  // Stored and replayed progress can reach a threshold together.
  dispatch(awardBadges());
};

const handleForeground = () => (dispatch, getState) => {
  if (selectIsReady(getState())) {
    dispatch(activateApp());
  }
  if (selectHasReadFailure(getState())) {
    dispatch(retryStorageRead());
  }
};

/** Resolves when the stored state is read. It waits for no other service. */
export function startApp() {
  return async (dispatch, getState, {services, runtime}) => {
    const {appLifecycle, billing} = services;
    runtime.cleanupCallbacks.push(
      appLifecycle.subscribeToForeground(() => dispatch(handleForeground())),
      billing.subscribeToEntitlement(entitlement =>
        dispatch(applyEntitlement(entitlement)),
      ),
      dispatch(startDayTimer()),
      () => runtime.persistor.cancelRetry(),
    );

    await dispatch(readStorage());
    dispatch(activateApp());
    dispatch(deleteOrphanedThumbnails());
    dispatch(deleteTemporaryFiles());
  };
}

export function stopApp() {
  return (dispatch, getState, {runtime}) => {
    runtime.cleanupCallbacks.forEach(cleanUp => cleanUp());
    runtime.cleanupCallbacks = [];
  };
}
