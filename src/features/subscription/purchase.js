import { reportUnlessApiError } from '../../api/ApiError';
import { selectAccount, selectUserValue, setUserValue } from '../../store';
import { REJECTION_OUTCOMES } from './purchaseNotices';
import { receiptUnconfirmed, submitReceipt } from './requests';

/**
 * Kept in the store, because a purchase outlives the paywall and its receipt outlives the process.
 *
 * @typedef {object} Purchase
 * @property {'purchase' | 'restore'} [operation] The call to the store that is in progress.
 * @property {string} [outcome] A key of `PURCHASE_NOTICES`.
 * @property {string} [receipt] One that the server has neither accepted nor rejected.
 */

const SLOW_STORE_MS = 10_000;
const NO_PURCHASE = {};

const OUTCOMES = {
  purchase: { success: 'purchased', noReceipt: 'cancelled', failure: 'purchaseFailed' },
  restore: { success: 'restored', noReceipt: 'nothingToRestore', failure: 'restoreFailed' },
};

/** @returns {Purchase} */
export const selectPurchase = (state) => selectUserValue(state, 'purchase') ?? NO_PURCHASE;

/** @param {Purchase} fields */
export const updatePurchase = (fields) => (dispatch, getState) => {
  // The store can answer after a sign-out.
  if (selectAccount(getState())) {
    dispatch(setUserValue('purchase', { ...selectPurchase(getState()), ...fields }));
  }
};

/** Submits the kept `receipt`, and resolves with whether the outcome is final. */
export const confirmReceipt =
  (receipt, successOutcome = 'purchased') =>
  async (dispatch, _getState, { services }) => {
    let outcome;
    try {
      outcome = (await dispatch(submitReceipt(receipt))) && successOutcome;
    } catch (error) {
      reportUnlessApiError(error, services.reportError);
      outcome = REJECTION_OUTCOMES[error.code];
    }
    if (outcome) {
      dispatch(updatePurchase({ receipt: undefined, outcome }));
    }
    return Boolean(outcome);
  };

/** @param {'purchase' | 'restore'} operation */
export const startPurchase =
  (operation) =>
  async (dispatch, getState, { services: { billing, reportError } }) => {
    if (selectPurchase(getState()).operation) {
      return;
    }
    const { success, noReceipt, failure } = OUTCOMES[operation];
    dispatch(updatePurchase({ operation, outcome: undefined }));
    const timer = setTimeout(() => dispatch(updatePurchase({ outcome: 'slow' })), SLOW_STORE_MS);
    const result = await billing[operation]().catch(reportError);
    clearTimeout(timer);

    if (result?.receipt) {
      dispatch(updatePurchase({ receipt: result.receipt, outcome: undefined }));
      if (!(await dispatch(confirmReceipt(result.receipt, success)))) {
        dispatch(receiptUnconfirmed());
      }
    } else {
      dispatch(updatePurchase({ outcome: result ? noReceipt : failure }));
    }
    dispatch(updatePurchase({ operation: undefined }));
  };

/** Forgets the outcome of a purchase that has ended, once the paywall has shown it. */
export const clearPurchaseOutcome = () => (dispatch, getState) => {
  const { operation, outcome } = selectPurchase(getState());
  if (outcome && !operation) {
    dispatch(updatePurchase({ outcome: undefined }));
  }
};
