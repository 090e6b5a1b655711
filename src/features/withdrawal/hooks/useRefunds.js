import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectCollection } from '../../../store';
import { listEntryFees } from '../../entry/entryRules';
import { selectExpenseRecords } from '../../expenses/selectors';
import { getRefundableFee } from '../refundableFee';
import { buildRefundWrites, findRefundError, NO_REFUND } from '../refundRules';

/**
 * The props of a `RefundQuestion` for each entry fee without a refund. `submitRefunds` returns the
 * answers' writes, or shows their errors and returns null.
 */
export function useRefunds(tournamentId) {
  const records = useSelector(selectExpenseRecords);
  const players = useSelector((state) => selectCollection(state, 'players'));
  const fees = useSelector(
    (state) => listEntryFees(state, tournamentId).filter(({ refundCents }) => refundCents === 0),
    shallowEqual,
  );
  const [answers, setAnswers] = useState({});
  const [isSubmitted, setIsSubmitted] = useState(false);

  const refundQuestions = fees.map((fee) => {
    const refundableFee = getRefundableFee(fee, { ...records, players });
    const answer = answers[fee.id] ?? NO_REFUND;
    return {
      ...refundableFee,
      answer,
      error: isSubmitted ? findRefundError(refundableFee.shares, answer) : undefined,
      onChange: (newAnswer) => setAnswers({ ...answers, [fee.id]: newAnswer }),
    };
  });

  function submitRefunds() {
    setIsSubmitted(true);
    return refundQuestions.some(({ shares, answer }) => findRefundError(shares, answer))
      ? null
      : refundQuestions.flatMap(({ answer, ...fee }) => buildRefundWrites(fee, answer));
  }

  return { refundQuestions, submitRefunds };
}
