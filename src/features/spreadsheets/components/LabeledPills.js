import { Field, PillGroup } from '../../../components';

export function LabeledPills({ label, hint, ...groupProps }) {
  return (
    <Field label={label} hint={hint}>
      <PillGroup label={label} {...groupProps} />
    </Field>
  );
}
