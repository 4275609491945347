import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import type {CheckInMode} from '@safety/core';

import {checkInQueued} from './outboxSlice';
import type {SliceEntry} from './persistence';

type SettingsState = {
  reminderLeadMinutes: number;
  staysConnected: boolean;
  lastMinutes: Record<CheckInMode, number>;
};

const initialState: SettingsState = {
  reminderLeadMinutes: 30,
  staysConnected: true,
  lastMinutes: {active: 180, sleep: 480},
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
