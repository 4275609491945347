import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import {friendRemoved} from './friendsSlice';
import type {SliceEntry} from './persistence';
import type {AppState} from './store';

type NicknamesState = {byUserId: Record<string, string>};

const slice = createSlice({
  name: 'nicknames',
  initialState: {byUserId: {}} as NicknamesState,
  reducers: {
    nicknameSet(
      state,
      {payload}: PayloadAction<{userId: string; nickname: string}>,
    ) {
      if (payload.nickname) state.byUserId[payload.userId] = payload.nickname;
      else delete state.byUserId[payload.userId];
    },
  },
  extraReducers: builder => {
    builder.addCase(friendRemoved, (state, {payload}) => {
      delete state.byUserId[payload.userId];
    });
  },
});

export const {nicknameSet} = slice.actions;

export const nicknamesEntry: SliceEntry<NicknamesState> = {
  reducer: slice.reducer,
  keep: 'own',
};

/** My private name for someone, or else their own. */
export const selectNameOf = (
  state: AppState,
  userId: string,
  displayName: string,
): string => state.nicknames.byUserId[userId] ?? displayName;
