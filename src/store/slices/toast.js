import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {
  fragranceSaved,
  progressReset,
  wardrobeItemRemoved,
  wardrobeItemRestored,
} from '../events';

function replaceToast(state, message, canUndo) {
  state.lastId += 1;
  state.current = {id: state.lastId, message, canUndo};
}

const toastSlice = createSlice({
  name: 'toast',
  initialState: {
    current: null,
    lastId: 0,
    undoableRemoval: null,
    footerHeight: 0,
  },
  reducers: {
    showToast(state, {payload: message}) {
      replaceToast(state, message, false);
    },
    setFooterHeight(state, {payload: height}) {
      state.footerHeight = height;
    },
    dismissToast(state, {payload: id}) {
      if (state.current?.id === id) {
        state.current = null;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(wardrobeItemRemoved, (state, {payload}) => {
        state.undoableRemoval = payload;
        replaceToast(state, 'Removed from your Wardrobe', true);
      })
      .addMatcher(
        isAnyOf(fragranceSaved, wardrobeItemRestored, progressReset),
        state => {
          state.undoableRemoval = null;
          if (state.current?.canUndo) {
            state.current = null;
          }
        },
      ),
});

export const {showToast, dismissToast, setFooterHeight} = toastSlice.actions;
export const toastReducer = toastSlice.reducer;
