import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { Pill, PillRow } from '../../../components';
import { useRevalidation } from '../../../forms/useRevalidation';
import { selectPlayers } from '../../../store';
import { CurrencyPill } from './CurrencyPill';
import { RefundField } from './RefundField';
import { SplitField } from './SplitField';

/** The rarely needed parts of the expense form: the currency, a split, a refund and a repeat. */
export function ExpenseExtras({ form, savedShares, isNew, canSplit, onRepeat }) {
  const players = useSelector(selectPlayers);
  const [isSplitShown, setIsSplitShown] = useState(form.getValues('siblingIds').length > 0);
  const [isRefundShown, setIsRefundShown] = useState(form.getValues('refund') !== '');
  const siblingIds = players.map(({ id }) => id).filter((id) => id !== form.getValues('playerId'));
  const isSplitOffered = canSplit && siblingIds.length > 0 && !isSplitShown;
  const dependencies = useWatch({ name: ['currency', 'siblingIds'] });
  useRevalidation(form, { name: 'amount', dependency: dependencies.join() });

  function handleSplit() {
    Keyboard.dismiss();
    form.setValue('siblingIds', siblingIds, { shouldDirty: true });
    setIsSplitShown(true);
  }

  return (
    <>
      {isSplitShown ? <SplitField form={form} players={players} savedShares={savedShares} /> : null}
      {isRefundShown ? <RefundField form={form} /> : null}
      <PillRow>
        <CurrencyPill />
        {savedShares.length === 0 ? null : (
          <Pill label="Log again" icon="repeat" onPress={onRepeat} />
        )}
        {isNew || isRefundShown ? null : (
          <Pill label="Add a refund" icon="cash-refund" onPress={() => setIsRefundShown(true)} />
        )}
        {isSplitOffered ? (
          <Pill label="Split between players" icon="call-split" onPress={handleSplit} />
        ) : null}
      </PillRow>
    </>
  );
}
