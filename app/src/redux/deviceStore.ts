import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import {type Capabilities, capabilitiesSchema} from '@safety/core';
import type {Language} from 'src/i18n';
import type {KeyValueStorage} from 'src/services/types';
import {z} from 'zod';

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

const serverSchema = z.object({
  capabilities: capabilitiesSchema.nullable(),
  /** Lets a trial's own person sign back in. */
  trialSubject: z.string().nullable(),
});
type ServerState = z.infer<typeof serverSchema>;

const server = createSlice({
  name: 'server',
  initialState: {capabilities: null, trialSubject: null} as ServerState,
  reducers: {
    capabilitiesFetched(state, {payload}: PayloadAction<Capabilities>) {
      state.capabilities = payload;
    },
    trialSubjectChanged(state, {payload}: PayloadAction<string | null>) {
      state.trialSubject = payload;
    },
  },
});

export const {capabilitiesFetched, trialSubjectChanged} = server.actions;
export const {sessionChanged} = session.actions;
export const {languageChosen, clockOffsetMeasured} = phone.actions;

// Always overwritten, or an old account's id could outlive a new sign-in.
const entries = {
  session: {reducer: session.reducer, keep: 'cache'},
  phone: {reducer: phone.reducer, keep: 'cache'},
  server: {reducer: server.reducer, keep: 'cache', schema: serverSchema},
} as const;

export type DeviceState = StateOf<typeof entries>;
export type DeviceStore = PersistedStore<DeviceState>;

/** The little that belongs to the phone and not to an account. */
export const createDeviceStore = (storage: KeyValueStorage): DeviceStore =>
  createPersistedStore(entries, storage, 'device:');
