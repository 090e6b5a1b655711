import { useWatch } from 'react-hook-form';
import { ChoiceField, SwitchField } from '../../../components';
import { toOptions } from '../../../utils/toOptions';
import { STATUS_LABELS } from '../../tournaments/tournamentLabels';

const STATUS_OPTIONS = toOptions(STATUS_LABELS);

export function StatusFields() {
  const status = useWatch({ name: 'status' });
  return (
    <>
      <ChoiceField name="status" label="Status" options={STATUS_OPTIONS} />
      {status === 'entered' ? (
        <SwitchField
          name="isAlternate"
          label="On the alternate list"
          hint="Waiting for a spot in the draw"
        />
      ) : null}
    </>
  );
}
