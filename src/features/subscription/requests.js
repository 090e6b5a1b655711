import { callAndPull } from '../family/requests';

export const submitReceipt = (receipt) =>
  callAndPull({ method: 'put', url: '/v1/subscription', data: { receipt } });

/** True when sending the same receipt again cannot succeed. */
export const isReceiptRejected = (error) =>
  ['receipt_invalid', 'receipt_expired', 'receipt_in_use'].includes(error.code);
