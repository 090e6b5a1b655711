import { createAction } from '@reduxjs/toolkit';
import { callApi, pullChanges } from '../../store';

/** The store issued a receipt that the server has neither accepted nor rejected. */
export const receiptUnconfirmed = createAction('subscription/receiptUnconfirmed');

/** Resolves with whether the phone has pulled the subscription that `receipt` pays for. */
export const submitReceipt = (receipt) => async (dispatch) => {
  try {
    await dispatch(callApi({ method: 'put', url: '/v1/subscription', data: { receipt } }));
  } catch (error) {
    // A retry follows the next successful pull.
    dispatch(pullChanges());
    throw error;
  }
  return dispatch(pullChanges());
};
