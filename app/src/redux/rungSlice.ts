import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {SliceEntry} from './persistence';

const REMEMBERED_IDS = 1000;

/** What has already rung on this phone, so that nothing rings twice. */
type RungState = {ids: string[]};

const slice = createSlice({
  name: 'rung',
  initialState: {ids: []} as RungState,
  reducers: {
    rang(state, {payload}: PayloadAction<string>) {
      state.ids = [...state.ids, payload].slice(-REMEMBERED_IDS);
    },
  },
});

export const {rang} = slice.actions;

export const rungEntry: SliceEntry<RungState> = {
  reducer: slice.reducer,
  keep: 'own',
};
