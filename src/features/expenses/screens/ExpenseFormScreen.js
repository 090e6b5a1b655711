import { MAX_LENGTHS } from '../../../api/generated/constants';
import { Button, FieldRow, FormSheet, SelectField, TextField } from '../../../components';
import { AmountField } from '../components/AmountField';
import { CategoryField } from '../components/CategoryField';
import { ExpenseExtras } from '../components/ExpenseExtras';
import { PaymentDateField } from '../components/PaymentDateField';
import { PayerField } from '../components/PayerField';
import { SeasonNote } from '../components/SeasonNote';
import { useExpenseForm } from '../hooks/useExpenseForm';
import { useTournamentOptions } from '../hooks/useTournamentOptions';

function TournamentField({ playerId }) {
  const options = useTournamentOptions(playerId);
  return (
    <SelectField
      name="tournamentId"
      label="Tournament"
      icon="trophy-outline"
      placeholder="None"
      hasChevron={false}
      numberOfLines={1}
      options={options}
    />
  );
}

export function ExpenseFormScreen({ navigation, route: { params = {} } }) {
  const { form, isNew, playerId, savedShares, canSplit, save, deletePurchase } =
    useExpenseForm(params);
  const shouldFocusAmount = isNew && !params.repeatedExpenseId;

  return (
    <FormSheet
      form={form}
      title={isNew ? 'Add expense' : 'Edit expense'}
      saveLabel="Save expense"
      onSave={save}
    >
      <AmountField label="Amount" autoFocus={shouldFocusAmount} />
      <SeasonNote shownSeason={params.season} />
      <CategoryField />
      <FieldRow>
        <PaymentDateField />
        <TournamentField playerId={playerId} />
      </FieldRow>
      <TextField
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
        canSplit={canSplit}
        onRepeat={() => navigation.replace('ExpenseForm', { repeatedExpenseId: savedShares[0].id })}
      />
      {savedShares.length === 0 ? null : (
        <Button
          label="Delete expense"
          variant="danger"
          icon="trash-can-outline"
          isCompact
          onPress={deletePurchase}
        />
      )}
    </FormSheet>
  );
}
