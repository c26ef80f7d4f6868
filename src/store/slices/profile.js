import {createReducer} from '@reduxjs/toolkit';
import {installRegistered, progressReset, quizCompleted} from '../events';

const INITIAL_PROFILE = {installId: null, archetype: null, quizAnswers: null};

export const profileReducer = createReducer(INITIAL_PROFILE, builder =>
  builder
    .addCase(installRegistered, (profile, {payload}) => {
      profile.installId ??= payload.installId;
    })
    .addCase(quizCompleted, (profile, {payload}) => ({...profile, ...payload}))
    .addCase(progressReset, ({installId}) => ({...INITIAL_PROFILE, installId})),
);
