import { MAX_LENGTHS } from '../../../api/generated/constants';
import { Button, FieldRow, SaveButton, SheetScreen, TextField } from '../../../components';
import { AmountField } from '../components/AmountField';
import { CategoryField } from '../components/CategoryField';
import { ExpenseExtras } from '../components/ExpenseExtras';
import { PaymentDateField } from '../components/PaymentDateField';
import { PayerField } from '../components/PayerField';
import { SeasonNote } from '../components/SeasonNote';
import { TournamentField } from '../components/TournamentField';
import { useExpenseForm } from '../hooks/useExpenseForm';

export function ExpenseFormScreen({ navigation, route: { params = {} } }) {
  const { form, id, isNew, playerId, savedShares, save, deletePurchase } = useExpenseForm(params);
  const { control } = form;
  const shouldFocusAmount = isNew && !params.repeatedExpenseId;

  return (
    <SheetScreen
      title={isNew ? 'Add expense' : 'Edit expense'}
      footer={<SaveButton label="Save expense" onSave={save} />}
      onClose={() => navigation.goBack()}
    >
      <AmountField control={control} label="Amount" autoFocus={shouldFocusAmount} />
      <SeasonNote control={control} shownSeason={params.season} />
      <CategoryField control={control} />
      <FieldRow>
        <PaymentDateField control={control} />
        <TournamentField control={control} playerId={playerId} />
      </FieldRow>
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="What was it for?"
        maxLength={MAX_LENGTHS.Expense.note}
      />
      <PayerField form={form} />
      <ExpenseExtras
        form={form}
        savedShares={savedShares}
        isNew={isNew}
        canSplit={!params.rejectedWriteKey}
        onRepeat={() => navigation.replace('ExpenseForm', { repeatedExpenseId: id })}
      />
      {isNew ? null : (
        <Button
          label="Delete expense"
          variant="danger"
          icon="trash-can-outline"
          isCompact
          onPress={deletePurchase}
        />
      )}
    </SheetScreen>
  );
}
