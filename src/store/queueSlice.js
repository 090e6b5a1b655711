import { createSlice } from '@reduxjs/toolkit';
import { findRejectedWrite } from './queueRules';
import { sessionEnded } from './sessionSlice';

const initialState = {
  /** @type {'unread' | 'unreadable' | 'ready'} */
  status: 'unread',
  pending: [],
  rejected: [],
};

/** Mirrors the stored queue: it changes only after a storage write has succeeded. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueStored: (_state, { payload: { pending, rejected } }) => ({
      status: 'ready',
      pending,
      rejected,
    }),
    queueReadFailed(state) {
      state.status = 'unreadable';
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { queueStored, queueReadFailed } = queueSlice.actions;
export const selectIsQueueUnreadable = (state) => state.queue.status === 'unreadable';
export const selectPendingCount = (state) => state.queue.pending.length;
export const selectRejectedWrites = (state) => state.queue.rejected;
export const selectRejectedWrite = (state, key) => findRejectedWrite(state.queue, key);
