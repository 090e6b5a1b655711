import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { Button, RowGroup, Sheet, SwitchRow, TextField } from '../../../components';
import { useConfirmDiscard } from '../../sync/hooks/useDiscardGuard';
import { useSaveWrites } from '../../sync/hooks/useSaveWrites';
import { buildAddWrites, CATEGORY_LABELS } from '../checklistRules';
import { buildItemSchema } from '../itemForm';
import { selectChecklistItems, selectChecklistTemplates } from '../selectors';

/** Mount it only while it is open. */
export function AddItemSheet({ tournamentId, category, onClose }) {
  const items = useSelector((state) => selectChecklistItems(state, tournamentId));
  const saveWrites = useSaveWrites();
  const templates = useSelector(selectChecklistTemplates);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { category, label: '', shouldKeep: false },
    resolver: yupResolver(buildItemSchema(items)),
  });
  const { field: keepField } = useController({ control, name: 'shouldKeep' });
  const confirmDiscard = useConfirmDiscard(Boolean(formState.dirtyFields.label));
  // The keyboard's Done key stays active while the button shows its spinner.
  const isLockedRef = useRef(false);

  const addItem = handleSubmit(async (values) => {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    if (await saveWrites(buildAddWrites(values, { tournamentId, items, templates }))) {
      onClose();
    } else {
      isLockedRef.current = false;
    }
  });

  async function handleClose() {
    if (await confirmDiscard()) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      title={`Add to ${CATEGORY_LABELS[category]}`}
      onClose={handleClose}
      footer={
        <Button label="Add item" isLoading={formState.isSubmitting} onPress={() => addItem()} />
      }
    >
      <TextField
        control={control}
        name="label"
        label="Item"
        placeholder="Something to pack or do"
        autoFocus
        enterKeyHint="done"
        maxLength={MAX_LENGTHS.ChecklistItem.label}
        onSubmitEditing={() => addItem()}
      />
      <RowGroup>
        <SwitchRow
          title="Keep for future tournaments"
          subtitle="Every tournament you add will have it"
          isOn={keepField.value}
          onChange={keepField.onChange}
        />
      </RowGroup>
    </Sheet>
  );
}
