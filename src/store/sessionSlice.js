import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** @type {'restoring' | 'restoreFailed' | 'signedOut' | 'signedIn'} */
    status: 'restoring',
    isExpired: false,
  },
  reducers: {
    sessionStarted: () => ({ status: 'signedIn', isExpired: false }),
    sessionEnded: (_state, { payload }) => ({ status: 'signedOut', isExpired: payload.isExpired }),
    sessionRestoreFailed: () => ({ status: 'restoreFailed', isExpired: false }),
  },
});

export const { sessionStarted, sessionEnded, sessionRestoreFailed } = sessionSlice.actions;
export const selectSessionStatus = (state) => state.session.status;
export const selectIsSessionExpired = (state) => state.session.isExpired;
