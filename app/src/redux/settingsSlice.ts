import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import type {CheckInMode} from '@safety/core';

import {profileReceived} from './meSlice';
import {checkInQueued} from './outboxSlice';
import type {SliceEntry} from './persistence';

type SettingsState = {
  reminderLeadMinutes: number;
  staysConnected: boolean;
  lastMinutes: Record<CheckInMode, number>;
  /** Deletion was asked for, and the server has not shown the account since. */
  mayBeDeleted: boolean;
};

const initialState: SettingsState = {
  reminderLeadMinutes: 30,
  staysConnected: true,
  lastMinutes: {active: 180, sleep: 480},
  mayBeDeleted: false,
};

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, {payload}: PayloadAction<Partial<SettingsState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(profileReceived, state => {
      state.mayBeDeleted = false;
    });
    builder.addCase(checkInQueued, (state, {payload: {request}}) => {
      state.lastMinutes[request.mode] = request.durationMinutes;
    });
  },
});

export const {settingsChanged} = slice.actions;

export const settingsEntry: SliceEntry<SettingsState> = {
  reducer: slice.reducer,
  keep: 'own',
};
