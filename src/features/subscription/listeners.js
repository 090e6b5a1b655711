import { isAnyOf } from '@reduxjs/toolkit';
import { reportUnlessApiError } from '../../api/ApiError';
import { selectAccount, sessionEnded, sessionStarted, syncFinished } from '../../store';
import { confirmReceipt, selectPurchase, updatePurchase } from './purchase';
import { REJECTION_OUTCOMES } from './purchaseNotices';
import { receiptUnconfirmed, submitReceipt } from './requests';

const RETRY_DELAY_MS = 60_000;

const isOwnerSynced = (action, state) =>
  syncFinished.match(action) && !action.payload.hasFailed && selectAccount(state)?.role === 'owner';

/** Resolves with whether the outcome is final. */
async function resendReceipt({ dispatch, extra, getState, pause, signal }) {
  const keptReceipt = selectPurchase(getState()).receipt;
  if (keptReceipt) {
    return dispatch(confirmReceipt(keptReceipt));
  }
  try {
    const { receipt } = await pause(extra.services.billing.getStatus());
    if (receipt) {
      await dispatch(submitReceipt(receipt));
    }
    return true;
  } catch (error) {
    // `pause` throws when the listener is cancelled.
    if (!signal.aborted) {
      reportUnlessApiError(error, extra.services.reportError);
    }
    return error.code in REJECTION_OUTCOMES;
  }
}

/** Sends the store's receipt at launch and after a failed submission, until the server answers. */
export function addSubscriptionListeners(startListening) {
  startListening({
    matcher: isAnyOf(sessionStarted, receiptUnconfirmed, sessionEnded),
    async effect(action, listenerApi) {
      listenerApi.cancelActiveListeners();
      if (sessionEnded.match(action)) {
        return;
      }
      if (sessionStarted.match(action) && selectPurchase(listenerApi.getState()).operation) {
        // The process that was waiting for the store has ended.
        listenerApi.dispatch(updatePurchase({ operation: undefined, outcome: undefined }));
      }
      await listenerApi.take(isOwnerSynced);
      while (!(await resendReceipt(listenerApi))) {
        const retryTime = Date.now() + RETRY_DELAY_MS;
        await listenerApi.take(
          (next, state) => isOwnerSynced(next, state) && Date.now() >= retryTime,
        );
      }
    },
  });
}
