import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { FormScreen, SwitchField, Text } from '../../../components';
import { useRecordForm } from '../../../forms/useRecordForm';
import { selectAccount } from '../../../store';
import { PercentField } from '../../expenses/components/PercentField';
import { selectCostAgreement } from '../../expenses/selectors';
import {
  AGREEMENT_SCHEMA,
  buildDefaultAgreement,
  getAgreementId,
  listLinkableMembers,
  toAgreementFields,
  toAgreementValues,
} from '../agreementForm';
import { PayerFields } from '../components/PayerFields';

export function CostAgreementFormScreen({ route }) {
  const account = useSelector(selectAccount);
  const savedId = useSelector((state) => selectCostAgreement(state)?.id);
  const { form, isNew, save } = useRecordForm({
    collection: 'costAgreements',
    recordId: savedId ?? getAgreementId(account.family.id),
    rejectedWriteKey: route.params?.rejectedWriteKey,
    schema: AGREEMENT_SCHEMA,
    toValues: (agreement) => toAgreementValues(agreement ?? buildDefaultAgreement(account)),
    toFields: toAgreementFields,
  });
  const [firstName, secondName, firstUserId, secondUserId] = useWatch({
    control: form.control,
    name: ['firstPayerName', 'secondPayerName', 'firstPayerUserId', 'secondPayerUserId'],
  });
  const ownerHint =
    firstUserId === account.user.id ? 'This is you.' : 'This is the family’s owner.';
  const listMembersExcept = (otherId) =>
    listLinkableMembers(account).filter(({ userId }) => userId !== otherId);

  return (
    <FormScreen
      form={form}
      title="Who shares the costs?"
      saveLabel={isNew ? 'Turn on shared costs' : 'Save changes'}
      onSave={save}
    >
      <PayerFields
        form={form}
        payer="first"
        label="First payer"
        hint={isNew ? ownerHint : undefined}
        // A new agreement's first payer is the owner: see buildDefaultAgreement.
        members={isNew ? [] : listMembersExcept(secondUserId)}
      />
      <PayerFields
        form={form}
        payer="second"
        label="Second payer"
        members={listMembersExcept(firstUserId)}
      />
      <PercentField
        firstName={firstName.trim() || 'First payer'}
        secondName={secondName.trim() || 'the second payer'}
      />
      <Text variant="secondary">
        The percentage applies to expenses logged from now on. Earlier ones stay as they are.
      </Text>
      {isNew ? null : (
        <SwitchField
          name="isEnabled"
          label="Ask who paid"
          hint="When this is off, new expenses aren’t shared. The balance stays."
        />
      )}
    </FormScreen>
  );
}
