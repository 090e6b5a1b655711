import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { listEntryFees } from '../../entry/entryRules';
import { buildRefundWrites, findRefundError, NO_REFUND } from '../refundRules';

/**
 * The props of a `RefundQuestion` for each entry fee without a refund. `submitRefunds` returns the
 * answers' writes, or shows their errors and returns null.
 */
export function useRefunds(tournamentId) {
  const fees = useSelector(
    (state) => listEntryFees(state, tournamentId).filter(({ refundCents }) => refundCents === 0),
    shallowEqual,
  );
  const [answers, setAnswers] = useState({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const getAnswer = (fee) => answers[fee.id] ?? NO_REFUND;

  const refundQuestions = fees.map((fee) => ({
    fee,
    answer: getAnswer(fee),
    error: isSubmitted ? findRefundError(fee, getAnswer(fee)) : undefined,
    onChange: (answer) => setAnswers({ ...answers, [fee.id]: answer }),
  }));

  function submitRefunds() {
    setIsSubmitted(true);
    return fees.some((fee) => findRefundError(fee, getAnswer(fee)))
      ? null
      : fees.flatMap((fee) => buildRefundWrites(fee, getAnswer(fee)));
  }

  return { refundQuestions, submitRefunds };
}
