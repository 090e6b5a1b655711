import { Button } from '../../../components';

/** `deleteRecord` is that of `useRecordForm`. */
export function DeleteButton({ noun, deleteRecord }) {
  const texts = {
    title: `Delete this ${noun}?`,
    message: 'It’s removed for the whole family.',
    toast: `Deleted the ${noun}`,
  };

  return (
    <Button
      label={`Delete ${noun}`}
      variant="danger"
      icon="trash-can-outline"
      onPress={() => deleteRecord(texts)}
    />
  );
}
