import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { isOffline: false, hasFailed: false },
  reducers: {
    reachabilityChanged(state, { payload: isReachable }) {
      state.isOffline = !isReachable;
    },
    syncFinished(state, { payload }) {
      state.hasFailed = payload.hasFailed;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state) => {
      state.hasFailed = false;
    }),
});

export const { reachabilityChanged, syncFinished } = syncSlice.actions;
export const selectIsOffline = (state) => state.sync.isOffline;
export const selectHasSyncFailed = (state) => state.sync.hasFailed;
