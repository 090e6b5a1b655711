import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { getPurchaseId } from '../../../../server/src/domain/purchase.js';
import { getExpenseSeason } from '../../../../server/src/domain/season.js';
import { showToast } from '../../../components';
import { useRecordForm } from '../../../forms/useRecordForm';
import { useConfirmedSave } from '../../../hooks/useConfirmedSave';
import { selectCollection, selectShares } from '../../../store';
import { useToday } from '../../../utils/clock';
import { deriveEntryFeeId } from '../entryFeeId';
import {
  buildExpenseSchema,
  describeExpenseError,
  toExpenseFields,
  toExpenseValues,
} from '../expenseForm';
import { listShareTargets } from '../expenseSplit';
import { buildPurchaseDeletion, buildPurchaseWrites } from '../purchase';
import {
  selectCostAgreement,
  selectExpensesById,
  selectFormShares,
  selectTournamentsById,
} from '../selectors';

/** `useRecordForm` for a purchase, plus its `savedShares` and `deletePurchase`, which asks first. */
export function useExpenseForm(params) {
  const store = useStore();
  const confirmAndSave = useConfirmedSave();
  const today = useToday();
  const tournaments = useSelector(selectTournamentsById);
  const players = useSelector((state) => selectCollection(state, 'players'));
  const agreement = useSelector(selectCostAgreement);
  const [source] = useState(() => selectFormShares(store.getState(), params, today));
  const { initialShares, isSingleShare } = source;
  const savedShares = source.savedShares.filter((share) => players[share.playerId]);
  const [firstShare, ...otherShares] = initialShares;
  const { playerId } = firstShare;

  // A tournament that was deleted in the meantime leaves the expense without one.
  const toFields = (values) =>
    toExpenseFields({ ...values, tournamentId: tournaments[values.tournamentId]?.id ?? null });

  const isPurchaseDeleted = (state) =>
    savedShares.length > 0 && selectShares(state, getPurchaseId(savedShares[0])).length === 0;

  function toPurchaseWrites(_writes, values) {
    const fields = toFields(values);
    const expenses = selectExpensesById(store.getState());
    const feeId = params.isOfferedFee
      ? deriveEntryFeeId(fields, { siblingIds: values.siblingIds, expenses })
      : undefined;
    return buildPurchaseWrites(
      { ...fields, id: feeId ?? recordForm.id },
      {
        targets: listShareTargets(values, tournaments),
        savedShares,
        firstShareId: params.rejectedWriteKey && firstShare.id,
      },
    );
  }

  function handleSaved({ fields }) {
    const season = getExpenseSeason(fields, tournaments[fields.tournamentId]);
    const shareCount = getValues('siblingIds').length + 1;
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
    toWrites: isSingleShare ? undefined : toPurchaseWrites,
    isDeleted: isSingleShare ? undefined : isPurchaseDeleted,
    describeFieldError: describeExpenseError,
    onSaved: handleSaved,
  });

  // A sibling who is deleted while the form is open leaves the split.
  const { getValues, setValue } = recordForm.form;
  useEffect(() => {
    const siblingIds = getValues('siblingIds');
    if (siblingIds.some((id) => !players[id])) {
      setValue(
        'siblingIds',
        siblingIds.filter((id) => players[id]),
      );
    }
  }, [players, getValues, setValue]);

  async function deletePurchase() {
    const names = savedShares.map((share) => players[share.playerId].name).join(' and ');
    const message =
      savedShares.length > 1
        ? `It’s split between ${names}. Every share is taken out of the totals for the whole family.`
        : 'It’s taken out of the totals for the whole family.';
    const writes = [buildPurchaseDeletion(savedShares)];
    if (await confirmAndSave({ title: 'Delete this expense?', message }, writes)) {
      showToast('Expense deleted');
      recordForm.close();
    }
  }

  // A purchase outlives the share that has its ID.
  const isNew = recordForm.isNew && savedShares.length === 0;
  return { ...recordForm, isNew, playerId, savedShares, canSplit: !isSingleShare, deletePurchase };
}
