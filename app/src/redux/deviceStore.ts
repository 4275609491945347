import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import type {Language} from 'src/i18n';
import type {KeyValueStorage} from 'src/services/types';

import {
  type PersistedStore,
  type StateOf,
  createPersistedStore,
} from './persistence';

type SessionState = {accountId: string | null; wasEndedByServer: boolean};

const session = createSlice({
  name: 'session',
  initialState: {accountId: null, wasEndedByServer: false} as SessionState,
  reducers: {
    sessionChanged(state, {payload}: PayloadAction<SessionState>) {
      Object.assign(state, payload);
    },
  },
});

const phone = createSlice({
  name: 'phone',
  // A null language follows the phone's.
  initialState: {language: null as Language | null, clockOffset: 0},
  reducers: {
    languageChosen(state, {payload}: PayloadAction<Language>) {
      state.language = payload;
    },
    clockOffsetMeasured(state, {payload}: PayloadAction<number>) {
      state.clockOffset = payload;
    },
  },
});

export const {sessionChanged} = session.actions;
export const {languageChosen, clockOffsetMeasured} = phone.actions;

const entries = {
  session: {reducer: session.reducer, keep: 'own'},
  phone: {reducer: phone.reducer, keep: 'own'},
} as const;

export type DeviceStore = PersistedStore<StateOf<typeof entries>>;

/** The little that belongs to the phone and not to an account. */
export const createDeviceStore = (storage: KeyValueStorage): DeviceStore =>
  createPersistedStore(entries, storage, 'device:');
