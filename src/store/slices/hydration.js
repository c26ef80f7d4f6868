import {createSlice} from '@reduxjs/toolkit';
import {isEvent} from '../events';
import {STORED_SLICE_NAMES} from '../persistence/storedSlices';

/** Tracks the slices that have not been read yet, and the events that they must replay. */
const hydrationSlice = createSlice({
  name: 'hydration',
  initialState: {unreadSliceNames: STORED_SLICE_NAMES, pendingEvents: []},
  reducers: {
    /** The payload maps slice names to their stored values. */
    slicesRead(hydration, {payload}) {
      hydration.unreadSliceNames = hydration.unreadSliceNames.filter(
        name => !(name in payload),
      );
      if (hydration.unreadSliceNames.length === 0) {
        hydration.pendingEvents = [];
      }
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isEvent, (hydration, event) => {
      if (hydration.unreadSliceNames.length > 0) {
        hydration.pendingEvents.push(event);
      }
    }),
});

export const {slicesRead} = hydrationSlice.actions;
export const hydrationReducer = hydrationSlice.reducer;
