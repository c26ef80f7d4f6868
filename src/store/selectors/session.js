export const selectIsReady = state => state.session.isReady;

export const selectHasReadFailure = state =>
  selectIsReady(state) && state.hydration.unreadSliceNames.length > 0;

export const selectAreSlicesRead = (state, sliceNames) =>
  !state.hydration.unreadSliceNames.some(name => sliceNames.includes(name));

export const selectIsProfileRead = state =>
  selectAreSlicesRead(state, ['profile']);

export const selectToast = state => state.toast.current;

export const selectFooterHeight = state => state.toast.footerHeight;

export const selectToday = state => state.session.today;

export const selectUtcOffsetMinutes = state => state.session.utcOffsetMinutes;
