import { useController, useWatch } from 'react-hook-form';
import { ChoiceField, RowGroup, SwitchRow } from '../../../components';
import { STATUS_LABELS } from '../tournamentLabels';

const STATUS_OPTIONS = Object.entries(STATUS_LABELS).map(([value, label]) => ({ value, label }));

export function StatusFields({ control }) {
  const status = useWatch({ control, name: 'status' });
  const { field } = useController({ control, name: 'isAlternate' });
  return (
    <>
      <ChoiceField control={control} name="status" label="Status" options={STATUS_OPTIONS} />
      {status === 'entered' ? (
        <RowGroup>
          <SwitchRow
            title="On the alternate list"
            subtitle="Waiting for a spot in the draw"
            isOn={field.value}
            onChange={field.onChange}
          />
        </RowGroup>
      ) : null}
    </>
  );
}
