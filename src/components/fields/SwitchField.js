import { useController } from 'react-hook-form';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';

export function SwitchField({ name, label, hint }) {
  const { field } = useController({ name });
  return (
    <RowGroup>
      <SwitchRow title={label} subtitle={hint} isOn={field.value} onChange={field.onChange} />
    </RowGroup>
  );
}
