import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { PillGroup, Stack, TextField } from '../../../components';
import { selectChaperoneNames } from '../chaperones';

/** Any name, with the members and earlier chaperones one tap away. `onPick` follows that tap. */
export function ChaperoneField({ name = 'chaperoneName', label = 'Going with', onPick }) {
  const { field } = useController({ name });
  const chaperoneNames = useSelector(selectChaperoneNames);

  function pickName(chaperoneName) {
    field.onChange(chaperoneName);
    onPick?.();
  }

  return (
    <Stack gap="xs">
      <TextField
        name={name}
        label={label}
        placeholder="An adult’s name"
        autoCapitalize="words"
        maxLength={80}
      />
      <PillGroup
        label={`${label}: suggestions`}
        options={chaperoneNames.map((value) => ({ value, label: value }))}
        value={field.value}
        onChange={pickName}
      />
    </Stack>
  );
}
