import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { FormSheet, Pill, PillRow, Text } from '../../../components';
import { useRecordForm } from '../../../forms/useRecordForm';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildDelete, selectRecord } from '../../../store';
import { AMOUNT_SCHEMA } from '../../expenses/amountRules';
import { AmountField } from '../../expenses/components/AmountField';
import { CurrencyPill } from '../../expenses/components/CurrencyPill';
import { selectFamilyCurrency } from '../../expenses/selectors';
import { getBudgetId, toBudgetFields, toBudgetValues } from '../budgetRules';
import { selectBudget } from '../selectors';

export function BudgetFormScreen({ route }) {
  const { playerId, season, rejectedWriteKey } = route.params;
  const saveWrites = useSaveWrites();
  const familyCurrency = useSelector(selectFamilyCurrency);
  const playerName = useSelector((state) => selectRecord(state, 'players', playerId)?.name);
  const savedId = useSelector((state) => selectBudget(state, playerId, season)?.id);
  const { form, id, isNew, save, close } = useRecordForm({
    collection: 'budgets',
    recordId: savedId ?? getBudgetId(playerId, season),
    rejectedWriteKey,
    schema: AMOUNT_SCHEMA,
    toValues: (budget) => toBudgetValues(budget, familyCurrency),
    toFields: toBudgetFields,
    buildCreateFields: () => ({ playerId, season }),
  });

  async function handleRemove() {
    if (await saveWrites([buildDelete('budgets', id)], { toast: 'Budget removed' })) {
      close();
    }
  }

  return (
    <FormSheet form={form} title={`${season} budget`} saveLabel="Save budget" onSave={save}>
      <AmountField label="Budget" autoFocus={isNew} />
      <Text variant="secondary" align="center">
        {`What you plan to spend on ${playerName ?? 'this player'}’s season.`}
      </Text>
      <PillRow style={styles.pills}>
        <CurrencyPill />
        {isNew ? null : (
          <Pill label="Remove budget" icon="trash-can-outline" onPress={handleRemove} />
        )}
      </PillRow>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ pills: { justifyContent: 'center' } });
