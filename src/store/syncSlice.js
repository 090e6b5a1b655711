import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { isOffline: false, hasFailed: false, isSlow: false },
  reducers: {
    reachabilityChanged(state, { payload: isReachable }) {
      if (state.isOffline && isReachable) {
        // The lost connection caused the failure, and the cycle that follows may take a while.
        state.hasFailed = false;
      }
      state.isOffline = !isReachable;
    },
    syncDelayed(state) {
      state.isSlow = true;
    },
    syncFinished(state, { payload }) {
      state.isSlow = false;
      state.hasFailed = payload.hasFailed;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state) => {
      state.hasFailed = false;
      state.isSlow = false;
    }),
});

export const { reachabilityChanged, syncDelayed, syncFinished } = syncSlice.actions;
export const selectIsOffline = (state) => state.sync.isOffline;
export const selectIsSyncBlocked = ({ sync }) => sync.isOffline || sync.hasFailed || sync.isSlow;
export const selectHasSyncFailed = (state) => state.sync.hasFailed;
