import {combineReducers} from '@reduxjs/toolkit';
import {STORED_SLICE_NAMES, STORED_SLICES} from './persistence/storedSlices';
import {hydrationReducer, slicesRead} from './slices/hydration';
import {sessionReducer} from './slices/session';
import {toastReducer} from './slices/toast';

const combinedReducer = combineReducers({
  ...Object.fromEntries(
    STORED_SLICE_NAMES.map(name => [name, STORED_SLICES[name].reducer]),
  ),
  hydration: hydrationReducer,
  session: sessionReducer,
  toast: toastReducer,
});

// Replaying keeps both the stored value and what the user did before it was read.
function hydrateState(state, storedValues) {
  const {pendingEvents} = state.hydration;
  const entries = Object.entries(storedValues).map(([name, storedValue]) => [
    name,
    pendingEvents.reduce(STORED_SLICES[name].reducer, storedValue),
  ]);
  return {...state, ...Object.fromEntries(entries)};
}

export function rootReducer(state, action) {
  return combinedReducer(
    slicesRead.match(action) ? hydrateState(state, action.payload) : state,
    action,
  );
}
