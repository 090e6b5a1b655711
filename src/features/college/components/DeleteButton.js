import { Button, showToast, useConfirm } from '../../../components';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildDelete } from '../../../store';

export function DeleteButton({ collection, id, noun, onDeleted }) {
  const confirm = useConfirm();
  const saveWrites = useSaveWrites();

  async function handlePress() {
    const isConfirmed = await confirm({
      title: `Delete this ${noun}?`,
      message: 'It’s removed for the whole family.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await saveWrites([buildDelete(collection, id)]))) {
      showToast(`Deleted the ${noun}`);
      onDeleted();
    }
  }

  return (
    <Button
      label={`Delete ${noun}`}
      variant="danger"
      icon="trash-can-outline"
      onPress={handlePress}
    />
  );
}
