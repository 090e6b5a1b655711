import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { reportUnlessApiError } from '../../../api/ApiError';
import { useServerCall } from '../../../hooks/useServerCall';
import { useServices } from '../../../services/ServicesContext';
import { getSubmissionOutcome } from '../purchaseNotices';
import { isReceiptRejected, receiptUnconfirmed, submitReceipt } from '../requests';

const SLOW_STORE_MS = 10_000;

const OUTCOMES = {
  purchase: { success: 'purchased', noReceipt: 'cancelled', failure: 'purchaseFailed' },
  restore: { success: 'restored', noReceipt: 'nothingToRestore', failure: 'restoreFailed' },
};

/**
 * `start('purchase' | 'restore')` calls the store and submits its receipt, also after the screen
 * has closed. `outcome` is a key of `PURCHASE_NOTICES`.
 */
export function usePurchase() {
  const dispatch = useDispatch();
  const { billing, reportError } = useServices();
  const [operation, setOperation] = useState(null);
  const [outcome, setOutcome] = useState(null);

  async function resolveOutcome(name) {
    const result = await billing[name]().catch(reportError);
    if (!result?.receipt) {
      return result ? OUTCOMES[name].noReceipt : OUTCOMES[name].failure;
    }
    try {
      await dispatch(submitReceipt(result.receipt));
      return OUTCOMES[name].success;
    } catch (error) {
      reportUnlessApiError(error, reportError);
      if (!isReceiptRejected(error)) {
        dispatch(receiptUnconfirmed());
      }
      return getSubmissionOutcome(error);
    }
  }

  const { startCall, isOffline } = useServerCall(async (name) => {
    setOperation(name);
    setOutcome(null);
    const timer = setTimeout(() => setOutcome('slow'), SLOW_STORE_MS);
    setOutcome(await resolveOutcome(name));
    clearTimeout(timer);
    setOperation(null);
  });

  return { start: startCall, operation, outcome, isOffline };
}
