import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { getPayerName, PAYERS } from '../../../../server/src/domain/sharedCosts.js';
import { ChoiceField, Field, Pill, PillGroup, PillRow } from '../../../components';
import { parsePercent } from '../percentRules';
import { selectCostAgreement, selectLinkablePayer } from '../selectors';
import { PayerLinkOffer } from './PayerLinkOffer';
import { PercentField } from './PercentField';

const SHARED_OPTIONS = [
  { value: true, label: 'Shared' },
  { value: false, label: 'Not shared' },
];

function describeSharing(isShared, percentText) {
  const percent = parsePercent(percentText);
  return isShared ? `Shared ${percent}/${100 - percent}` : 'Not shared';
}

/** Asks who paid while shared costs are on, and for an expense that already has a payer. */
export function PayerField({ form: { setValue, getValues } }) {
  const agreement = useSelector(selectCostAgreement);
  const linkablePayer = useSelector(selectLinkablePayer);
  const { field, fieldState } = useController({ name: 'payer' });
  const [isShared, percentText] = useWatch({ name: ['isShared', 'firstPayerPercent'] });
  const [isExpanded, setIsExpanded] = useState(false);
  if (!agreement || !(agreement.isEnabled || field.value)) {
    return null;
  }

  function handlePayerChange(payer) {
    // Naming the payer of an earlier expense shares it, unless the user has chosen otherwise.
    if (!field.value && !isExpanded) {
      setValue('isShared', true);
      setValue(
        'firstPayerPercent',
        getValues('firstPayerPercent') || String(agreement.firstPayerPercent),
      );
    }
    field.onChange(payer);
  }

  return (
    <>
      <Field ref={field.ref} label="Paid by" error={fieldState.error?.message}>
        <PillRow style={styles.row}>
          <PillGroup
            label="Paid by"
            options={PAYERS.map((payer) => ({
              value: payer,
              label: getPayerName(agreement, payer),
            }))}
            value={field.value}
            onChange={handlePayerChange}
            style={styles.payers}
          />
          {isExpanded ? null : (
            <Pill
              label={describeSharing(isShared, percentText)}
              trailingIcon="pencil-outline"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </PillRow>
      </Field>
      {field.value === linkablePayer ? <PayerLinkOffer /> : null}
      {isExpanded ? (
        <ChoiceField name="isShared" label="This expense is" options={SHARED_OPTIONS} />
      ) : null}
      {isExpanded && isShared ? (
        <PercentField firstName={agreement.firstPayerName} secondName={agreement.secondPayerName} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  payers: { flexShrink: 1 },
});
