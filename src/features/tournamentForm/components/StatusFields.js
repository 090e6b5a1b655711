import { useWatch } from 'react-hook-form';
import { ChoiceField, SwitchField } from '../../../components';
import { toOptions } from '../../../utils/toOptions';
import { STATUS_LABELS } from '../../tournaments/tournamentLabels';

const STATUS_OPTIONS = toOptions(STATUS_LABELS);

export function StatusFields({ control }) {
  const status = useWatch({ control, name: 'status' });
  return (
    <>
      <ChoiceField control={control} name="status" label="Status" options={STATUS_OPTIONS} />
      {status === 'entered' ? (
        <SwitchField
          control={control}
          name="isAlternate"
          label="On the alternate list"
          hint="Waiting for a spot in the draw"
        />
      ) : null}
    </>
  );
}
