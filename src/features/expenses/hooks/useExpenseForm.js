import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { getExpenseSeason } from '../../../../server/src/domain/season.js';
import { showToast, useConfirm } from '../../../components';
import { useRecordForm } from '../../../forms/useRecordForm';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildCreate, buildDelete, selectCollection } from '../../../store';
import { useToday } from '../../../utils/clock';
import { deriveEntryFeeId } from '../entryFeeId';
import {
  buildExpenseSchema,
  describeExpenseError,
  toExpenseFields,
  toExpenseValues,
} from '../expenseForm';
import { listShareTargets } from '../expenseSplit';
import { buildPurchaseWrites, buildShareDeletions, toUnsplitPatch } from '../purchase';
import {
  selectCostAgreement,
  selectExpensesById,
  selectFormShares,
  selectTournamentsById,
} from '../selectors';

/** `useRecordForm` for a purchase, plus its `savedShares` and `deletePurchase`, which asks first. */
export function useExpenseForm(params) {
  const store = useStore();
  const confirm = useConfirm();
  const saveWrites = useSaveWrites();
  const today = useToday();
  const tournaments = useSelector(selectTournamentsById);
  const players = useSelector((state) => selectCollection(state, 'players'));
  const agreement = useSelector(selectCostAgreement);
  const [{ initialShares, savedShares }] = useState(() =>
    selectFormShares(store.getState(), params, today),
  );
  const [firstShare, ...otherShares] = initialShares;
  const { playerId } = firstShare;

  // A tournament that was deleted in the meantime leaves the expense without one.
  const toFields = (values) =>
    toExpenseFields({ ...values, tournamentId: tournaments[values.tournamentId]?.id ?? null });

  // A rejected write keeps its ID, which the writes that wait for it refer to.
  const findFeeId = (fields, siblingIds) =>
    recordForm.isNew && !params.rejectedWriteKey
      ? deriveEntryFeeId(fields, { siblingIds, expenses: selectExpensesById(store.getState()) })
      : undefined;

  function toWrites(writes, values) {
    const fields = toFields(values);
    const feeId = findFeeId(fields, values.siblingIds);
    const targets = listShareTargets(values, tournaments);
    if (targets.length > 1 || savedShares.length > 1) {
      return buildPurchaseWrites(
        { ...fields, id: feeId ?? recordForm.id },
        { targets, savedShares },
      );
    }
    return feeId ? [buildCreate('expenses', { ...fields, playerId, id: feeId })] : writes;
  }

  function handleSaved({ fields }) {
    const season = getExpenseSeason(fields, tournaments[fields.tournamentId]);
    const shareCount = recordForm.form.getValues('siblingIds').length + 1;
    showToast(
      shareCount > 1
        ? `${savedShares.length > 1 ? 'Saved for' : 'Split between'} ${shareCount} players`
        : `Saved to ${players[playerId]?.name}’s ${season} season`,
    );
    recordForm.close();
  }

  const recordForm = useRecordForm({
    collection: 'expenses',
    recordId: params.expenseId,
    rejectedWriteKey: params.rejectedWriteKey,
    schema: buildExpenseSchema(tournaments),
    toValues: (expense) => toExpenseValues([expense ?? firstShare, ...otherShares], agreement),
    toFields,
    buildCreateFields: () => ({ playerId }),
    // A rejected write has no `savedShares`, and its amount may be that of one share.
    toPatch: savedShares.length === 1 ? toUnsplitPatch : undefined,
    toWrites,
    describeFieldError: describeExpenseError,
    onSaved: handleSaved,
  });

  async function deletePurchase() {
    const names = savedShares.map((share) => players[share.playerId]?.name).join(' and ');
    const isConfirmed = await confirm({
      title: 'Delete this expense?',
      message:
        savedShares.length > 1
          ? `It’s split between ${names}. Every share is taken out of the totals for the whole family.`
          : 'It’s taken out of the totals for the whole family.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    const writes = [
      buildDelete('expenses', recordForm.id),
      ...buildShareDeletions(savedShares.slice(1)),
    ];
    if (isConfirmed && (await saveWrites(writes))) {
      showToast('Expense deleted');
      recordForm.close();
    }
  }

  return { ...recordForm, playerId, savedShares, deletePurchase };
}
