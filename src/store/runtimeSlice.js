import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

import { sessionExpired, signedOut } from './sessionSlice';

// State that is not stored.
const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: {
    loadStatus: 'loading',
    defaultSettings: null,
    // Null until the first report of the connectivity service.
    isOnline: null,
    isSyncing: false,
    hasSyncFailed: false,
    notice: null,
  },
  reducers: {
    loadRetried: runtime => {
      runtime.loadStatus = 'loading';
    },
    defaultSettingsRead: (runtime, { payload }) => {
      runtime.defaultSettings = payload;
    },
    connectivityChanged: (runtime, { payload }) => {
      runtime.isOnline = payload;
    },
    syncStarted: runtime => {
      runtime.isSyncing = true;
    },
    syncFinished: (runtime, { payload: { hasFailed } }) => {
      runtime.isSyncing = false;
      runtime.hasSyncFailed = hasFailed;
    },
    noticeRaised: (runtime, { payload: code }) => {
      runtime.notice = { id: (runtime.notice?.id ?? 0) + 1, code };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(REHYDRATE, (runtime, { err: error }) => {
        runtime.loadStatus = error ? 'failed' : 'loaded';
      })
      .addMatcher(isAnyOf(sessionExpired, signedOut), runtime => {
        runtime.isSyncing = false;
        runtime.hasSyncFailed = false;
      }),
});

export const {
  loadRetried,
  defaultSettingsRead,
  connectivityChanged,
  syncStarted,
  syncFinished,
  noticeRaised,
} = runtimeSlice.actions;

export const runtimeReducer = runtimeSlice.reducer;
