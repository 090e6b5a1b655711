import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { Pill, PillRow } from '../../../components';
import { selectPlayers } from '../../../store';
import { CurrencyPill } from './CurrencyPill';
import { RefundField } from './RefundField';
import { SplitField } from './SplitField';

/** The rarely needed parts of the expense form: the currency, a split and a refund. */
export function ExpenseExtras({ form, playerId, isNew }) {
  const players = useSelector(selectPlayers);
  const [isSplitShown, setIsSplitShown] = useState(false);
  const [isRefundShown, setIsRefundShown] = useState(form.getValues('refund') !== '');
  const siblingIds = players.map(({ id }) => id).filter((id) => id !== playerId);
  // A split divides only the amount, so an expense with a refund cannot be split.
  const isSplitOffered = isNew && siblingIds.length > 0 && !isSplitShown && !isRefundShown;

  function handleSplit() {
    Keyboard.dismiss();
    form.setValue('siblingIds', siblingIds, { shouldDirty: true });
    setIsSplitShown(true);
  }

  return (
    <>
      {isSplitShown ? (
        <SplitField control={form.control} playerId={playerId} players={players} />
      ) : null}
      {isRefundShown ? <RefundField form={form} /> : null}
      <PillRow>
        <CurrencyPill control={form.control} />
        {isSplitOffered ? (
          <Pill label="Split between players" icon="call-split" onPress={handleSplit} />
        ) : null}
        {isNew || isRefundShown ? null : (
          <Pill label="Add a refund" icon="cash-refund" onPress={() => setIsRefundShown(true)} />
        )}
      </PillRow>
    </>
  );
}
