import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** @type {'restoring' | 'restoreFailed' | 'signedOut' | 'signedIn'} */
    status: 'restoring',
    /** @type {'expired' | 'accountDeleted' | null} Null unless the server ended the session. */
    endReason: null,
  },
  reducers: {
    sessionStarted: () => ({ status: 'signedIn', endReason: null }),
    sessionEnded: (_state, { payload }) => ({ status: 'signedOut', endReason: payload.reason }),
    sessionRestoreFailed: () => ({ status: 'restoreFailed', endReason: null }),
  },
});

export const { sessionStarted, sessionEnded, sessionRestoreFailed } = sessionSlice.actions;
export const selectSessionStatus = (state) => state.session.status;
export const selectSessionEndReason = (state) => state.session.endReason;
