import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { getExpenseSeason } from '../../../../server/src/domain/season.js';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import {
  Button,
  DateField,
  FieldRow,
  SheetScreen,
  showToast,
  TextField,
  useConfirm,
} from '../../../components';
import { useRecordForm } from '../../../forms/useRecordForm';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildDelete, selectRecord } from '../../../store';
import { useToday } from '../../../utils/clock';
import { formatWeekdayDate } from '../../../utils/dates';
import { AmountField } from '../components/AmountField';
import { CategoryField } from '../components/CategoryField';
import { ExpenseExtras } from '../components/ExpenseExtras';
import { TournamentField } from '../components/TournamentField';
import {
  buildExpenseSchema,
  describeExpenseError,
  splitExpenseWrite,
  toExpenseFields,
  toExpenseValues,
} from '../expenseForm';
import { selectInitialExpense, selectTournamentsById } from '../selectors';

export function ExpenseFormScreen({ navigation, route: { params = {} } }) {
  const store = useStore();
  const confirm = useConfirm();
  const saveWrites = useSaveWrites();
  const today = useToday();
  const tournaments = useSelector(selectTournamentsById);
  const [initialExpense] = useState(() => selectInitialExpense(store.getState(), params, today));
  const { playerId } = initialExpense;
  const playerName = useSelector((state) => selectRecord(state, 'players', playerId)?.name);
  const playerTournaments = useMemo(
    () => Object.values(tournaments).filter((tournament) => tournament.playerId === playerId),
    [tournaments, playerId],
  );

  function handleSaved({ fields }) {
    const season = getExpenseSeason(fields, tournaments[fields.tournamentId]);
    const shareCount = form.getValues('siblingIds').length + 1;
    showToast(
      shareCount > 1
        ? `Split between ${shareCount} players`
        : `Saved to ${playerName}’s ${season} season`,
    );
    close();
  }

  const { form, id, isNew, save, isSaving, close } = useRecordForm({
    collection: 'expenses',
    recordId: params.expenseId,
    rejectedWriteKey: params.rejectedWriteKey,
    resolver: yupResolver(buildExpenseSchema(playerId, tournaments)),
    toValues: (expense) => toExpenseValues(expense ?? initialExpense),
    // A tournament that was deleted in the meantime leaves the expense without one.
    toFields: (values) =>
      toExpenseFields({ ...values, tournamentId: tournaments[values.tournamentId]?.id ?? null }),
    buildCreateFields: () => ({ playerId }),
    toWrites: (writes, { siblingIds }) =>
      siblingIds.length > 0 ? splitExpenseWrite(writes[0], siblingIds, tournaments) : writes,
    describeFieldError: describeExpenseError,
    onSaved: handleSaved,
  });
  const { control } = form;

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: 'Delete this expense?',
      message: 'It’s taken out of the totals for the whole family.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await saveWrites([buildDelete('expenses', id)]))) {
      showToast('Expense deleted');
      close();
    }
  }

  return (
    <SheetScreen
      title={isNew ? 'Add expense' : 'Edit expense'}
      footer={<Button label="Save expense" isLoading={isSaving} onPress={save} />}
      onClose={() => navigation.goBack()}
    >
      <AmountField control={control} label="Amount" autoFocus={isNew} />
      <CategoryField control={control} />
      <FieldRow>
        <DateField
          control={control}
          name="date"
          label="Date"
          formatValue={(date) => (date === today ? 'Today' : formatWeekdayDate(date))}
        />
        <TournamentField control={control} tournaments={playerTournaments} />
      </FieldRow>
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="What was it for?"
        maxLength={MAX_LENGTHS.Expense.note}
      />
      <ExpenseExtras form={form} playerId={playerId} isNew={isNew} />
      {isNew ? null : (
        <Button
          label="Delete expense"
          variant="danger"
          icon="trash-can-outline"
          isCompact
          onPress={handleDelete}
        />
      )}
    </SheetScreen>
  );
}
