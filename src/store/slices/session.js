import {createSlice} from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    isReady: false,
    deviceDate: null,
    today: null,
    utcOffsetMinutes: 0,
    questDeadlines: null,
    isNotificationPermissionDenied: false,
  },
  reducers: {
    /** The app finished launching, or returned to the foreground. */
    appActivated(session) {
      session.isReady = true;
    },
    dayChanged(session, {payload}) {
      Object.assign(session, payload);
    },
    notificationPermissionChecked(session, {payload: isGranted}) {
      session.isNotificationPermissionDenied = !isGranted;
    },
  },
});

export const {appActivated, dayChanged, notificationPermissionChecked} =
  sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
