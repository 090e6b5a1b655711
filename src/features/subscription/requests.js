import { createAction } from '@reduxjs/toolkit';
import { callAndPull } from '../../store';

/** The store issued a receipt that the server has neither accepted nor rejected. */
export const receiptUnconfirmed = createAction('subscription/receiptUnconfirmed');

export const submitReceipt = (receipt) =>
  callAndPull({ method: 'put', url: '/v1/subscription', data: { receipt } });

/** True when sending the same receipt again cannot succeed. */
export const isReceiptRejected = (error) =>
  ['receipt_invalid', 'receipt_expired', 'receipt_in_use'].includes(error.code);
