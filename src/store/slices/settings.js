import {createReducer} from '@reduxjs/toolkit';
import {DEFAULT_PREFERENCES} from '../../domain/preferences';
import {preferencesChanged, reminderChanged} from '../events';

const INITIAL_SETTINGS = {
  reminder: {isEnabled: false, time: '20:00'},
  preferences: DEFAULT_PREFERENCES,
};

export const settingsReducer = createReducer(INITIAL_SETTINGS, builder =>
  builder
    .addCase(reminderChanged, (settings, {payload}) => {
      Object.assign(settings.reminder, payload);
    })
    .addCase(preferencesChanged, (settings, {payload}) => {
      settings.preferences = payload;
    }),
);
